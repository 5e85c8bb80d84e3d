import type { OrderLine } from '@food-basket/api';
import type { Catalog } from '@/features/pos/use-catalog';
import { FixedLine } from './lines-card';
import { useTexts } from './texts';

/** A placed line as it is charged: what was supplied, then what stands in for the rest. */
export function SuppliedLine({ catalog, line }: { catalog?: Catalog; line: OrderLine }) {
  const t = useTexts();
  const { qty: ordered, supplied_qty: supplied } = line;
  return (
    <>
      <FixedLine
        catalog={catalog}
        line={{ ...line, qty: supplied }}
        warning={supplied < ordered ? t('supplied', { supplied, ordered }) : undefined}
      />
      {line.substitute_id && (
        <FixedLine
          catalog={catalog}
          line={{
            product_id: line.substitute_id,
            name: line.substitute_name ?? '',
            unit: line.substitute_unit ?? '',
            qty: ordered - supplied,
            unit_price_cents: line.substitute_price_cents ?? 0,
            note: null,
          }}
          allergens={line.substitute_allergens}
          warning={t('substitute', { name: line.name })}
        />
      )}
    </>
  );
}
