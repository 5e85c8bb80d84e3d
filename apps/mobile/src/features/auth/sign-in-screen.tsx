import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ComponentRef, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { describeError } from '@/data/errors';
import { useAuth } from '@/data/session';
import { canChooseServer } from '@/device/server-address';
import { Button, IconButton } from '@/ui/button';
import { Callout } from '@/ui/callout';
import { Field } from '@/ui/field';
import { lastServer, serverOrigin, signIn } from './auth';
import { Stall } from './stall';
import { useTexts } from './texts';

export function SignInScreen() {
  const t = useTexts();
  const ending = useAuth((state) => state.ending);
  const [address, setAddress] = useState(lastServer);
  const [askAddress, setAskAddress] = useState(!address);
  const [email, setEmail] = useState(ending?.email ?? '');
  const [password, setPassword] = useState('');
  const [revealed, setRevealed] = useState(false);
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
      <Field
        label={t('email')}
        error={tried && !email.trim() ? t('emailMissing') : null}
        value={email}
        onChangeText={setEmail}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <Field
        ref={passwordInput}
        label={t('password')}
        error={tried && !password ? t('passwordMissing') : null}
        value={password}
        onChangeText={setPassword}
        secureTextEntry={!revealed}
        autoComplete="current-password"
        autoCapitalize="none"
        enterKeyHint="go"
        onSubmitEditing={submit}
        after={
          <IconButton
            icon={revealed ? EyeOff : Eye}
            label={t(revealed ? 'hide' : 'reveal')}
            onPress={() => setRevealed(!revealed)}
          />
        }
      />
      {problem && <Callout tone="bad" title={problem} />}
      <Button label={t('signIn')} busy={busy} onPress={submit} />
      {canChooseServer && !askAddress && (
        <Button kind="plain" label={t('changeServer')} onPress={() => setAskAddress(true)} />
      )}
    </Stall>
  );
}
