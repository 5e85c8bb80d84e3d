import { bytes, check, type Endpoint, Refusal, type Schema } from '@food-basket/api';
import { pickLanguage } from '@food-basket/rules';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { type Context, read, write } from '../context.ts';
import { type Remember, rememberNothing } from '../db/read-cache.ts';
import { writeOnce } from '../features/accounts/stored-writes.ts';
import type { Services } from '../services.ts';
import { admit, identify } from './access.ts';
import { audited, isAudited } from './audit.ts';
import { cachedAnswer } from './cached-answer.ts';
import type { DirectCall, Handler } from './handler.ts';

const PRINTABLE = /^[!-~]{1,200}$/;

export interface Route {
  name: string;
  endpoint: Endpoint;
  handler: Handler<Endpoint>;
  limitRate: (request: FastifyRequest, reply: FastifyReply) => Promise<void>;
  openCache: () => Promise<Remember>;
}

export function registerEndpoint(
  app: FastifyInstance,
  services: Services,
  { name, endpoint, handler, limitRate, openCache }: Route,
): void {
  const checkedQuery = queryChecker(endpoint);
  app.route({
    method: endpoint.method,
    url: endpoint.path,
    config: { name, endpoint },
    ...(endpoint.bodyLimit && { bodyLimit: endpoint.bodyLimit }),
    // Before the body is read, so that a stranger cannot make us take in a large one.
    async onRequest(request, reply) {
      reply.header('cache-control', 'no-store');
      request.remember = endpoint.method === 'GET' ? await openCache() : rememberNothing;
      if (endpoint.access !== 'anyone') request.caller = await identify(services, request);
      await limitRate(request, reply);
      admit(endpoint.access, request.caller);
    },
    async handler(request, reply) {
      const { caller } = request;
      const profile = caller?.profile ?? null;
      const actorId = caller?.user.id ?? null;
      const body = checkedBody(endpoint, request);
      const params = checkedParams(request);
      const query = checkedQuery(request);
      const staffCall = { name, endpoint, params, query, body };
      let hasWritten = false;
      const call = {
        params,
        query,
        body,
        caller,
        profile,
        language:
          profile?.language ??
          pickLanguage(request.headers['accept-language']?.match(/[a-z-]{2,}/gi) ?? []),
        services,
        request,
        reply,
        read: (work) => read(services, work, actorId),
        cached: (caching, load) => cachedAnswer(request, reply, services.clock, caching, load),
        write(work, replay) {
          hasWritten = true;
          const key = idempotencyKey(request);
          const logged = (context: Context) => audited(context, staffCall, work);
          const target = `${request.method} ${request.url}`;
          const once = (context: Context) =>
            key && actorId && (replay || !endpoint.secret)
              ? writeOnce(
                  context,
                  { accountId: actorId, key, target, body: replay?.withoutSecret ?? body },
                  logged,
                )
              : logged(context);
          return write(services, once, { actorId, personId: profile?.id });
        },
      } as DirectCall<Endpoint>;

      if ('direct' in handler) {
        const answer = await handler.direct(call);
        // Work that no transaction can hold, such as making a backup, is logged once it is done.
        if (!hasWritten && isAudited(endpoint)) {
          await write(services, (context) => audited(context, staffCall, async () => answer), {
            actorId,
          });
        }
        return answer;
      }
      const work = (context: Context) => handler(context, call);
      return endpoint.method === 'GET' || endpoint.readOnly ? call.read(work) : call.write(work);
    },
  });
}

function checked<T>(schema: Schema<T>, input: unknown, allErrors = false): T {
  const result = check(schema, input, { allErrors });
  if (!result.fields) return result.value;
  const { fields } = result;
  throw new Refusal('invalid', Object.values(fields).slice(0, 5).join('. '), { fields });
}

/** Most requests have no query, and the verdict on that never changes. */
function queryChecker({ query: schema }: Endpoint) {
  if (!schema) return () => undefined;
  const none = check(schema, {});
  return ({ query }: FastifyRequest) =>
    none.fields || Object.keys(query as object).length > 0
      ? checked(schema, { ...(query as object) })
      : { ...none.value };
}

function checkedBody({ body: schema }: Endpoint, { body = {} }: FastifyRequest) {
  if (!schema) return undefined;
  const isFile = body instanceof Uint8Array;
  if (isFile !== (schema === bytes)) {
    throw new Refusal(
      'invalid',
      `Send the body as ${isFile ? 'application/json' : 'application/octet-stream'}`,
    );
  }
  return checked(schema, body);
}

function checkedParams({ params }: FastifyRequest) {
  if (!Object.values(params as object).every((value) => PRINTABLE.test(value))) {
    throw new Refusal('not_found', 'There is nothing at this address');
  }
  return params as Record<string, string>;
}

function idempotencyKey({ headers }: FastifyRequest): string | undefined {
  const key = headers['idempotency-key'];
  if (key === undefined || (typeof key === 'string' && PRINTABLE.test(key))) return key;
  throw new Refusal('invalid', 'Idempotency-Key must be 1 to 200 ASCII characters, with no spaces');
}
