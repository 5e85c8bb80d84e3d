import { pickupPoint, pickupPointShape } from '../app/calendar.ts';
import { defineEndpoints } from '../endpoint.ts';
import { name, timeOfDay, weekdays } from '../fields.ts';
import {
  anyInteger,
  flag,
  type Infer,
  id,
  integer,
  listOf,
  nullable,
  object,
  pageQuery,
  partial,
  textOrEmpty,
} from '../schema.ts';

const details = partial({
  active: flag,
  address: textOrEmpty(300),
  opening_hours: textOrEmpty(300),
  weekdays,
  lead_days: integer(0, 14),
  cutoff_time: timeOfDay,
});

const staffPickupPoint = object({
  ...pickupPointShape,
  members: anyInteger,
  trade_clients: anyInteger,
});
export type StaffPickupPoint = Infer<typeof staffPickupPoint>;

/** Deactivating moves the people. Closed baskets and placed orders stay where they are. */
const pickupPointUse = object({
  people: anyInteger,
  closed_baskets: anyInteger,
  placed_orders: anyInteger,
});
export type PickupPointUse = Infer<typeof pickupPointUse>;

export const staffPickupPointEndpoints = defineEndpoints({
  listStaffPickupPoints: {
    method: 'GET',
    path: '/staff/pickup-points',
    access: 'staff',
    summary: 'Every pickup point, inactive ones too',
    query: object(pageQuery),
    answer: listOf(staffPickupPoint),
  },
  createPickupPoint: {
    method: 'POST',
    path: '/staff/pickup-points',
    access: 'staff',
    summary: 'Add a pickup point',
    body: object({ name, ...details }),
    answer: pickupPoint,
  },
  updatePickupPoint: {
    method: 'PATCH',
    path: '/staff/pickup-points/:id',
    access: 'staff',
    summary: 'Change a pickup point',
    body: object({ ...partial({ name }), ...details }),
    answer: pickupPoint,
  },
  getPickupPointUse: {
    method: 'GET',
    path: '/staff/pickup-points/:id/use',
    access: 'staff',
    summary: 'Who collects at a pickup point, and what is still to be collected there',
    answer: pickupPointUse,
  },
  deactivatePickupPoint: {
    method: 'POST',
    path: '/staff/pickup-points/:id/deactivate',
    access: 'staff',
    summary: 'Deactivate a pickup point, move its people and their open baskets, and tell them',
    body: object({ move_to: nullable(id) }),
    answer: pickupPoint,
  },
});
