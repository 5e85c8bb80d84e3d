import { ORDER_PROGRESS, type Order } from '@food-basket/api';
import type { PlacedOrderDetail } from '@food-basket/api/staff';
import { Anchor, Button, Drawer, Group, SegmentedControl, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { Link } from 'react-router';
import { useFormat } from '../../data/coop.tsx';
import { useRead } from '../../data/use-read.ts';
import { useWrite } from '../../data/use-write.ts';
import { confirm } from '../../ui/confirm.tsx';
import { useReturnedFocus } from '../../ui/form/form-dialog.tsx';
import { Loaded } from '../../ui/states.tsx';
import { useMarking } from './marking.tsx';
import { OrderLines } from './order-lines.tsx';
import { STATUSES, StatusBadge } from './status.tsx';

/** For a list whose placed orders open beside it. A saved order is still its client's own. */
export function useOrderDrawer() {
  const [id, setId] = useState<string>();
  const [open] = useState(() => (order: Order) => order.status === 'placed' && setId(order.id));
  return { open, drawer: id && <OrderDrawer id={id} onClose={() => setId(undefined)} /> };
}

function OrderDrawer({ id, onClose }: { id: string; onClose: () => void }) {
  const query = useRead('getPlacedOrder', { params: { id } });
  useReturnedFocus();
  return (
    <Drawer opened title={query.data?.client_name ?? 'Order'} onClose={onClose}>
      <Loaded query={query}>{(order) => <OrderDetails order={order} />}</Loaded>
    </Drawer>
  );
}

function OrderDetails({ order }: { order: PlacedOrderDetail }) {
  const format = useFormat();
  const { mark } = useMarking();
  const voiding = useWrite('voidOrder', { done: 'Order voided' });

  async function voidOrder() {
    const stock =
      order.progress === 'collected'
        ? 'It was collected, so no stock comes back'
        : 'Its stock goes back on sale';
    const isSure = await confirm({
      title: 'Void this order?',
      body: `${stock}. ${order.client_name} is told and not charged. This cannot be undone.`,
      people: 1,
      action: 'Void order',
      danger: true,
    });
    if (isSure) await voiding.run({ params: { id: order.id }, body: {} });
  }

  return (
    <Stack>
      <div>
        <Text fw={600}>
          {format.longDate(order.pickup_date)} · {order.pickup_point_name}
        </Text>
        <Text c="dimmed">
          Placed {format.wallTime(order.dated_local)} ·{' '}
          {order.client_phone && `${order.client_phone} · `}
          <Anchor component={Link} to={`/people/${order.client_id}`}>
            Client’s page
          </Anchor>
        </Text>
      </div>
      {order.voided_at ? (
        <StatusBadge order={order} />
      ) : (
        <SegmentedControl
          aria-label="Progress"
          size="md"
          data={ORDER_PROGRESS.map((value) => ({ value, label: STATUSES[value].words }))}
          value={order.progress}
          onChange={(progress) => mark([order], progress)}
        />
      )}
      <OrderLines order={order} />
      {!order.voided_at && (
        <Group justify="space-between">
          <Button
            variant="default"
            component={Link}
            to={`/packing?date=${order.pickup_date}&report=slips&point=${order.pickup_point_id}`}
          >
            Go to the slips
          </Button>
          <Button variant="subtle" color="tomato" loading={voiding.pending} onClick={voidOrder}>
            Void
          </Button>
        </Group>
      )}
    </Stack>
  );
}
