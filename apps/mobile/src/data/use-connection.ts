import { useEffect } from 'react';
import { onNetworkChange, onResume } from '@/device/app-events';
import { refreshAll } from './cache';
import { call, useOffline } from './call';
import { endSession, setProfile, useAuth } from './session';
import { settleWrites } from './writes';

const PROBE_EVERY_MS = 5000;

/** Finds out whether the server can be reached, and whether it still knows this person. */
const probe = () =>
  call('getSession').then(
    ({ profile }) => (profile ? setProfile(profile) : endSession('notSetUp')),
    // `call` has noted the outcome.
    () => {},
  );

function catchUp() {
  probe();
  settleWrites();
  refreshAll();
}

/** Keeps the screens in step with the server across resumes and lost connections. */
export function useConnection() {
  const token = useAuth(({ session }) => session?.token);
  const offline = useOffline();

  useEffect(() => {
    if (!token) return;
    probe();
    settleWrites();
    const stops = [onResume(catchUp), onNetworkChange(probe)];
    return () => {
      for (const stop of stops) stop();
    };
  }, [token]);

  useEffect(() => {
    if (!token || !offline) return;
    const timer = setInterval(probe, PROBE_EVERY_MS);
    return () => {
      clearInterval(timer);
      if (!useOffline.getState()) catchUp();
    };
  }, [token, offline]);
}
