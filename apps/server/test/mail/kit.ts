import { test as base } from 'vitest';
import { sendDueMail } from '../../src/features/mail/send-mail.ts';
import { startCoop } from '../kit/index.ts';
import { startMailbox } from '../kit/mailbox.ts';

/** A co-op whose SMTP_URL is a mailbox of the test's own. `coop.send()` empties its outbox. */
export const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Vitest reads a fixture's needs from this pattern
  async mailbox({}, use) {
    const mailbox = await startMailbox();
    await use(mailbox);
    await mailbox.stop();
  },
  async coop({ mailbox }, use) {
    const coop = await startCoop({
      env: { SMTP_URL: mailbox.url, PUBLIC_URL: 'https://baskets.example.org' },
    });
    await use(Object.assign(coop, { send: () => sendDueMail(coop.services) }));
    await coop.close();
  },
});
