import type { PickupPoint } from '@food-basket/api';
import { Chip, Group, Input, Text, TextInput } from '@mantine/core';
import { changesFrom } from '../../data/changes.ts';
import { WEEKDAYS } from '../../data/words.ts';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { useEndpointForm } from '../../ui/form/use-endpoint-form.ts';
import { CutoffFields } from './cutoff-fields.tsx';
import { shortWeekday } from './schedule-words.ts';

const BLANK = {
  name: '',
  address: '',
  opening_hours: '',
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  lead_days: 1,
  cutoff_time: '24:00',
};

export function PickupPointDialog({
  point,
  onClose,
}: {
  point?: PickupPoint;
  onClose: () => void;
}) {
  const initial: typeof BLANK = point ?? BLANK;
  const form = useEndpointForm(point ? 'updatePickupPoint' : 'createPickupPoint', {
    params: point && { id: point.id },
    initial,
    toBody: (values) => (point ? changesFrom(initial, values) : values),
    done: ({ name }) => `${name} saved`,
    onSaved: onClose,
  });
  const weekdays = form.getInputProps('weekdays');

  return (
    <FormDialog
      form={form}
      title={point?.name ?? 'New pickup point'}
      action={point ? 'Save' : 'Add'}
      size={640}
      onClose={onClose}
    >
      <TextInput label="Name" data-autofocus {...form.getInputProps('name')} />
      <TextInput label="Address" {...form.getInputProps('address')} />
      <TextInput
        label="Opening hours"
        placeholder="Thursdays 16:00 to 20:00"
        {...form.getInputProps('opening_hours')}
      />
      <Input.Wrapper
        label="Trade orders can be collected on"
        labelElement="div"
        error={weekdays.error}
      >
        <Chip.Group
          multiple
          value={form.values.weekdays.map(String)}
          onChange={(days) => weekdays.onChange(days.map(Number).sort())}
        >
          <Group gap={6} mb={4}>
            {WEEKDAYS.map((name, index) => (
              <Chip key={name} value={String(index + 1)} size="md" aria-label={name}>
                {shortWeekday(index + 1)}
              </Chip>
            ))}
          </Group>
        </Chip.Group>
      </Input.Wrapper>
      <CutoffFields
        label="Orders close"
        maxDays={14}
        value={form.values}
        onChange={form.setValues}
      />
      <Text size="xs" c="dimmed">
        Baskets follow their plan's weekday and cutoff. Orders that are already placed keep their
        date.
      </Text>
    </FormDialog>
  );
}
