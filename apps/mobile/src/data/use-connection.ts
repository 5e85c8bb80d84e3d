import { useEffect } from 'react';
import { onNetworkChange, onResume } from '@/device/app-events';
import { refreshAll } from './cache';
import { call, useOffline } from './call';
import { currentSession, endSession, setProfile, useAuth } from './session';
import { settleWrites } from './writes';

const PROBE_EVERY_MS = 5000;
const SETTLE_EVERY_MS = 15_000;

/** Finds out whether the server can be reached, and what it now knows of this person. */
export async function probe() {
  const before = currentSession()?.profile;
  // `call` notes a failure.
  const answer = await call('getSession').catch(() => undefined);
  // A change made here meanwhile is newer than this answer.
  if (!answer || currentSession()?.profile !== before) return;
  if (answer.profile) setProfile(answer.profile);
  else endSession('notSetUp');
}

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
    // A write that the server had no record of may still arrive.
    const timer = setInterval(settleWrites, SETTLE_EVERY_MS);
    const stops = [onResume(catchUp), onNetworkChange(probe)];
    return () => {
      clearInterval(timer);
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
