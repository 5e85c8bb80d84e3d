import { expect, test } from 'vitest';
import { createSetUpLink } from '../../src/features/first-run/set-up.ts';
import { checkedClient, PASSWORD, refusal, startCoop } from '../kit/index.ts';

async function emptyCoop({ onTestFinished }) {
  const coop = await startCoop({ empty: true });
  onTestFinished(() => coop.close());
  const link = await createSetUpLink(coop.services);
  const setUp = (email, secret = link.split('#')[1]) =>
    coop.anyone('setUp', {
      body: { secret, email, display_name: 'Coordinator', password: PASSWORD },
    });
  return { coop, link, setUp };
}

test('the set-up link creates one staff account, however many use it at once', async (context) => {
  const { coop, link, setUp } = await emptyCoop(context);
  expect(link).toMatch(new RegExp(`^${coop.url}/admin/set-up#[\\w-]{43}$`));

  const outcomes = await Promise.allSettled([setUp('a@example.org'), setUp('b@example.org')]);
  const accepted = outcomes.filter(({ status }) => status === 'fulfilled');
  expect(accepted).toMatchObject([{ value: { user: { is_staff: true }, profile: null } }]);
  expect(await createSetUpLink(coop.services)).toBeNull();
});

test('a wrong or day-old secret is refused', async (context) => {
  const { coop, setUp } = await emptyCoop(context);
  expect(await refusal(setUp('a@example.org', 'guess'))).toMatchObject({ status: 404 });
  coop.setClock('2026-09-29T10:00');
  expect(await refusal(setUp('a@example.org'))).toMatchObject({ status: 404 });
});

test('the link stops working once staff were added another way', async (context) => {
  const { coop, setUp } = await emptyCoop(context);
  await coop.addStaff();
  expect((await refusal(setUp('a@example.org'))).message).toContain('already set up');
});

test('the checklist follows what the co-op has, and can be hidden', async (context) => {
  const { coop, setUp } = await emptyCoop(context);
  const call = checkedClient(coop.url, (await setUp('a@example.org')).token);
  const none = { coop: false, pickup_points: false, products: false, plan: false, people: false };
  expect(await call('getChecklist')).toEqual({ hidden: false, done: none });

  await call('updateSettings', { body: { name: 'Riverside' } });
  await call('createPickupPoint', { body: { name: 'Barn' } });
  await call('hideChecklist');
  expect(await call('getChecklist')).toEqual({
    hidden: true,
    done: { ...none, coop: true, pickup_points: true },
  });
});
