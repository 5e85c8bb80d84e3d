import type { Person } from '@food-basket/api/staff';
import { Title } from '@mantine/core';
import { ReceiptText } from 'lucide-react';
import { usePagedList } from '../../data/use-paged-list.ts';
import { AddButton } from '../../ui/add-button.tsx';
import { Empty, Loaded } from '../../ui/states.tsx';
import { DataTable } from '../../ui/table/data-table.tsx';
import { ORDER_COLUMNS } from '../orders/columns.tsx';
import { useOrderDrawer } from '../orders/order-drawer.tsx';
import { hasLeft } from '../people/words.tsx';
import { OrderDialog } from './order-dialog.tsx';

export function OrdersTable({ client }: { client: Person }) {
  const orders = usePagedList('listOrdersFor', { params: { id: client.id } });
  const { open, drawer } = useOrderDrawer();
  return (
    <>
      <Loaded query={orders}>
        {(rows) => (
          <DataTable
            name="Orders"
            rows={rows}
            columns={ORDER_COLUMNS}
            onOpen={open}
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
      {drawer}
    </>
  );
}
