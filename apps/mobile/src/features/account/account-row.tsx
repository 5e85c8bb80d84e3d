import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import { MenuRow } from '@/ui/menu-row';
import { useTexts } from './texts';

export function AccountRow() {
  const t = useTexts();
  return <MenuRow icon={KeyRound} label={t('title')} onPress={() => router.push('/account')} />;
}
