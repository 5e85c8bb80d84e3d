import { expect } from 'vitest';
import { test } from '../kit/index.ts';

test('usuals are what this client placed most often, with the last quantity and note', async ({
  coop,
}) => {
  const [chef, other] = [await coop.addChef(), await coop.addChef()];
  const [leeks, basil, figs, plums] = await Promise.all(
    ['Leeks', 'Basil', 'Figs', 'Plums'].map((name) => coop.addProduct(name)),
  );
  const line = ({ id }, qty, note = null) => ({ product_id: id, qty, note });
  const place = (who, ...lines) => who.call('placeOrder', { body: { lines } });

  await place(chef, line(basil, 9), line(leeks, 2, 'thick'), line(plums, 1));
  coop.setClock('2026-09-29T10:00');
  await place(chef, line(leeks, 5, 'thin'));
  await place(other, line(figs, 1));
  await chef.call('saveOrder', { body: { lines: [line(figs, 1)] } });
  const voided = await place(chef, line(figs, 1));
  await coop.staff.call('voidOrder', { params: { id: voided.order_id } });
  await coop.changeProduct(plums, { active: false });

  expect((await chef.call('listUsuals')).items).toEqual([line(leeks, 5, 'thin'), line(basil, 9)]);
});
