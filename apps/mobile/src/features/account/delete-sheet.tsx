import type { Profile } from '@food-basket/api';
import { call } from '@/data/call';
import { endSession } from '@/data/session';
import { PasswordForm } from '@/features/passwords/password-form';
import { Column } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { showSuccess } from '@/ui/toast';
import { useTexts } from './texts';

export function DeleteSheet({ profile, onClose }: { profile: Profile; onClose: () => void }) {
  const t = useTexts();

  async function deleteAccount({ current_password }: { current_password: string }) {
    await call('deleteMyAccount', { body: { current_password } });
    endSession();
    showSuccess(t('deleted'));
  }

  return (
    <Sheet title={t('deleteQuestion')} onClose={onClose}>
      <Column gap="sm">
        <Text>{t('deleteGone')}</Text>
        <Text variant="detail" color="muted">
          {t(profile.role === 'member' ? 'deleteBaskets' : 'deleteOrders')}
        </Text>
        <Text variant="detail" color="muted">
          {t('deleteKept')}
        </Text>
      </Column>
      <PasswordForm
        danger
        asks={['current_password']}
        action={t('deleteForGood')}
        onSubmit={deleteAccount}
      />
    </Sheet>
  );
}
