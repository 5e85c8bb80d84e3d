import type { PersonBalance } from '@food-basket/api/staff';
import { searchKey } from '@food-basket/rules';
import { Button, Card, NativeSelect, SimpleGrid, Text } from '@mantine/core';
import { Wallet } from 'lucide-react';
import { useMemo, useState } from 'react';
import { useNavigate } from 'react-router';
import { useFormat } from '../../data/coop.tsx';
import { useList } from '../../data/use-read.ts';
import { count } from '../../data/words.ts';
import { Figure } from '../../ui/figure.tsx';
import { Page } from '../../ui/page.tsx';
import { SearchInput } from '../../ui/search-input.tsx';
import { Empty, Loaded } from '../../ui/states.tsx';
import type { Column } from '../../ui/table/column.ts';
import { DataTable } from '../../ui/table/data-table.tsx';
import { useKept } from '../../ui/use-kept.ts';
import { AllPaidDialog } from './all-paid-dialog.tsx';
import { EntryDialog } from './entry-dialog.tsx';

const SHOWN: Record<string, (person: PersonBalance) => boolean> = {
  Everyone: () => true,
  'With something due': (person) => person.due_cents > 0,
  'In credit': (person) => person.balance_cents < 0,
  Members: ({ role }) => role === 'member',
  'Trade clients': ({ role }) => role === 'trade',
};

const COLUMNS: Column<PersonBalance>[] = [
  { header: 'Person', value: (person) => person.display_name, minWidth: 160 },
  {
    header: 'Last statement',
    kind: 'money',
    value: (person) => person.opening_cents,
    width: 136,
    isDetail: true,
  },
  {
    header: 'Charged since',
    kind: 'money',
    value: (person) => person.charges_cents,
    width: 136,
    isDetail: true,
  },
  { header: 'Paid since', kind: 'money', value: (person) => person.payments_cents, width: 116 },
  { header: 'Balance', kind: 'money', value: (person) => person.balance_cents, width: 116 },
  {
    header: 'Due',
    kind: 'money',
    value: (person) => person.due_cents,
    cell: (person) => <Due cents={person.due_cents} />,
    width: 116,
  },
];

function Due({ cents }: { cents: number }) {
  const { money } = useFormat();
  return cents > 0 ? (
    <Text inherit fw={600} c="carrot">
      {money(cents)}
    </Text>
  ) : (
    '–'
  );
}

export default function BalancesPage() {
  const balances = useList('listBalances', {});
  return (
    <Page
      title="Balances"
      about="Who owes what. An amount is due once a statement has asked for it."
      help="balances"
    >
      <Loaded query={balances}>
        {(people) => (
          <>
            <Totals people={people} />
            <BalanceTable people={people} />
          </>
        )}
      </Loaded>
    </Page>
  );
}

function Totals({ people }: { people: PersonBalance[] }) {
  const { money } = useFormat();
  const figure = (label: string, centsOf: (person: PersonBalance) => number) => {
    const amounts = people.map(centsOf).filter((cents) => cents > 0);
    const total = amounts.reduce((sum, cents) => sum + cents, 0);
    return (
      <Figure label={label} value={money(total)} note={count(amounts.length, 'person', 'people')} />
    );
  };
  return (
    <Card>
      <SimpleGrid cols={{ base: 1, xs: 3 }}>
        {figure('Due', (person) => person.due_cents)}
        {figure('Owed in all', (person) => person.balance_cents)}
        {figure('Paid in advance', (person) => -person.balance_cents)}
      </SimpleGrid>
    </Card>
  );
}

function BalanceTable({ people }: { people: PersonBalance[] }) {
  const navigate = useNavigate();
  const [search, setSearch] = useKept('search');
  const [show, setShow] = useKept('show', 'Everyone');
  const [payerId, setPayerId] = useState<string>();
  const payer = people.find(({ id }) => id === payerId);
  const [areAllPaying, setAllPaying] = useState(false);
  const rows = useMemo(() => {
    const wanted = searchKey(search);
    return people.filter(
      (person) =>
        SHOWN[show]?.(person) && (!wanted || searchKey(person.display_name).includes(wanted)),
    );
  }, [people, search, show]);
  const owing = rows.filter((person) => person.due_cents > 0);
  const columns = useMemo(() => {
    const cell = (person: PersonBalance) => (
      <Button
        variant="subtle"
        px="xs"
        fullWidth
        aria-label={`Record for ${person.display_name}`}
        onClick={() => setPayerId(person.id)}
      >
        Record
      </Button>
    );
    return [...COLUMNS, { header: 'Actions', cell, width: 112 }];
  }, []);

  return (
    <>
      <DataTable
        name="Balances"
        rows={rows}
        columns={columns}
        rowKey={({ id }) => id}
        onOpen={({ id }) => navigate(`/people/${id}`)}
        maxHeight="max(22rem, 100dvh - 24.5rem)"
        toolbar={
          <>
            <SearchInput label="Search people" defaultValue={search} onSearch={setSearch} />
            <NativeSelect
              aria-label="Show"
              data={Object.keys(SHOWN)}
              value={show}
              onChange={(event) => setShow(event.currentTarget.value)}
            />
            {owing.length > 1 && (
              <Button variant="default" onClick={() => setAllPaying(true)}>
                Record {owing.length} as paid
              </Button>
            )}
          </>
        }
        empty={
          <Empty icon={Wallet} title="Nobody here">
            Baskets and orders are charged when their day is over.
          </Empty>
        }
      />
      {payer && (
        <EntryDialog
          personId={payer.id}
          title={payer.display_name}
          balance={payer}
          onClose={() => setPayerId(undefined)}
        />
      )}
      {areAllPaying && <AllPaidDialog people={owing} onClose={() => setAllPaying(false)} />}
    </>
  );
}
