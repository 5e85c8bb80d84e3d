import { addMonths } from '@food-basket/rules';
import { Group, Text } from '@mantine/core';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import { useFormat } from '../data/coop.tsx';
import { IconButton } from './icon-button.tsx';

export function MonthStepper({
  month,
  onChange,
}: {
  month: string;
  onChange: (month: string) => void;
}) {
  return (
    <Group gap={0} wrap="nowrap">
      <IconButton
        icon={ChevronLeft}
        label="Previous month"
        onClick={() => onChange(addMonths(month, -1))}
      />
      <Text fw={600} ta="center" miw={132} role="status">
        {useFormat().month(month)}
      </Text>
      <IconButton
        icon={ChevronRight}
        label="Next month"
        onClick={() => onChange(addMonths(month, 1))}
      />
    </Group>
  );
}
