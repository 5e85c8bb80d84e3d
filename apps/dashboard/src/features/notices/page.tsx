import type { SentNotice } from '@food-basket/api/staff';
import { Button, Group, Modal, Progress, Stack, Text } from '@mantine/core';
import { Megaphone } from 'lucide-react';
import { useState } from 'react';
import { useFormat } from '../../data/coop.tsx';
import { usePagedList } from '../../data/use-paged-list.ts';
import { useWrite } from '../../data/use-write.ts';
import { AddButton } from '../../ui/add-button.tsx';
import { confirm } from '../../ui/confirm.tsx';
import { useReturnedFocus } from '../../ui/form/form-dialog.tsx';
import { Page } from '../../ui/page.tsx';
import { Empty, Loaded } from '../../ui/states.tsx';
import type { Column } from '../../ui/table/column.ts';
import { DataTable } from '../../ui/table/data-table.tsx';
import { NoticeDialog } from './notice-dialog.tsx';

function addressee({ audience, recipient_name, pickup_point_name }: SentNotice) {
  const role = audience === 'member' ? 'Members' : 'Trade clients';
  return (
    recipient_name ??
    (pickup_point_name ? `${role} at ${pickup_point_name}` : `All ${role.toLowerCase()}`)
  );
}

const COLUMNS: Column<SentNotice>[] = [
  { header: 'Notice', value: ({ title }) => title, minWidth: 220 },
  { header: 'To', value: addressee, width: 220 },
  { header: 'Sent', kind: 'instant', value: (notice) => notice.created_at, width: 200 },
  {
    header: 'Read',
    value: (notice) => notice.read_count,
    cell: ({ read_count, reach }) => (
      <Stack gap={4}>
        <Text size="xs">
          {read_count} of {reach}
        </Text>
        <Progress aria-hidden size="sm" value={(100 * read_count) / Math.max(reach, 1)} />
      </Stack>
    ),
    width: 160,
  },
];

export default function NoticesPage() {
  const notices = usePagedList('listSentNotices', {});
  const [open, setOpen] = useState<SentNotice>();
  return (
    <Page
      title="Notices"
      about="News for members and chefs, in their app."
      help="notices"
      actions={
        <AddButton label="Write a notice" dialog={(close) => <NoticeDialog onClose={close} />} />
      }
    >
      <Loaded query={notices}>
        {(rows) => (
          <DataTable
            name="Notices"
            rows={rows}
            columns={COLUMNS}
            rowKey={({ id }) => id}
            onOpen={setOpen}
            paging={notices.paging}
            empty={
              <Empty icon={Megaphone} title="No notices yet">
                Tell people what is in season, or what has changed.
              </Empty>
            }
          />
        )}
      </Loaded>
      {open && <SentNoticeDialog notice={open} onClose={() => setOpen(undefined)} />}
    </Page>
  );
}

function SentNoticeDialog({ notice, onClose }: { notice: SentNotice; onClose: () => void }) {
  const format = useFormat();
  const withdraw = useWrite('withdrawNotice', { done: 'Notice withdrawn' });
  useReturnedFocus();

  async function askAndWithdraw() {
    const body = 'It disappears from their app. E-mails that have left cannot be called back.';
    if (
      !(await confirm({
        title: 'Withdraw this notice?',
        body,
        people: notice.reach,
        action: 'Withdraw notice',
        danger: true,
      }))
    )
      return;
    if (await withdraw.run({ params: { id: notice.id } })) onClose();
  }

  return (
    <Modal opened title={notice.title} size={560} onClose={onClose}>
      <Stack>
        <Text c="dimmed">
          {addressee(notice)} · {format.instant(notice.created_at)} · read by {notice.read_count} of{' '}
          {notice.reach}
        </Text>
        <Text style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>{notice.body}</Text>
        <Group justify="space-between">
          <Button
            variant="subtle"
            color="tomato"
            loading={withdraw.pending}
            onClick={askAndWithdraw}
          >
            Withdraw
          </Button>
          <Button variant="default" onClick={onClose}>
            Done
          </Button>
        </Group>
      </Stack>
    </Modal>
  );
}
