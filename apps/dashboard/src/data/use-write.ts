import { useRef, useState } from 'react';
import { useSWRConfig } from 'swr';
import { v4 as uuid } from 'uuid';
import { showDone, showFailure } from '../ui/toast.ts';
import { type Answer, call, type Name, type Request } from './client.ts';
import { isRefusal } from './errors.ts';

export const WRITTEN = 'food-basket:written';

export interface WriteOptions<N extends Name> {
  /** A toast for when it has worked. */
  done?: string | ((answer: Answer<N>) => string);
  /** False for a write that changes nothing on screen, or whose caller updates the cache itself. */
  refresh?: boolean;
}

/** A write that never acts twice, and after which everything on screen is read again. */
export function useWrite<N extends Name>(name: N, { done, refresh = true }: WriteOptions<N> = {}) {
  const { mutate } = useSWRConfig();
  const [running, setRunning] = useState(0);
  // Trying an unanswered request again reuses its key, so the server replays what it did.
  const unanswered = useRef<{ request: string; key: string }>(null);

  /** Throws what went wrong. */
  async function send(request: Request<N>) {
    const text = fingerprint(request);
    const attempt =
      unanswered.current?.request === text ? unanswered.current : { request: text, key: uuid() };
    unanswered.current = attempt;
    setRunning((count) => count + 1);
    try {
      const answer = await call(name, request, { idempotencyKey: attempt.key });
      unanswered.current = null;
      if (done) showDone(typeof done === 'string' ? done : done(answer));
      return answer;
    } catch (error) {
      if (isRefusal(error)) unanswered.current = null;
      throw error;
    } finally {
      setRunning((count) => count - 1);
      // A refusal often means that the screen is out of date, so it is refreshed then too.
      if (refresh) {
        void mutate(() => true);
        dispatchEvent(new Event(WRITTEN));
      }
    }
  }

  /** Shows what went wrong as a toast, and then gives undefined. */
  const run = (request: Request<N>) => send(request).catch((error) => void showFailure(error));

  return { run, send, pending: running > 0 };
}

/** A file is too large to compare, so each upload counts as a new request. */
function fingerprint(request: { body?: unknown }) {
  return request.body instanceof Uint8Array ? uuid() : JSON.stringify(request);
}
