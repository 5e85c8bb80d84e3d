import type { PickupPoint } from '@food-basket/api';

export const pickupPointOptions = (points: PickupPoint[]) =>
  points.map(({ id, name, address, opening_hours }) => ({
    value: id,
    label: name,
    detail: [address, opening_hours].filter(Boolean).join('\n'),
  }));
