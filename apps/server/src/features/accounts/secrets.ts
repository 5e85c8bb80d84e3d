import { hash, randomBytes } from 'node:crypto';

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** Tokens and links' secrets are stored only as this, so a copy of the database opens nothing. */
export function digest(value: string | Uint8Array): string {
  return hash('sha256', value, 'base64url');
}
