import { appEndpoints, createClient } from '@food-basket/api';
import { Alert, Anchor, Button, PasswordInput, Text, TextInput } from '@mantine/core';
import { useState } from 'react';
import { setToken } from '../../data/token.ts';
import { useRead } from '../../data/use-read.ts';
import { Door } from '../../ui/door.tsx';
import { Fields } from '../../ui/form/form.tsx';
import { useEndpointForm } from '../../ui/form/use-endpoint-form.ts';
import { CodeInput } from './code-input.tsx';

export function SignInPage({ hasExpired }: { hasExpired: boolean }) {
  const coop = useRead('getCoop', {});
  const [needsCode, setNeedsCode] = useState(false);
  const form = useEndpointForm('signIn', {
    initial: { email: '', password: '', code: '' },
    async explain(fields) {
      if (fields.code) setNeedsCode(true);
      return fields;
    },
    async onSaved({ token, user }) {
      if (user.is_staff) return setToken(token);
      await createClient(appEndpoints, { baseUrl: '', token })('signOut');
      throw new Error('This dashboard is for staff. Your account works in the app.');
    },
  });
  const codeField = form.getInputProps('code');
  return (
    <Door title="Staff sign-in" about={coop.data?.name ?? 'Food Basket'}>
      {hasExpired && (
        <Alert color="carrot" role="status">
          Your session has ended. Sign in to carry on where you were.
        </Alert>
      )}
      <Fields form={form}>
        <TextInput
          label="E-mail"
          type="email"
          autoComplete="username"
          {...form.getInputProps('email')}
        />
        <PasswordInput
          label="Password"
          autoComplete="current-password"
          {...form.getInputProps('password')}
        />
        {needsCode && <CodeInput autoFocus {...codeField} />}
        <Button type="submit" loading={form.pending} mt="xs">
          Sign in
        </Button>
      </Fields>
      <Text size="xs" c="dimmed">
        Forgot your password? Another member of staff can make you a new link under People.{' '}
        {coop.data?.sends_mail && (
          <>
            Or{' '}
            <Anchor href="/app/sign-in?forgot=1" inherit>
              get one by e-mail
            </Anchor>
            .{' '}
          </>
        )}
        Members and chefs use{' '}
        <Anchor href="/app/" inherit>
          the app
        </Anchor>
        .
      </Text>
    </Door>
  );
}
