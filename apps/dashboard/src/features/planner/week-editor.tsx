import type { Delivery, StaffProduct } from '@food-basket/api/staff';
import { Button, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Copy, ShoppingBasket } from 'lucide-react';
import { useFormat } from '../../data/coop.tsx';
import { ExportMenu } from '../../ui/export-menu.tsx';
import { Section } from '../../ui/section.tsx';
import { Empty, Problem } from '../../ui/states.tsx';
import { ProductFinder } from '../products/product-finder.tsx';
import { ContentsGrid } from './contents-grid.tsx';
import { CopyDialog } from './copy-dialog.tsx';
import { type Drafts, type Line, withLine } from './use-drafts.ts';

export function WeekEditor({ deliveries, drafts }: { deliveries: Delivery[]; drafts: Drafts }) {
  const format = useFormat();
  const [isCopying, copying] = useDisclosure();
  const open = deliveries.filter((delivery) => delivery.is_open);
  const overtaken = deliveries.filter(drafts.isOvertaken);
  const products = [
    ...new Map(deliveries.flatMap(drafts.linesOf).map((line) => [line.product_id, line])).values(),
  ].sort((a, b) => a.name.localeCompare(b.name));
  const [firstDate = ''] = deliveries.map(({ date }) => date).sort();
  const [firstCutoff] = open.map((delivery) => delivery.cutoff_local).sort();

  function add({ id, name, unit, picture, price_cents, active }: StaffProduct) {
    const line: Line = { product_id: id, name, unit, picture, price_cents, active, default_qty: 1 };
    for (const delivery of open)
      drafts.setLines(delivery, withLine(drafts.linesOf(delivery), line));
  }

  const toSheet = () => ({
    columns: ['Product', 'Unit', ...deliveries.map(({ plan_name }) => plan_name), 'Needed'].map(
      (header) => ({ header }),
    ),
    rows: products.map((product) => [
      product.name,
      product.unit,
      ...deliveries.map((delivery) => drafts.qtyOf(delivery, product)),
      drafts.neededOf(deliveries, product),
    ]),
  });

  return (
    <Section
      title={format.longDate(firstDate)}
      about={
        firstCutoff
          ? `Members’ cutoff: ${format.wallTime(firstCutoff)}`
          : 'This delivery is over. If something was missing, record a shortage.'
      }
      actions={
        <>
          {open.length > 0 && (
            <>
              <ProductFinder taken={products} onAdd={add} />
              <Button variant="default" leftSection={<Copy />} onClick={copying.open}>
                Copy another week
              </Button>
            </>
          )}
          {products.length > 0 && <ExportMenu name={`Contents ${firstDate}`} sheet={toSheet} />}
        </>
      }
    >
      {overtaken.map((delivery) => (
        <Problem key={delivery.plan_id}>
          Someone else has saved {delivery.plan_name} as:{' '}
          {delivery.lines.map((line) => `${line.default_qty} × ${line.name}`).join(', ') || 'empty'}
          .
          <Group gap="xs" mt="xs">
            <Button variant="default" onClick={() => drafts.discard(delivery)}>
              Use theirs
            </Button>
            <Button variant="default" onClick={() => drafts.keep(delivery)}>
              Keep mine
            </Button>
          </Group>
        </Problem>
      ))}
      {products.length > 0 ? (
        <ContentsGrid deliveries={deliveries} products={products} drafts={drafts} />
      ) : (
        <Empty icon={ShoppingBasket} title="Nothing in these baskets">
          {open.length > 0 && 'Add products, or copy another week and adjust it.'}
        </Empty>
      )}
      {isCopying && <CopyDialog into={open} drafts={drafts} onClose={copying.close} />}
    </Section>
  );
}
