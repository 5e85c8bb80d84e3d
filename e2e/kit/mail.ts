import { startMailbox } from '../../apps/server/test/kit/mailbox.ts';
import { test } from './fixtures.ts';

export { linkIn } from '../../apps/server/test/kit/mailbox.ts';

/** The co-op sends its e-mail to `mailbox`, whenever its jobs are run. */
export const testWithMail = test.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
  async mailbox({}, use) {
    const mailbox = await startMailbox();
    await use(mailbox);
    await mailbox.stop();
  },
  coopOptions: ({ mailbox }, use) => use({ env: { SMTP_URL: mailbox.url } }),
});
