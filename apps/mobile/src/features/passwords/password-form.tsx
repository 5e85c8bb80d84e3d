import { MIN_PASSWORD_LENGTH, Refusal } from '@food-basket/api';
import { useState } from 'react';
import { describeError } from '@/data/errors';
import { useRequest } from '@/data/use-request';
import { PasswordField } from '@/features/auth/fields';
import { useTexts as useAuthTexts } from '@/features/auth/texts';
import { Button } from '@/ui/button';
import { Callout } from '@/ui/callout';
import { useTexts } from './texts';

type Passwords = { current_password: string; password: string };

type Props = {
  asks: (keyof Passwords)[];
  action: string;
  danger?: boolean;
  onSubmit: (passwords: Passwords) => Promise<unknown>;
};

/** Asks for the current password, a new one or both, and shows each refusal beside its field. */
export function PasswordForm({ asks, action, danger, onSubmit }: Props) {
  const t = useTexts();
  const missing = useAuthTexts()('passwordMissing');
  const [current_password, setCurrent] = useState('');
  const [password, setPassword] = useState('');
  const [tried, setTried] = useState(false);
  const { run, busy, error } = useRequest();

  const length = MIN_PASSWORD_LENGTH;
  const refused = (error instanceof Refusal && error.details.fields) || {};
  const isMissing = asks.includes('current_password') && !current_password;
  const isShort = asks.includes('password') && password.length < length;

  function submit() {
    setTried(true);
    if (!isMissing && !isShort) run(() => onSubmit({ current_password, password }));
  }

  return (
    <>
      {asks.includes('current_password') && (
        <PasswordField
          label={t('current')}
          error={tried && isMissing ? missing : refused.current_password && t('currentWrong')}
          value={current_password}
          onChangeText={setCurrent}
          onSubmitEditing={submit}
        />
      )}
      {asks.includes('password') && (
        <PasswordField
          label={t('new')}
          hint={t('newHint', { length })}
          error={tried && isShort ? t('tooShort', { length }) : refused.password && t('tooCommon')}
          autoComplete="new-password"
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={submit}
        />
      )}
      {Boolean(error) && !refused.current_password && !refused.password && (
        <Callout tone="bad" title={describeError(error)} />
      )}
      <Button kind={danger ? 'danger' : 'primary'} label={action} busy={busy} onPress={submit} />
    </>
  );
}
