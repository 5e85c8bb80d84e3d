import type { Home } from '@food-basket/api/staff';
import { Alert, Anchor, Button, Card, SimpleGrid } from '@mantine/core';
import { CalendarDays, PackageOpen } from 'lucide-react';
import { Link } from 'react-router';
import { useCoop, useFormat } from '../../data/coop.tsx';
import { count } from '../../data/words.ts';
import { Figure } from '../../ui/figure.tsx';
import { Section } from '../../ui/section.tsx';
import { Empty } from '../../ui/states.tsx';

export function NextDelivery({ delivery }: { delivery: Home['next_delivery'] }) {
  const { today } = useCoop();
  const { day, money, number, wallTime } = useFormat();
  if (!delivery) return <NoDelivery />;

  const { date, baskets, open_until_local, baskets_cents, extras_cents, orders_cents } = delivery;
  const cutoff = open_until_local
    ? `Members can change their baskets until ${wallTime(open_until_local)}.`
    : 'Members can no longer change their baskets.';
  return (
    <Section
      title={`Next delivery: ${date === today ? 'today' : day(date)}`}
      about={baskets > 0 && cutoff}
      actions={
        <Button component={Link} to={`/packing?date=${date}`} leftSection={<PackageOpen />}>
          Packing lists
        </Button>
      }
    >
      <SimpleGrid cols={{ base: 2, sm: 4 }}>
        <Figure label="Baskets" value={number(baskets)} note={money(baskets_cents)} />
        <Figure label="Trade orders" value={number(delivery.orders)} note={money(orders_cents)} />
        <Figure label="Extras" value={money(extras_cents)} />
        <Figure label="In all" value={money(baskets_cents + extras_cents + orders_cents)} />
      </SimpleGrid>
      {delivery.unplanned > 0 && (
        <Alert color="carrot" icon={<CalendarDays />} role="status">
          Nothing is planned yet for {count(delivery.unplanned, 'basket')}.{' '}
          <Anchor component={Link} to="/planner" fw={600}>
            Plan the contents
          </Anchor>
        </Alert>
      )}
    </Section>
  );
}

function NoDelivery() {
  return (
    <Card>
      <Empty
        icon={PackageOpen}
        title="No delivery is coming"
        action={
          <Button variant="default" component={Link} to="/plans">
            Go to Basket plans
          </Button>
        }
      >
        Baskets make themselves once members have a plan.
      </Empty>
    </Card>
  );
}
