import type { Home } from '@food-basket/api/staff';
import { Button, Text, UnstyledButton } from '@mantine/core';
import { Link } from 'react-router';
import { useFormat } from '../../data/coop.tsx';
import { Section } from '../../ui/section.tsx';
import { useOrderDrawer } from '../orders/order-drawer.tsx';
import classes from './home.module.css';

export function NewOrders({ orders }: { orders: Home['new_orders'] }) {
  const { day, money, number } = useFormat();
  const { open, drawer } = useOrderDrawer();
  return (
    <Section
      title="New orders"
      about={orders.count > 0 ? `${number(orders.count)} to pack` : 'None is waiting to be packed.'}
      actions={
        <Button variant="default" component={Link} to="/orders">
          All orders
        </Button>
      }
    >
      <div>
        {orders.items.map((order) => (
          <UnstyledButton key={order.id} className={classes.row} onClick={() => open(order)}>
            <span className={classes.main}>
              <Text span fw={600} display="block">
                {order.client_name}
              </Text>
              <Text span size="xs" c="dimmed" display="block">
                For {day(order.pickup_date)} · {order.pickup_point_name}
              </Text>
            </span>
            {money(order.total_cents)}
          </UnstyledButton>
        ))}
      </div>
      {drawer}
    </Section>
  );
}
