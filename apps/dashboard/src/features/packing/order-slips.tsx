import type { PlacedOrderDetail } from '@food-basket/api/staff';
import { memo } from 'react';
import { Paper } from '../../ui/paper.tsx';
import { OrderLines } from '../orders/order-lines.tsx';
import type { ReportProps } from './reports.ts';
import { useGradually } from './use-gradually.ts';

export function OrderSlips({ day }: ReportProps) {
  const orders = day.stops.flatMap((stop) => stop.orders);
  return useGradually(orders, 3).map((order) => <OrderSlip key={order.id} order={order} />);
}

const OrderSlip = memo(({ order }: { order: PlacedOrderDetail }) => (
  <Paper
    kind="Order slip"
    title={order.client_name}
    about={[order.pickup_point_name, order.client_phone].filter(Boolean).join(' · ')}
    date={order.pickup_date}
  >
    <OrderLines order={order} />
  </Paper>
));
