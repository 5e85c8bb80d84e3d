import { IMPORT_FIELDS, type RowOutcome } from '@food-basket/api/staff';
import { Badge, Flex, SegmentedControl, Text } from '@mantine/core';
import { useMemo, useState } from 'react';
import type { Column } from '../../ui/table/column.ts';
import { DataTable } from '../../ui/table/data-table.tsx';

const OUTCOMES = {
  refused: { label: 'Refused', color: 'tomato' },
  changed: { label: 'Changed', color: 'carrot' },
  added: { label: 'Added', color: 'leaf' },
};
type Outcome = keyof typeof OUTCOMES;

const LABELS = Object.entries({ ...IMPORT_FIELDS.products, ...IMPORT_FIELDS.people });

/** The server names a field as the command does, such as `tax_rate`. */
function Detail({ text }: { text: string }) {
  const [field = '', label] = LABELS.find(([name]) => text.split(/[: ]/, 1)[0] === name) ?? [];
  return (
    <span>
      <Text span inherit c="dimmed">
        {label}
      </Text>
      {text.slice(field.length).replace(/^:/, '')}
    </span>
  );
}

const columns: Column<RowOutcome>[] = [
  { header: 'Row', value: ({ row }) => row, cell: ({ row }) => row, kind: 'number', width: 90 },
  {
    header: 'Outcome',
    value: ({ outcome }) => OUTCOMES[outcome].label,
    cell: ({ outcome }) => <Badge color={OUTCOMES[outcome].color}>{OUTCOMES[outcome].label}</Badge>,
    width: 130,
  },
  { header: 'Name', value: ({ label }) => label, width: 240 },
  {
    header: 'Details',
    value: ({ details }) => details.join('; '),
    cell: ({ outcome, details }) => (
      <Flex
        direction={outcome === 'added' ? 'row' : 'column'}
        wrap="wrap"
        columnGap="md"
        py={4}
        style={{ whiteSpace: 'normal', overflowWrap: 'anywhere' }}
      >
        {details.map((detail) => (
          <Detail key={detail} text={detail} />
        ))}
      </Flex>
    ),
    minWidth: 320,
  },
];

/** Refusals come first and changes next, since those are what must be read. */
export function OutcomeTable({ rows }: { rows: RowOutcome[] }) {
  const [chosen, setChosen] = useState('all');
  const present = (Object.keys(OUTCOMES) as Outcome[]).filter((outcome) =>
    rows.some((row) => row.outcome === outcome),
  );
  const view = present.find((outcome) => outcome === chosen) ?? 'all';
  const shown = useMemo(
    () =>
      Object.keys(OUTCOMES).flatMap((outcome) =>
        view === 'all' || view === outcome ? rows.filter((row) => row.outcome === outcome) : [],
      ),
    [rows, view],
  );
  const views = [
    { value: 'all', label: 'All' },
    ...present.map((value) => ({ value, label: OUTCOMES[value].label })),
  ];
  return (
    <DataTable
      name="Import preview"
      rows={shown}
      columns={columns}
      rowKey={({ row }) => String(row)}
      toolbar={
        present.length > 1 && (
          <SegmentedControl aria-label="Show" data={views} value={view} onChange={setChosen} />
        )
      }
    />
  );
}
