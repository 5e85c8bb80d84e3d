import type { Closure } from '@food-basket/api/staff';
import { Button } from '@mantine/core';
import { CalendarOff } from 'lucide-react';
import { useCoop } from '../../data/coop.tsx';
import { useList } from '../../data/use-read.ts';
import { useWrite } from '../../data/use-write.ts';
import { AddButton } from '../../ui/add-button.tsx';
import { confirm } from '../../ui/confirm.tsx';
import { Page } from '../../ui/page.tsx';
import { Empty, Loaded } from '../../ui/states.tsx';
import type { Column } from '../../ui/table/column.ts';
import { DataTable } from '../../ui/table/data-table.tsx';
import { ClosureDialog } from './closure-dialog.tsx';

const COLUMNS: Column<Closure>[] = [
  { header: 'First day', kind: 'date', value: (closure) => closure.from_date, width: 150 },
  { header: 'Last day', kind: 'date', value: (closure) => closure.to_date, width: 140 },
  { header: 'Where', value: (closure) => closure.pickup_point_name ?? 'Every pickup point' },
  { header: 'Reason', value: ({ reason }) => reason },
  { header: 'Actions', cell: (closure) => <ReopenButton closure={closure} />, width: 160 },
];

function ReopenButton({ closure }: { closure: Closure }) {
  const write = useWrite('deleteClosure', { done: 'Those days are open again' });
  if (closure.to_date < useCoop().today) return null;

  async function reopen() {
    const isSure = await confirm({
      title: 'Open these days again?',
      body: 'Baskets from today on come back, without their extras, and standing orders run again. Those people are told. Cancelled orders stay cancelled.',
      people: closure.members_waiting,
      action: 'Open again',
    });
    if (isSure) await write.run({ params: { id: closure.id } });
  }

  return (
    <Button
      variant="subtle"
      color="gray"
      px="xs"
      fullWidth
      loading={write.pending}
      onClick={reopen}
    >
      Open again
    </Button>
  );
}

export default function ClosuresPage() {
  const closures = useList('listClosures', {});
  return (
    <Page
      title="Closures"
      about="Days with no baskets and no orders, everywhere or at one pickup point."
      help="closures"
      actions={
        <AddButton label="Add closure" dialog={(close) => <ClosureDialog onClose={close} />} />
      }
    >
      <Loaded query={closures}>
        {(rows) => (
          <DataTable
            name="Closures"
            rows={rows}
            columns={COLUMNS}
            rowKey={({ id }) => id}
            empty={
              <Empty icon={CalendarOff} title="No closures">
                Add holidays early. You see whom a closure affects before anything is cancelled.
              </Empty>
            }
          />
        )}
      </Loaded>
    </Page>
  );
}
