import type { Order } from '@food-basket/api';
import type { Person } from '@food-basket/api/staff';
import { Title } from '@mantine/core';
import { ReceiptText } from 'lucide-react';
import { usePagedList } from '../../data/use-paged-list.ts';
import { AddButton } from '../../ui/add-button.tsx';
import { Empty, Loaded } from '../../ui/states.tsx';
import type { Column } from '../../ui/table/column.ts';
import { DataTable } from '../../ui/table/data-table.tsx';
import { hasLeft } from '../people/words.tsx';
import { OrderDialog } from './order-dialog.tsx';

const PROGRESS_WORDS = { new: 'New', packed: 'Packed', ready: 'Ready', collected: 'Collected' };

function statusOf({ status, voided_at, progress }: Order) {
  if (status === 'saved') return 'Saved, not placed';
  return voided_at ? 'Voided' : PROGRESS_WORDS[progress];
}

const COLUMNS: Column<Order>[] = [
  { header: 'Pickup', kind: 'date', value: (order) => order.pickup_date, width: 140 },
  { header: 'Pickup point', value: (order) => order.pickup_point_name },
  { header: 'Status', value: statusOf },
  { header: 'Lines', kind: 'number', value: (order) => order.line_count, width: 80 },
  { header: 'Total', kind: 'money', value: (order) => order.total_cents, width: 116 },
];

export function OrdersTable({ client }: { client: Person }) {
  const orders = usePagedList('listOrdersFor', { params: { id: client.id } });
  return (
    <Loaded query={orders}>
      {(rows) => (
        <DataTable
          name="Orders"
          rows={rows}
          columns={COLUMNS}
          rowKey={({ id }) => id}
          paging={orders.paging}
          maxHeight="27rem"
          toolbar={
            <>
              <Title order={2} mr="xs">
                Orders
              </Title>
              {!hasLeft(client) && (
                <AddButton
                  label="Place an order"
                  dialog={(close) => <OrderDialog client={client} onClose={close} />}
                />
              )}
            </>
          }
          empty={<Empty icon={ReceiptText} title="No orders yet" />}
        />
      )}
    </Loaded>
  );
}
