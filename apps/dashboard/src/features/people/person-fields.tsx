import type { Person } from '@food-basket/api/staff';
import { NativeSelect, SimpleGrid, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { PickupPointSelect } from '../pickup-points/pickup-point-select.tsx';
import { ROLE_OPTIONS } from './words.tsx';

export const toValues = (person?: Person) => ({
  display_name: person?.display_name ?? '',
  email: person?.email ?? '',
  role: person?.role ?? 'member',
  pickup_point_id: person?.pickup_point_id ?? '',
  phone: person?.phone ?? '',
});

type Values = ReturnType<typeof toValues>;

export const toBody = (values: Values) => ({
  ...values,
  pickup_point_id: values.pickup_point_id || null,
});

export function PersonFields({
  form,
}: {
  form: Pick<UseFormReturnType<Values>, 'getInputProps' | 'values'>;
}) {
  const isStaff = form.values.role === 'staff';
  return (
    <>
      <TextInput
        label="Name"
        autoComplete="off"
        data-autofocus
        {...form.getInputProps('display_name')}
      />
      <TextInput label="E-mail" type="email" autoComplete="off" {...form.getInputProps('email')} />
      <NativeSelect
        label="Role"
        description={isStaff && 'Staff can see and change everything in this dashboard.'}
        data={ROLE_OPTIONS}
        {...form.getInputProps('role')}
      />
      {!isStaff && (
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <PickupPointSelect
            label="Pickup point"
            none="They choose in the app"
            {...form.getInputProps('pickup_point_id')}
          />
          <TextInput
            label="Phone (optional)"
            type="tel"
            autoComplete="off"
            {...form.getInputProps('phone')}
          />
        </SimpleGrid>
      )}
    </>
  );
}
