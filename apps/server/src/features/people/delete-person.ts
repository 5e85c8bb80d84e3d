import type { Context } from '../../context.ts';
import { digest } from '../accounts/secrets.ts';
import { stopTwoStep } from '../accounts/two-step.ts';
import { deactivatePeople } from './deactivate.ts';
import { getLivingPerson } from './read-people.ts';

const DELETED_NAME = 'Deleted account';

/** Personal details go for good. Baskets and orders stay under no name, and issued statements as they were. */
export async function deletePerson(context: Context, id: string): Promise<void> {
  const { tx, now } = context;
  const { email, role } = await getLivingPerson(context, id);
  await deactivatePeople(context, [id]);

  await tx
    .updateTable('account')
    .set({
      // No mail server takes an address under .invalid, and the real one is free for a new account.
      email: `${id}@deleted.invalid`,
      staff_name: role === 'staff' ? DELETED_NAME : null,
      password_hash: null,
      last_language: null,
      mail_notices: false,
      deleted_at: now,
    })
    .where('id', '=', id)
    .execute();
  await tx
    .updateTable('profile')
    .set({ display_name: DELETED_NAME, phone: '', language: null, pickup_point_id: null })
    .where('id', '=', id)
    .execute();
  await tx
    .updateTable('order_line')
    .set({ note: null })
    .where('order_id', 'in', tx.selectFrom('trade_order').select('id').where('client_id', '=', id))
    .where('note', 'is not', null)
    .execute();
  await stopTwoStep(context, id);
  await tx
    .updateTable('entry')
    .set({ note: '' })
    .where('month', 'is', null)
    .where('person_id', '=', id)
    .execute();
  await forgetRoutines(context, id);
  await forgetTraces(context, id, email);
}

/** What someone has set up or been told in their role, none of which the books need. */
export async function forgetRoutines({ tx }: Context, id: string): Promise<void> {
  for (const table of ['membership', 'repeat_extra', 'away_period', 'calendar_feed'] as const) {
    await tx.deleteFrom(table).where('member_id', '=', id).execute();
  }
  await tx.deleteFrom('standing_order').where('client_id', '=', id).execute();
  await tx
    .deleteFrom('trade_order')
    .where('client_id', '=', id)
    .where('status', '=', 'saved')
    .execute();
  await tx.deleteFrom('notice').where('recipient_id', '=', id).execute();
  // Read marks are found by their notice, and those of personal notices have just gone with them.
  await tx
    .deleteFrom('notice_read')
    .where(
      'notice_id',
      'in',
      tx.selectFrom('notice').select('id').where('recipient_id', 'is', null),
    )
    .where('profile_id', '=', id)
    .execute();
}

/** The copies that logs and queues hold. */
async function forgetTraces({ tx }: Context, id: string, email: string) {
  await tx.deleteFrom('mail').where('account_id', '=', id).execute();
  await tx.deleteFrom('sign_in_failure').where('email_hash', '=', digest(email)).execute();
  await tx.deleteFrom('reset_request').where('email_hash', '=', digest(email)).execute();
  await tx
    .updateTable('audit_entry')
    .set({ details: '{}', earlier: '{}' })
    .where('person_id', '=', id)
    .execute();
  // Emptied rather than removed, so that a late retry is refused and does not act twice.
  await tx
    .updateTable('stored_write')
    .set({ request_hash: '', answer: '{}' })
    .where((eb) =>
      eb.or([
        eb('account_id', '=', id),
        eb('answer', 'like', `%${id}%`),
        eb('answer', 'like', `%${email.replaceAll('\\', '_')}%`),
      ]),
    )
    .execute();
}
