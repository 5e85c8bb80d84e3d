import { text } from 'node:stream/consumers';
import { check, email, newPassword, object } from '@food-basket/api';
import { Command } from 'commander';
import { write } from '../context.ts';
import { storePassword } from '../features/accounts/change-password.ts';
import { hashPassword } from '../features/accounts/passwords.ts';
import { stopTwoStep } from '../features/accounts/two-step.ts';
import { createPerson } from '../features/people/create-person.ts';
import { found } from '../refusals.ts';
import { withExistingData, withServices } from './with-services.ts';

export const staffCommand = new Command('staff').description('manage staff accounts');

const PASSWORD_OPTION = ['--password-stdin', 'read the password from standard input'] as const;

async function readCredentials(address: string) {
  const password = (await text(process.stdin)).replace(/\r?\n$/, '');
  const input = check(object({ email, password: newPassword }), { email: address, password });
  if (input.fields) throw new Error(Object.values(input.fields).join('\n'));
  return { email: input.value.email, hash: await hashPassword(password) };
}

staffCommand
  .command('add <email>')
  .description('add a staff account')
  .requiredOption(...PASSWORD_OPTION)
  .action(async (address: string) => {
    const { email, hash } = await readCredentials(address);
    const person = { email, display_name: email, role: 'staff' } as const;
    await withServices((services) =>
      write(services, (context) => createPerson(context, person, hash)),
    );
    console.log(`Added ${email}`);
  });

staffCommand
  .command('recover <email>')
  .description('give a locked-out staff account a new password, and turn off its two-step sign-in')
  .requiredOption(...PASSWORD_OPTION)
  .action(async (address: string) => {
    const { email, hash } = await readCredentials(address);
    await withExistingData((services) =>
      write(services, async (context) => {
        const account = await context.tx
          .selectFrom('account')
          .select('id')
          .where('email', '=', email)
          .where('is_staff', '=', true)
          .where('active', '=', true)
          .executeTakeFirst();
        const { id } = found(account, 'member of staff');
        await storePassword(context, id, hash);
        await stopTwoStep(context, id);
      }),
    );
    console.log(`${email} can sign in with the new password`);
  });
