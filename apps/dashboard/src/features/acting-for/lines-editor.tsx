import type { StaffProduct } from '@food-basket/api/staff';
import { linesTotal, MAX_NOTE_LENGTH, roomForExtras } from '@food-basket/rules';
import { Group, Stack, Text, TextInput } from '@mantine/core';
import { Minus, Plus } from 'lucide-react';
import { useFormat } from '../../data/coop.tsx';
import { useList } from '../../data/use-read.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { Picture } from '../../ui/picture.tsx';
import { ProductFinder } from '../products/product-finder.tsx';

export interface Line {
  product_id: string;
  qty: number;
  note?: string;
  /** A basket's default units, which leave less room for extras. */
  included?: number;
  /** Units that fell short. */
  missing?: number;
  /** Extras that the basket has already: they have left the stock, at a fixed price. */
  held?: { qty: number; price_cents: number };
}

/** Lines with their products as they are now, so a refusal's new prices and stock show at once. */
export function usePricedLines(lines: readonly Line[]) {
  const products = useList('listStaffProducts', {}).data;
  const priced = lines.flatMap((line) => {
    const product = products?.find(({ id }) => id === line.product_id);
    return product
      ? [{ ...line, product, unit_price_cents: line.held?.price_cents ?? product.price_cents }]
      : [];
  });
  return {
    priced,
    total: linesTotal(priced),
    expected_prices: Object.fromEntries(
      priced.map((line) => [line.product_id, line.unit_price_cents]),
    ),
  };
}

interface Props {
  lines: Line[];
  onChange: (lines: Line[]) => void;
  /** Left out, the lines are a basket's default contents, which have no price and take no stock. */
  soldTo?: 'for_baskets' | 'for_trade';
}

export function LinesEditor({ lines, onChange, soldTo }: Props) {
  const format = useFormat();
  const { priced } = usePricedLines(lines);
  const change = (id: string, changes: Partial<Line>) =>
    onChange(lines.map((line) => (line.product_id === id ? { ...line, ...changes } : line)));
  const onSale = (product: StaffProduct) =>
    soldTo && product.active && product[soldTo] ? product.stock : 0;

  return (
    <Stack gap="sm">
      {priced.map(({ product, qty, note = '', included = 0, missing, held, unit_price_cents }) => {
        const left = onSale(product) + (held?.qty ?? 0) - qty;
        const facts = [
          product.unit,
          included > 0 && `${included} included`,
          missing && `${missing} short`,
          soldTo && format.money(unit_price_cents),
          soldTo && left >= 0 && `${format.number(left)} left`,
        ];
        return (
          <Group key={product.id} gap="sm">
            <Picture picture={product.picture} />
            <div style={{ flex: '1 1 9rem' }}>
              <Text fw={600}>{product.name}</Text>
              <Text size="xs" c="dimmed">
                {facts.filter(Boolean).join(' · ')}
              </Text>
              {soldTo && left < 0 && (
                <Text size="xs" c="tomato" role="alert">
                  {left + qty > 0 ? `Only ${left + qty} in stock` : 'Out of stock'}
                </Text>
              )}
            </div>
            {soldTo === 'for_trade' && (
              <TextInput
                aria-label={`Note for ${product.name}`}
                placeholder="Note"
                w={190}
                maxLength={2 * MAX_NOTE_LENGTH}
                value={note}
                onChange={(event) => change(product.id, { note: event.currentTarget.value })}
              />
            )}
            <Group gap={0} wrap="nowrap">
              <IconButton
                icon={Minus}
                label={`One less of ${product.name}`}
                disabled={qty === 0}
                onClick={() => change(product.id, { qty: qty - 1 })}
              />
              <Text w={32} ta="center" fw={600} aria-live="polite">
                {qty}
              </Text>
              <IconButton
                icon={Plus}
                label={`One more of ${product.name}`}
                disabled={qty >= roomForExtras(included) || (soldTo && left <= 0)}
                onClick={() => change(product.id, { qty: qty + 1 })}
              />
            </Group>
          </Group>
        );
      })}
      <ProductFinder
        taken={lines}
        soldTo={soldTo}
        onAdd={({ id }) => onChange([...lines, { product_id: id, qty: 1 }])}
      />
    </Stack>
  );
}
