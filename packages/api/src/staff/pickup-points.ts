import { pickupPoint } from '../app/calendar.ts';
import { defineEndpoints } from '../endpoint.ts';
import { name, timeOfDay, weekdays } from '../fields.ts';
import { flag, integer, listOf, object, pageQuery, partial, textOrEmpty } from '../schema.ts';

const details = partial({
  active: flag,
  address: textOrEmpty(300),
  opening_hours: textOrEmpty(300),
  weekdays,
  lead_days: integer(0, 14),
  cutoff_time: timeOfDay,
});

export const staffPickupPointEndpoints = defineEndpoints({
  listStaffPickupPoints: {
    method: 'GET',
    path: '/staff/pickup-points',
    access: 'staff',
    summary: 'Every pickup point, inactive ones too',
    query: object(pageQuery),
    answer: listOf(pickupPoint),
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
});
