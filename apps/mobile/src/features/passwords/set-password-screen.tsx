import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Linking } from 'react-native';
import useSWRImmutable from 'swr/immutable';
import { clientFor, isRefusal } from '@/data/call';
import { describeError } from '@/data/errors';
import { enter, lastServer } from '@/features/auth/auth';
import { Stall } from '@/features/auth/stall';
import { useTexts as useAuthTexts } from '@/features/auth/texts';
import { Button } from '@/ui/button';
import { Loading } from '@/ui/states';
import { useTexts as useUiTexts } from '@/ui/texts';
import { showSuccess } from '@/ui/toast';
import { PasswordForm } from './password-form';
import { useTexts } from './texts';

/** Where an invitation or a reset link leads, for staff too. Its secret is the address's fragment. */
export function SetPasswordScreen() {
  const secret = useLocalSearchParams<{ '#'?: string }>()['#'] ?? '';
  return <LinkPage key={secret} secret={secret} />;
}

function LinkPage({ secret }: { secret: string }) {
  const t = useTexts();
  const appName = useAuthTexts()('appName');
  const retry = useUiTexts()('retry');
  const server = lastServer();
  const [ending, setEnding] = useState<'staff' | 'spent'>();
  // A cache of its own: the app's is kept on the phone, and a secret must not be.
  const link = useSWRImmutable(
    ['link', secret],
    () => clientFor(server)('openPasswordLink', { body: { secret } }),
    { shouldRetryOnError: false },
  );

  async function save({ password }: { password: string }) {
    try {
      const { session } = await clientFor(server)('setPassword', { body: { secret, password } });
      if (!session) return setEnding('staff');
      enter(server, session);
      router.replace('/');
      showSuccess(t('saved'));
    } catch (error) {
      if (!isRefusal(error, 'not_found')) throw error;
      setEnding('spent');
    }
  }

  if (ending === 'staff') {
    return (
      <Stall title={t('saved')} subtitle={t('staffDetail')}>
        <Button label={t('openDashboard')} onPress={() => Linking.openURL(`${server}/admin/`)} />
      </Stall>
    );
  }
  if (
    ending === 'spent' ||
    isRefusal(link.error, 'not_found') ||
    isRefusal(link.error, 'invalid')
  ) {
    return (
      <Stall title={t('spent')} subtitle={t('spentDetail')}>
        <Button label={t('continue')} onPress={() => router.replace('/')} />
      </Stall>
    );
  }
  if (!link.data) {
    return (
      <Stall title={appName} subtitle={link.error ? describeError(link.error) : ''}>
        {link.error ? <Button label={retry} onPress={() => link.mutate()} /> : <Loading />}
      </Stall>
    );
  }
  const { display_name: name, email, has_password } = link.data;
  return (
    <Stall
      title={t(has_password ? 'reset' : 'welcome', { name })}
      subtitle={t('choose', { email })}
    >
      <PasswordForm asks={['password']} action={t('save')} onSubmit={save} />
    </Stall>
  );
}
