import type { RowOutcome } from '@food-basket/api/staff';
import { Badge, SegmentedControl, Stack } from '@mantine/core';
import { useMemo, useState } from 'react';
import type { Column } from '../../ui/table/column.ts';
import { DataTable } from '../../ui/table/data-table.tsx';

const OUTCOMES = {
  refused: { label: 'Refused', color: 'tomato' },
  changed: { label: 'Changed', color: 'carrot' },
  added: { label: 'Added', color: 'leaf' },
};
type Outcome = keyof typeof OUTCOMES;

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
      <Stack gap={0} py={4} style={{ whiteSpace: 'normal', overflowWrap: 'anywhere' }}>
        {outcome === 'added'
          ? details.join(' · ')
          : details.map((detail) => <span key={detail}>{detail}</span>)}
      </Stack>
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
