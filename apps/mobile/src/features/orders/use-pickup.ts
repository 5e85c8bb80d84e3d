import { useState } from 'react';
import { useProfile } from '@/data/session';
import { useRead } from '@/data/use-read';

/** The profile's pickup point, if it is active, and the chosen one of its open dates. */
export function usePickup() {
  const pointId = useProfile()?.pickup_point_id;
  const points = useRead('listPickupPoints').data?.items;
  const point = points?.find(({ id }) => id === pointId);
  const [chosen, choose] = useState<string>();
  const date = point?.pickup_dates.find((open) => open === chosen) ?? point?.pickup_dates[0];
  return { known: points !== undefined, point, date, choose };
}
