import {
  type AnswerOf,
  type AnyRequest,
  type AppEndpoints,
  Refusal,
  type RequestOf,
} from '@food-basket/api';
import { create } from 'zustand';
import { dismissToasts, showError, showSuccess } from '@/ui/toast';
import { type ReadName, refreshAll } from './cache';
import { call, callByName, Discarded, isRefusal } from './call';
import { describeError } from './errors';
import { onAuthStateChange } from './session';
import { storedState } from './stored';
import { t } from './texts';

export type WriteName = Exclude<keyof AppEndpoints, ReadName>;

/** A write whose answer has not been seen. It is stored before it is sent. */
export interface PendingWrite {
  key: string;
  name: WriteName;
  request: AnyRequest;
  /** The words on the button that was pressed. */
  action: string;
  /** The server was asked, and had no record of it. */
  missed?: boolean;
}

export interface Handlers<Answer = unknown> {
  onDone?: (answer: Answer) => void;
  /** Returns better words for the toast, or true when it has told the person itself. */
  onRefused?: (refusal: Refusal) => string | boolean | undefined;
}

export const pendingWrites = storedState<PendingWrite[]>('pending-writes', []);
export const useSendingKeys = create<string[]>(() => []);

const handlersByKey = new Map<string, Handlers>();
onAuthStateChange(() => handlersByKey.clear());

const consequences = new Map<WriteName, (answer: never, request: never) => void>();

/** What the phone must do once a write is known to have happened, even if that is after a restart. */
export function afterWrite<Name extends WriteName>(
  name: Name,
  consequence: (
    answer: AnswerOf<AppEndpoints[Name]>,
    request: RequestOf<AppEndpoints[Name]>,
  ) => void,
) {
  consequences.set(name, consequence);
}

const others = ({ key }: PendingWrite) => pendingWrites.get().filter((other) => other.key !== key);
const isPending = ({ key }: PendingWrite) => pendingWrites.get().some((other) => other.key === key);
const remember = (write: PendingWrite) => pendingWrites.set([...others(write), write]);

export function forget(write: PendingWrite) {
  pendingWrites.set(others(write));
  handlersByKey.delete(write.key);
}

function finish(write: PendingWrite, answer: unknown) {
  const handlers = handlersByKey.get(write.key);
  consequences.get(write.name)?.(answer as never, write.request as never);
  forget(write);
  refreshAll();
  if (handlers) handlers.onDone?.(answer);
  else showSuccess(t('confirmed', { action: write.action }));
}

function refuse(write: PendingWrite, refusal: Refusal) {
  const handlers = handlersByKey.get(write.key);
  forget(write);
  refreshAll();
  const words = handlers?.onRefused?.(refusal);
  if (words === true) return;
  // With this conflict an earlier attempt went through, so there is nothing to retry.
  const retry = isRefusal(refusal, 'idempotency_conflict')
    ? undefined
    : () => send(write, handlers);
  showError(words || describeError(refusal), retry);
}

/** Sends once. A write is only ever sent again because the person asks. */
export async function send(write: PendingWrite, handlers?: Handlers) {
  if (useSendingKeys.getState().includes(write.key)) return;
  // The Retry of an earlier refusal must not outlive this attempt, or both could go through.
  dismissToasts();
  if (handlers) handlersByKey.set(write.key, handlers);
  remember({ ...write, missed: false });
  useSendingKeys.setState((keys) => [...keys, write.key], true);
  const outcome = await callByName(write.name, write.request, { idempotencyKey: write.key }).then(
    (answer) => ({ answer }),
    (error: unknown) => ({ error }),
  );
  useSendingKeys.setState((keys) => keys.filter((key) => key !== write.key), true);
  if ('answer' in outcome) finish(write, outcome.answer);
  // A server that failed may have done so after the write, so that too is checked.
  else if (outcome.error instanceof Refusal && outcome.error.status < 500)
    refuse(write, outcome.error);
  else if (!(outcome.error instanceof Discarded)) await settle(write);
}

async function settle(write: PendingWrite) {
  const waiting = () => isPending(write) && !useSendingKeys.getState().includes(write.key);
  if (!waiting()) return;
  await call('getWrite', { params: { key: write.key } }).then(
    (answer) => waiting() && finish(write, answer),
    (error) => waiting() && isRefusal(error, 'not_found') && remember({ ...write, missed: true }),
  );
}

/** Asks the server what became of each write that got no answer. */
export const settleWrites = () => Promise.all(pendingWrites.get().map(settle));
