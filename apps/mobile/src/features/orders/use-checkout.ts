import { check, type PickupPoint, type Refusal, wantedLines } from '@food-basket/api';
import { router } from 'expo-router';
import { describeError } from '@/data/errors';
import { t as dataText } from '@/data/texts';
import { useFormats } from '@/data/use-formats';
import { useWrite } from '@/data/use-write';
import { type Line, pricesOf, toWanted } from '@/features/pos/lines';
import { edits } from '@/features/pos/selection';
import { t as productText } from '@/features/products/texts';
import { confirmNewPrices } from '@/features/products/warnings';
import { showError, showSuccess } from '@/ui/toast';
import { sentLines, shortfalls } from './consequences';
import { t } from './texts';

interface Checkout {
  /** At the prices that the screen shows. */
  lines: Line[];
  /** The saved order that the selection began as. */
  base: string | null;
  point: PickupPoint | undefined;
  date: string | undefined;
}

const showOrders = () => router.dismissTo('/orders');

const soldOut = (lines: Line[], { details }: Refusal) =>
  lines
    .filter((line) => details.product_ids?.includes(line.product_id))
    .map(({ name }) => productText('outOfStock', { name }))
    .join('\n');

function checked(lines: Line[]) {
  const result = check(wantedLines, toWanted(lines));
  if (!result.fields) return result.value;
  showError(t('tooMany'));
  return undefined;
}

export function useCheckout({ lines, base, point, date }: Checkout) {
  const { day } = useFormats();

  const saving = useWrite('saveOrder', {
    action: t('saveOrder'),
    onDone() {
      showOrders();
      showSuccess(t('orderSaved'));
    },
    onRefused: (refusal) => refusal.code === 'out_of_stock' && soldOut(lines, refusal),
  });

  const placing = useWrite('placeOrder', {
    action: t('placeOrder'),
    onDone({ order_id, pickup_date }) {
      showOrders();
      // Where something was lacking, the warning says that the order was placed.
      if (shortfalls.get()[0]?.order_id !== order_id)
        showSuccess(t('orderPlaced', { day: day(pickup_date) }));
    },
    onRefused(refusal) {
      switch (refusal.code) {
        case 'out_of_stock':
          return base ? t('nothingLeft') : soldOut(lines, refusal);
        case 'price_changed':
          askAboutPrices(refusal.details.prices ?? {});
          return true;
        // Sending the same again cannot help with the rest, so they offer no Retry.
        case 'not_found':
          showError(t('replacedElsewhere'));
          return true;
        case 'not_saved':
        case 'date_closed':
          showError(describeError(refusal));
          return true;
        default:
          return false;
      }
    },
  });

  function place(shown: Line[]) {
    if (!point) return void showError(dataText('no_pickup_point'));
    const wanted = checked(shown);
    if (!wanted) return;
    sentLines.set(shown);
    placing.send({
      body: {
        ...(base
          ? { order_id: base, edited_lines: edits.get() ? wanted : undefined }
          : { lines: wanted }),
        pickup_point_id: point.id,
        pickup_date: date,
        expected_prices: pricesOf(shown),
      },
    });
  }

  async function askAboutPrices(prices: Record<string, number>) {
    const sent = sentLines.get();
    const repriced = sent.map((line) => ({
      ...line,
      unit_price_cents: prices[line.product_id] ?? line.unit_price_cents,
    }));
    if (await confirmNewPrices(sent, prices)) place(repriced);
  }

  return {
    placing: placing.busy,
    saving: saving.busy,
    disabled: placing.disabled || saving.disabled || lines.length === 0,
    place: () => place(lines),
    save() {
      const wanted = checked(lines);
      if (wanted) saving.send({ body: { lines: wanted } });
    },
  };
}
