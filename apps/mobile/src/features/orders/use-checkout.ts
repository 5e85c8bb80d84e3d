import { check, type PickupPoint, wantedLines } from '@food-basket/api';
import { router } from 'expo-router';
import { t as dataText } from '@/data/texts';
import { useFormats } from '@/data/use-formats';
import { useWrite } from '@/data/use-write';
import { gistOf, type Line, pricesOf, toWanted } from '@/features/pos/lines';
import { edits } from '@/features/pos/selection';
import { showError, showSuccess } from '@/ui/toast';
import { sentLines, shortfalls } from './consequences';
import { soldOut } from './refusals';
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
  });

  function place() {
    if (!point) return void showError(dataText('no_pickup_point'));
    const wanted = checked(lines);
    if (!wanted) return;
    sentLines.set(lines);
    placing.send(
      {
        body: {
          ...(base
            ? { order_id: base, edited_lines: edits.get() ? wanted : undefined }
            : { lines: wanted }),
          pickup_point_id: point.id,
          pickup_date: date,
          expected_prices: pricesOf(lines),
        },
      },
      gistOf(lines),
    );
  }

  return {
    placing: placing.busy,
    saving: saving.busy,
    disabled: placing.disabled || saving.disabled || lines.length === 0,
    place,
    save() {
      const wanted = checked(lines);
      if (wanted) saving.send({ body: { lines: wanted } }, gistOf(lines));
    },
  };
}
