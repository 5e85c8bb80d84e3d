import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { digest } from '../features/accounts/secrets.ts';
import type { Clock } from '../services.ts';

export interface Caching<Answer> {
  /** What the answer depends on, besides the address and the stored data. */
  key: string;
  /** The instant at which the clock alone will change it. */
  until?: (answer: Answer, now: string) => string;
  /** It holds nothing personal, so a device may keep it and ask whether it has changed. */
  shared?: true;
}

const WORTH_PACKING_BYTES = 2048;

interface Entry {
  json: Buffer;
  until: string | undefined;
  etag?: string;
  packed?: Promise<Buffer>;
}

/** The bytes of an answer, which is worked out again only after a write. */
export async function cachedAnswer<Answer>(
  request: FastifyRequest,
  reply: FastifyReply,
  clock: Clock,
  { key, until, shared }: Caching<Answer>,
  load: () => Promise<Answer>,
): Promise<Buffer> {
  const entry = await request.remember<Entry>(
    `${key} ${request.url}`,
    async () => {
      const now = clock().toISOString();
      const answer = await load();
      return { json: Buffer.from(JSON.stringify(answer)), until: until?.(answer, now) };
    },
    {
      bytesOf: ({ json }) => json.length,
      isCurrent: (kept) => !kept.until || clock().toISOString() < kept.until,
    },
  );

  reply.type('application/json; charset=utf-8');
  if (shared) {
    entry.etag ??= `W/"${digest(entry.json)}"`;
    reply
      .header('etag', entry.etag)
      .header('cache-control', 'private, no-cache')
      .header('vary', 'accept-encoding');
    if (request.headers['if-none-match']?.includes(entry.etag)) {
      reply.code(304);
      return Buffer.alloc(0);
    }
  }
  if (
    entry.json.length < WORTH_PACKING_BYTES ||
    !/\bgzip(?!;\s*q=0(\.0*)?\s*(,|$))/.test(request.headers['accept-encoding'] ?? '')
  )
    return entry.json;
  entry.packed ??= promisify(gzip)(entry.json);
  reply.header('content-encoding', 'gzip');
  return entry.packed;
}
