import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Config } from '../config.ts';

export function registerSecurityHeaders(app: FastifyInstance, { publicUrl }: Config) {
  const isHttps = publicUrl?.startsWith('https:') ?? false;
  // Fastify's plugin for helmet works the policy out again for every request.
  const setHeaders = helmet({
    strictTransportSecurity: isHttps,
    xFrameOptions: { action: 'deny' },
    contentSecurityPolicy: {
      directives: {
        'base-uri': ["'none'"],
        'frame-ancestors': ["'none'"],
        'img-src': ["'self'", 'data:', 'blob:'],
        'font-src': ["'self'", 'data:'],
        'style-src': ["'self'", "'unsafe-inline'"],
        // It would break the app on a plain-HTTP address in the local network.
        'upgrade-insecure-requests': isHttps ? [] : null,
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
}
