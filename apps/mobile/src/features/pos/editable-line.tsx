import { MAX_UNITS } from '@food-basket/rules';
import { type ReactNode, useCallback, useState } from 'react';
import { useFormats } from '@/data/use-formats';
import { showOutOfStock } from '@/features/products/warnings';
import { Stepper } from '@/ui/stepper';
import { LineRow } from './line-row';
import type { Line } from './lines';
import { NoteSheet } from './note-sheet';
import { t } from './texts';
import type { Catalog } from './use-catalog';

/** What stands between a line and being placed as it is. */
export function stockWarning(catalog: Catalog, { product_id, qty }: Line) {
  const stock = catalog.find(product_id)?.stock;
  if (stock === undefined) return t('noLongerSold');
  if (stock === 0) return t('soldOut');
  return qty > stock ? t('onlyLeft', { count: stock }) : undefined;
}

/** Refuses what goes past the known stock, and then checks whether that figure is still right. */
export function withinStock(catalog: Catalog, { product_id, qty, name }: Line) {
  if (qty <= (catalog.find(product_id)?.stock ?? 0)) return true;
  showOutOfStock(name);
  catalog.refresh();
  return false;
}

type Props = {
  catalog: Catalog;
  line: Line;
  onChange: (line: Line) => void;
  disabled?: boolean;
  showTotal?: boolean;
  /** For an order that is placed on later days, when today's stock will not count. */
  anyStock?: boolean;
  children?: ReactNode;
};

export function EditableLine({
  catalog,
  line,
  onChange,
  disabled,
  showTotal,
  anyStock,
  children,
}: Props) {
  const { money, pricePer } = useFormats();
  const [noting, setNoting] = useState(false);
  const openNote = useCallback(() => disabled || setNoting(true), [disabled]);
  const product = catalog.find(line.product_id);
  const price = pricePer(line.unit_price_cents, line.unit);

  function step(by: number) {
    const changed = { ...line, qty: line.qty + by };
    if (by < 0 || anyStock || withinStock(catalog, changed)) onChange(changed);
  }

  return (
    <>
      <LineRow
        name={line.name}
        picture={catalog.pictureOf(product)}
        detail={showTotal ? `${price}\n${money(line.qty * line.unit_price_cents)}` : price}
        allergens={product?.allergens}
        note={line.note}
        warning={stockWarning(catalog, line)}
        dimmed={!product?.stock}
        onPress={openNote}
        end={
          <Stepper
            name={line.name}
            value={line.qty}
            max={MAX_UNITS}
            disabled={disabled}
            onStep={step}
          />
        }
      >
        {children}
      </LineRow>
      {noting && (
        <NoteSheet
          line={line}
          product={product}
          onChange={(note) => onChange({ ...line, note })}
          onClose={() => setNoting(false)}
        />
      )}
    </>
  );
}
