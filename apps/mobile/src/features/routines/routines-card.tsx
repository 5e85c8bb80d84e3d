import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plane from 'lucide-react-native/icons/plane';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import { notifications } from '@/device/notifications';
import { usePermission } from '@/features/notices/permission';
import { Card } from '@/ui/card';
import { Checkbox } from '@/ui/checkbox';
import { MenuRow } from '@/ui/menu-row';
import { Text } from '@/ui/text';
import { useTexts } from './texts';
import { remindersWanted } from './use-reminders';

/** A member's part of Profile. */
export function RoutinesCard() {
  const t = useTexts();
  const wanted = remindersWanted.useValue();
  const isAllowed = usePermission() === 'granted';
  return (
    <Card>
      <MenuRow
        icon={Repeat2}
        label={t('repeats')}
        detail={t('repeatsHint')}
        onPress={() => router.push('/every-basket')}
      />
      <MenuRow
        icon={Plane}
        label={t('away')}
        detail={t('awayHint')}
        onPress={() => router.push('/away')}
      />
      <MenuRow
        icon={CalendarDays}
        label={t('calendar')}
        detail={t('calendarHint')}
        onPress={() => router.push('/calendar')}
      />
      {isAllowed && (
        <Checkbox checked={wanted} onChange={remindersWanted.set}>
          <Text bold>{t('reminders')}</Text>
          <Text variant="detail" color="muted">
            {t('remindersOn')}
          </Text>
          {!notifications.worksWhenClosed && (
            <Text variant="caption" color="muted">
              {t('remindersInBrowser')}
            </Text>
          )}
        </Checkbox>
      )}
    </Card>
  );
}
