import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { notifications } from '@/device/notifications';
import { MenuRow } from '@/ui/menu-row';
import { askPermission, usePermission } from './permission';
import { useTexts } from './texts';

export function PermissionRow() {
  const t = useTexts();
  const permission = usePermission();
  if (!permission) return null;
  if (permission === 'granted') return <MenuRow icon={Bell} label={t('on')} detail={t('onHint')} />;
  return (
    <MenuRow
      icon={BellOff}
      label={t('off')}
      detail={t(`${permission}Hint`)}
      onPress={permission === 'denied' ? notifications.openSettings : askPermission}
    />
  );
}
