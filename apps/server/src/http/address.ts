import { isIP } from 'node:net';
import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';

/** Where a request came from, for limits. One IPv6 line owns a whole /64, so that counts as one. */
export function addressOf({ ip }: FastifyRequest): string {
  return isIP(ip) ? normalizeIP(ip, 64) : 'unknown';
}
