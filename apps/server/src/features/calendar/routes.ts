import type { Context } from '../../context.ts';
import { newId } from '../../db/ids.ts';
import { wholeList } from '../../db/paging.ts';
import type { Routes } from '../../http/handler.ts';
import { found } from '../../refusals.ts';
import { listPickupPoints } from './pickup-points.ts';

async function getPickupPoint(context: Context, id: string) {
  return found((await listPickupPoints(context, { id }))[0], 'pickup point');
}

export const calendarRoutes = {
  listPickupPoints: async (context) => wholeList(await listPickupPoints(context, { active: true })),

  listStaffPickupPoints: async (context) => wholeList(await listPickupPoints(context)),

  async createPickupPoint(context, { body }) {
    const id = newId();
    await context.tx
      .insertInto('pickup_point')
      .values({ ...body, id, weekdays: JSON.stringify(body.weekdays) })
      .execute();
    return getPickupPoint(context, id);
  },

  async updatePickupPoint(context, { params: { id }, body }) {
    await context.tx
      .updateTable('pickup_point')
      .set({ ...body, id, weekdays: JSON.stringify(body.weekdays) })
      .where('id', '=', id)
      .execute();
    return getPickupPoint(context, id);
  },
} satisfies Routes;
