import { Refusal, type SignedIn } from '@food-basket/api';
import type { FirstAccount } from '@food-basket/api/staff';
import { type Context, write } from '../../context.ts';
import type { Services } from '../../services.ts';
import { addTime, DAY_MS } from '../../time.ts';
import { digest, newSecret } from '../accounts/secrets.ts';
import { startSession } from '../accounts/sessions.ts';
import { createPerson } from '../people/create-person.ts';

async function hasStaff({ tx }: Context) {
  const staff = tx.selectFrom('account').select('id').where('is_staff', '=', true).limit(1);
  return (await staff.executeTakeFirst()) !== undefined;
}

/** While there is no staff account, a link that creates one. Its secret stays out of server logs. */
export function createSetUpLink(services: Services): Promise<string | null> {
  return write(services, async (context) => {
    if (await hasStaff(context)) return null;
    const secret = newSecret();
    await context.tx
      .insertInto('set_up_link')
      .values({ secret_hash: digest(secret), expires_at: addTime(context.now, DAY_MS) })
      .execute();
    return `${services.config.publicUrl}/admin/set-up#${secret}`;
  });
}

export async function requireSetUpLink(context: Context, secret: string): Promise<void> {
  if (await hasStaff(context)) {
    throw new Refusal('not_found', 'This co-op is already set up. Sign in instead.');
  }
  const link = await context.tx
    .selectFrom('set_up_link')
    .select('expires_at')
    .where('secret_hash', '=', digest(secret))
    .where('expires_at', '>', context.now)
    .executeTakeFirst();
  if (!link) {
    throw new Refusal('not_found', 'This link does not work. Restart the server for a new one.');
  }
}

export async function setUp(
  context: Context,
  { secret, email, display_name }: FirstAccount,
  passwordHash: string,
): Promise<SignedIn> {
  await requireSetUpLink(context, secret);
  await context.tx.deleteFrom('set_up_link').execute();
  const { id } = await createPerson(context, { email, display_name, role: 'staff' }, passwordHash);
  return startSession(context, { id, is_staff: true });
}
