import { type FastifyInstance, type FastifyServerOptions, LogController } from 'fastify';
import type { Config } from '../config.ts';
import { codeOf } from '../faults.ts';

// A log that cannot be written, as on a full disk, must not end the server.
process.stderr.on('error', () => {});

/**
 * JSON lines on standard error. They name a request by its route's pattern, and an error by its
 * message: an address, a header, a body or a database error's details could each hold a secret.
 */
export function logOptions(level: Config['logLevel'] | 'silent'): FastifyServerOptions {
  return {
    logController: new LogController({ disableRequestLogging: true }),
    logger: {
      level,
      stream: process.stderr,
      timestamp: () => `,"time":"${new Date().toISOString()}"`,
      formatters: { level: (name) => ({ level: name }) },
      serializers: {
        req: (request) => ({ method: request.method }),
        err: (error) => ({
          type: codeOf(error) || error.name,
          message: error.message,
          stack: error.stack ?? '',
        }),
      },
    },
  };
}

/** Attempts with a password or a link, and callers who are turned away, at `info`; the rest at `debug`. */
export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', (request, { statusCode: status, elapsedTime }, done) => {
    const { url: route, config } = request.routeOptions;
    const { endpoint } = config as { endpoint?: { secret?: true } };
    const isSecurityEvent = status === 403 || (endpoint?.secret && request.method !== 'GET');
    const { method, caller, ip } = request;
    request.log[isSecurityEvent ? 'info' : 'debug'](
      { method, route, status, account: caller?.user.id, ip, ms: Math.round(elapsedTime) },
      'request',
    );
    done();
  });
}
