import { expect } from 'vitest';
import { readConfig } from '../../src/config.ts';
import { write } from '../../src/context.ts';
import { moveStock } from '../../src/features/stock/ledger.ts';
import { openServices } from '../../src/services.ts';
import { checkedClient, refusal, test } from '../kit/index.ts';

const getProducts = (coop, person, headers = {}) =>
  fetch(`${coop.url}/products`, {
    headers: { authorization: `Bearer ${person.token}`, ...headers },
  });

test('the product list is compressed, and answers 304 until something in it changes', async ({
  coop,
}) => {
  const [chef, leeks] = [
    await coop.addChef(),
    await coop.addProduct('Leeks', { description: 'Long. '.repeat(330) }),
  ];
  const first = await getProducts(coop, chef);
  const unchanged = { 'if-none-match': first.headers.get('etag') };
  expect(first.headers.get('content-encoding')).toBe('gzip');
  expect((await first.json()).items).toMatchObject([{ stock: 40 }]);

  await coop.addMember();
  expect((await getProducts(coop, chef, unchanged)).status).toBe(304);
  await coop.setStock(leeks, 7);
  expect((await (await getProducts(coop, chef, unchanged)).json()).items).toMatchObject([
    { stock: 7 },
  ]);
});

test('what another process writes shows in the very next list', async ({ coop }) => {
  const [chef, leeks] = [await coop.addChef(), await coop.addProduct('Leeks')];
  await chef.call('listProducts');
  const other = await openServices(readConfig(coop.env));
  await write(other, (context) =>
    moveStock(context, [{ product_id: leeks.id, delta: 2, kind: 'adjustment' }]),
  );
  await other.db.close();

  expect((await chef.call('listProducts')).items).toMatchObject([{ stock: 42 }]);
});

test('each role and each person gets their own list', async ({ coop }) => {
  const [member, other, chef] = [
    await coop.addMember(),
    await coop.addMember(),
    await coop.addChef(),
  ];
  await coop.addProduct('Jam', { for_trade: false });
  await coop.addBasket(member, '2026-10-01');
  const count = async (person, list) => (await person.call(list)).items.length;

  expect([await count(member, 'listProducts'), await count(chef, 'listProducts')]).toEqual([1, 0]);
  expect([await count(member, 'listBaskets'), await count(other, 'listBaskets')]).toEqual([1, 0]);
});

test('a cutoff and a session’s end take effect with nothing written in between', async ({
  coop,
}) => {
  const member = await coop.addMember();
  await coop.addBasket(member, '2026-10-01', { edit_cutoff: '2026-09-28T08:00:30Z' });
  const { token } = await coop.anyone('signIn', {
    body: { email: member.email, password: member.password },
  });
  const call = checkedClient(coop.url, token);
  expect((await call('listBaskets')).items).toMatchObject([{ status: 'editable' }]);

  coop.setClock('2026-09-28T08:00:30Z');
  expect((await call('listBaskets')).items).toMatchObject([{ status: 'delivered' }]);
  await call('listBaskets');
  coop.setClock('2027-09-28T10:00');
  expect(await refusal(call('listBaskets'))).toMatchObject({ error: 'unauthorized' });
});

test.skipIf(process.env.TEST_POSTGRES_URL)(
  'a read that changes nothing writes nothing',
  async ({ coop }) => {
    const member = await coop.addMember();
    const [basket] = await coop.addOctober(member);
    const before = coop.services.db.version();
    for (const name of ['listBaskets', 'listNotices', 'listProducts', 'getSession'])
      await member.call(name);
    await member.call('getBasket', { params: basket });
    expect(coop.services.db.version()).toBe(before);

    coop.setClock('2026-09-30T10:00');
    await member.call('listBaskets');
    expect(coop.services.db.version()).not.toBe(before);
  },
);
