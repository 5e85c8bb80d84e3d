import { DatabaseSync } from 'node:sqlite';

const fresh = () => ({
  database: new DatabaseSync(':memory:'),
  keychain: new Map(),
  locales: ['en-GB'],
  /** 'granted', 'denied' or 'undetermined', and what the person answers when asked. */
  permission: 'undetermined',
  answer: 'granted',
  /** Notifications that were raised, and those that wait for their time. */
  shown: [],
  scheduled: [],
  /** The pages that went to the print sheet. */
  printed: [],
  online: true,
  /** How far its clock is from the real one. */
  clockOffsetMs: 0,
  /** Every request of the app's, as `POST /orders/place`, with its headers. */
  requests: [],
  faults: [],
  listeners: { network: new Set(), appState: new Set(), tap: new Set() },
  /** Counts launches, so that an app which was closed hears no more answers. */
  run: 0,
});

/** What stands in for the hardware. It outlives a restart of the app, and is new for each test. */
export const phone = fresh();

export const resetPhone = () => Object.assign(phone, fresh(), { run: phone.run + 1 });

export function listen(kind, listener) {
  const listeners = phone.listeners[kind];
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

const realNow = Date.now;
Date.now = () => realNow() + phone.clockOffsetMs;

/** The clock runs on from there. Timers stay real, as they must for a real server's answers. */
export function setPhoneClock(instant) {
  phone.clockOffsetMs = Date.parse(instant) - realNow();
}
