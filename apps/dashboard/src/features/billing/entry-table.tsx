import type { Entry } from '@food-basket/api';
import { RECORDED_SIGNS } from '@food-basket/rules';
import { Text } from '@mantine/core';
import { Undo2 } from 'lucide-react';
import { useFormat } from '../../data/coop.tsx';
import { useWrite } from '../../data/use-write.ts';
import { confirm } from '../../ui/confirm.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import type { Column } from '../../ui/table/column.ts';
import { DataTable } from '../../ui/table/data-table.tsx';

function detailsOf({ note, title, lines }: Entry) {
  const named = lines.filter((line) => line.name !== title);
  return [note, ...named.map(({ name, qty }) => (qty === 1 ? name : `${qty} × ${name}`))]
    .filter(Boolean)
    .join(', ');
}

const COLUMNS: Column<Entry>[] = [
  { header: 'Date', kind: 'date', value: ({ date }) => date, width: 130 },
  {
    header: 'What',
    value: (entry) => [entry.title, detailsOf(entry)].filter(Boolean).join(': '),
    cell: (entry) => (
      <>
        {entry.title}
        <Text size="xs" c="dimmed">
          {detailsOf(entry)}
        </Text>
      </>
    ),
  },
  { header: 'Amount', kind: 'money', value: (entry) => entry.amount_cents, width: 104 },
  {
    header: 'Actions',
    cell: (entry) => entry.kind in RECORDED_SIGNS && <UndoButton entry={entry} />,
    width: 72,
  },
];

function UndoButton({ entry }: { entry: Entry }) {
  const write = useWrite('undoEntry', { done: 'Undone' });
  const what = `${entry.title.toLowerCase()} of ${useFormat().money(Math.abs(entry.amount_cents))}`;
  async function undo() {
    const body =
      'If it is on a statement, that stays as it is and the next one shows a correction.';
    if (await confirm({ title: `Undo the ${what}?`, body, action: 'Undo', danger: true }))
      await write.run({ params: { id: entry.id }, body: {} });
  }
  return (
    <IconButton icon={Undo2} label={`Undo the ${what}`} disabled={write.pending} onClick={undo} />
  );
}

export function EntryTable({ name, entries }: { name: string; entries: Entry[] }) {
  return (
    <DataTable
      name={name}
      rows={entries}
      columns={COLUMNS}
      rowKey={({ id }) => id}
      maxHeight="24rem"
      empty={
        <Text c="dimmed" px={20} pb="md">
          No charges or payments.
        </Text>
      }
      toolbar={<Text fw={600}>{name}</Text>}
    />
  );
}
