import type { StatementRow } from '@food-basket/api/staff';
import { searchKey } from '@food-basket/rules';
import { Button, Card, SimpleGrid } from '@mantine/core';
import { Printer } from 'lucide-react';
import { type ReactNode, useMemo, useState } from 'react';
import { useFormat } from '../../data/coop.tsx';
import { Figure } from '../../ui/figure.tsx';
import { SearchInput } from '../../ui/search-input.tsx';
import type { Column } from '../../ui/table/column.ts';
import { DataTable } from '../../ui/table/data-table.tsx';
import { PrintDialog } from './print-dialog.tsx';

const money = (header: string, value: (row: StatementRow) => number): Column<StatementRow> => ({
  header,
  value,
  kind: 'money',
  width: 112,
});
const atRate = (row: StatementRow, rate: number) => row.taxes.find((tax) => tax.tax_rate === rate);

interface Props {
  month: string;
  statements: StatementRow[];
  monthChooser: ReactNode;
}

export function MonthStatements({ month, statements, monthChooser }: Props) {
  const format = useFormat();
  const [search, setSearch] = useState('');
  const [printing, setPrinting] = useState<{ person_id?: string } | null>(null);
  const rates = useMemo(
    () =>
      [...new Set(statements.flatMap((row) => row.taxes.map((tax) => tax.tax_rate)))]
        .filter(Boolean)
        .sort((a, b) => a - b),
    [statements],
  );
  const columns = useMemo(
    (): Column<StatementRow>[] => [
      { header: 'Person', value: (row) => row.person_name, minWidth: 160 },
      {
        header: 'No.',
        kind: 'number',
        value: ({ number }) => number,
        cell: ({ number }) => number,
        width: 80,
      },
      money('Previous', (row) => row.opening_cents),
      money('Charges', (row) => row.charges_cents),
      ...rates.map((rate) => ({
        ...money(`Tax ${rate / 100}%`, (row) => atRate(row, rate)?.tax_cents ?? 0),
        width: 92,
        isDetail: true,
      })),
      money('Payments', (row) => row.payments_cents),
      money('Balance', (row) => row.balance_cents),
    ],
    [rates],
  );
  const rows = useMemo(
    () =>
      statements.filter(
        (row) =>
          !search || searchKey(`${row.number} ${row.person_name}`).includes(searchKey(search)),
      ),
    [statements, search],
  );
  const total = (centsOf: (row: StatementRow) => number | undefined) =>
    format.money(statements.reduce((sum, row) => sum + (centsOf(row) ?? 0), 0));

  return (
    <>
      <Card>
        <SimpleGrid minColWidth={160} autoFlow="auto-fit">
          <Figure
            label="Charged"
            value={total((row) => row.charges_cents)}
            note={format.month(month)}
          />
          <Figure label="Paid" value={total((row) => row.payments_cents)} />
          {rates.map((rate) => (
            <Figure
              key={rate}
              label={`Tax at ${rate / 100}%`}
              value={total((row) => atRate(row, rate)?.tax_cents)}
              note={`Within ${total((row) => atRate(row, rate)?.gross_cents)}`}
            />
          ))}
        </SimpleGrid>
      </Card>
      <DataTable
        name={`Statements ${month}`}
        rows={rows}
        columns={columns}
        rowKey={({ id }) => id}
        onOpen={setPrinting}
        toolbar={
          <>
            {monthChooser}
            <SearchInput label="Search statements" onSearch={setSearch} />
            <Button variant="default" leftSection={<Printer />} onClick={() => setPrinting({})}>
              Print all
            </Button>
          </>
        }
      />
      {printing && (
        <PrintDialog
          month={month}
          personId={printing.person_id}
          onClose={() => setPrinting(null)}
        />
      )}
    </>
  );
}
