import { randomFillSync, randomInt } from 'node:crypto';
import { v7 } from 'uuid';

const ID_BYTES = 16;

// Asking the system for random bytes costs more than the rest of an id, so they come in bulk.
const pool = new Uint8Array(256 * ID_BYTES);
let offset = 0;
let msecs = 0;
let seq = 0;

/** Later ids sort later, which keeps indexes compact and breaks ties between equal instants. */
export function newId(): string {
  if (offset === 0) randomFillSync(pool);
  const random = pool.subarray(offset, offset + ID_BYTES);
  offset = (offset + ID_BYTES) % pool.length;

  const now = Date.now();
  seq = now > msecs ? randomInt(2 ** 31) : seq + 1;
  msecs = Math.max(msecs, now);
  return v7({ random, msecs, seq });
}
