import { router } from 'expo-router';
import { useEffect } from 'react';
import { refreshAll } from '@/data/cache';
import { onAuthStateChange } from '@/data/session';
import { onResume } from '@/device/app-events';
import { notifications } from '@/device/notifications';
import { localNoticeDelivery } from './notice-delivery';
import { checkPermission } from './permission';

// A phone can be shared.
onAuthStateChange((session) => {
  if (session) return;
  notifications.schedule([]);
  notifications.dismissAll();
});

/** Delivers notices for as long as someone is signed in. */
export function useNoticeDelivery() {
  useEffect(() => {
    checkPermission();
    // A notice often means that a basket or an order has changed.
    localNoticeDelivery.subscribe(refreshAll);
    const stops = [
      localNoticeDelivery.unsubscribe,
      onResume(checkPermission),
      notifications.onTap((path) => router.navigate(path)),
    ];
    return () => {
      for (const stop of stops) stop();
    };
  }, []);
}
