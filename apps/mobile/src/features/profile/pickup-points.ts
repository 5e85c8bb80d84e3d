import type { PickupPoint } from '@food-basket/api';
import { useRead } from '@/data/use-read';

export const addressAndHours = (point: PickupPoint | undefined) =>
  [point?.address, point?.opening_hours].filter(Boolean).join(' · ');

export const pickupPointOptions = (points: PickupPoint[]) =>
  points.map((point) => ({ value: point.id, label: point.name, detail: addressAndHours(point) }));

/** Undefined for one that is no longer active. */
export const usePickupPoint = (id: string | null) =>
  useRead('listPickupPoints').data?.items.find((point) => point.id === id);
