import type { Allergen } from '@food-basket/rules';
import type { ReactNode } from 'react';
import { useFormats } from '@/data/use-formats';
import { LineRow } from '@/features/pos/line-row';
import type { Line } from '@/features/pos/lines';
import type { Catalog } from '@/features/pos/use-catalog';
import { Card, Divider } from '@/ui/card';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { useTexts } from './texts';

export function LinesCard({ total, children }: { total: number; children: ReactNode }) {
  const t = useTexts();
  const { money } = useFormats();
  return (
    <Card style={{ gap: 0, paddingVertical: space.sm, paddingHorizontal: space.md }}>
      {children}
      <Divider />
      <Row spread wrap style={{ paddingTop: space.md, paddingBottom: space.xs }}>
        <Text bold>{t('total')}</Text>
        <Text variant="heading" testID="order-total">
          {money(total)}
        </Text>
      </Row>
    </Card>
  );
}

type Props = { catalog?: Catalog; line: Line; warning?: string; allergens?: Allergen[] };

export function FixedLine({ catalog, line, warning, allergens }: Props) {
  const { money, pricePer } = useFormats();
  const product = catalog?.find(line.product_id);
  const price = pricePer(line.unit_price_cents, line.unit);
  return (
    <LineRow
      name={line.name}
      picture={catalog?.pictureOf(product) ?? null}
      detail={`${line.qty} × ${price}`}
      allergens={allergens ?? product?.allergens}
      note={line.note}
      warning={warning}
      end={
        <Text bold style={{ flexShrink: 0 }}>
          {money(line.qty * line.unit_price_cents)}
        </Text>
      }
    />
  );
}
