import type { Notice } from '@food-basket/api';
import Bell from 'lucide-react-native/icons/bell';
import { useEffect, useState } from 'react';
import { call } from '@/data/call';
import { useProfile } from '@/data/session';
import { useFormats } from '@/data/use-formats';
import { usePagedRead } from '@/data/use-read';
import { useTexts as useTabTexts } from '@/navigation/texts';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { List } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { Empty, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { pollNotices } from './notice-delivery';
import { askPermission, usePermission } from './permission';
import { useTexts } from './texts';

export function NoticesScreen() {
  const t = useTexts();
  const { date, time } = useFormats();
  const title = useTabTexts()(useProfile()?.role === 'trade' ? 'notifications' : 'notices');
  const notices = usePagedRead('listNotices');
  const canAsk = usePermission() === 'undetermined';
  const [opened, setOpened] = useState<Notice>();
  useEffect(() => void pollNotices(), []);

  function open(notice: Notice) {
    setOpened(notice);
    // Offline it stays unread, as no write is queued.
    if (!notice.read_at)
      call('readNotice', { params: { id: notice.id } }).then(notices.refresh, () => {});
  }

  return (
    <Screen title={title} read={{ path: notices.path, refresh: pollNotices }}>
      <Loaded read={notices}>
        {({ items }) => (
          <List
            data={items}
            onRefresh={pollNotices}
            onEndReached={notices.loadMore}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <NoticeCard notice={item} onPress={() => open(item)} />}
            ListHeaderComponent={
              canAsk ? (
                <Column style={{ paddingBottom: space.md }}>
                  <Button
                    kind="secondary"
                    icon={Bell}
                    label={t('turnOn')}
                    onPress={askPermission}
                  />
                </Column>
              ) : undefined
            }
            ListEmptyComponent={<Empty picture="bell" title={t('empty')} detail={t('emptyHint')} />}
          />
        )}
      </Loaded>
      {opened && (
        <Sheet title={opened.title} onClose={() => setOpened(undefined)}>
          <Text selectable>{opened.body}</Text>
          <Text variant="caption" color="muted">
            {date(opened.created_at_local)} · {time(opened.created_at_local)}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}

function NoticeCard({ notice, onPress }: { notice: Notice; onPress: () => void }) {
  const t = useTexts();
  const { date } = useFormats();
  return (
    <Card testID="notice" onPress={onPress} style={{ gap: space.xs }}>
      <Row wrap spread>
        <Text variant="caption" color="muted">
          {date(notice.created_at_local)}
        </Text>
        {!notice.read_at && <Badge tone="warning" label={t('unread')} />}
      </Row>
      <Text bold>{notice.title}</Text>
      <Text variant="detail" color="muted" numberOfLines={3}>
        {notice.body}
      </Text>
    </Card>
  );
}
