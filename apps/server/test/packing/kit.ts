import { order } from '../kit/billing.ts';
import { addExtras, addPlan, basketOn, setContents, setPlan } from '../kit/plans.ts';

export const DAY = '2026-10-01';

/**
 * Three baskets of 2 leeks and 1 apple for 1 October. Ana adds 3 leeks and 2 eggs, and a chef
 * orders 4 leeks and 5 eggs. Leeks cost 150, apples 200, eggs 300 and onions 100; each began at 40.
 */
export async function packingDay(coop) {
  const products = {
    leeks: await coop.addProduct('Leeks'),
    apples: await coop.addProduct('Apples', { price_cents: 200 }),
    eggs: await coop.addProduct('Eggs', { price_cents: 300, unit: 'box' }),
    onions: await coop.addProduct('Onions', { price_cents: 100 }),
  };
  const { leeks, apples, eggs } = products;
  const members = [];
  for (const display_name of ['Ana', 'Ben', 'Cleo'])
    members.push(await coop.addMember({ display_name }));
  const [ana, ben, cleo] = members;
  const chef = await coop.addChef({ display_name: 'Bistro' });

  const plan = await addPlan(coop);
  await setPlan(coop, members, plan);
  await setContents(coop, plan, DAY, [
    [leeks, 2],
    [apples, 1],
  ]);
  await addExtras(ana, DAY, [
    [leeks, 3],
    [eggs, 2],
  ]);
  for (const member of members) member.basketId = (await basketOn(member, DAY)).id;
  const orderId = await order(chef, DAY, [
    [leeks, 4],
    [eggs, 5],
  ]);
  return { ...products, ana, ben, cleo, chef, plan, orderId };
}

/** The packing list with products by name, which is easier to read in a test. */
export async function packingList(coop, date = DAY) {
  const list = await coop.staff.call('getPackingList', { query: { date } });
  const nameOf = (id) => list.harvest.find((product) => product.id === id).name;
  const named = (units) =>
    Object.fromEntries(units.map(({ product_id, qty }) => [nameOf(product_id), qty]));
  return {
    ...list,
    packed: Object.fromEntries(list.harvest.map((line) => [line.name, line.packed_qty])),
    standard: Object.fromEntries(list.standards.map(({ name, lines }) => [name, named(lines)])),
    changes: Object.fromEntries(list.baskets.map(({ name, changes }) => [name, named(changes)])),
  };
}
