import type { SignedIn } from '@food-basket/api';
import { clientFor, useOffline } from '@/data/call';
import { currentSession, endSession, startSession } from '@/data/session';
import { defaultServer } from '@/device/server-address';
import { storage } from '@/device/storage';

export const lastServer = () => storage.get('server') ?? defaultServer;

/** The origin of a typed address, which may be the web app's link or lack its `https://`. */
export function serverOrigin(typed: string) {
  const [, scheme = 'https://', host] =
    /^(https?:\/\/)?([\w.:[\]-]+)(\/.*)?$/i.exec(typed.trim()) ?? [];
  return host ? (scheme + host).toLowerCase() : null;
}

// Where this fails, the token is gone from the phone all the same.
const revoke = (server: string, token: string) =>
  clientFor(server, token)('signOut').catch(() => {});

/** Gives false for an account with no role, which cannot use the app. */
export async function signIn(server: string, email: string, password: string) {
  return enter(server, await clientFor(server)('signIn', { body: { email, password } }));
}

/** Takes up a session that the server has started, in place of whoever was signed in. */
export function enter(server: string, { token, user, profile }: SignedIn) {
  if (!profile) {
    revoke(server, token);
    return false;
  }
  signOut();
  storage.set('server', server);
  useOffline.setState(false, true);
  startSession({ server, token, user, profile });
  return true;
}

/** Works offline too. */
export function signOut() {
  const session = currentSession();
  endSession();
  if (session) revoke(session.server, session.token);
}
