import { defineEndpoints } from '../endpoint.ts';
import { timeOfDay, weekdays } from '../fields.ts';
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
  pageQuery,
} from '../schema.ts';

export const pickupPointShape = {
  id,
  name: anyText,
  active: flag,
  address: anyText,
  opening_hours: anyText,
  weekdays,
  /** Orders close this many days before pickup, at `cutoff_time`. */
  lead_days: anyInteger,
  cutoff_time: timeOfDay,
  /** The dates that an order placed now can have, earliest first. */
  pickup_dates: array(date),
  /** Those that are not over. */
  closures: array(object({ from_date: date, to_date: date })),
};
export const pickupPoint = object(pickupPointShape);
export type PickupPoint = Infer<typeof pickupPoint>;

export const calendarEndpoints = defineEndpoints({
  listPickupPoints: {
    method: 'GET',
    path: '/pickup-points',
    access: 'profile',
    summary: 'The active pickup points, with their open dates',
    query: object(pageQuery),
    answer: listOf(pickupPoint),
  },
});
