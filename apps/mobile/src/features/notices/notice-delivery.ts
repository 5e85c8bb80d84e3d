import type { Notice } from '@food-basket/api';
import { poll } from '@/data/cache';
import { currentSession } from '@/data/session';
import { accountStorage } from '@/data/stored';
import { onResume } from '@/device/app-events';
import type { Permission } from '@/device/notification-types';
import { notifications } from '@/device/notifications';

export interface NoticeDelivery {
  getPermission(): Promise<Permission>;
  subscribe(onNotice: (notice: Notice) => void): void;
  unsubscribe(): void;
}

const POLL_EVERY_MS = 60_000;
const KEPT_IDS = 500;

let subscription: { onNotice: (notice: Notice) => void; stop: () => void } | undefined;

/** The notices that this phone has not met before. At a first sign-in, all are old news. */
function takeNew(notices: Notice[]): Notice[] {
  const known = accountStorage.get<string[]>('notified-ids');
  const ids = new Set([...notices.map(({ id }) => id), ...(known ?? [])]);
  accountStorage.set('notified-ids', [...ids].slice(0, KEPT_IDS));
  return known ? notices.filter(({ id, read_at }) => !read_at && !known.includes(id)) : [];
}

export async function pollNotices() {
  try {
    const permission = await notifications.getPermission();
    const page = await poll('listNotices');
    const path = currentSession()?.profile.role === 'trade' ? '/notifications' : '/notices';
    for (const notice of takeNew(page.items).reverse()) {
      subscription?.onNotice(notice);
      if (permission === 'granted') await notifications.show({ ...notice, path });
    }
  } catch {
    // The next poll catches up, and the rows on the screen stay as they are.
  }
}

/** With no push vendor, the open app asks the server and raises the notifications itself. */
export const localNoticeDelivery: NoticeDelivery = {
  getPermission: () => notifications.getPermission(),
  subscribe(onNotice) {
    subscription?.stop();
    const timer = setInterval(pollNotices, POLL_EVERY_MS);
    const stopResuming = onResume(pollNotices);
    subscription = {
      onNotice,
      stop() {
        clearInterval(timer);
        stopResuming();
      },
    };
    pollNotices();
  },
  unsubscribe() {
    subscription?.stop();
    subscription = undefined;
  },
};
