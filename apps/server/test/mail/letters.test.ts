import { expect } from 'vitest';
import { tablesHolding } from '../kit/contents.ts';
import { checkedClient, PASSWORD, refusal } from '../kit/index.ts';
import { linkIn, secretOf } from '../kit/mailbox.ts';
import { test } from './kit.ts';

const forgot = (coop, email) => coop.anyone('forgotPassword', { body: { email } });
const use = (coop, url) =>
  coop.anyone('setPassword', { body: { secret: secretOf(url), password: 'leeks-in-winter' } });

test('an invitation comes in the chosen language, and its secret is never in the database', async ({
  coop,
  mailbox,
}) => {
  const { invitation } = await coop.staff.call('createPerson', {
    body: { email: 'ana@example.org', display_name: 'Ana', role: 'member', language: 'es' },
  });
  await coop.send();
  const [mail] = mailbox.received;
  expect(invitation.mailed).toBe(true);
  expect(mail).toMatchObject({
    subject: 'Tu cuenta en Test Co-op',
    from: { address: 'no-reply@baskets.example.org' },
  });
  expect(mail.html).toContain(`href="${linkIn(mail)}"`);
  expect(await tablesHolding(coop, secretOf(linkIn(mail)))).toEqual([]);

  await use(coop, linkIn(mail));
  expect((await refusal(use(coop, invitation.url))).error).toBe('not_found');
});

test('"Forgot password" answers and limits alike for known, unknown and deactivated e-mails', async ({
  coop,
  mailbox,
}) => {
  const [member, gone] = [await coop.addMember(), await coop.addMember()];
  await coop.staff.call('deactivatePerson', { params: { id: gone.id } });
  for (const email of [member.email, gone.email, 'nobody@example.org']) {
    for (let count = 0; count < 3; count++)
      expect(await forgot(coop, email)).toEqual({ sends_mail: true });
    expect((await refusal(forgot(coop, email))).status).toBe(429);
  }
  await coop.send();
  expect(mailbox.received.map((mail) => mail.recipients)).toEqual(Array(3).fill([member.email]));

  coop.passMinutes(60);
  expect((await refusal(use(coop, linkIn(mailbox.received[2])))).error).toBe('not_found');
  await forgot(coop, member.email);
  await coop.send();
  expect((await use(coop, linkIn(mailbox.received[3]))).session.user.id).toBe(member.id);
});

test('one network address can ask for 20 resets an hour', async ({ coop }) => {
  for (let count = 0; count < 20; count++) await forgot(coop, `guess${count}@example.org`);
  expect((await refusal(forgot(coop, 'another@example.org'))).status).toBe(429);
});

test('a confirmation follows the device’s language, until the profile names one', async ({
  coop,
  mailbox,
}) => {
  const [chef, leeks] = [await coop.addChef(), await coop.addProduct('Leeks')];
  async function confirmation() {
    await chef.call('placeOrder', {
      body: { lines: [{ product_id: leeks.id, qty: 3, note: 'thin' }] },
    });
    await coop.send();
    return mailbox.received.at(-1);
  }
  const english = await confirmation();
  expect(english.subject).toBe('Your order for Tuesday 29 September');
  expect(english.text).toContain('3 × Leeks, kg (thin): €4.50\nTotal: €4.50');

  await checkedClient(
    coop.url,
    null,
    'fr-CA',
  )('signIn', { body: { email: chef.email, password: PASSWORD } });
  expect((await confirmation()).subject).toBe('Votre commande pour le mardi 29 septembre');
  await checkedClient(coop.url, chef.token, 'es')('getSession');
  expect((await confirmation()).subject).toBe('Tu pedido para el martes, 29 de septiembre');
  await chef.call('updateProfile', { body: { language: 'de' } });
  expect((await confirmation()).text).toMatch(/Summe: 4,50\s€/);
});

test('notices go by e-mail only to those who want them, and not after being withdrawn', async ({
  coop,
  mailbox,
}) => {
  const [keen, other] = [await coop.addMember(), await coop.addMember()];
  const notice = (title) =>
    coop.staff.call('createNotice', { body: { audience: 'member', title, body: 'Text' } });
  await keen.call('updateMailChoices', { body: { mail_notices: true } });
  expect(await coop.staff.call('getNoticeReach', { query: { audience: 'member' } })).toEqual({
    people: 2,
    by_mail: 1,
  });
  await notice('Crates');
  await coop.staff.call('withdrawNotice', { params: { id: (await notice('Mistake')).id } });
  for (const member of [keen, other])
    await coop.staff.call('cancelBasketFor', {
      params: { id: (await coop.addBasket(member, '2026-10-01')).id },
    });
  await coop.staff.call('sendTestMail');
  await coop.send();

  expect(mailbox.received.map((mail) => [mail.subject, ...mail.recipients])).toEqual([
    ['A test from Test Co-op', coop.staff.email],
    ['Crates', keen.email],
    ['Basket cancelled', keen.email],
  ]);
});

test('markup, line breaks and placeholders in people’s text stay text', async ({
  coop,
  mailbox,
}) => {
  const text = '<img src=x> "{{email}}" $t(test.body)\r\nBcc: thief@example.org';
  await coop.staff.call('updateSettings', { body: { name: text } });
  const [chef, product] = [await coop.addChef({ display_name: text }), await coop.addProduct(text)];
  await chef.call('updateMailChoices', { body: { mail_notices: true } });
  await chef.call('placeOrder', {
    body: { lines: [{ product_id: product.id, qty: 1, note: text }] },
  });
  await coop.staff.call('createNotice', { body: { audience: 'trade', title: text, body: text } });
  await coop.staff.call('createPasswordLinks', { body: { person_ids: [chef.id], mail: true } });
  await coop.send();

  expect(mailbox.received).toHaveLength(3);
  for (const mail of mailbox.received) {
    expect(mail.recipients).toEqual([chef.email]);
    expect(mail.headers.map(({ key }) => key)).not.toContain('bcc');
    expect(mail.text).toContain('Hello <img src=x> "{{email}}" $t(test.body)');
    expect(mail.html).not.toContain('<img');
  }
  expect(mailbox.received[1].text).toContain(`requested for ${chef.email}`);
});

test('closing a month e-mails each statement once, whole, in its reader’s language', async ({
  coop,
  mailbox,
}) => {
  const member = await coop.addMember({ language: 'de' });
  await member.call('updateMailChoices', { body: { mail_notices: true } });
  await coop.staff.call('updateBillingSettings', {
    body: { payment_instructions: 'IBAN ES00 1234' },
  });
  await coop.addOctober(member);
  coop.setClock('2026-11-02T10:00');
  for (const _ of ['once', 'again'])
    await coop.staff.call('closeMonth', { body: { month: '2026-10' } });
  await coop.send();

  expect(mailbox.received).toMatchObject([
    {
      subject: 'Deine Abrechnung für Oktober 2026',
      attachments: [{ filename: 'Abrechnung 2026-10.html' }],
    },
  ]);
  const [{ text, attachments }] = mailbox.received;
  expect(text).toMatch(/80,00\s€\n\n.*\nIBAN ES00 1234/);
  expect(Buffer.from(attachments[0].content).toString()).toContain('29.10.2026');
});
