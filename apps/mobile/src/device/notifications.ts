import * as Expo from 'expo-notifications';
import { Linking } from 'react-native';
import type { LocalNotification, Notifications, Permission } from './notification-types';

// Without a handler, nothing is shown while the app is in front.
Expo.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

function toPermission({ granted, canAskAgain }: Expo.NotificationPermissionsStatus): Permission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function post(
  { id, title, body, path }: LocalNotification,
  trigger: Expo.NotificationTriggerInput,
) {
  await Expo.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { path } },
    trigger,
  });
}

let scheduling = Promise.resolve();

export const notifications: Notifications = {
  worksWhenClosed: true,
  getPermission: async () => toPermission(await Expo.getPermissionsAsync()),
  async requestPermission() {
    // Android asks only once the app has a channel.
    await Expo.setNotificationChannelAsync('default', {
      name: 'Food Basket',
      importance: Expo.AndroidImportance.DEFAULT,
    });
    return toPermission(await Expo.requestPermissionsAsync());
  },
  openSettings: () => Linking.openSettings(),
  show: (notification) => post(notification, null),
  schedule(wanted) {
    const replace = async () => {
      await Expo.cancelAllScheduledNotificationsAsync();
      for (const each of wanted) {
        await post(each, { type: Expo.SchedulableTriggerInputTypes.DATE, date: each.at });
      }
    };
    // One at a time, or an earlier call could add back what a later one removed.
    scheduling = scheduling.then(replace, replace);
    return scheduling;
  },
  dismissAll: () => Expo.dismissAllNotificationsAsync(),
  onTap(listener) {
    const open = (response: Expo.NotificationResponse | null) => {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Expo.clearLastNotificationResponse();
      listener(path);
    };
    // The tap that launched the app came before anyone listened.
    open(Expo.getLastNotificationResponse());
    const subscription = Expo.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
