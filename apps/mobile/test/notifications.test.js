import {
  fireEvent,
  holdAnswer,
  launch,
  openTab,
  phone,
  press,
  resume,
  screen,
  see,
  setOnline,
  setPhoneClock,
  signIn,
  startCoop,
  tapNotification,
  waitFor,
} from './kit';
import { startHousehold } from './kit/household';

const post = (coop, title) =>
  coop.staff.call('createNotice', { body: { audience: 'member', title, body: 'From the co-op' } });
const seeUnread = (count) => screen.findByLabelText(`Notices, ${count} unread`);
const topNotice = async () => (await screen.findAllByTestId('notice'))[0];

test('a new notice raises one notification, which leads to the top of the list; old ones raise none', async () => {
  const coop = await startCoop();
  const member = await coop.addMember();
  for (let number = 1; number <= 40; number++) await post(coop, `Old ${number}`);
  await signIn(coop, member);
  await seeUnread(40);
  await waitFor(() => expect(phone.permission).toBe('granted'));

  await post(coop, 'Plums are in');
  await resume();
  await waitFor(() => expect(phone.shown).toHaveLength(1));
  await resume();
  await launch();
  await seeUnread(41);

  await tapNotification(phone.shown[0]);
  expect(await topNotice()).toHaveTextContent(/New.*Plums are in/);
  await fireEvent.press(await topNotice());
  await press('Close');
  await seeUnread(40);
  expect(phone.shown).toMatchObject([
    { content: { title: 'Plums are in', body: 'From the co-op' } },
  ]);
});

test('a poll that is answered late does not make a notice unread again', async () => {
  const coop = await startCoop();
  const member = await coop.addMember();
  await post(coop, 'Plums are in');
  await signIn(coop, member);
  await openTab('Notices');
  await seeUnread(1);

  await post(coop, 'Pears are in');
  // Resuming asks twice: for the screen and for the poll.
  const releases = [holdAnswer('GET /notices'), holdAnswer('GET /notices')];
  await resume();
  await Promise.all(releases.map(({ answered }) => answered));
  await fireEvent.press(await see('Plums are in'));
  await press('Close');
  await see('Pears are in');
  await seeUnread(1);

  setOnline(false);
  for (const release of releases) release();
  await waitFor(() => expect(phone.shown).toHaveLength(1));
  await launch();
  await seeUnread(1);
});

test('when permission is refused, notices are listed, nothing rings and Profile says so', async () => {
  const { coop, member } = await startHousehold();
  phone.answer = 'denied';
  await signIn(coop, member);
  await openTab('Notices');
  await see('Nothing yet');
  await openTab('Profile');
  await see('Notifications off');

  await post(coop, 'Plums are in');
  await openTab('Notices');
  await see('Plums are in');
  expect([...phone.shown, ...phone.scheduled]).toEqual([]);
});

test('reminders keep the co-op’s hour across the clock change, and are scheduled afresh on opening', async () => {
  const { coop, member, baskets } = await startHousehold();
  async function setClocks(instant) {
    setPhoneClock(instant);
    await coop.setClock(instant);
  }
  const expectScheduled = (...moments) =>
    waitFor(() =>
      expect(phone.scheduled.map(({ trigger }) => trigger.date)).toEqual(
        moments.map((moment) => new Date(`2026-${moment}Z`)),
      ),
    );

  // 09:00 and 08:00 in Madrid, whose clocks go back on the 25th.
  await setClocks('2026-10-19T10:00:00Z');
  await signIn(coop, member);
  await expectScheduled('10-20T07:00', '10-22T06:00', '10-27T08:00', '10-29T07:00');
  expect(phone.scheduled.slice(2).map(({ content }) => content)).toMatchObject([
    { body: 'Your basket for Thursday 29 October closes Tue 27 Oct, 20:00.' },
    { title: 'Pick up your basket today', body: 'Market Hall' },
  ]);

  // Opened offline days later, it must not ring the ones that have passed.
  await setClocks('2026-10-24T10:00:00Z');
  setOnline(false);
  await launch();
  await expectScheduled('10-27T08:00', '10-29T07:00');

  await coop.staff.call('cancelBasketFor', { params: { id: baskets[4].id } });
  await coop.addBasket(member, '2026-11-05');
  setOnline(true);
  await resume();
  await expectScheduled('11-03T08:00', '11-05T07:00');

  await tapNotification(phone.scheduled[0]);
  await screen.findByRole('heading', { name: 'Thursday 5 November' });
  await press('Back');
  await openTab('Profile');
  await press(/^Reminders/, 'checkbox');
  await expectScheduled();
  await press(/^Reminders/, 'checkbox');
  await expectScheduled('11-03T08:00', '11-05T07:00');
  await press('Sign out');
  await expectScheduled();
});
