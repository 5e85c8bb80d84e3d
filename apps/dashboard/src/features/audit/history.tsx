import type { AuditFilter } from '@food-basket/api/staff';
import { Title } from '@mantine/core';
import { ScrollText } from 'lucide-react';
import type { ReactNode } from 'react';
import { usePagedList } from '../../data/use-paged-list.ts';
import { Empty, Loaded } from '../../ui/states.tsx';
import { DataTable } from '../../ui/table/data-table.tsx';
import { useAuditColumns } from './columns.tsx';

export function AuditTable({
  filter,
  ...table
}: {
  filter: AuditFilter;
  toolbar: ReactNode;
  maxHeight?: string;
}) {
  const entries = usePagedList('listAuditEntries', { query: filter });
  const columns = useAuditColumns();
  return (
    <Loaded query={entries}>
      {(rows) => (
        <DataTable
          {...table}
          name="Changes by staff"
          rows={rows}
          columns={columns}
          rowKey={({ id }) => id}
          paging={entries.paging}
          empty={<Empty icon={ScrollText} title="No changes by staff" />}
        />
      )}
    </Loaded>
  );
}

/** What staff did about one person or record. */
export function History({ about }: { about: string }) {
  return (
    <AuditTable filter={{ about }} maxHeight="22rem" toolbar={<Title order={2}>History</Title>} />
  );
}
