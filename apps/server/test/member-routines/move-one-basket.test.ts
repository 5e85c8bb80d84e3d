import { expect } from 'vitest';
import { refusal, test } from '../kit/index.ts';

const addPoint = (coop, body) => coop.staff.call('createPickupPoint', { body });
const move = (member, { id }, point) =>
  member.call('moveBasket', { params: { id }, body: { pickup_point_id: point.id } });

test('one basket moves to another pickup point until its cutoff, and the others stay', async ({
  coop,
}) => {
  const member = await coop.addMember();
  await coop.addOctober(member);
  const basket = await coop.addBasket(member, '2026-10-30', {
    edit_cutoff: '2026-10-27T20:00:00+01:00',
  });
  const library = await addPoint(coop, { name: 'Library' });
  coop.setClock('2026-10-27T18:59:00Z');
  await move(member, basket, library);
  coop.setClock('2026-10-27T19:00:00Z');
  expect(await refusal(move(member, basket, coop.pickupPoint))).toMatchObject({
    error: 'not_editable',
  });
  const { items } = await member.call('listBaskets');
  expect(items.map((each) => each.pickup_point_name)).toEqual(['Market Hall', 'Library']);
});

test('a point that is inactive or shut that day is neither offered nor accepted', async ({
  coop,
}) => {
  const member = await coop.addMember();
  const basket = await coop.addBasket(member, '2026-10-01');
  const mondays = await addPoint(coop, { name: 'Mondays', weekdays: [1] });
  const gone = await addPoint(coop, { name: 'Gone', active: false });
  const { items } = await member.call('listBasketPickupPoints', { params: { id: basket.id } });
  expect(items.map(({ name }) => name)).toEqual(['Market Hall']);
  expect(await refusal(move(member, basket, mondays))).toMatchObject({ error: 'date_closed' });
  expect(await refusal(move(member, basket, gone))).toMatchObject({ error: 'no_pickup_point' });
  expect(await refusal(move(await coop.addMember(), basket, coop.pickupPoint))).toMatchObject({
    error: 'not_found',
  });
});
