import type { Balance } from '@food-basket/api';
import { Button, Group, NativeSelect } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useState } from 'react';
import { useFormat } from '../../data/coop.tsx';
import { useRead } from '../../data/use-read.ts';
import { Figure } from '../../ui/figure.tsx';
import { Section } from '../../ui/section.tsx';
import { Loaded } from '../../ui/states.tsx';
import { EntryDialog } from './entry-dialog.tsx';
import { EntryTable } from './entry-table.tsx';
import { PrintDialog } from './print-dialog.tsx';

/** One person's money, for their page. */
export function BalanceSection({ personId }: { personId: string }) {
  const { money } = useFormat();
  const query = useRead('getPersonBalance', { params: { id: personId } });
  const [isRecording, { open, close }] = useDisclosure();
  return (
    <Section
      title="Balance"
      actions={
        <Button variant="default" disabled={!query.data} onClick={open}>
          Record payment or credit
        </Button>
      }
    >
      <Loaded query={query}>
        {(balance) => (
          <>
            <Group gap={40}>
              <Figure
                label={balance.balance_cents < 0 ? 'In credit' : 'Owes'}
                value={money(Math.abs(balance.balance_cents))}
              />
              <Figure label="Due from statements" value={money(balance.due_cents)} />
            </Group>
            <History personId={personId} balance={balance} />
            {isRecording && (
              <EntryDialog
                personId={personId}
                title="Payment or credit"
                balance={balance}
                onClose={close}
              />
            )}
          </>
        )}
      </Loaded>
    </Section>
  );
}

function History({ personId, balance }: { personId: string; balance: Balance }) {
  const format = useFormat();
  const [id, setId] = useState('');
  const [isPrinting, { open, close }] = useDisclosure();
  const statement = useRead('getPersonStatement', id ? { params: { id } } : null);
  const month = statement.data?.month;
  return (
    <>
      {balance.statements.length > 0 && (
        <Group gap="xs">
          <NativeSelect
            aria-label="Period"
            value={id}
            onChange={(event) => setId(event.currentTarget.value)}
            data={[
              { value: '', label: 'Since the last statement' },
              ...balance.statements.map((each) => ({
                value: each.id,
                label: `${format.month(each.month)}, no. ${each.number}: ${format.money(each.balance_cents)}`,
              })),
            ]}
          />
          {month && (
            <Button variant="default" onClick={open}>
              View and print
            </Button>
          )}
        </Group>
      )}
      {id ? (
        <Loaded query={statement}>
          {({ number, entries }) => <EntryTable name={`Statement ${number}`} entries={entries} />}
        </Loaded>
      ) : (
        <EntryTable name="Not yet on a statement" entries={balance.entries} />
      )}
      {isPrinting && month && <PrintDialog month={month} personId={personId} onClose={close} />}
    </>
  );
}
