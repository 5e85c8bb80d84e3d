import type { ClosureHit } from '@food-basket/api/staff';
import { isDate } from '@food-basket/rules';
import { NativeSelect, SimpleGrid, Text, TextInput } from '@mantine/core';
import { useCoop } from '../../data/coop.tsx';
import { useList, useRead } from '../../data/use-read.ts';
import { count } from '../../data/words.ts';
import { PeopleTouched } from '../../ui/confirm.tsx';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { useEndpointForm } from '../../ui/form/use-endpoint-form.ts';
import { Loaded } from '../../ui/states.tsx';
import type { Column } from '../../ui/table/column.ts';
import { DataTable } from '../../ui/table/data-table.tsx';

const KINDS = { basket: 'Basket', order: 'Order', standing: 'Standing order' };

const COLUMNS: Column<ClosureHit>[] = [
  { header: 'Person', value: (hit) => hit.person_name },
  { header: 'What', value: ({ kind }) => KINDS[kind], width: 140 },
  { header: 'Date', kind: 'date', value: ({ date }) => date, width: 120 },
  { header: 'Pickup point', value: (hit) => hit.pickup_point_name },
  { header: 'Total', kind: 'money', value: (hit) => hit.total_cents, width: 104 },
];

const BLANK = { from_date: '', to_date: '', pickup_point_id: '', reason: '' };

const daysOf = ({ from_date, to_date, pickup_point_id }: typeof BLANK) => ({
  from_date,
  to_date: to_date || from_date,
  pickup_point_id: pickup_point_id || undefined,
});

export function ClosureDialog({ onClose }: { onClose: () => void }) {
  const { today } = useCoop();
  const points = useList('listStaffPickupPoints', {}).data ?? [];
  const form = useEndpointForm('createClosure', {
    initial: BLANK,
    toBody: (values) => ({ ...daysOf(values), reason: values.reason }),
    // Nothing is cancelled before its list has been shown.
    confirm: async (): Promise<boolean> => !isValid || preview.data !== undefined,
    done: 'Closure added',
    onSaved: onClose,
  });
  const days = daysOf(form.values);
  const isValid =
    isDate(days.from_date) &&
    isDate(days.to_date) &&
    today <= days.from_date &&
    days.from_date <= days.to_date;
  const preview = useRead('previewClosure', isValid ? { query: days } : null);

  return (
    <FormDialog
      form={form}
      title="New closure"
      action="Close these days"
      danger
      size={760}
      onClose={onClose}
    >
      <SimpleGrid cols={{ base: 1, xs: 3 }}>
        <TextInput
          type="date"
          label="First day"
          min={today}
          data-autofocus
          {...form.getInputProps('from_date')}
        />
        <TextInput
          type="date"
          label="Last day (if several)"
          min={days.from_date}
          {...form.getInputProps('to_date')}
        />
        <NativeSelect
          label="Where"
          data={[
            { value: '', label: 'Every pickup point' },
            ...points
              .filter(({ active }) => active)
              .map(({ id, name }) => ({ value: id, label: name })),
          ]}
          {...form.getInputProps('pickup_point_id')}
        />
      </SimpleGrid>
      <TextInput
        label="Reason (optional)"
        description="It goes into the notice."
        {...form.getInputProps('reason')}
      />
      {isValid && (
        <Loaded query={preview}>
          {({ people, hits }) => {
            const baskets = hits.filter(({ kind }) => kind === 'basket').length;
            return (
              <>
                <PeopleTouched people={people} />
                {hits.length > 0 && (
                  <DataTable
                    name="Baskets and orders to cancel"
                    rows={hits}
                    columns={COLUMNS}
                    rowKey={({ id, date }) => id + date}
                    maxHeight="14rem"
                    toolbar={
                      <Text fw={600}>
                        Cancels {count(baskets, 'basket')} and{' '}
                        {count(hits.length - baskets, 'order')}
                      </Text>
                    }
                  />
                )}
                {hits.length > 0 && (
                  <Text size="xs" c="dimmed">
                    If you open these days again, the baskets come back, but not extras or placed
                    orders.
                  </Text>
                )}
              </>
            );
          }}
        </Loaded>
      )}
    </FormDialog>
  );
}
