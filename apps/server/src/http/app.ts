import helmet from '@fastify/helmet';
import { type Endpoint, Refusal } from '@food-basket/api';
import { allEndpoints } from '@food-basket/api/staff';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Services } from '../services.ts';
import { sendError } from './errors.ts';
import type { Handler } from './handler.ts';
import { registerOpenApi } from './openapi.ts';
import { createRateLimit } from './rate-limit.ts';
import { registerEndpoint } from './register-endpoint.ts';
import { routes } from './routes.ts';
import { registerWebApps } from './web-apps.ts';

const BODY_LIMIT = 512 * 1024;

export async function createApp(
  services: Services,
  { log }: { log: boolean },
): Promise<FastifyInstance> {
  const { config, db } = services;
  const app = Fastify({
    logger: log && { level: 'warn' },
    trustProxy: config.trustProxy,
    bodyLimit: BODY_LIMIT,
    routerOptions: { maxParamLength: 600 },
    frameworkErrors: sendError,
  });
  app.decorateRequest('caller', undefined);
  app.addContentTypeParser(
    'application/octet-stream',
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'There is nothing at this address');
  });

  const isHttps = config.publicUrl?.startsWith('https:') ?? false;
  await app.register(helmet, {
    strictTransportSecurity: isHttps,
    contentSecurityPolicy: {
      directives: {
        'img-src': ["'self'", 'data:', 'blob:'],
        'font-src': ["'self'", 'data:'],
        'style-src': ["'self'", "'unsafe-inline'"],
        // It would break the app on a plain-HTTP address in the local network.
        'upgrade-insecure-requests': isHttps ? [] : null,
      },
    },
  });
  await registerOpenApi(app);

  const limitRate = await createRateLimit(app, services);
  for (const [name, endpoint] of Object.entries<Endpoint>(allEndpoints)) {
    const handler = routes[name as keyof typeof routes] as Handler<Endpoint>;
    registerEndpoint(app, services, { name, endpoint, handler, limitRate });
  }
  app.get('/health', async () => {
    await db.reader.selectFrom('settings').select('id').execute();
    return { status: 'ok' };
  });
  await registerWebApps(app);
  return app;
}
