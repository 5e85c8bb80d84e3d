import type { Order } from '@food-basket/api';
import type { Column } from '../../ui/table/column.ts';
import { STATUSES, StatusBadge, statusOf } from './status.tsx';

export const ORDER_COLUMNS: Column<Order>[] = [
  { header: 'Pickup', kind: 'date', value: (order) => order.pickup_date, width: 150 },
  { header: 'Pickup point', value: (order) => order.pickup_point_name, minWidth: 110 },
  {
    header: 'Total',
    kind: 'money',
    value: (order) => order.total_cents,
    width: 100,
  },
  {
    header: 'Status',
    value: (order) => STATUSES[statusOf(order)].words,
    cell: (order) => <StatusBadge order={order} />,
    width: 144,
  },
];
