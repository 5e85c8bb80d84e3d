import type { Language } from '@food-basket/rules';
import { type Context, read, write } from '../../context.ts';
import type { Services } from '../../services.ts';
import { findAccount } from './accounts.ts';

/** E-mail is written while no device is there to ask. */
export async function rememberLanguage(
  { tx }: Context,
  id: string,
  language: Language,
): Promise<void> {
  await tx.updateTable('account').set({ last_language: language }).where('id', '=', id).execute();
}

/** A session outlasts many changes of a device's language. This writes only after one. */
export async function followLanguage(
  services: Services,
  id: string,
  language: Language,
): Promise<void> {
  const account = await read(services, (context) => findAccount(context, id));
  if (account?.language === language) return;
  await write(services, (context) => rememberLanguage(context, id, language), { personId: id });
}
