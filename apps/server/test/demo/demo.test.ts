import { expect, test } from 'vitest';
import { DEMO_PASSWORD, DEMO_SIGN_INS } from '../../src/demo/people.ts';
import { refusal, startCoop } from '../kit/index.ts';

test.for(['2027-01-06T10:00', '2027-02-21T23:30', '2027-03-31T00:10', '2028-12-24T12:00'])(
  'on %s the demo shows every basket state, a sold-out product, and saved and placed orders',
  async (now, { onTestFinished }) => {
    const coop = await startCoop({ demo: 'small', now });
    onTestFinished(coop.close);
    const [member, chef] = [
      await coop.actAs(DEMO_SIGN_INS.member),
      await coop.actAs(DEMO_SIGN_INS.chef),
    ];
    await coop.runJobs();

    const baskets = (await member.call('listBaskets')).items;
    expect(new Set(baskets.map((basket) => basket.status))).toEqual(
      new Set(['delivered', 'editable', 'cancellable', 'cancelled']),
    );
    expect(baskets.some((basket) => basket.is_free)).toBe(true);
    expect((await chef.call('listProducts')).items.some((product) => product.stock === 0)).toBe(
      true,
    );
    expect(new Set((await chef.call('listOrders')).items.map((order) => order.status))).toEqual(
      new Set(['saved', 'placed']),
    );
  },
);

test('the demo’s sign-ins do not exist in a new co-op', async ({ onTestFinished }) => {
  const coop = await startCoop({ empty: true });
  onTestFinished(coop.close);
  for (const email of Object.values(DEMO_SIGN_INS)) {
    expect(
      await refusal(coop.anyone('signIn', { body: { email, password: DEMO_PASSWORD } })),
    ).toMatchObject({ error: 'wrong_credentials' });
  }
});
