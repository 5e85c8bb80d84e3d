import type { Person, PhonedOrder } from '@food-basket/api/staff';
import { NativeSelect, SimpleGrid, Text } from '@mantine/core';
import { useFormat } from '../../data/coop.tsx';
import { useList } from '../../data/use-read.ts';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { useEndpointForm } from '../../ui/form/use-endpoint-form.ts';
import { PickupPointSelect } from '../pickup-points/pickup-point-select.tsx';
import { type Line, LinesEditor, usePricedLines } from './lines-editor.tsx';

export function OrderDialog({ client, onClose }: { client: Person; onClose: () => void }) {
  const format = useFormat();
  const points = useList('listStaffPickupPoints', {}).data;
  const form = useEndpointForm('placeOrderFor', {
    initial: {
      pickup_point_id: client.pickup_point_id ?? '',
      pickup_date: '',
      lines: [] as Line[],
    },
    params: { id: client.id },
    toBody: ({ lines, pickup_point_id }): PhonedOrder => ({
      lines,
      pickup_point_id,
      pickup_date,
      expected_prices,
    }),
    done: (order) => `Order placed for ${format.day(order.pickup_date)}`,
    onSaved: onClose,
  });
  const { total, expected_prices } = usePricedLines(form.values.lines);
  const dates = points?.find(({ id }) => id === form.values.pickup_point_id)?.pickup_dates ?? [];
  const pickup_date = dates.find((date) => date === form.values.pickup_date) ?? dates[0];

  return (
    <FormDialog
      form={form}
      title={`Order for ${client.display_name}`}
      action="Place order"
      size={680}
      aside={<Text fw={600}>Total {format.money(total)}</Text>}
      onClose={onClose}
    >
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <PickupPointSelect
          label="Pickup point"
          none="Choose one"
          {...form.getInputProps('pickup_point_id')}
        />
        <NativeSelect
          label="Pickup date"
          data={dates.map((date) => ({ value: date, label: format.longDate(date) }))}
          {...form.getInputProps('pickup_date')}
          value={pickup_date ?? ''}
        />
      </SimpleGrid>
      <LinesEditor
        soldTo="for_trade"
        lines={form.values.lines}
        onChange={(lines) => form.setFieldValue('lines', lines)}
      />
    </FormDialog>
  );
}
