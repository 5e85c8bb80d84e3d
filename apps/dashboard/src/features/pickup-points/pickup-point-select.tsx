import { NativeSelect, type NativeSelectProps } from '@mantine/core';
import { useList } from '../../data/use-read.ts';

/** The active pickup points, and the chosen one. `none` names the empty choice, whose value is ''. */
export function PickupPointSelect({ none, ...props }: NativeSelectProps & { none: string }) {
  const points = useList('listStaffPickupPoints', {}).data ?? [];
  const offered = points.filter(({ id, active }) => active || id === props.value);
  return (
    <NativeSelect
      {...props}
      data={[
        { value: '', label: none },
        ...offered.map(({ id, name }) => ({ value: id, label: name })),
      ]}
    />
  );
}
