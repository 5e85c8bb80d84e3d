import { defineEndpoints } from '../endpoint.ts';
import { picture, productLines, quantity } from '../fields.ts';
import {
  anyInteger,
  anyText,
  array,
  date,
  flag,
  type Infer,
  id,
  listOf,
  object,
  optional,
  pageQuery,
  wallTime,
} from '../schema.ts';

export const MAX_PLANNER_DAYS = 370;

const defaultLines = productLines(object({ product_id: id, default_qty: quantity }));

const contents = object({
  plan_id: id,
  /** Any day of the delivery's week. */
  date,
  lines: defaultLines,
  /** The contents that were edited. If they have changed since, the answer is `conflict`. */
  seen: optional(defaultLines),
});
export type Contents = Infer<typeof contents>;

const changedDeliveries = object({ deliveries: array(contents, (list) => list.min(1).max(100)) });

const delivery = object({
  plan_id: id,
  plan_name: anyText,
  date,
  cutoff_local: wallTime,
  /** Whether its contents can still change: until its day is over. */
  is_open: flag,
  /** Whether a closure shuts every pickup point on that day. */
  is_closed_day: flag,
  price_cents: anyInteger,
  /** Uncancelled ones; or those expected, where they are not generated yet. */
  baskets: anyInteger,
  lines: array(
    object({
      product_id: id,
      name: anyText,
      unit: anyText,
      picture,
      price_cents: anyInteger,
      active: flag,
      default_qty: quantity,
    }),
  ),
});
export type Delivery = Infer<typeof delivery>;

export const plannerEndpoints = defineEndpoints({
  listDeliveries: {
    method: 'GET',
    path: '/staff/deliveries',
    access: 'staff',
    summary:
      'Each plan’s deliveries, with their default contents, in the weeks that two dates span',
    query: object({ ...pageQuery, from: date, to: date }),
    answer: listOf(delivery),
  },
  previewContents: {
    method: 'POST',
    path: '/staff/deliveries/contents/preview',
    access: 'staff',
    summary: 'How many members would lose extras to these contents, because a line would pass 10',
    body: changedDeliveries,
    answer: object({ members: anyInteger }),
    readOnly: true,
  },
  setContents: {
    method: 'POST',
    path: '/staff/deliveries/contents',
    access: 'staff',
    summary:
      'Set the default contents of deliveries whose day is not over; members keep their extras',
    body: changedDeliveries,
    answer: object({
      baskets: anyInteger,
      /** Members who lost extras, because a line would have passed 10. */
      members_told: anyInteger,
    }),
  },
});
