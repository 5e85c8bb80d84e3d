import dayjs from 'dayjs';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useState } from 'react';
import { fetchTimes } from '@/data/cache';
import { useOffline } from '@/data/call';
import { dismiss, type PendingWrite, pendingWrites, send, useSendingKeys } from '@/data/writes';
import { Button } from './button';
import { Callout } from './callout';
import { Column } from './layout';
import { t, useTexts } from './texts';
import { space } from './theme';

function describeAge(fetchedAt: number, now: number) {
  const since = (unit: 'day' | 'hour' | 'minute') => dayjs(now).diff(fetchedAt, unit);
  if (since('day') > 0) return t('updatedDays', { count: since('day') });
  if (since('hour') > 0) return t('updatedHours', { count: since('hour') });
  if (since('minute') > 0) return t('updatedMinutes', { count: since('minute') });
  return t('updatedNow');
}

function OfflineBanner({ path = '' }: { path?: string }) {
  const fetchedAt = fetchTimes.usePart((times) => times[path]);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 30_000);
    return () => clearInterval(timer);
  }, []);
  const details = fetchedAt ? [describeAge(fetchedAt, now)] : [];
  return <Callout icon={CloudOff} title={t('offline')} details={details} />;
}

function stateOf({ missed, outdated }: PendingWrite) {
  if (!missed) return 'checking';
  return outdated ? 'missedAndChanged' : 'missed';
}

/** Says that the server cannot be reached, and which writes got no answer. */
export function ConnectionBanners({ path }: { path?: string }) {
  const t = useTexts();
  const offline = useOffline();
  const sendingKeys = useSendingKeys();
  const unanswered = pendingWrites
    .useValue()
    .filter(({ key, dismissedAt }) => !sendingKeys.includes(key) && !dismissedAt);
  if (!offline && unanswered.length === 0) return null;
  return (
    <Column gap="sm" style={{ paddingHorizontal: space.lg, paddingBottom: space.sm }}>
      {offline && <OfflineBanner path={path} />}
      {unanswered.map((write) => (
        <Callout
          key={write.key}
          tone="bad"
          icon={CircleHelp}
          title={t('notConfirmed', { action: write.action })}
          details={[write.contents ?? [], t(stateOf(write))].flat()}
          onDismiss={write.missed ? () => dismiss(write) : undefined}
        >
          {!offline && !write.outdated && <Button label={t('retry')} onPress={() => send(write)} />}
        </Callout>
      ))}
    </Column>
  );
}
