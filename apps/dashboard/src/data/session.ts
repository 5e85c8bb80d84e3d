import { call } from './client.ts';
import { setToken } from './token.ts';

/** Forgets the token at once, also when the server cannot be told. */
export function signOut() {
  call('signOut', {}).catch(() => {});
  setToken(null);
}
