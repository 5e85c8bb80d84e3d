import { useRef } from 'react';
import { useWrite } from '@/data/use-write';
import { confirmNewPrices, showOutOfStock } from '@/features/products/warnings';
import type { BasketItem } from './basket-items';
import { dropEdits, type Edit } from './edits';
import { useTexts } from './texts';

export type ChangedItem = BasketItem & Edit;

/** Saves extras at the prices shown. Sold-out rows revert, and a new price is asked about. */
export function useSaveExtras(basketId: string, onDone: () => void) {
  const t = useTexts();
  const sent = useRef<ChangedItem[]>([]);
  const write = useWrite('saveBasket', {
    action: t('saveAction'),
    onDone,
    onRefused({ code, details: { product_ids = [], prices = {} } }) {
      const items = sent.current;
      if (code === 'out_of_stock') {
        dropEdits(basketId, (id) => product_ids.includes(id));
        for (const item of items)
          if (product_ids.includes(item.product_id)) showOutOfStock(item.name);
      } else if (code === 'price_changed') {
        const repriced = items.map((item) => ({
          ...item,
          unit_price_cents: prices[item.product_id] ?? item.unit_price_cents,
        }));
        confirmNewPrices(items, prices).then((accepted) => accepted && save(repriced));
      }
      return code === 'out_of_stock' || code === 'price_changed';
    },
  });

  function save(items: ChangedItem[]): void {
    sent.current = items;
    write.send({
      params: { id: basketId },
      body: {
        lines: items.map(({ product_id, added_qty, repeat }) => ({
          product_id,
          added_qty,
          repeat,
        })),
        expected_prices: Object.fromEntries(
          items.map((item) => [item.product_id, item.unit_price_cents]),
        ),
      },
    });
  }

  return { save, busy: write.busy, disabled: write.disabled };
}
