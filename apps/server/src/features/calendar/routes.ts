import { wholeList } from '../../db/paging.ts';
import type { Routes } from '../../http/handler.ts';
import { listPickupPoints } from './pickup-points.ts';

export const calendarRoutes = {
  listPickupPoints: async (context) => wholeList(await listPickupPoints(context, { active: true })),
} satisfies Routes;
