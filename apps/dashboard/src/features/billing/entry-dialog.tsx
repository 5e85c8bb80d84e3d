import type { NewEntry } from '@food-basket/api/staff';
import { isPayment, RECORDED_KINDS } from '@food-basket/rules';
import { SegmentedControl, SimpleGrid, Text, TextInput } from '@mantine/core';
import { useState } from 'react';
import { call } from '../../data/client.ts';
import { useCoop, useFormat } from '../../data/coop.tsx';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { MoneyInput, PercentInput } from '../../ui/form/number-inputs.tsx';
import { useEndpointForm } from '../../ui/form/use-endpoint-form.ts';

type Kind = (typeof RECORDED_KINDS)[number];

const KINDS: Record<Kind, { label: string; about: string }> = {
  payment: { label: 'Payment', about: 'Money that they paid the co-op.' },
  credit: { label: 'Credit', about: 'Lowers what they owe, such as for bruised fruit.' },
  refund: { label: 'Refund', about: 'Money that the co-op paid back to them.' },
  fee: {
    label: 'Other charge',
    about: 'Raises what they owe: a yearly fee, or a debt from your old books.',
  },
};

interface Props {
  personId: string;
  title: string;
  balance: { balance_cents: number; due_cents: number };
  onClose: () => void;
}

export function EntryDialog({ personId, title, balance, onClose }: Props) {
  const { today } = useCoop();
  const { money } = useFormat();
  // Not refreshed in the background: the amount was chosen against this figure.
  const [seen, setSeen] = useState(balance.balance_cents);
  const form = useEndpointForm('recordEntry', {
    initial: {
      person_id: personId,
      kind: 'payment' as Kind,
      amount_cents: balance.due_cents || null,
      date: today,
      note: '',
      tax_rate: 0,
    },
    toBody: (values) => ({ ...values, seen_balance_cents: seen }) as NewEntry,
    async explain(fields) {
      if (fields.seen_balance_cents)
        setSeen((await call('getPersonBalance', { params: { id: personId } })).balance_cents);
      return fields;
    },
    done: 'Recorded',
    onSaved: onClose,
  });
  const { label, about } = KINDS[form.values.kind];

  function choose(kind: Kind) {
    // What is due is a good guess only for a payment.
    const isGuess = !form.isDirty('amount_cents');
    form.setValues({ kind, ...(isGuess && { amount_cents: null }) });
  }

  return (
    <FormDialog
      form={form}
      title={title}
      action={`Record ${label.toLowerCase()}`}
      aside={
        <Text fw={600}>
          {seen < 0 ? 'In credit' : 'Owes'} {money(Math.abs(seen))}
        </Text>
      }
      onClose={onClose}
    >
      <div>
        <SegmentedControl
          fullWidth
          aria-label="Kind"
          data={RECORDED_KINDS.map((value) => ({ value, label: KINDS[value].label }))}
          value={form.values.kind}
          onChange={choose}
        />
        <Text size="xs" c="dimmed" mt={6}>
          {about}
        </Text>
      </div>
      <SimpleGrid cols={2}>
        <MoneyInput label="Amount" data-autofocus {...form.getInputProps('amount_cents')} />
        <TextInput type="date" label="Date" max={today} {...form.getInputProps('date')} />
        {!isPayment(form.values.kind) && (
          <PercentInput label="Tax included" {...form.getInputProps('tax_rate')} />
        )}
      </SimpleGrid>
      <TextInput
        label="Note (optional)"
        description="They see it on their statement."
        {...form.getInputProps('note')}
      />
    </FormDialog>
  );
}
