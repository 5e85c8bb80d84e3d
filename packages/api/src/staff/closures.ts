import { defineEndpoints } from '../endpoint.ts';
import {
  anyInteger,
  anyText,
  array,
  date,
  type Infer,
  id,
  listOf,
  nullable,
  object,
  oneOf,
  optional,
  pageQuery,
  textOrEmpty,
} from '../schema.ts';

const closedDays = {
  from_date: date,
  to_date: date,
  /** Without one, every pickup point closes. */
  pickup_point_id: optional(nullable(id)),
};

const newClosure = object({ ...closedDays, reason: optional(textOrEmpty(200)) });
export type NewClosure = Infer<typeof newClosure>;

const closure = object({
  id,
  from_date: date,
  to_date: date,
  pickup_point_id: nullable(id),
  pickup_point_name: nullable(anyText),
  reason: anyText,
  /** The members with a basket that it cancelled and whose day is not over. */
  members_waiting: anyInteger,
});
export type Closure = Infer<typeof closure>;

const closureHit = object({
  /** `standing` is an order that a standing order has yet to place. */
  kind: oneOf(['basket', 'order', 'standing']),
  id,
  person_id: id,
  person_name: anyText,
  date,
  pickup_point_name: nullable(anyText),
  total_cents: nullable(anyInteger),
});
export type ClosureHit = Infer<typeof closureHit>;

export const closureEndpoints = defineEndpoints({
  listClosures: {
    method: 'GET',
    path: '/staff/closures',
    access: 'staff',
    summary: 'Every closure, latest first',
    query: object(pageQuery),
    answer: listOf(closure),
  },
  previewClosure: {
    method: 'GET',
    path: '/staff/closures/preview',
    access: 'staff',
    summary: 'The baskets and orders that a closure would cancel',
    query: object(closedDays),
    answer: object({ people: anyInteger, hits: array(closureHit) }),
  },
  createClosure: {
    method: 'POST',
    path: '/staff/closures',
    access: 'staff',
    summary:
      'Close some days: cancel their baskets and orders, return the stock and tell those people',
    body: newClosure,
    answer: closure,
  },
  deleteClosure: {
    method: 'DELETE',
    path: '/staff/closures/:id',
    access: 'staff',
    summary: 'Open the days again, and bring back the baskets whose day is not over',
    answer: object({ id }),
  },
});
