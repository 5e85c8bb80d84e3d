import type { StaffProduct } from '@food-basket/api/staff';
import { Text } from '@mantine/core';
import { type ReactNode, useMemo } from 'react';
import { useFormat } from '../../data/coop.tsx';
import { withUnit } from '../../data/words.ts';
import { Finder } from '../../ui/finder.tsx';

const NOTHING = { id: 'nothing', name: 'Nothing', unit: '' };

interface Props {
  products: readonly StaffProduct[];
  value: string | null;
  error?: ReactNode;
  onChange: (id: string | null) => void;
}

export function SubstituteField({ products, value, error, onChange }: Props) {
  const { money, number } = useFormat();
  const items = useMemo(() => [NOTHING, ...products], [products]);
  const chosen = products.find(({ id }) => id === value);
  return (
    <div>
      <Finder
        label="Replace with"
        placeholder="Nothing"
        nothingFoundMessage="No such product"
        items={items}
        nameOf={withUnit}
        value={value}
        error={error}
        onPick={(item) => onChange(item === NOTHING ? null : item.id)}
      />
      {chosen && (
        <Text size="xs" c="dimmed" mt={4}>
          {money(chosen.price_cents)} · {number(chosen.stock)} in stock
          {chosen.allergens.length > 0 && (
            <Text span inherit c="tomato" fw={600}>
              {' '}
              · Contains {chosen.allergens.join(', ')}
            </Text>
          )}
        </Text>
      )}
    </div>
  );
}
