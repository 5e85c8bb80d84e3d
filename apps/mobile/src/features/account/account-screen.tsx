import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { call, useOffline } from '@/data/call';
import { useAuth } from '@/data/session';
import { useRead } from '@/data/use-read';
import { useWrite } from '@/data/use-write';
import { PasswordForm } from '@/features/passwords/password-form';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Checkbox } from '@/ui/checkbox';
import { Scroll } from '@/ui/list';
import { MenuRow } from '@/ui/menu-row';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { showSuccess } from '@/ui/toast';
import { DeleteSheet } from './delete-sheet';
import { DownloadRow } from './download-row';
import { SessionsSheet } from './sessions-sheet';
import { useTexts } from './texts';

export function AccountScreen() {
  const t = useTexts();
  const offline = useOffline();
  const session = useAuth((state) => state.session);
  const sendsMail = useRead('getCoop').data?.sends_mail;
  const choices = useRead('getMailChoices');
  const update = useWrite('updateMailChoices', { action: t('mailNotices') });
  const [sheet, setSheet] = useState<'password' | 'sessions' | 'delete'>();
  const close = () => setSheet(undefined);
  if (!session) return null;

  async function changePassword(body: { current_password: string; password: string }) {
    await call('changePassword', { body });
    close();
    showSuccess(t('passwordChanged'));
  }

  return (
    <Screen back title={t('title')} subtitle={session.user.email} read={choices}>
      <Scroll>
        {sendsMail && (
          <Card>
            <Checkbox
              checked={choices.data?.mail_notices ?? false}
              disabled={update.disabled || !choices.data}
              onChange={(mail_notices) => update.send({ body: { mail_notices } })}
            >
              <Text bold>{t('mailNotices')}</Text>
              <Text variant="detail" color="muted">
                {t('mailNoticesDetail')}
              </Text>
            </Checkbox>
          </Card>
        )}
        <Card>
          <MenuRow
            icon={KeyRound}
            label={t('changePassword')}
            detail={t('changePasswordDetail')}
            onPress={() => setSheet('password')}
          />
          {!offline && (
            <MenuRow icon={Smartphone} label={t('sessions')} onPress={() => setSheet('sessions')} />
          )}
          <DownloadRow />
        </Card>
        <Button
          kind="danger"
          icon={Trash}
          label={t('delete')}
          disabled={offline}
          onPress={() => setSheet('delete')}
        />
      </Scroll>
      {sheet === 'password' && (
        <Sheet title={t('changePassword')} onClose={close}>
          <PasswordForm
            asks={['current_password', 'password']}
            action={t('changePassword')}
            onSubmit={changePassword}
          />
        </Sheet>
      )}
      {sheet === 'sessions' && <SessionsSheet onClose={close} />}
      {sheet === 'delete' && <DeleteSheet profile={session.profile} onClose={close} />}
    </Screen>
  );
}
