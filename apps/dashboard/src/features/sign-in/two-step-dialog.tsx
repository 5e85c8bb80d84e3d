import { Code, Group, Image, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import type { Answer } from '../../data/client.ts';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { useEndpointForm } from '../../ui/form/use-endpoint-form.ts';
import { CodeInput } from './code-input.tsx';
import { ConfirmPasswordDialog } from './password-dialogs.tsx';

const TITLE = 'Turn on two-step sign-in';

export function TwoStepDialog({ onClose }: { onClose: () => void }) {
  const [started, setStarted] = useState<Answer<'startTwoStep'>>();
  const form = useEndpointForm('confirmTwoStep', {
    initial: { code: '' },
    done: 'Two-step sign-in is on',
    onSaved: onClose,
  });
  if (!started) {
    return (
      <ConfirmPasswordDialog
        write="startTwoStep"
        title={TITLE}
        action="Continue"
        onSaved={setStarted}
        onClose={onClose}
      />
    );
  }
  return (
    <FormDialog form={form} title={TITLE} action="Turn on" onClose={onClose}>
      <Group align="flex-start">
        <Image src={started.qr_code} alt="QR code for an authenticator app" w={180} radius="sm" />
        <Stack gap="xs" flex="1 1 12rem">
          <Text>
            Scan this with an authenticator app or a password manager, or type in the key:
          </Text>
          <Code fz="sm">{started.key.match(/.{4}/g)?.join(' ')}</Code>
        </Stack>
      </Group>
      <CodeInput
        description="The one that the app now shows"
        data-autofocus
        {...form.getInputProps('code')}
      />
    </FormDialog>
  );
}
