import type { Profile, User } from '@food-basket/api';
import { create } from 'zustand';
import { secrets } from '@/device/secrets';
import { storage } from '@/device/storage';

export interface Session {
  server: string;
  token: string;
  user: User;
  profile: Profile;
}

/** Why nobody is signed in, when it was not their own choice. */
export type Ending = { reason: 'expired' | 'notSetUp'; email: string };

function restore(): Session | null {
  const rest = storage.get('session');
  const token = rest && secrets.get('token');
  return rest && token ? { ...JSON.parse(rest), token } : null;
}

export const useAuth = create<{ session: Session | null; ending?: Ending }>(() => ({
  session: restore(),
}));

storage.onChangeElsewhere((key) => {
  if (key === 'session') useAuth.setState({ session: restore() });
});

export const currentSession = () => useAuth.getState().session;

/** Null for a moment while a signed-in screen is on its way out. */
export const useProfile = () => useAuth(({ session }) => session?.profile ?? null);

/** Begins the name of everything kept for one person on one server. */
export const accountPrefix = (session: Session) => `${session.server}|${session.user.id}|`;

/** Calls back on every sign-in, sign-out and expiry. Returns the way to stop. */
export function onAuthStateChange(listener: (session: Session | null) => void) {
  return useAuth.subscribe(({ session }, previous) => {
    if (session?.token !== previous.session?.token) listener(session);
  });
}

export function startSession(session: Session) {
  const { token, ...rest } = session;
  secrets.set('token', token);
  storage.set('session', JSON.stringify(rest));
  useAuth.setState({ session }, true);
}

export function setProfile(profile: Profile) {
  const session = currentSession();
  if (session && JSON.stringify(profile) !== JSON.stringify(session.profile)) {
    startSession({ ...session, profile });
  }
}

/** With a reason, the person's selection is kept for their return. Without, the phone forgets them. */
export function endSession(reason?: Ending['reason']) {
  const session = currentSession();
  if (!session) return;
  storage.remove('session');
  secrets.remove('token');
  if (!reason) {
    const theirs = storage.keys().filter((key) => key.startsWith(accountPrefix(session)));
    for (const key of theirs) storage.remove(key);
  }
  useAuth.setState(
    { session: null, ending: reason && { reason, email: session.user.email } },
    true,
  );
}
