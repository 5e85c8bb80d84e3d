import ICAL from 'ical.js';
import { expect } from 'vitest';
import { test } from '../kit/index.ts';

const newLink = async (member) => (await member.call('createCalendarFeed')).url;

async function eventsAt(link) {
  const response = await fetch(link);
  expect(response.headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  const calendar = new ICAL.Component(ICAL.parse(await response.text()));
  return calendar.getAllSubcomponents('vevent').map((event) => new ICAL.Event(event));
}

test('the feed holds a member’s own uncancelled pickups, on the same days either side of the clock change', async ({
  coop,
}) => {
  const member = await coop.addMember();
  const baskets = await coop.addOctober(member);
  await coop.addBasket(await coop.addMember(), '2026-10-02');
  await member.call('cancelBasket', { params: { id: baskets[1].id } });
  const events = await eventsAt(await newLink(member));
  expect(events.map((event) => `${event.startDate}`)).toEqual([
    '2026-10-01',
    '2026-10-15',
    '2026-10-22',
    '2026-10-29',
  ]);
  expect(events[2].description).toMatch(/20 October, 20:00$/);
  expect(events[3].description).toMatch(/27 October, 20:00$/);
});

test('the feed speaks the member’s language, and a name stays text in it', async ({ coop }) => {
  const address = 'Mill Lane 3; rear\nEND:VEVENT';
  const point = await coop.staff.call('createPickupPoint', {
    body: { name: 'Café, upstairs', address },
  });
  const member = await coop.addMember({ pickup_point_id: point.id });
  await coop.addBasket(member, '2026-10-01');
  await member.call('updateProfile', { body: { language: 'de' } });
  const events = await eventsAt(await newLink(member));
  expect(events.map(({ summary, location }) => [summary, location])).toEqual([
    ['Korb abholen · Test Co-op', `Café, upstairs, ${address}`],
  ]);
});

test('a new link ends the old one, and revoking ends that too', async ({ coop }) => {
  const member = await coop.addMember();
  const links = [await newLink(member), await newLink(member)];
  const statuses = () => Promise.all(links.map(async (link) => (await fetch(link)).status));
  expect(await statuses()).toEqual([404, 200]);
  await member.call('deleteCalendarFeed');
  expect(await statuses()).toEqual([404, 404]);
  expect(await member.call('getCalendarFeed')).toEqual({ created_at: null });
});
