import { useEffect } from 'react';
import { useProfile } from '@/data/session';
import { probe } from '@/data/use-connection';
import { useRead } from '@/data/use-read';
import { chosenDate } from '@/features/pos/selection';

/** The profile's pickup point, if it is active, and the chosen one of its open dates. */
export function usePickup() {
  // Staff or another phone may have changed it.
  useEffect(() => void probe(), []);
  const pointId = useProfile()?.pickup_point_id;
  const points = useRead('listPickupPoints').data?.items;
  const point = points?.find(({ id }) => id === pointId);
  const chosen = chosenDate.useValue();
  const date = point?.pickup_dates.find((open) => open === chosen) ?? point?.pickup_dates[0];
  return { known: points !== undefined, point, date, closedDate: chosen === date ? null : chosen };
}
