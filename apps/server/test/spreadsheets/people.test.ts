import { toCsv } from '@food-basket/sheets';
import { expect, onTestFinished } from 'vitest';
import { refusal, startCoop, test } from '../kit/index.ts';
import { startMailbox } from '../kit/mailbox.ts';
import { addExtras, addPlan, basketOn, basketsOf, noticesOf, setPlan } from '../kit/plans.ts';
import { apply, exported, plan } from './kit.ts';

const PEOPLE = { kind: 'people' };

test('people arrive with their pickup point, plan and baskets, and get no e-mail until invited', async () => {
  const mailbox = await startMailbox();
  const coop = await startCoop({ env: { SMTP_URL: mailbox.url } });
  onTestFinished(() => Promise.all([coop.close(), mailbox.stop()]));
  await addPlan(coop);
  const file = `E-mail;Name;Role;Pickup point;Phone;Plan;Start date
     Ines@Example.org ;Inés Example;Member;Old mill;0600 000 001;small;15.10.2026
    bistro@example.org;Example Bistro;TRADE;OLD MILL;;;`;
  expect((await plan(coop, file, PEOPLE)).preview.notes).toEqual(['New pickup points: Old mill.']);
  expect(await apply(coop, file, PEOPLE)).toMatchObject({ added: 2 });
  expect((await exported(coop, 'people')).rows.slice(0, 2)).toEqual([
    ['bistro@example.org', 'Example Bistro', 'trade', 'Old mill', '', '', null, true],
    [
      'ines@example.org',
      'Inés Example',
      'member',
      'Old mill',
      '0600 000 001',
      'Small',
      '2026-10-15',
      true,
    ],
  ]);
  expect((await plan(coop, file, PEOPLE)).preview.counts).toMatchObject({ unchanged: 2 });

  const ines = await coop.actAs('ines@example.org');
  expect((await basketsOf(ines))[0]).toMatchObject({ delivery_date: '2026-10-15' });
  await coop.runJobs();
  expect(mailbox.received).toEqual([]);
  await coop.staff.call('createPasswordLinks', { body: { person_ids: [ines.id], mail: true } });
  await coop.runJobs();
  expect(mailbox.received).toMatchObject([{ recipients: [ines.email] }]);
});

test('baskets follow a new pickup point or start date, and nobody gets a notice', async ({
  coop,
}) => {
  const [moving, waiting] = [await coop.addMember(), await coop.addMember()];
  await setPlan(coop, [moving, waiting], await addPlan(coop));
  const leeks = await coop.addProduct('Leeks');
  await addExtras(waiting, '2026-10-01', [[leeks, 2]]);
  const { id } = await coop.staff.call('createPickupPoint', { body: { name: 'Old Mill' } });
  const closure = { from_date: '2026-10-08', to_date: '2026-10-08', pickup_point_id: id };
  await coop.staff.call('createClosure', { body: closure });

  const file = `email,pickup_point,start_date\n${moving.email},Old Mill,\n${waiting.email},,2026-10-15`;
  expect(await apply(coop, file, PEOPLE)).toMatchObject({ changed: 2 });
  expect(await basketOn(moving, '2026-10-08')).toMatchObject({
    pickup_point_id: id,
    status: 'cancelled',
  });
  expect((await basketsOf(waiting))[0]).toMatchObject({ delivery_date: '2026-10-15' });
  expect(await coop.stockOf(leeks)).toBe(40);
  expect([await noticesOf(moving), await noticesOf(waiting)]).toEqual([[], []]);
});

test('an import makes no staff, changes no role and deactivates nobody', async ({ coop }) => {
  const [member, chef] = [await coop.addMember(), await coop.addChef()];
  const withHeader = (rows) => `email,name,role,active,plan\n${rows}`;
  const { added, preview } = await plan(coop, withHeader('new@example.org,New,staff,,'), PEOPLE);
  expect([added, preview.notes[0]]).toEqual([[], expect.stringContaining('Staff are left out')]);

  const file = withHeader(`${member.email},,staff,,
    ${chef.email},,,no,
    ${coop.staff.email},,member,,
    new@example.org,New,,,Huge
    not an address,Other,,,`);
  expect((await refusal(plan(coop, file, PEOPLE))).message.split('\n').slice(1)).toEqual([
    'Row 2: role: Their role is member. Change it on their page under People.',
    'Row 3: active: They are active. Change that on their page under People.',
    'Row 4: role: Their role is staff. Change it on their page under People.',
    'Row 5: plan: There is no plan “Huge”. Add it under Plans first.',
    'Row 6: email (cell A6): “not an address” must be a valid email.',
  ]);
});

test('an export leaves out deleted accounts', async ({ coop }) => {
  const [staying, gone] = [await coop.addMember(), await coop.addMember()];
  await coop.staff.call('deletePerson', { params: { id: gone.id } });
  const sheet = await exported(coop, 'people');
  expect(sheet.ids).toEqual([staying.id, coop.staff.id]);
  expect((await plan(coop, toCsv(sheet), PEOPLE)).preview.rows).toEqual([]);
});
