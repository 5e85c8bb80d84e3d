import type { BasketLine } from '@food-basket/api';
import { useFormats } from '@/data/use-formats';
import { Allergens } from '@/features/products/product-facts';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import { useTexts } from './texts';

/** What a shortage took from a line, what comes instead, and what that does to the price. */
export function ShortageNote({ line }: { line: BasketLine }) {
  const t = useTexts();
  const { pricePer } = useFormats();
  const { missing_default_qty = 0, missing_added_qty = 0 } = line;
  const { substitute_name: name, substitute_unit: unit = '' } = line;
  const missing = missing_default_qty + missing_added_qty;
  const ordered = line.default_qty + line.added_qty;
  if (missing === 0) return null;

  return (
    <Card
      ground="paleCarrot"
      border="paleCarrot"
      style={{ gap: space.xs, padding: space.md, borderRadius: radius.control }}
    >
      <Text bold variant="detail" color="carrotInk">
        {t('short', { supplied: ordered - missing, ordered })}
      </Text>
      {name && <Text variant="detail">{t('instead', { qty: missing, name, unit })}</Text>}
      {missing_added_qty > 0 && (
        <Text variant="detail">
          {name
            ? t('substitutePrice', { price: pricePer(line.substitute_price_cents ?? 0, unit) })
            : t('missingNotCharged')}
        </Text>
      )}
      <Allergens allergens={line.substitute_allergens ?? []} />
    </Card>
  );
}
