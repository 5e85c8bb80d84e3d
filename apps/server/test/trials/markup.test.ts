import { afterAll, beforeAll, expect, test } from 'vitest';
import { DEMO_SIGN_INS } from '../../src/demo/people.ts';
import { startCoop } from '../kit/index.ts';
import { startMailbox } from '../kit/mailbox.ts';
import { addMarkupEverywhere, MARKUP } from '../kit/markup.ts';
import { command } from '../kit/process.ts';

// Pages, print and the dashboard's own exports are in e2e/dashboard/markup.spec.ts.

const mailbox = await startMailbox();
const coop = await startCoop({ demo: 'small', env: { SMTP_URL: mailbox.url } });
beforeAll(() => addMarkupEverywhere(coop));
afterAll(() => Promise.all([coop.close(), mailbox.stop()]));

test('markup stays text in e-mail', async () => {
  const member = await coop.actAs(DEMO_SIGN_INS.member);
  await member.call('updateMailChoices', { body: { mail_notices: true } });
  const body = { audience: 'member', recipient_id: member.id, title: MARKUP, body: MARKUP };
  await coop.staff.call('createNotice', { body });
  await coop.staff.call('createPasswordLinks', { body: { person_ids: [member.id], mail: true } });
  await coop.runJobs();

  expect(mailbox.to(member).length).toBeGreaterThanOrEqual(2);
  for (const mail of mailbox.received) {
    expect(mail.text).toContain('<img src=x id=injected>');
    expect(mail.html).not.toContain('<img src=x');
    expect(mail.headers.map(({ key }) => key)).not.toContain('x-injected');
    expect(mail.recipients).toHaveLength(1);
  }
});

test('markup stays text in the calendar feed', async () => {
  const member = await coop.actAs(DEMO_SIGN_INS.member);
  const { url } = await member.call('createCalendarFeed');
  const feed = (await (await fetch(url)).text()).replaceAll('\r\n ', '');
  expect(feed).toContain(String.raw`<img src=x id=injected> "'\;\, {{name}}\nX-Injected`);
  expect(feed).not.toMatch(/^X-Injected/m);
});

test('markup stays text in printed statements', async () => {
  const { next } = await coop.staff.call('previewMonth');
  const query = { month: next.month };
  await coop.staff.call('closeMonth', { body: query });
  const { html } = await coop.staff.call('printStatements', { query });
  expect(html).toContain('&lt;img src=x id=injected&gt;');
  expect(html).not.toContain('<img src=x');
});

test.each(['products', 'people'])('no cell of exported %s is a formula', async (kind) => {
  const { stdout } = await command(['export', kind], coop.env);
  expect(stdout).toContain('=1+1 <img src=x id=injected> ""');
  expect(stdout).not.toMatch(/(^|,)"?=1\+1/m);
});
