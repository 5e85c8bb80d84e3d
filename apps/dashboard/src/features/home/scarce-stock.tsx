import type { Home } from '@food-basket/api/staff';
import { Anchor, Badge, Button, Text } from '@mantine/core';
import { Link } from 'react-router';
import { Picture } from '../../ui/picture.tsx';
import { Section } from '../../ui/section.tsx';
import classes from './home.module.css';

export function ScarceStock({ scarce: { sold_out, low, items } }: { scarce: Home['scarce'] }) {
  const counts = (
    <>
      <Anchor component={Link} to="/products?show=sold-out">
        {sold_out} sold out
      </Anchor>
      {' · '}
      <Anchor component={Link} to="/products?show=low">
        {low} running low
      </Anchor>
    </>
  );
  return (
    <Section
      title="Stock"
      about={items.length > 0 ? counts : 'Nothing is sold out or running low.'}
      actions={
        <Button variant="default" component={Link} to="/products">
          All products
        </Button>
      }
    >
      <div>
        {items.map(({ id, name, unit, picture, stock }) => (
          <div key={id} className={classes.row}>
            <Picture picture={picture} />
            <Text className={classes.main} fw={600}>
              {name}{' '}
              <Text span c="dimmed">
                {unit}
              </Text>
            </Text>
            <Badge color={stock === 0 ? 'tomato' : 'carrot'}>
              {stock === 0 ? 'Sold out' : `${stock} left`}
            </Badge>
          </div>
        ))}
      </div>
    </Section>
  );
}
