import { basketDetail } from '../app/baskets.ts';
import { defineEndpoints } from '../endpoint.ts';
import { priceCents, productLines, quantity, taxRate } from '../fields.ts';
import { date, type Infer, id, instant, object, optional, wallTime } from '../schema.ts';

const newBasket = object(
  {
    member_id: id,
    delivery_date: date,
    edit_cutoff: optional(instant),
    edit_cutoff_local: optional(wallTime),
    price_cents: priceCents,
    tax_rate: optional(taxRate),
    lines: productLines(object({ product_id: id, default_qty: quantity })),
  },
  (schema) =>
    schema
      .xor('edit_cutoff', 'edit_cutoff_local')
      .description('The cutoff is an instant, or the co-op’s wall time'),
);
export type NewBasket = Infer<typeof newBasket>;

export const staffBasketEndpoints = defineEndpoints({
  createBasket: {
    method: 'POST',
    path: '/staff/baskets',
    access: 'staff',
    summary: 'Add a one-off basket; past dates are allowed',
    body: newBasket,
    answer: basketDetail,
  },
});
