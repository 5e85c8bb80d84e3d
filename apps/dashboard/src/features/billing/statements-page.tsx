import { Button, Card, NativeSelect } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { ReceiptText } from 'lucide-react';
import { useState } from 'react';
import { useFormat } from '../../data/coop.tsx';
import { useList, useRead } from '../../data/use-read.ts';
import { Page } from '../../ui/page.tsx';
import { Empty, Loaded } from '../../ui/states.tsx';
import { CloseMonth } from './close-month.tsx';
import { DetailsDialog } from './details-dialog.tsx';
import { MonthStatements } from './month-statements.tsx';

export default function StatementsPage() {
  const format = useFormat();
  const months = useList('listMonths', {});
  const details = useRead('getBillingSettings', {}).data;
  const [isEditing, { open, close }] = useDisclosure();
  const [chosen, setChosen] = useState<string>();
  const month = chosen ?? months.data?.[0]?.month;
  const statements = useList('listStatements', month ? { query: { month } } : null, {
    keepPreviousData: true,
  });

  return (
    <Page
      title="Statements"
      about="Close each month once it is over, and everyone gets their statement."
      help="statements"
      actions={
        <Button variant="default" disabled={!details} onClick={open}>
          {details?.payment_instructions === ''
            ? 'Add payment instructions'
            : 'Payment instructions'}
        </Button>
      }
    >
      <CloseMonth onClosed={() => setChosen(undefined)} />
      <Loaded query={months}>
        {(closed) =>
          month ? (
            <Loaded query={statements}>
              {(rows) => (
                <MonthStatements
                  month={rows[0]?.month ?? month}
                  statements={rows}
                  monthChooser={
                    <NativeSelect
                      aria-label="Month"
                      data={closed.map((each) => ({
                        value: each.month,
                        label: format.month(each.month),
                      }))}
                      value={month}
                      onChange={(event) => setChosen(event.currentTarget.value)}
                    />
                  }
                />
              )}
            </Loaded>
          ) : (
            <Card>
              <Empty icon={ReceiptText} title="No statements yet">
                A month can be closed from the first day of the next one.
              </Empty>
            </Card>
          )
        }
      </Loaded>
      {isEditing && details && <DetailsDialog details={details} onClose={close} />}
    </Page>
  );
}
