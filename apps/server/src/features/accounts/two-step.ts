import { Refusal } from '@food-basket/api';
import { Secret, TOTP } from 'otpauth';
import type { Context } from '../../context.ts';
import { wrongField } from '../../refusals.ts';

export const WRONG_CODE = 'This code is wrong or used up. Wait for the next one.';

function findKey({ tx }: Context, accountId: string) {
  return tx
    .selectFrom('two_step')
    .selectAll()
    .where('account_id', '=', accountId)
    .executeTakeFirst();
}

export async function hasTwoStep(context: Context, accountId: string): Promise<boolean> {
  return (await findKey(context, accountId))?.confirmed ?? false;
}

/** Makes a new key, and the address with which an authenticator app takes it. */
export async function startTwoStep(context: Context, user: { id: string; email: string }) {
  if (await hasTwoStep(context, user.id)) {
    throw new Refusal('conflict', 'Two-step sign-in is already on');
  }
  await stopTwoStep(context, user.id);
  const secret = new Secret();
  await context.tx
    .insertInto('two_step')
    .values({ account_id: user.id, key: secret.base32, confirmed: false, last_step: 0 })
    .execute();
  const uri = new TOTP({ secret, issuer: context.settings.name, label: user.email }).toString();
  return { key: secret.base32, uri };
}

export async function confirmTwoStep(context: Context, accountId: string, code: string) {
  if (await hasTwoStep(context, accountId)) {
    throw new Refusal('conflict', 'Two-step sign-in is already on');
  }
  if (!(await spendCode(context, accountId, code))) throw wrongField('code', WRONG_CODE);
}

export async function stopTwoStep({ tx }: Context, accountId: string): Promise<void> {
  await tx.deleteFrom('two_step').where('account_id', '=', accountId).execute();
}

/** A code works once, in its own 30 seconds or those on either side, since phones' clocks drift. */
export async function spendCode(context: Context, accountId: string, code: string) {
  const stored = await findKey(context, accountId);
  const token = code.replaceAll(' ', '');
  if (!stored || !/^\d{6}$/.test(token)) return false;
  const timestamp = Date.parse(context.now);
  const drift = TOTP.validate({ token, secret: Secret.fromBase32(stored.key), timestamp });
  if (drift === null) return false;
  const last_step = TOTP.counter({ timestamp }) + drift;
  if (last_step <= stored.last_step) return false;
  await context.tx
    .updateTable('two_step')
    .set({ confirmed: true, last_step })
    .where('account_id', '=', accountId)
    .execute();
  return true;
}
