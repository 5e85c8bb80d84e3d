import { defineEndpoints } from '../endpoint.ts';
import { picture, quantity } from '../fields.ts';
import {
  anyInteger,
  anyText,
  array,
  bytes,
  date,
  flag,
  type Infer,
  id,
  instant,
  listOf,
  nothing,
  nullable,
  object,
  oneOf,
  optional,
  pageQuery,
  wallTime,
} from '../schema.ts';

const repeat = object({
  product_id: id,
  name: anyText,
  unit: anyText,
  picture,
  qty: quantity,
  /** Today's price, which is what the next basket will be charged. */
  price_cents: anyInteger,
  on_sale: flag,
});
export type Repeat = Infer<typeof repeat>;

const awayPeriod = object({ id, from_date: date, to_date: date });
export type AwayPeriod = Infer<typeof awayPeriod>;

const newAwayPeriod = object({
  from_date: date,
  to_date: date,
  /** The baskets that the member was told it cancels. Any other outcome is a `conflict`. */
  expected_basket_ids: optional(array(id, (list) => list.max(400).unique())),
});
export type NewAwayPeriod = Infer<typeof newAwayPeriod>;

const reminder = object({
  kind: oneOf(['cutoff', 'pickup']),
  at: instant,
  basket_id: id,
  delivery_date: date,
  edit_cutoff_local: wallTime,
  pickup_point_name: nullable(anyText),
  opening_hours: nullable(anyText),
});
export type Reminder = Infer<typeof reminder>;

export const memberRoutineEndpoints = defineEndpoints({
  listReminders: {
    method: 'GET',
    path: '/reminders',
    access: 'member',
    summary: 'When the caller’s phone should remind them of cutoffs and pickups',
    query: object(pageQuery),
    answer: listOf(reminder),
  },
  listRepeats: {
    method: 'GET',
    path: '/repeats',
    access: 'member',
    summary: 'The extras that are added to every basket; saving a basket sets them',
    query: object(pageQuery),
    answer: listOf(repeat),
  },
  stopRepeat: {
    method: 'DELETE',
    path: '/repeats/:id',
    access: 'member',
    summary: 'Stop adding the product with this id; baskets that have it keep it',
    answer: nothing,
  },
  listAwayPeriods: {
    method: 'GET',
    path: '/away',
    access: 'member',
    summary: 'The caller’s times away that are not over',
    query: object(pageQuery),
    answer: listOf(awayPeriod),
  },
  createAwayPeriod: {
    method: 'POST',
    path: '/away',
    access: 'member',
    summary: 'Cancel the cancellable baskets of a date range, and those made for it later',
    body: newAwayPeriod,
    answer: awayPeriod,
  },
  deleteAwayPeriod: {
    method: 'DELETE',
    path: '/away/:id',
    access: 'member',
    summary: 'Stop skipping new baskets; those already cancelled stay so',
    answer: nothing,
  },
  getCalendarFeed: {
    method: 'GET',
    path: '/calendar-feed',
    access: 'member',
    summary: 'When the caller’s calendar link was made, if there is one',
    answer: object({ created_at: nullable(instant) }),
  },
  createCalendarFeed: {
    method: 'POST',
    path: '/calendar-feed',
    access: 'member',
    summary: 'Make a private calendar link, ending any earlier one',
    body: nothing,
    answer: object({ url: anyText }),
    secret: true,
  },
  deleteCalendarFeed: {
    method: 'DELETE',
    path: '/calendar-feed',
    access: 'member',
    summary: 'Revoke the calendar link',
    answer: nothing,
  },
  readCalendarFeed: {
    method: 'GET',
    path: '/calendars/:secret/pickups.ics',
    access: 'anyone',
    summary: 'A member’s pickups as iCalendar',
    answer: bytes,
  },
});
