import { create } from 'zustand';
import { accountStorage } from '@/data/stored';
import type { Permission } from '@/device/notification-types';
import { notifications } from '@/device/notifications';
import { localNoticeDelivery } from './notice-delivery';

/** Undefined until the device has said. */
export const usePermission = create<Permission | undefined>(() => undefined);

export const askPermission = async () =>
  usePermission.setState(await notifications.requestPermission(), true);

/** A phone asks once, after signing in. A browser lets us ask only on a tap. */
export async function checkPermission() {
  const permission = await localNoticeDelivery.getPermission();
  usePermission.setState(permission, true);
  if (
    permission !== 'undetermined' ||
    !notifications.worksWhenClosed ||
    accountStorage.get('asked-permission')
  )
    return;
  accountStorage.set('asked-permission', true);
  await askPermission();
}
