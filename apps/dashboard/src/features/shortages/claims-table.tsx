import { searchKey } from '@food-basket/rules';
import { Checkbox, Group, Text } from '@mantine/core';
import { Minus, Plus } from 'lucide-react';
import { useMemo, useState } from 'react';
import { IconButton } from '../../ui/icon-button.tsx';
import { SearchInput } from '../../ui/search-input.tsx';
import { Empty } from '../../ui/states.tsx';
import type { Column } from '../../ui/table/column.ts';
import { DataTable } from '../../ui/table/data-table.tsx';
import type { Row } from './cuts.ts';

interface Props {
  rows: readonly Row[];
  hasSubstitute: boolean;
  /** Must not change between renders. */
  onChange: (row: Row) => void;
}

function columnsFor(hasSubstitute: boolean, onChange: Props['onChange']): Column<Row>[] {
  const substitute: Column<Row> = {
    header: 'Substitute',
    value: (row) => row.missing_qty > 0 && !row.without_substitute,
    cell: (row) =>
      row.missing_qty > 0 && (
        <Checkbox
          aria-label={`Substitute for ${row.name}`}
          checked={!row.without_substitute}
          onChange={() => onChange({ ...row, without_substitute: !row.without_substitute })}
        />
      ),
    width: 116,
  };
  return [
    {
      header: 'Who',
      value: ({ name }) => name,
      cell: ({ name, note }) => (
        <>
          {name}
          {note && (
            <Text size="xs" c="dimmed">
              “{note}”
            </Text>
          )}
        </>
      ),
    },
    { header: 'What', value: ({ kind }) => (kind === 'basket' ? 'Basket' : 'Order'), width: 84 },
    {
      header: 'Gets',
      kind: 'number',
      value: (row) => row.qty - row.missing_qty,
      cell: (row) => (
        <Group gap={0} wrap="nowrap" justify="flex-end">
          <IconButton
            icon={Minus}
            label={`One less for ${row.name}`}
            disabled={row.missing_qty === row.qty}
            onClick={() => onChange({ ...row, missing_qty: row.missing_qty + 1 })}
          />
          <Text w={68} ta="center" {...(row.missing_qty > 0 && { c: 'tomato', fw: 600 })}>
            {row.qty - row.missing_qty} of {row.qty}
          </Text>
          <IconButton
            icon={Plus}
            label={`One more for ${row.name}`}
            disabled={row.missing_qty === 0}
            onClick={() => onChange({ ...row, missing_qty: row.missing_qty - 1 })}
          />
        </Group>
      ),
      width: 190,
    },
    ...(hasSubstitute ? [substitute] : []),
  ];
}

/** Everyone who was to get the product, and what each gets now. */
export function ClaimsTable({ rows, hasSubstitute, onChange }: Props) {
  const [search, setSearch] = useState('');
  const columns = useMemo(() => columnsFor(hasSubstitute, onChange), [hasSubstitute, onChange]);
  const wanted = searchKey(search);
  return (
    <DataTable
      name="Who gets what"
      rows={wanted ? rows.filter(({ name }) => searchKey(name).includes(wanted)) : rows}
      columns={columns}
      rowKey={({ id }) => id}
      maxHeight="17rem"
      toolbar={<SearchInput label="Find someone" onSearch={setSearch} />}
      empty={<Empty title="Nobody" />}
    />
  );
}
