import { type Endpoint, Refusal } from '@food-basket/api';
import { allEndpoints } from '@food-basket/api/staff';
import Fastify, { type FastifyInstance } from 'fastify';
import { createReadCache } from '../db/read-cache.ts';
import type { Services } from '../services.ts';
import { sendError } from './errors.ts';
import { stopGracefully } from './graceful-stop.ts';
import type { Handler } from './handler.ts';
import { logOptions, logRequests } from './logging.ts';
import { registerOpenApi } from './openapi.ts';
import { createRateLimit } from './rate-limit.ts';
import { registerEndpoint } from './register-endpoint.ts';
import { routes } from './routes.ts';
import { registerSecurityHeaders } from './security-headers.ts';
import { registerWebApps } from './web-apps.ts';

const BODY_LIMIT = 512 * 1024;
/** For a request to arrive whole, so that a caller who trickles cannot hold a connection. */
const REQUEST_TIMEOUT_MS = 120_000;

export async function createApp(
  services: Services,
  { log }: { log: boolean },
): Promise<FastifyInstance> {
  const { config, db } = services;
  const { trustProxy } = config;
  const app = Fastify({
    ...logOptions(log ? config.logLevel : 'silent'),
    // Only the proxies' own entries in X-Forwarded-For count: a caller can write the earlier ones.
    trustProxy: Array.isArray(trustProxy)
      ? trustProxy
      : trustProxy > 0 && ((_address, hop) => hop < trustProxy),
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    // Stopping waits for the requests under way, within a limit of its own.
    pluginTimeout: 0,
    bodyLimit: BODY_LIMIT,
    routerOptions: { maxParamLength: 600 },
    frameworkErrors: sendError,
  });
  app.decorateRequest('caller', undefined);
  app.decorateRequest('remember');
  app.addContentTypeParser(
    'application/octet-stream',
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'There is nothing at this address');
  });

  logRequests(app);
  stopGracefully(app);
  registerSecurityHeaders(app, config);
  await registerOpenApi(app);

  const limitRate = await createRateLimit(app, services);
  const openCache = createReadCache(db);
  for (const [name, endpoint] of Object.entries<Endpoint>(allEndpoints)) {
    const handler = routes[name as keyof typeof routes] as Handler<Endpoint>;
    registerEndpoint(app, services, { name, endpoint, handler, limitRate, openCache });
  }
  app.get('/health', async () => {
    await db.reader.selectFrom('settings').select('id').execute();
    return { status: 'ok' };
  });
  await registerWebApps(app);
  return app;
}
