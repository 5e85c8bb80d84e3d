import type { BasketDetail } from '@food-basket/api';
import { updateCached } from '@/data/cache';
import { afterWrite } from '@/data/write-effects';
import { dropEdits } from './edits';

function showAtOnce(basket: BasketDetail) {
  updateCached('getBasket', { params: { id: basket.id } }, () => basket);
  updateCached(
    'listBaskets',
    {},
    (list) =>
      list && {
        ...list,
        items: list.items.map((listed) => (listed.id === basket.id ? basket : listed)),
      },
  );
}

afterWrite('cancelBasket', showAtOnce);
afterWrite('moveBasket', showAtOnce);
afterWrite('saveBasket', (basket, { body }) => {
  showAtOnce(basket);
  // What was changed again while the answer was on its way is still unsaved.
  dropEdits(basket.id, (id, edit) =>
    body.lines.some(
      (sent) =>
        sent.product_id === id && sent.added_qty === edit.added_qty && sent.repeat === edit.repeat,
    ),
  );
});
