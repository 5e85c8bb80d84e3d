import { expect } from 'vitest';
import { refusal, test } from '../kit/index.ts';

const deactivate = (coop, move_to) =>
  coop.staff.call('deactivatePickupPoint', {
    params: { id: coop.pickupPoint.id },
    body: { move_to },
  });
const addPoint = (coop, body) => coop.staff.call('createPickupPoint', { body });

test('deactivating moves people and open baskets, never closed baskets or placed orders', async ({
  coop,
}) => {
  const [hall, barn] = [coop.pickupPoint, await addPoint(coop, { name: 'Barn' })];
  const [member, chef] = [await coop.addMember(), await coop.addChef()];
  const bystander = await coop.addMember({ pickup_point_id: barn.id });
  await coop.addBasket(member, '2026-10-08');
  await coop.addBasket(member, '2026-10-15');
  coop.setClock('2026-10-07T09:00');
  const lines = [{ product_id: (await coop.addProduct('Leeks')).id, qty: 1 }];
  await chef.call('placeOrder', { body: { lines } });

  const use = await coop.staff.call('getPickupPointUse', { params: { id: hall.id } });
  expect(use).toEqual({ people: 2, closed_baskets: 1, placed_orders: 1 });
  await deactivate(coop, barn.id);

  const places = async (person, list) =>
    (await person.call(list)).items.map((item) => item.pickup_point_id);
  expect(await places(member, 'listBaskets')).toEqual([hall.id, barn.id]);
  expect(await places(chef, 'listOrders')).toEqual([hall.id]);
  expect((await coop.staff.call('listStaffPickupPoints')).items).toMatchObject([
    { name: 'Barn', active: true, members: 2, trade_clients: 1 },
    { name: 'Market Hall', active: false, members: 0, trade_clients: 0 },
  ]);
  for (const person of [member, chef]) {
    expect((await person.call('listNotices')).items[0].body).toContain('you now collect at Barn');
  }
  expect((await bystander.call('listNotices')).items).toEqual([]);
});

test('with nowhere to move to, people are asked to choose', async ({ coop }) => {
  const member = await coop.addMember();
  await deactivate(coop, null);
  expect(await member.call('getProfile')).toMatchObject({ pickup_point_id: null });
  expect((await member.call('listNotices')).items).toMatchObject([
    { title: 'Choose a new pickup point' },
  ]);
});

test('people cannot be moved to the same, an inactive or an unknown pickup point', async ({
  coop,
}) => {
  const shut = await addPoint(coop, { name: 'Shed', active: false });
  for (const id of [coop.pickupPoint.id, shut.id, 'unknown']) {
    expect((await refusal(deactivate(coop, id))).fields).toHaveProperty('move_to');
  }
});
