import { check, email as emailSchema } from '@food-basket/api';
import { useState } from 'react';
import useSWR from 'swr';
import { clientFor } from '@/data/call';
import { describeError } from '@/data/errors';
import { useRequest } from '@/data/use-request';
import { EmailField } from '@/features/auth/fields';
import { useTexts as useAuthTexts } from '@/features/auth/texts';
import { Button } from '@/ui/button';
import { Callout } from '@/ui/callout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useTexts } from './texts';

type Props = { server: string; typed: string; onClose: () => void };

export function ForgotSheet({ server, typed, onClose }: Props) {
  const t = useTexts();
  const title = useAuthTexts()('forgot');
  const [email, setEmail] = useState(typed.trim());
  const [tried, setTried] = useState(false);
  const [answer, setAnswer] = useState<{ sends_mail: boolean }>();
  const { run, busy, error } = useRequest();
  const coop = useSWR(['coop', server], () => clientFor(server)('getCoop'), {
    shouldRetryOnError: false,
  });
  const isWrong = check(emailSchema, email).fields !== undefined;

  function submit() {
    setTried(true);
    if (!isWrong)
      run(async () => setAnswer(await clientFor(server)('forgotPassword', { body: { email } })));
  }

  function content() {
    if ((answer ?? coop.data)?.sends_mail === false)
      return <Callout title={t('noMail')} details={[t('noMailDetail')]} />;
    if (answer)
      return (
        <Callout
          tone="good"
          title={t('sent')}
          details={[t('sentDetail', { email: email.trim() })]}
        />
      );
    if (coop.isLoading) return null;
    return (
      <>
        <Text>{t('forgotAbout')}</Text>
        <EmailField
          error={tried && isWrong ? t('emailWrong') : null}
          value={email}
          onChangeText={setEmail}
          enterKeyHint="send"
          onSubmitEditing={submit}
        />
        {Boolean(error) && <Callout tone="bad" title={describeError(error)} />}
        <Button label={t('sendLink')} busy={busy} onPress={submit} />
      </>
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {content()}
    </Sheet>
  );
}
