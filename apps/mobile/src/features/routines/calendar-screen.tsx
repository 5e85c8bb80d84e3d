import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { Linking } from 'react-native';
import { call, useOffline } from '@/data/call';
import { describeError } from '@/data/errors';
import { useRead } from '@/data/use-read';
import { useWrite } from '@/data/use-write';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { Field } from '@/ui/field';
import { Scroll } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { showError } from '@/ui/toast';
import { useTexts } from './texts';

export function CalendarScreen() {
  const t = useTexts();
  const offline = useOffline();
  const feed = useRead('getCalendarFeed');
  const [link, setLink] = useState<string>();
  const [creating, setCreating] = useState(false);
  const revoke = useWrite('deleteCalendarFeed', {
    action: t('revoke'),
    onDone: () => setLink(undefined),
  });
  const isActive = Boolean(feed.data?.created_at);

  const mayEndLink = (confirmLabel: string) =>
    confirm({
      title: t('endLinkQuestion'),
      details: [t('endLinkDetail')],
      confirmLabel,
      danger: true,
    });

  // The answer is a secret, so the server keeps no copy to replay. Asking again just makes another.
  async function create() {
    if (isActive && !(await mayEndLink(t('replaceLink')))) return;
    setCreating(true);
    await call('createCalendarFeed').then(
      ({ url }) => setLink(url),
      (error) => showError(describeError(error)),
    );
    await feed.refresh();
    setCreating(false);
  }

  const subscribe = (url: string) =>
    Linking.openURL(url.replace(/^https?:/, 'webcal:')).catch(() => showError(t('noCalendarApp')));

  return (
    <Screen
      back
      title={t('calendar')}
      read={feed}
      footer={
        link ? (
          <Button icon={CalendarDays} label={t('subscribe')} onPress={() => subscribe(link)} />
        ) : (
          <Button
            label={t(isActive ? 'replaceLink' : 'createLink')}
            busy={creating}
            disabled={offline || !feed.data}
            onPress={create}
          />
        )
      }
    >
      <Loaded read={feed}>
        {() => (
          <Scroll>
            <Empty
              picture="spiral-calendar"
              title={t(isActive ? 'linkActive' : 'calendarHint')}
              detail={t('calendarAbout')}
            />
            {link && (
              <Field
                multiline
                selectTextOnFocus
                numberOfLines={3}
                showSoftInputOnFocus={false}
                label={t('link')}
                hint={t('linkOnce')}
                value={link}
              />
            )}
            {isActive && (
              <Button
                kind="danger"
                label={t('revoke')}
                disabled={revoke.disabled}
                onPress={async () => (await mayEndLink(t('revoke'))) && revoke.send({})}
              />
            )}
          </Scroll>
        )}
      </Loaded>
    </Screen>
  );
}
