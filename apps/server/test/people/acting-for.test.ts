import { expect } from 'vitest';
import { refusal, test } from '../kit/index.ts';

const act = (coop, name, { id }, body?) => coop.staff.call(name, { params: { id }, body });
const notices = async (person) =>
  (await person.call('listNotices')).items.map((notice) => notice.body);

test('staff add extras by the member’s own rules, and the member is told once', async ({
  coop,
}) => {
  const [member, eggs] = [await coop.addMember(), await coop.addProduct('Eggs', { stock: 4 })];
  const [first, second] = await coop.addOctober(member);
  const extras = (added_qty) => ({ lines: [{ product_id: eggs.id, added_qty }] });

  expect((await refusal(act(coop, 'saveBasketFor', second, extras(1)))).error).toBe('not_editable');
  expect((await refusal(act(coop, 'saveBasketFor', first, extras(5)))).error).toBe('out_of_stock');
  await act(coop, 'saveBasketFor', first, extras(3));
  expect((await act(coop, 'saveBasketFor', first, extras(3))).total_cents).toBe(2450);
  expect(await coop.stockOf(eggs)).toBe(1);
  expect(await notices(member)).toEqual([
    'The co-op changed the extras in your basket for Thursday 1 October. It now comes to €24.50.',
  ]);
});

test('staff cancel even the editable basket, and reinstating it brings the free one back', async ({
  coop,
}) => {
  const [member, eggs] = [await coop.addMember(), await coop.addProduct('Eggs')];
  const [first] = await coop.addOctober(member);
  const summary = async () =>
    (await member.call('listBaskets')).items.map(
      (basket) => `${basket.status} ${basket.total_cents}`,
    );
  await act(coop, 'saveBasketFor', first, { lines: [{ product_id: eggs.id, added_qty: 3 }] });

  await act(coop, 'cancelBasketFor', first);
  await act(coop, 'cancelBasketFor', first);
  expect(await coop.stockOf(eggs)).toBe(40);
  expect((await summary()).slice(1)).toEqual([
    'editable 2000',
    'cancellable 2000',
    'cancellable 2000',
    'cancellable 2000',
  ]);

  await act(coop, 'reinstateBasket', first);
  await act(coop, 'reinstateBasket', first);
  expect(await summary()).toEqual([
    'editable 2000',
    'cancellable 2000',
    'cancellable 2000',
    'cancellable 2000',
    'cancellable 0',
  ]);
  expect(await notices(member)).toHaveLength(3);
});

test('a basket whose day is over, or on a closed day, stays as it is', async ({ coop }) => {
  const member = await coop.addMember();
  const [first, second, third] = await coop.addOctober(member);
  await act(coop, 'cancelBasketFor', second);
  await coop.staff.call('createClosure', {
    body: { from_date: '2026-10-15', to_date: '2026-10-15' },
  });
  coop.setClock('2026-10-09T10:00');

  expect((await refusal(act(coop, 'cancelBasketFor', first))).error).toBe('not_cancellable');
  expect((await refusal(act(coop, 'reinstateBasket', second))).error).toBe('conflict');
  expect((await refusal(act(coop, 'reinstateBasket', third))).error).toBe('date_closed');
});

test('staff place an order for a client, all or nothing, and the saved order stays', async ({
  coop,
}) => {
  const [chef, member, leeks] = [
    await coop.addChef(),
    await coop.addMember(),
    await coop.addProduct('Leeks', { stock: 5 }),
  ];
  const order = (qty) => ({ lines: [{ product_id: leeks.id, qty, note: 'thin' }] });
  const saved = await chef.call('saveOrder', { body: order(1) });

  expect((await refusal(act(coop, 'placeOrderFor', chef, order(6)))).error).toBe('out_of_stock');
  expect((await refusal(act(coop, 'placeOrderFor', member, order(1)))).error).toBe('not_found');
  const { order_id } = await act(coop, 'placeOrderFor', chef, order(4));
  expect(await chef.call('getOrder', { params: { id: order_id } })).toMatchObject({
    total_cents: 600,
    lines: [{ note: 'thin' }],
  });
  expect((await chef.call('listOrders')).saved_order_id).toBe(saved.order_id);
  expect(await notices(chef)).toEqual([
    'The co-op placed your order for Tuesday 29 September. It comes to €6.00.',
  ]);

  await act(coop, 'deactivatePerson', chef);
  expect((await refusal(act(coop, 'placeOrderFor', chef, order(1)))).error).toBe('conflict');
});
