import { type AnyRequest, Refusal } from '@food-basket/api';
import { create } from 'zustand';
import { dismissRetry, dismissToasts, showError, showSuccess } from '@/ui/toast';
import { refreshAll } from './cache';
import { call, callByName, Discarded, isRefusal } from './call';
import { describeError } from './errors';
import { onAuthStateChange } from './session';
import { storedState } from './stored';
import { t } from './texts';
import { consequences, explanations, type Wording, type WriteName } from './write-effects';

/** After this long, a request is no longer on its way. */
const LONGEST_JOURNEY_MS = 10 * 60_000;

/** A write whose answer has not been seen. It is stored before it is sent. */
export interface PendingWrite {
  key: string;
  name: WriteName;
  request: AnyRequest;
  /** The words on the button that was pressed. */
  action: string;
  /** What it holds, in words. */
  contents?: string;
  /** The server was asked, and had no record of it. */
  missed?: boolean;
  /** What it was made from has changed since, so it must not be sent again as it is. */
  outdated?: boolean;
  /** It is no longer shown, but its key is kept in case it still arrives. */
  dismissedAt?: number;
}

export interface Handlers<Answer = unknown> {
  onDone?: (answer: Answer) => void;
  onRefused?: (refusal: Refusal) => Wording;
}

export const pendingWrites = storedState<PendingWrite[]>('pending-writes', []);
export const useSendingKeys = create<string[]>(() => []);

const handlersByKey = new Map<string, Handlers>();
onAuthStateChange(() => handlersByKey.clear());

const others = ({ key }: PendingWrite) => pendingWrites.get().filter((other) => other.key !== key);
const isPending = ({ key }: PendingWrite) => pendingWrites.get().some((other) => other.key === key);
const isOutdated = ({ key }: PendingWrite) =>
  pendingWrites.get().some((other) => other.key === key && other.outdated);
const remember = (write: PendingWrite) => pendingWrites.set([...others(write), write]);

function amend(matches: (write: PendingWrite) => boolean, changes: Partial<PendingWrite>) {
  const all = pendingWrites.get();
  if (all.some(matches))
    pendingWrites.set(all.map((write) => (matches(write) ? { ...write, ...changes } : write)));
}

export const dismiss = ({ key }: PendingWrite) =>
  amend((write) => write.key === key, { dismissedAt: Date.now() });

/** Call it when the person changes what these writes are made from. */
export function outdateWrites(...names: WriteName[]) {
  dismissRetry();
  amend(({ name, outdated }) => names.includes(name) && !outdated, { outdated: true });
}

export const announce = ({ action, contents }: PendingWrite) =>
  showSuccess(t('confirmed', { action }), contents);

function forget(write: PendingWrite) {
  pendingWrites.set(others(write));
  handlersByKey.delete(write.key);
}

function finish(write: PendingWrite, answer: unknown) {
  const handlers = handlersByKey.get(write.key);
  consequences.get(write.name)?.(answer as never, write.request as never, isOutdated(write));
  forget(write);
  refreshAll();
  if (handlers) handlers.onDone?.(answer);
  else announce(write);
}

function refuse(write: PendingWrite, refusal: Refusal) {
  const handlers = handlersByKey.get(write.key);
  // With this conflict an earlier attempt went through, so there is nothing to retry.
  const canRetry = !isOutdated(write) && refusal.code !== 'idempotency_conflict';
  forget(write);
  refreshAll();
  const sendInstead = (request: AnyRequest) => send({ ...write, request }, handlers);
  const words =
    handlers?.onRefused?.(refusal) ||
    explanations.get(write.name)?.(refusal, write.request, sendInstead);
  if (words === true) return;
  showError(words || describeError(refusal), canRetry ? () => send(write, handlers) : undefined);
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
    (error) => {
      if (!waiting() || !isRefusal(error, 'not_found')) return;
      if (Date.now() > (write.dismissedAt ?? Infinity) + LONGEST_JOURNEY_MS) forget(write);
      else amend(({ key, missed }) => key === write.key && !missed, { missed: true });
    },
  );
}

/** Asks the server what became of each write that got no answer. */
export const settleWrites = () => Promise.all(pendingWrites.get().map(settle));
