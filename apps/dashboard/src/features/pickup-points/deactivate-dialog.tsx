import type { PickupPoint } from '@food-basket/api';
import { Select, Text } from '@mantine/core';
import { useRead } from '../../data/use-read.ts';
import { count } from '../../data/words.ts';
import { PeopleTouched } from '../../ui/confirm.tsx';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { useEndpointForm } from '../../ui/form/use-endpoint-form.ts';
import { Loaded } from '../../ui/states.tsx';

interface Props {
  point: PickupPoint;
  points: PickupPoint[];
  onClose: () => void;
}

const NOWHERE = { value: 'nowhere', label: 'Nowhere yet: ask them to choose' };

export function DeactivateDialog({ point, points, onClose }: Props) {
  const params = { id: point.id };
  const use = useRead('getPickupPointUse', { params });
  const others = points.filter(({ id, active }) => active && id !== point.id);
  const form = useEndpointForm('deactivatePickupPoint', {
    params,
    initial: { move_to: '' },
    toBody: ({ move_to }) => ({
      move_to: move_to === NOWHERE.value || use.data?.people === 0 ? null : move_to,
    }),
    done: `${point.name} deactivated`,
    onSaved: onClose,
  });

  return (
    <FormDialog
      form={form}
      title={`Deactivate ${point.name}?`}
      action="Deactivate"
      danger
      onClose={onClose}
    >
      <Loaded query={use}>
        {({ people, closed_baskets, placed_orders }) => (
          <>
            <PeopleTouched people={people} />
            {people > 0 && (
              <Select
                label="Where do they go?"
                placeholder="Choose a pickup point"
                description="Their open baskets move too, and everyone gets a notice."
                data={[...others.map(({ id, name }) => ({ value: id, label: name })), NOWHERE]}
                {...form.getInputProps('move_to')}
              />
            )}
            {closed_baskets + placed_orders > 0 && (
              <Text>
                Still to be collected at {point.name}: {count(closed_baskets, 'basket')} past the
                cutoff and {count(placed_orders, 'placed order')}.
              </Text>
            )}
          </>
        )}
      </Loaded>
    </FormDialog>
  );
}
