import { argon2, randomBytes, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { wrongField } from '../../refusals.ts';

interface Cost {
  memory: number;
  passes: number;
  parallelism: number;
}

const COST: Cost = { memory: 19_456, passes: 2, parallelism: 1 };
const OUR_OWN_WORDS = /^[\W\d]*(food\W?(basket|co-?op)|baskets?|co-?op(erative)?)[\W\d]*$/i;
const STORED = /^\$argon2id\$v=19\$m=(\d+),t=(\d+),p=(\d+)\$([^$]+)\$([^$]+)$/;

/** Two hashes at a time leave half of Node's threads to files and compression. */
const lanes: Promise<unknown>[] = [Promise.resolve(), Promise.resolve()];

function derive(password: string, nonce: Buffer, cost: Cost): Promise<Buffer> {
  // Keyboards differ in how they compose an accent.
  const message = password.normalize('NFC');
  const hash = Promise.allSettled([lanes.shift()]).then(() =>
    promisify(argon2)('argon2id', { message, nonce, tagLength: 32, ...cost }),
  );
  lanes.push(hash);
  return hash;
}

const encode = (bytes: Buffer) => bytes.toString('base64').replace(/=+$/, '');

/**
 * Every new password passes through here, so here the ones that are guessed first are refused.
 * Slow on purpose, so call it before a transaction rather than inside one.
 */
export async function hashPassword(password: string, field = 'password'): Promise<string> {
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  if (
    dictionary['passwords-common'].includes(password.toLowerCase()) ||
    OUR_OWN_WORDS.test(password)
  ) {
    throw wrongField(field, 'This password is too common. A few unrelated words make a good one.');
  }
  const salt = randomBytes(16);
  const hash = await derive(password, salt, COST);
  return `$argon2id$v=19$m=${COST.memory},t=${COST.passes},p=${COST.parallelism}$${encode(salt)}$${encode(hash)}`;
}

export async function verifyPassword(
  password: string,
  stored: string | null | undefined,
): Promise<boolean> {
  const [, memory, passes, parallelism, salt, hash] = STORED.exec(stored ?? '') ?? [];
  if (!salt || !hash) {
    // Takes as long as a real check, so that the delay does not tell which e-mails exist.
    await derive(password, randomBytes(16), COST);
    return false;
  }
  const cost = { memory: Number(memory), passes: Number(passes), parallelism: Number(parallelism) };
  return timingSafeEqual(
    await derive(password, Buffer.from(salt, 'base64'), cost),
    Buffer.from(hash, 'base64'),
  );
}
