import { MIN_PASSWORD_LENGTH } from '@food-basket/api';
import { PasswordInput } from '@mantine/core';
import type { Answer } from '../../data/client.ts';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { useEndpointForm } from '../../ui/form/use-endpoint-form.ts';

const CURRENT = {
  label: 'Current password',
  autoComplete: 'current-password',
  'data-autofocus': true,
};

export function ChangePasswordDialog({ onClose }: { onClose: () => void }) {
  const form = useEndpointForm('changePassword', {
    initial: { current_password: '', password: '' },
    done: 'Password changed',
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title="Change your password" action="Change password" onClose={onClose}>
      <PasswordInput {...CURRENT} {...form.getInputProps('current_password')} />
      <PasswordInput
        label="New password"
        description={`At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words make a good one.`}
        autoComplete="new-password"
        {...form.getInputProps('password')}
      />
    </FormDialog>
  );
}

type GuardedWrite = 'startTwoStep' | 'stopTwoStep' | 'endOtherSessions';

interface Props<Name extends GuardedWrite> {
  write: Name;
  title: string;
  action: string;
  onSaved: (answer: Answer<Name>) => void;
  onClose: () => void;
}

/** Asks for the password again, so that an unattended screen is not enough. */
export function ConfirmPasswordDialog<Name extends GuardedWrite>({
  write,
  onSaved,
  ...dialog
}: Props<Name>) {
  const form = useEndpointForm(write, { initial: { current_password: '' }, onSaved });
  return (
    <FormDialog form={form} {...dialog}>
      <PasswordInput {...CURRENT} {...form.getInputProps('current_password')} />
    </FormDialog>
  );
}
