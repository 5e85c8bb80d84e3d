import LogOut from 'lucide-react-native/icons/log-out';
import { useAuth } from '@/data/session';
import { probe } from '@/data/use-connection';
import { useRead } from '@/data/use-read';
import { pendingWrites } from '@/data/writes';
import { AccountRow } from '@/features/account/account-row';
import { signOut } from '@/features/auth/auth';
import { BalanceRow } from '@/features/billing/balance-row';
import { PermissionRow } from '@/features/notices/permission-row';
import { RoutinesCard } from '@/features/routines/routines-card';
import { useTexts as useTabTexts } from '@/navigation/texts';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { Column, Row } from '@/ui/layout';
import { Scroll } from '@/ui/list';
import { Picture } from '@/ui/picture';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { LanguageRow } from './language-row';
import { PickupPointCard } from './pickup-point-card';
import { useTexts } from './texts';

export function ProfileScreen() {
  const t = useTexts();
  const title = useTabTexts()('profile');
  const session = useAuth((state) => state.session);
  const coop = useRead('getCoop').data;
  const points = useRead('listPickupPoints');
  const balance = useRead('getBalance');
  const read = {
    ...points,
    refresh: () => Promise.allSettled([probe(), points.refresh(), balance.refresh()]),
  };
  if (!session) return null;
  const { profile, user } = session;

  async function leave() {
    const isWaiting = pendingWrites.get().some((write) => write.contents && !write.dismissedAt);
    const question = { title: t('unconfirmedOrder'), confirmLabel: t('signOut'), danger: true };
    if (!isWaiting || (await confirm(question))) signOut();
  }

  return (
    <Screen title={title} subtitle={coop?.name} read={read}>
      <Scroll onRefresh={read.refresh}>
        <Card>
          <Row stack gap="lg">
            <Picture picture={profile.role === 'member' ? 'basket' : 'cooking'} size={64} />
            <Column grow>
              <Text variant="heading">{profile.display_name}</Text>
              <Text variant="detail" color="muted">
                {user.email}
              </Text>
            </Column>
          </Row>
        </Card>
        <BalanceRow balance={balance.data} />
        <PickupPointCard points={points} profile={profile} />
        {profile.role === 'member' && <RoutinesCard />}
        <Card>
          <PermissionRow />
          <LanguageRow choice={profile.language} />
          <AccountRow />
        </Card>
        <Button kind="danger" icon={LogOut} label={t('signOut')} onPress={leave} />
      </Scroll>
    </Screen>
  );
}
