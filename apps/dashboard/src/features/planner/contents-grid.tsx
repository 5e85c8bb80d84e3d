import type { Delivery } from '@food-basket/api/staff';
import { MAX_UNITS } from '@food-basket/rules';
import { Badge, Table, Text } from '@mantine/core';
import { X } from 'lucide-react';
import { useFormat } from '../../data/coop.tsx';
import { count } from '../../data/words.ts';
import { UnitsInput } from '../../ui/form/number-inputs.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Pictured } from '../../ui/pictured.tsx';
import classes from './planner.module.css';
import { type Drafts, type Line, withLine } from './use-drafts.ts';

interface Props {
  deliveries: Delivery[];
  products: Line[];
  drafts: Drafts;
}

/** A row for each product and a column for each plan. */
export function ContentsGrid({ deliveries, products, drafts }: Props) {
  const format = useFormat();
  const open = deliveries.filter((delivery) => delivery.is_open);
  const { qtyOf, neededOf } = drafts;

  function remove({ product_id }: Line) {
    for (const delivery of open)
      drafts.setLines(
        delivery,
        drafts.linesOf(delivery).filter((line) => line.product_id !== product_id),
      );
  }

  return (
    <Table.ScrollContainer minWidth={400 + 140 * deliveries.length} type="native">
      <Table className={classes.grid} aria-label="Contents" verticalSpacing={6}>
        <Table.Thead>
          <Table.Tr>
            <Table.Th>Product</Table.Th>
            {deliveries.map(({ plan_id, plan_name, baskets }) => (
              <Table.Th key={plan_id}>
                {plan_name}
                <Text size="xs" c="dimmed">
                  {count(baskets, 'basket')}
                </Text>
              </Table.Th>
            ))}
            <Table.Th>
              Needed
              <Text size="xs" c="dimmed">
                without extras
              </Text>
            </Table.Th>
            <Table.Td w={48} />
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          <Table.Tr className={classes.worth}>
            <Table.Th scope="row">
              <b>Value against price</b>
              <Text size="xs" c="dimmed">
                At today’s product prices
              </Text>
            </Table.Th>
            {deliveries.map((delivery) => (
              <Table.Td key={delivery.plan_id}>
                <Worth lines={drafts.linesOf(delivery)} price={delivery.price_cents} />
              </Table.Td>
            ))}
            <Table.Td colSpan={2} />
          </Table.Tr>
          {products.map((product) => (
            <Table.Tr key={product.product_id}>
              <Table.Th scope="row">
                <Pictured picture={product.picture}>
                  <span>
                    <Text component="span" fw={600} display="block">
                      {product.name}
                    </Text>
                    <Text component="span" size="xs" c="dimmed">
                      {format.money(product.price_cents)} · {product.unit}
                    </Text>
                  </span>
                  {!product.active && (
                    <Badge component="span" color="tomato">
                      Archived
                    </Badge>
                  )}
                </Pictured>
              </Table.Th>
              {deliveries.map((delivery) => (
                <Table.Td key={delivery.plan_id}>
                  {delivery.is_open ? (
                    <UnitsInput
                      aria-label={`${product.name} in ${delivery.plan_name}`}
                      styles={{ wrapper: { width: 76, marginLeft: 'auto' } }}
                      max={MAX_UNITS}
                      value={qtyOf(delivery, product)}
                      onFocus={(event) => event.currentTarget.select()}
                      onChange={(qty) =>
                        drafts.setLines(
                          delivery,
                          withLine(drafts.linesOf(delivery), {
                            ...product,
                            default_qty: qty,
                          }),
                        )
                      }
                    />
                  ) : (
                    qtyOf(delivery, product) || '–'
                  )}
                </Table.Td>
              ))}
              <Table.Td>
                <b>{format.number(neededOf(deliveries, product))}</b>{' '}
                <Text span inherit c="dimmed">
                  × {product.unit}
                </Text>
              </Table.Td>
              <Table.Td>
                {open.length > 0 && (
                  <IconButton
                    icon={X}
                    label={`Remove ${product.name}`}
                    onClick={() => remove(product)}
                  />
                )}
              </Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Table.ScrollContainer>
  );
}

function Worth({ lines, price }: { lines: Line[]; price: number }) {
  const { money } = useFormat();
  const worth = lines.reduce((sum, line) => sum + (line.default_qty || 0) * line.price_cents, 0);
  return (
    <>
      <b>{money(worth)}</b> / {money(price)}
      <Text size="xs" fw={600} c={worth < price ? 'carrot' : 'leaf'}>
        {worth === price
          ? 'The same'
          : `${money(Math.abs(worth - price))} ${worth < price ? 'under' : 'over'}`}
      </Text>
    </>
  );
}
