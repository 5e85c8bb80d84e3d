import { expect } from 'vitest';
import { refusal, test } from '../kit/index.ts';

const send = (coop, readers) =>
  coop.staff.call('createNotice', { body: { ...readers, title: 'Hello', body: 'Text' } });
const sent = async (coop) => (await coop.staff.call('listSentNotices')).items;

test('a notice reaches exactly the people who were counted before sending', async ({ coop }) => {
  const yard = await coop.staff.call('createPickupPoint', { body: { name: 'Yard' } });
  const there = { pickup_point_id: yard.id };
  const people = [
    await coop.addMember(),
    await coop.addMember(there),
    await coop.addChef(),
    await coop.addChef(there),
  ];
  await coop.staff.call('deactivatePerson', { params: { id: (await coop.addMember(there)).id } });

  for (const [readers, reached] of [
    [{ audience: 'member' }, [1, 1, 0, 0]],
    [{ audience: 'trade' }, [0, 0, 1, 1]],
    [{ audience: 'member', ...there }, [0, 1, 0, 0]],
    [{ audience: 'everyone', ...there }, [0, 1, 0, 1]],
    [{ audience: 'everyone', recipient_id: people[2].id }, [0, 0, 1, 0]],
  ]) {
    expect(await coop.staff.call('getNoticeReach', { query: readers })).toEqual({
      people: reached.filter(Boolean).length,
      by_mail: 0,
    });
    await send(coop, readers);
    expect(
      await Promise.all(
        people.map(async (person) => (await person.call('listNotices')).items.length),
      ),
    ).toEqual(reached);
    for (const { id } of await sent(coop))
      await coop.staff.call('withdrawNotice', { params: { id } });
  }
});

test('staff see how many have read each of their notices, and no generated one', async ({
  coop,
}) => {
  const [ana] = [await coop.addMember(), await coop.addMember(), await coop.addMember()];
  const { id } = await send(coop, { audience: 'member' });
  await ana.call('readNotice', { params: { id } });
  await ana.call('readNotice', { params: { id } });
  await coop.staff.call('cancelBasketFor', {
    params: { id: (await coop.addBasket(ana, '2026-10-01')).id },
  });

  expect(await sent(coop)).toMatchObject([{ title: 'Hello', reach: 3, read_count: 1 }]);
  const [generated] = (await ana.call('listNotices')).items;
  expect(
    (await refusal(coop.staff.call('withdrawNotice', { params: { id: generated.id } }))).error,
  ).toBe('not_found');
});
