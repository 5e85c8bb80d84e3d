import type { StaffPickupPoint } from '@food-basket/api/staff';
import { Badge, Button, Text } from '@mantine/core';
import { MapPin } from 'lucide-react';
import { useState } from 'react';
import { useList } from '../../data/use-read.ts';
import { useWrite } from '../../data/use-write.ts';
import { AddButton } from '../../ui/add-button.tsx';
import { Page } from '../../ui/page.tsx';
import { Empty, Loaded } from '../../ui/states.tsx';
import type { Column } from '../../ui/table/column.ts';
import { DataTable } from '../../ui/table/data-table.tsx';
import { DeactivateDialog } from './deactivate-dialog.tsx';
import { PickupPointDialog } from './pickup-point-dialog.tsx';
import { leadWords, timeWords, weekdayWords } from './schedule-words.ts';

const cutoffWords = (point: StaffPickupPoint) =>
  `${timeWords(point.cutoff_time)} ${leadWords(point.lead_days)}`;

const COLUMNS: Column<StaffPickupPoint>[] = [
  {
    header: 'Pickup point',
    minWidth: 180,
    value: ({ name }) => name,
    cell: ({ name, address, active }) => (
      <>
        {name}{' '}
        {!active && (
          <Badge component="span" color="gray">
            Inactive
          </Badge>
        )}
        <Text component="span" display="block" size="xs" c="dimmed" fw={400}>
          {address}
        </Text>
      </>
    ),
  },
  { header: 'Opening hours', value: (point) => point.opening_hours },
  {
    header: 'Trade orders',
    value: (point) => `${weekdayWords(point)}, closing ${cutoffWords(point).toLowerCase()}`,
    cell: (point) => (
      <>
        {weekdayWords(point)}
        <Text size="xs" c="dimmed">
          By {cutoffWords(point).toLowerCase()}
        </Text>
      </>
    ),
  },
  { header: 'Members', kind: 'number', value: ({ members }) => members, width: 100 },
  { header: 'Trade', kind: 'number', value: (point) => point.trade_clients, width: 76 },
];

export default function PickupPointsPage() {
  const points = useList('listStaffPickupPoints', {});
  const activate = useWrite('updatePickupPoint', { done: ({ name }) => `${name} is active again` });
  const [editing, setEditing] = useState<StaffPickupPoint | null>(null);
  const [closing, setClosing] = useState<StaffPickupPoint | null>(null);

  function toggleButton(point: StaffPickupPoint) {
    const deed = point.active ? 'Deactivate' : 'Activate';
    const toggle = () =>
      point.active
        ? setClosing(point)
        : activate.run({ params: { id: point.id }, body: { active: true } });
    return (
      <Button
        variant="subtle"
        color="gray"
        px="xs"
        fullWidth
        aria-label={`${deed} ${point.name}`}
        onClick={toggle}
      >
        {deed}
      </Button>
    );
  }

  return (
    <Page
      title="Pickup points"
      about="Where baskets and orders are collected. The app shows the address and the hours."
      help="pickup-points"
      actions={
        <AddButton
          label="Add pickup point"
          dialog={(close) => <PickupPointDialog onClose={close} />}
        />
      }
    >
      <Loaded query={points}>
        {(rows) => (
          <>
            <DataTable
              name="Pickup points"
              rows={rows}
              columns={[...COLUMNS, { header: 'Actions', cell: toggleButton, width: 144 }]}
              rowKey={({ id }) => id}
              onOpen={setEditing}
              empty={
                <Empty icon={MapPin} title="No pickup points yet">
                  Add the places where people collect. Chefs cannot order without one.
                </Empty>
              }
            />
            {closing && (
              <DeactivateDialog point={closing} points={rows} onClose={() => setClosing(null)} />
            )}
          </>
        )}
      </Loaded>
      {editing && <PickupPointDialog point={editing} onClose={() => setEditing(null)} />}
    </Page>
  );
}
