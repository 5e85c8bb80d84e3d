import { addDays, isDate } from '@food-basket/rules';
import { SimpleGrid, Text, TextInput } from '@mantine/core';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { MoneyInput } from '../../ui/form/number-inputs.tsx';
import { useEndpointForm } from '../../ui/form/use-endpoint-form.ts';
import { type Line, LinesEditor } from './lines-editor.tsx';

const BLANK = {
  delivery_date: '',
  edit_cutoff_local: '',
  price_cents: null as number | null,
  lines: [] as Line[],
};

export function OneOffDialog({ memberId, onClose }: { memberId: string; onClose: () => void }) {
  const form = useEndpointForm('createBasket', {
    initial: BLANK,
    toBody: ({ lines, price_cents, ...dates }) => ({
      ...dates,
      member_id: memberId,
      price_cents: price_cents as number,
      lines: lines.map(({ product_id, qty }) => ({ product_id, default_qty: qty })),
    }),
    done: 'Basket added',
    onSaved: onClose,
  });

  function setDate(delivery_date: string) {
    form.setFieldValue('delivery_date', delivery_date);
    if (isDate(delivery_date))
      form.setFieldValue('edit_cutoff_local', `${addDays(delivery_date, -2)}T20:00`);
  }

  return (
    <FormDialog form={form} title="One-off basket" action="Add basket" size={600} onClose={onClose}>
      <Text c="dimmed">
        A single basket beside their plan. It counts towards the month’s free one.
      </Text>
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextInput
          type="date"
          label="Delivery date"
          data-autofocus
          {...form.getInputProps('delivery_date')}
          onChange={(event) => setDate(event.currentTarget.value)}
        />
        <TextInput
          type="datetime-local"
          label="Cutoff"
          {...form.getInputProps('edit_cutoff_local')}
        />
        <MoneyInput label="Price" {...form.getInputProps('price_cents')} />
      </SimpleGrid>
      <LinesEditor
        lines={form.values.lines}
        onChange={(lines) => form.setFieldValue('lines', lines)}
      />
    </FormDialog>
  );
}
