import type { Reminder } from '@food-basket/api';
import { useEffect } from 'react';
import { storedState } from '@/data/stored';
import { useFormats } from '@/data/use-formats';
import { useRead } from '@/data/use-read';
import { notifications } from '@/device/notifications';
import { usePermission } from '@/features/notices/permission';
import { useTexts } from './texts';

export const remindersWanted = storedState('reminders', true);

/** Schedules the reminders afresh whenever the app opens, or a basket, the language or the setting changes. */
export function useReminders() {
  const t = useTexts();
  const { day, dayAndTime } = useFormats();
  const permission = usePermission();
  const isOn = remindersWanted.useValue() && permission === 'granted';
  const reminders = useRead('listReminders', isOn ? {} : null).data?.items;

  useEffect(() => {
    if (!permission) return;
    const bodyOf = (reminder: Reminder) =>
      reminder.kind === 'cutoff'
        ? t('cutoffBody', {
            date: day(reminder.delivery_date),
            time: dayAndTime(reminder.edit_cutoff_local),
          })
        : [reminder.pickup_point_name, reminder.opening_hours].filter(Boolean).join(' · ');
    notifications.schedule(
      (reminders ?? [])
        // A list kept offline may hold moments that have passed, which would all ring at once.
        .filter(({ at }) => Date.parse(at) > Date.now())
        .map((reminder) => ({
          id: `${reminder.kind}-${reminder.basket_id}`,
          title: t(`${reminder.kind}Title`),
          body: bodyOf(reminder),
          path: `/basket/${reminder.basket_id}`,
          at: new Date(reminder.at),
        })),
    );
  }, [permission, reminders, t, day, dayAndTime]);
}
