import { expect } from 'vitest';
import { refusal, test } from '../kit/index.ts';

const send = (coop, title, fields = {}) =>
  coop.staff.call('createNotice', { body: { audience: 'member', title, body: 'Text', ...fields } });
const notices = async (person) => (await person.call('listNotices')).items;

test('read marks are per person, and another role never sees the notice', async ({ coop }) => {
  const [reader, other, chef] = [
    await coop.addMember(),
    await coop.addMember(),
    await coop.addChef(),
  ];
  const params = await send(coop, 'Open day');
  const readAt = coop.now().toISOString();
  await reader.call('readNotice', { params });
  coop.setClock('2026-09-29T10:00');
  await reader.call('readNotice', { params });

  expect(await notices(reader)).toMatchObject([{ title: 'Open day', read_at: readAt }]);
  expect(await notices(other)).toMatchObject([{ title: 'Open day', read_at: null }]);
  expect(await notices(chef)).toEqual([]);
  expect(await refusal(chef.call('readNotice', { params }))).toMatchObject({ error: 'not_found' });
});

test('a person reads only what is addressed to them, newest first', async ({ coop }) => {
  const library = await coop.staff.call('createPickupPoint', { body: { name: 'Library' } });
  const [here, there] = [
    await coop.addMember(),
    await coop.addMember({ pickup_point_id: library.id }),
  ];
  await send(coop, 'To all');
  await send(coop, 'To one', { recipient_id: here.id });
  await send(coop, 'To the library', { pickup_point_id: library.id });

  expect((await notices(here)).map((notice) => notice.title)).toEqual(['To one', 'To all']);
  expect((await notices(there)).map((notice) => notice.title)).toEqual([
    'To the library',
    'To all',
  ]);
});
