import type { Plan, PlanMember } from '@food-basket/api/staff';
import { searchKey } from '@food-basket/rules';
import { Button, NativeSelect } from '@mantine/core';
import { Users } from 'lucide-react';
import { useMemo, useState } from 'react';
import { useCoop } from '../../data/coop.tsx';
import { count } from '../../data/words.ts';
import { SearchInput } from '../../ui/search-input.tsx';
import { Empty } from '../../ui/states.tsx';
import type { Column } from '../../ui/table/column.ts';
import { DataTable } from '../../ui/table/data-table.tsx';
import { MembershipDialog } from './membership-dialog.tsx';

const COLUMNS: Column<PlanMember>[] = [
  { header: 'Member', value: (member) => member.display_name },
  { header: 'Plan', value: ({ membership }) => membership?.plan_name ?? 'No plan' },
  { header: 'Start', kind: 'date', value: ({ membership }) => membership?.start_date ?? null },
  { header: 'End', kind: 'date', value: ({ membership }) => membership?.end_date ?? null },
];

export function MembersTable({ members, plans }: { members: PlanMember[]; plans: Plan[] }) {
  const { today } = useCoop();
  const [search, setSearch] = useState('');
  const [show, setShow] = useState('all');
  const [editing, setEditing] = useState<PlanMember[] | null>(null);
  const keys = useMemo(() => members.map((member) => searchKey(member.display_name)), [members]);
  const rows = useMemo(() => {
    const wanted = searchKey(search);
    const planOf = ({ membership }: PlanMember) =>
      membership && (membership.end_date ?? today) >= today ? membership.plan_id : 'none';
    return members.filter(
      (member, index) =>
        keys[index]?.includes(wanted) && (show === 'all' || show === planOf(member)),
    );
  }, [members, keys, search, show, today]);
  const only = editing?.length === 1 ? editing[0] : undefined;

  return (
    <>
      <DataTable
        name="Members’ plans"
        rows={rows}
        columns={COLUMNS}
        rowKey={({ id }) => id}
        onOpen={(member) => setEditing([member])}
        maxHeight="max(22rem, 100dvh - 28rem)"
        toolbar={
          <>
            <SearchInput label="Search members" onSearch={setSearch} />
            <NativeSelect
              aria-label="Show"
              value={show}
              onChange={(event) => setShow(event.currentTarget.value)}
              data={[
                { value: 'all', label: 'All members' },
                { value: 'none', label: 'Without a plan' },
                ...plans.map(({ id, name }) => ({ value: id, label: name })),
              ]}
            />
            {rows.length > 1 && (
              <Button variant="default" onClick={() => setEditing(rows)}>
                Set the plan of these {rows.length}
              </Button>
            )}
          </>
        }
        empty={
          <Empty icon={Users} title="No members here">
            Add members under People, or change the search.
          </Empty>
        }
      />
      {editing && (
        <MembershipDialog
          title={`Plan for ${only?.display_name ?? count(editing.length, 'member')}`}
          members={editing}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
