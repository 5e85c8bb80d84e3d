import type { Balance } from '@food-basket/api';
import { router } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';
import { useFormats } from '@/data/use-formats';
import { Card } from '@/ui/card';
import { MenuRow } from '@/ui/menu-row';
import { useTexts } from './texts';

export function standingOf(cents: number) {
  if (cents === 0) return 'settled';
  return cents > 0 ? 'owed' : 'inCredit';
}

/** Profile's way in, for both roles. */
export function BalanceRow({ balance }: { balance: Balance | undefined }) {
  const t = useTexts();
  const { money } = useFormats();
  const describe = (cents: number) =>
    cents ? `${t(standingOf(cents))} ${money(Math.abs(cents))}` : t('settled');
  return (
    <Card>
      <MenuRow
        icon={Wallet}
        label={t('menu')}
        detail={balance && describe(balance.balance_cents)}
        onPress={() => router.push('/balance')}
      />
    </Card>
  );
}
