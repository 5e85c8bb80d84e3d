import type { LocalNotification, Notifications, Permission } from './notification-types';

/** A longer timeout overflows, and fires at once. */
const LONGEST_TIMEOUT_MS = 2 ** 31 - 1;

let timers: ReturnType<typeof setTimeout>[] = [];
let tapListener: ((path: string) => void) | undefined;
const shown = new Set<Notification>();

async function getPermission(): Promise<Permission> {
  // Safari on an iPhone has none until the app is on the home screen.
  if (typeof Notification === 'undefined') return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

async function show({ id, title, body, path }: LocalNotification) {
  // The tag makes two open tabs show one notification.
  const options = { body, tag: id, data: { path } };
  try {
    const notification = new Notification(title, options);
    notification.onclick = () => {
      window.focus();
      tapListener?.(path);
    };
    shown.add(notification);
  } catch {
    // Phones' browsers notify only through a service worker.
    await (await navigator.serviceWorker?.getRegistration())?.showNotification(title, options);
  }
}

export const notifications: Notifications = {
  worksWhenClosed: false,
  getPermission,
  async requestPermission() {
    await Notification.requestPermission();
    return getPermission();
  },
  show,
  async schedule(wanted) {
    for (const timer of timers) clearTimeout(timer);
    timers = wanted
      .map((each) => ({ each, wait: each.at.getTime() - Date.now() }))
      .filter(({ wait }) => wait <= LONGEST_TIMEOUT_MS)
      .map(({ each, wait }) => setTimeout(() => show(each), wait));
  },
  async dismissAll() {
    const registration = await navigator.serviceWorker?.getRegistration();
    for (const each of [...shown, ...((await registration?.getNotifications?.()) ?? [])])
      each.close();
    shown.clear();
  },
  onTap(listener) {
    tapListener = listener;
    return () => {
      tapListener = undefined;
    };
  },
};
