import type { Context } from '../../context.ts';
import { newId } from '../../db/ids.ts';
import { wholeList } from '../../db/paging.ts';
import type { Routes } from '../../http/handler.ts';
import { getPickupPoint, listPickupPoints } from '../calendar/pickup-points.ts';
import { deactivatePickupPoint, getPickupPointUse } from './deactivate.ts';

async function listWithPeople(context: Context) {
  const counts = await context.tx
    .selectFrom('profile')
    .innerJoin('account', 'account.id', 'profile.id')
    .select((eb) => ['pickup_point_id', 'role', eb.fn.countAll<number>().as('people')])
    .where('active', '=', true)
    .groupBy(['pickup_point_id', 'role'])
    .execute();
  return (await listPickupPoints(context)).map((point) => {
    const people = (role: string) =>
      counts.find((row) => row.pickup_point_id === point.id && row.role === role)?.people ?? 0;
    return { ...point, members: people('member'), trade_clients: people('trade') };
  });
}

export const pickupPointRoutes = {
  listStaffPickupPoints: async (context) => wholeList(await listWithPeople(context)),
  getPickupPointUse: (context, { params }) => getPickupPointUse(context, params.id),
  deactivatePickupPoint: (context, { params, body }) =>
    deactivatePickupPoint(context, params.id, body.move_to),

  async createPickupPoint(context, { body }) {
    const id = newId();
    await context.tx
      .insertInto('pickup_point')
      .values({ ...body, id, weekdays: JSON.stringify(body.weekdays) })
      .execute();
    return getPickupPoint(context, id);
  },

  async updatePickupPoint(context, { params: { id }, body }) {
    // The name keeps the update from being empty. Setting the id would make SQLite check every basket.
    const { name } = await getPickupPoint(context, id);
    await context.tx
      .updateTable('pickup_point')
      .set({ name, ...body, weekdays: JSON.stringify(body.weekdays) })
      .where('id', '=', id)
      .execute();
    return getPickupPoint(context, id);
  },
} satisfies Routes;
