import type { AuditEntry } from '@food-basket/api/staff';
import { Text } from '@mantine/core';
import { useMemo } from 'react';
import { useFormat } from '../../data/coop.tsx';
import type { Column } from '../../ui/table/column.ts';
import { changesIn, deedOf, subjectOf } from './describe.ts';

export function useAuditColumns() {
  const format = useFormat();
  return useMemo(
    (): Column<AuditEntry>[] => [
      {
        header: 'When and who',
        value: (entry) => `${entry.created_at} ${entry.actor_name}`,
        cell: (entry) => (
          <>
            {format.instant(entry.created_at)}
            <Text size="xs" c="dimmed" truncate>
              {entry.actor_name}
            </Text>
          </>
        ),
        width: 204,
      },
      {
        header: 'What',
        value: (entry) => [deedOf(entry), subjectOf(entry, format)].filter(Boolean).join(': '),
        cell: (entry) => (
          <>
            <Text fw={600}>{deedOf(entry)}</Text>
            <Text size="xs" c="dimmed">
              {subjectOf(entry, format)}
            </Text>
          </>
        ),
      },
      {
        header: 'Details',
        value: (entry) => changesIn(entry, format).join('\n'),
        cell: (entry) => (
          <Text size="xs" style={{ overflowWrap: 'anywhere' }}>
            {changesIn(entry, format).join(' · ')}
          </Text>
        ),
        minWidth: 220,
      },
    ],
    [format],
  );
}
