import rateLimit from '@fastify/rate-limit';
import { Refusal } from '@food-basket/api';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Services } from '../services.ts';

/** Many people share one address on a pickup point's Wi-Fi. */
const PEOPLE_PER_ADDRESS = 5;

/** Counts a request against its person, or against its address when nobody is signed in. */
export async function createRateLimit(app: FastifyInstance, { config }: Services) {
  await app.register(rateLimit, { global: false });
  const count = app.createRateLimit({
    timeWindow: '1 minute',
    keyGenerator: (request) => request.caller?.user.id ?? request.ip,
    max: (request) => config.rateLimit * (request.caller ? 1 : PEOPLE_PER_ADDRESS),
  });
  return async (request: FastifyRequest) => {
    const limit = await count(request);
    if (!limit.isAllowed && limit.isExceeded) {
      throw new Refusal(
        'rate_limited',
        `Too many requests. Try again in ${limit.ttlInSeconds} seconds.`,
      );
    }
  };
}
