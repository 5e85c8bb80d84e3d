import rateLimit from '@fastify/rate-limit';
import { Refusal } from '@food-basket/api';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { isPostgres } from '../db/database.ts';
import { countRequest } from '../features/accounts/request-counts.ts';
import type { Services } from '../services.ts';
import { addressOf } from './address.ts';

/** Many people share one address on a pickup point's Wi-Fi. */
const PEOPLE_PER_ADDRESS = 5;

/** Counts a request against its person, or against its address when nobody is signed in. */
export async function createRateLimit(app: FastifyInstance, { config, db }: Services) {
  await app.register(rateLimit, { global: false });
  const countHere = app.createRateLimit({
    timeWindow: '1 minute',
    keyGenerator: (request) => request.caller?.user.id ?? addressOf(request),
    max: (request) => config.rateLimit * (request.caller ? 1 : PEOPLE_PER_ADDRESS),
  });

  /** This process's own count goes first, so that a flood is turned away without a write. */
  async function secondsToWait(request: FastifyRequest) {
    const here = await countHere(request);
    if (here.isAllowed) return undefined;
    if (here.isExceeded) return here.ttlInSeconds;
    if (!isPostgres(db.reader)) return undefined;
    const everywhere = await countRequest(db.reader, here.key);
    return everywhere.requests > here.max ? everywhere.secondsLeft : undefined;
  }

  return async (request: FastifyRequest, reply: FastifyReply) => {
    const seconds = await secondsToWait(request);
    if (seconds === undefined) return;
    reply.header('retry-after', seconds);
    throw new Refusal('rate_limited', `Too many requests. Try again in ${seconds} seconds.`);
  };
}
