import { write } from '../context.ts';
import { forgetExpired } from '../features/accounts/forget-expired.ts';
import { backUpDaily } from '../features/backups/daily-backup.ts';
import { settleDueBaskets } from '../features/baskets/settle.ts';
import { chargeDue } from '../features/billing/charge.ts';
import { forgetSentMail, sendDueMail } from '../features/mail/send-mail.ts';
import { forgetUnusedPhotos } from '../features/pictures/photos.ts';
import { generateAllBaskets } from '../features/plans/generate.ts';
import { placeStandingOrders } from '../features/standing-orders/place-due.ts';
import type { Services } from '../services.ts';

/**
 * A job finds its work in the database and does it in transactions. So it catches up after
 * downtime, and a second process that runs it too finds nothing left to do.
 */
export interface Job {
  name: string;
  everyMinutes: number;
  run(services: Services): Promise<unknown>;
}

/** They also run at start, in this order. */
export const jobs: Job[] = [
  { name: 'basket statuses', everyMinutes: 60, run: settleDueBaskets },
  { name: 'basket generation', everyMinutes: 60, run: generateAllBaskets },
  { name: 'charges', everyMinutes: 60, run: (services) => chargeDue(services) },
  { name: 'standing orders', everyMinutes: 1, run: placeStandingOrders },
  { name: 'expired records', everyMinutes: 60, run: (services) => write(services, forgetExpired) },
  {
    name: 'unused photos',
    everyMinutes: 1440,
    run: (services) => write(services, forgetUnusedPhotos),
  },
  { name: 'mail', everyMinutes: 1 / 12, run: sendDueMail },
  { name: 'sent mail', everyMinutes: 1440, run: (services) => write(services, forgetSentMail) },
  { name: 'daily backup', everyMinutes: 60, run: backUpDaily },
];
