import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

/** A big number with its name, as on a stall's sign. */
export function Figure({
  label,
  value,
  note,
}: {
  label: string;
  value: ReactNode;
  note?: ReactNode;
}) {
  return (
    <div>
      <Text c="dimmed">{label}</Text>
      <Text ff="heading" fz="h1" fw={600} lh={1.2}>
        {value}
      </Text>
      {note && (
        <Text c="dimmed" size="xs">
          {note}
        </Text>
      )}
    </div>
  );
}
