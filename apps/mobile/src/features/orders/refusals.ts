import type { Refusal } from '@food-basket/api';
import { describeError } from '@/data/errors';
import { afterRefusal } from '@/data/write-effects';
import type { Line } from '@/features/pos/lines';
import { t as productText } from '@/features/products/texts';
import { confirmNewPrices } from '@/features/products/warnings';
import { showError } from '@/ui/toast';
import { sentLines } from './consequences';
import { t } from './texts';

export const soldOut = (lines: Line[], { details }: Refusal) =>
  lines
    .filter((line) => details.product_ids?.includes(line.product_id))
    .map(({ name }) => productText('outOfStock', { name }))
    .join('\n');

afterRefusal('placeOrder', (refusal, { body }, sendInstead) => {
  switch (refusal.code) {
    case 'out_of_stock':
      return body?.order_id ? t('nothingLeft') : soldOut(sentLines.get(), refusal);
    case 'price_changed': {
      const { prices = {} } = refusal.details;
      const shown = sentLines.get().map((line) => ({
        ...line,
        unit_price_cents: body?.expected_prices?.[line.product_id] ?? line.unit_price_cents,
      }));
      const expected_prices = { ...body?.expected_prices, ...prices };
      confirmNewPrices(shown, prices).then(
        (accepted) => accepted && sendInstead({ body: { ...body, expected_prices } }),
      );
      return true;
    }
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
});
