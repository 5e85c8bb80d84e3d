import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';

/** Answers `{ [field]: text }` as the text is made, so that it is never in memory whole. */
export function sendLongText(reply: FastifyReply, field: string, pieces: AsyncIterable<string>) {
  async function* json() {
    yield `{${JSON.stringify(field)}:"`;
    for await (const piece of pieces) yield JSON.stringify(piece).slice(1, -1);
    yield '"}';
  }
  return reply
    .type('application/json; charset=utf-8')
    .send(Readable.from(json(), { objectMode: false }));
}
