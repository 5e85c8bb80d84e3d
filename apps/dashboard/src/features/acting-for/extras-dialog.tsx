import type { BasketDetail } from '@food-basket/api';
import { extrasTotal, withExtras } from '@food-basket/rules';
import { Text } from '@mantine/core';
import { useState } from 'react';
import { useFormat } from '../../data/coop.tsx';
import { FormDialog } from '../../ui/form/form-dialog.tsx';
import { useEndpointForm } from '../../ui/form/use-endpoint-form.ts';
import { type Line, LinesEditor, usePricedLines } from './lines-editor.tsx';

const toLines = ({ lines }: BasketDetail): Line[] =>
  lines.map(({ product_id, added_qty, default_qty, unit_price_cents, ...line }) => ({
    product_id,
    qty: added_qty,
    included: default_qty,
    missing: (line.missing_default_qty ?? 0) + (line.missing_added_qty ?? 0),
    held: added_qty > 0 ? { qty: added_qty, price_cents: unit_price_cents } : undefined,
  }));

export function ExtrasDialog({ basket, onClose }: { basket: BasketDetail; onClose: () => void }) {
  const format = useFormat();
  const [initial] = useState(() => ({ lines: toLines(basket) }));
  const form = useEndpointForm('saveBasketFor', {
    initial,
    params: { id: basket.id },
    toBody: ({
      lines,
    }): {
      lines: { product_id: string; added_qty: number }[];
      expected_prices: Record<string, number>;
    } => ({
      // Only what was changed here, in case the member is saving in the app too.
      lines: lines
        .filter(({ qty, held }) => qty !== (held?.qty ?? 0))
        .map(({ product_id, qty }) => ({ product_id, added_qty: qty })),
      expected_prices,
    }),
    done: 'Extras saved',
    onSaved: onClose,
  });
  const { priced, expected_prices } = usePricedLines(form.values.lines);
  const extras = extrasTotal(
    priced.map(({ product_id, qty, unit_price_cents }) => {
      const stored = basket.lines.find((line) => line.product_id === product_id);
      return withExtras({ product_id, added_qty: 0, ...stored, unit_price_cents }, qty);
    }),
  );
  const total = basket.total_cents - basket.extras_cents + extras;
  return (
    <FormDialog
      form={form}
      title={`Extras for ${format.day(basket.delivery_date)}`}
      action="Save extras"
      size={560}
      aside={<Text fw={600}>Total {format.money(total)}</Text>}
      onClose={onClose}
    >
      <LinesEditor
        soldTo="for_baskets"
        lines={form.values.lines}
        onChange={(lines) => form.setFieldValue('lines', lines)}
      />
    </FormDialog>
  );
}
