import { useLocalSearchParams } from 'expo-router';
import { type ComponentRef, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { describeError } from '@/data/errors';
import { useAuth } from '@/data/session';
import { canChooseServer } from '@/device/server-address';
import { ForgotSheet } from '@/features/passwords/forgot-sheet';
import { Button } from '@/ui/button';
import { Callout } from '@/ui/callout';
import { Field } from '@/ui/field';
import { lastServer, serverOrigin, signIn } from './auth';
import { EmailField, PasswordField } from './fields';
import { Stall } from './stall';
import { useTexts } from './texts';

export function SignInScreen() {
  const t = useTexts();
  const ending = useAuth((state) => state.ending);
  const [address, setAddress] = useState(lastServer);
  const [askAddress, setAskAddress] = useState(!address);
  const [email, setEmail] = useState(ending?.email ?? '');
  const [password, setPassword] = useState('');
  // The dashboard sends staff here when they have forgotten theirs.
  const [forgot, setForgot] = useState('forgot' in useLocalSearchParams());
  const [tried, setTried] = useState(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState(ending && t(ending.reason));
  const passwordInput = useRef<ComponentRef<typeof TextInput>>(null);
  const server = serverOrigin(address);

  async function submit() {
    setTried(true);
    if (busy || !server || !email.trim() || !password) return;
    setBusy(true);
    setProblem(undefined);
    try {
      if (!(await signIn(server, email.trim(), password))) setProblem(t('notSetUp'));
    } catch (error) {
      setProblem(describeError(error));
    }
    setBusy(false);
  }

  return (
    <Stall title={t('appName')} subtitle={t('welcome')}>
      {askAddress && (
        <Field
          label={t('server')}
          hint={t('serverHint')}
          error={tried && !server ? t('serverMissing') : null}
          value={address}
          onChangeText={setAddress}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <EmailField
        error={tried && !email.trim() ? t('emailMissing') : null}
        value={email}
        onChangeText={setEmail}
        enterKeyHint="next"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordField
        ref={passwordInput}
        label={t('password')}
        error={tried && !password ? t('passwordMissing') : null}
        value={password}
        onChangeText={setPassword}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {problem && <Callout tone="bad" title={problem} />}
      <Button label={t('signIn')} busy={busy} onPress={submit} />
      <Button
        kind="plain"
        label={t('forgot')}
        onPress={() => (server ? setForgot(true) : setTried(true))}
      />
      {forgot && server && (
        <ForgotSheet server={server} typed={email} onClose={() => setForgot(false)} />
      )}
      {canChooseServer && !askAddress && (
        <Button kind="plain" label={t('changeServer')} onPress={() => setAskAddress(true)} />
      )}
    </Stall>
  );
}
