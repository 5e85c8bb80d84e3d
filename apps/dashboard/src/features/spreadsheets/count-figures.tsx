import type { ImportCounts } from '@food-basket/api/staff';
import { Group } from '@mantine/core';
import { useFormat } from '../../data/coop.tsx';
import { Figure } from '../../ui/figure.tsx';

export function CountFigures({ counts }: { counts: ImportCounts }) {
  const { number } = useFormat();
  return (
    <Group gap={48}>
      <Figure label="To add" value={number(counts.added)} />
      <Figure label="To change" value={number(counts.changed)} />
      <Figure label="Unchanged" value={number(counts.unchanged)} />
      <Figure label="Refused" value={number(counts.refused)} />
    </Group>
  );
}
