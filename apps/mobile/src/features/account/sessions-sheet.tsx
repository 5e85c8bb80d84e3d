import Smartphone from 'lucide-react-native/icons/smartphone';
import { call } from '@/data/call';
import { useFormats } from '@/data/use-formats';
import { useRead } from '@/data/use-read';
import { PasswordForm } from '@/features/passwords/password-form';
import { MenuRow } from '@/ui/menu-row';
import { Sheet } from '@/ui/sheet';
import { showSuccess } from '@/ui/toast';
import { useTexts } from './texts';

export function SessionsSheet({ onClose }: { onClose: () => void }) {
  const t = useTexts();
  const format = useFormats();
  const read = useRead('listSessions');
  const sessions = read.data?.items ?? [];

  async function endOthers({ current_password }: { current_password: string }) {
    await call('endOtherSessions', { body: { current_password } });
    await read.refresh();
    onClose();
    showSuccess(t('othersEnded'));
  }

  return (
    <Sheet title={t('sessions')} onClose={onClose}>
      {sessions.map(({ created_at, created_at_local, is_this_one }) => (
        <MenuRow
          key={`${created_at} ${is_this_one}`}
          icon={Smartphone}
          label={t('since', { time: format.dayAndTime(created_at_local) })}
          detail={is_this_one ? t('thisDevice') : null}
        />
      ))}
      {sessions.length > 1 && (
        <PasswordForm asks={['current_password']} action={t('endOthers')} onSubmit={endOthers} />
      )}
    </Sheet>
  );
}
