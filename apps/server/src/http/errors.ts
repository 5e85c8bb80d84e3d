import { Refusal } from '@food-basket/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseOutage, isDiskFault } from '../faults.ts';

export function sendError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const refusal = toRefusal(error);
  if (refusal.status >= 500) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  }
  return reply.code(refusal.status).type('application/json').send(refusal.body);
}

function toRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) return new Refusal('too_large', 'The request is too large');
  if (status === 403 || status === 404)
    return new Refusal('not_found', 'There is nothing at this address');
  if (status < 500) return new Refusal('invalid', error.message);
  if (isDiskFault(error))
    return new Refusal('unavailable', 'The server’s disk is full or faulty. Tell the co-op.');
  if (isDatabaseOutage(error))
    return new Refusal('unavailable', 'The database cannot be reached. Try again in a moment.');
  return new Refusal('internal', 'Something went wrong on the server. Try again in a moment.');
}
