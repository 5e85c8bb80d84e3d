import type { Mail, MailKind } from '@food-basket/api/staff';
import { Anchor, Badge, Button, Card, Group, NativeSelect, Text } from '@mantine/core';
import { Inbox, MailX } from 'lucide-react';
import { useState } from 'react';
import { Link } from 'react-router';
import { useCoop, useFormat } from '../../data/coop.tsx';
import { usePagedList } from '../../data/use-paged-list.ts';
import { useRead } from '../../data/use-read.ts';
import { useWrite } from '../../data/use-write.ts';
import { count } from '../../data/words.ts';
import { confirm } from '../../ui/confirm.tsx';
import { Page } from '../../ui/page.tsx';
import { Empty, Loaded, Problem } from '../../ui/states.tsx';
import type { Column } from '../../ui/table/column.ts';
import { DataTable } from '../../ui/table/data-table.tsx';

const LIVE = { refreshInterval: 5000 };

const KINDS: Record<MailKind, string> = {
  password_link: 'Password link',
  password_changed: 'Password changed',
  order: 'Order confirmation',
  statement: 'Statement',
  notice: 'Notice',
  test: 'Test',
};

const STATUSES = {
  waiting: { label: 'Waiting', color: 'carrot' },
  sent: { label: 'Sent', color: 'leaf' },
  failed: { label: 'Given up', color: 'tomato' },
};

function Outcome({ mail: { status, error, next_attempt_at } }: { mail: Mail }) {
  const format = useFormat();
  return (
    <>
      <Badge color={STATUSES[status].color}>{STATUSES[status].label}</Badge>
      {error && (
        <Text size="xs" c="dimmed" mt={4} style={{ overflowWrap: 'anywhere' }}>
          {error}
          {status === 'waiting' && `. Next attempt ${format.instant(next_attempt_at)}.`}
        </Text>
      )}
    </>
  );
}

const COLUMNS: Column<Mail>[] = [
  {
    header: 'To',
    value: ({ email }) => email,
    cell: ({ person_id, display_name, email }) => (
      <>
        <Anchor component={Link} to={`/people/${person_id}`} fw={600} underline="hover">
          {display_name}
        </Anchor>
        <Text size="xs" c="dimmed" truncate>
          {email}
        </Text>
      </>
    ),
  },
  { header: 'What', value: ({ kind }) => KINDS[kind], width: 190 },
  { header: 'Written', kind: 'instant', value: (mail) => mail.created_at, width: 200 },
  {
    header: 'Status',
    value: ({ status, error }) => [STATUSES[status].label, error].filter(Boolean).join(': '),
    cell: (mail) => <Outcome mail={mail} />,
    minWidth: 200,
  },
];

export default function MailPage() {
  const { sends_mail } = useCoop();
  const test = useWrite('sendTestMail', { done: 'A test is on its way to your address' });
  return (
    <Page
      title="E-mail"
      about="What the server has sent in the last 30 days, and what it could not."
      help="e-mail"
      actions={
        sends_mail && (
          <Button variant="default" loading={test.pending} onClick={() => test.run({})}>
            Send me a test
          </Button>
        )
      }
    >
      {sends_mail ? (
        <>
          <Failures />
          <Outbox />
        </>
      ) : (
        <Card>
          <Empty icon={MailX} title="E-mail is off">
            Everything else works, and you hand out invitations yourself. To turn it on, ask whoever
            runs the server to set SMTP_URL.
          </Empty>
        </Card>
      )}
    </Page>
  );
}

function Failures() {
  const { delayed = 0, failed = 0 } = useRead('getMailCounts', {}, LIVE).data ?? {};
  const retry = useWrite('retryMail', {
    done: (mail) => `Trying ${count(mail.count, 'e-mail')} again`,
  });
  const discard = useWrite('discardFailedMail', {
    done: (mail) => `${count(mail.count, 'e-mail')} discarded`,
  });
  if (delayed + failed === 0) return null;

  async function askAndDiscard() {
    const question = {
      title: `Discard ${count(failed, 'e-mail')}?`,
      body: 'Those that were given up will never be sent.',
      action: 'Discard',
      danger: true,
    };
    if (await confirm(question)) await discard.run({});
  }

  return (
    <Problem>
      <Group gap="xs">
        <Text inherit mr="auto">
          {delayed > 0 && `${count(delayed, 'e-mail')} met an error and will be tried again. `}
          {failed > 0 && `${count(failed, 'e-mail')} could not be sent at all.`}
        </Text>
        <Button
          variant="default"
          size="compact-sm"
          loading={retry.pending}
          onClick={() => retry.run({})}
        >
          Try again now
        </Button>
        {failed > 0 && (
          <Button variant="default" size="compact-sm" onClick={askAndDiscard}>
            Discard
          </Button>
        )}
      </Group>
    </Problem>
  );
}

function Outbox() {
  const [status, setStatus] = useState<Mail['status'] | ''>('');
  const mail = usePagedList('listMail', { query: { status: status || undefined } }, LIVE);
  const views = [
    { value: '', label: 'All e-mail' },
    ...Object.entries(STATUSES).map(([value, { label }]) => ({ value, label })),
  ];
  return (
    <Loaded query={mail}>
      {(rows) => (
        <DataTable
          name="E-mail"
          rows={rows}
          columns={COLUMNS}
          rowKey={({ id }) => id}
          paging={mail.paging}
          toolbar={
            <NativeSelect
              aria-label="Show"
              radius="xl"
              data={views}
              value={status}
              onChange={(event) => setStatus(event.currentTarget.value as Mail['status'])}
            />
          }
          empty={<Empty icon={Inbox} title="No e-mail here" />}
        />
      )}
    </Loaded>
  );
}
