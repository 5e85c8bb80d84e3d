import type { PersonBalance } from '@food-basket/api/staff';
import { SimpleGrid, Text, TextInput } from '@mantine/core';
import { useCoop, useFormat } from '../../data/coop.tsx';
import { count } from '../../data/words.ts';
import { PeopleTouched } from '../../ui/confirm.tsx';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { useEndpointForm } from '../../ui/form/use-endpoint-form.ts';

export function AllPaidDialog({
  people,
  onClose,
}: {
  people: PersonBalance[];
  onClose: () => void;
}) {
  const { today } = useCoop();
  const total = useFormat().money(people.reduce((sum, person) => sum + person.due_cents, 0));
  const form = useEndpointForm('recordPayments', {
    initial: { date: today, note: '' },
    toBody: (details) => ({
      ...details,
      payments: people.map(({ id, due_cents, balance_cents }) => ({
        person_id: id,
        amount_cents: due_cents,
        seen_balance_cents: balance_cents,
      })),
    }),
    done: ({ payments }) => `${count(payments, 'payment')} recorded`,
    onSaved: onClose,
  });
  return (
    <FormDialog
      form={form}
      title="Record these as paid?"
      action={`Record ${total}`}
      disabled={people.length === 0}
      onClose={onClose}
    >
      <Text>
        Each gets a payment of what is due from them, as after a direct debit. Undo any that bounce.
      </Text>
      <SimpleGrid cols={2}>
        <TextInput type="date" label="Date" max={today} {...form.getInputProps('date')} />
        <TextInput
          label="Note (optional)"
          placeholder="Direct debit"
          {...form.getInputProps('note')}
        />
      </SimpleGrid>
      <PeopleTouched people={people.length} />
    </FormDialog>
  );
}
