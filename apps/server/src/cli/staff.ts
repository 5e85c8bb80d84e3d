import { text } from 'node:stream/consumers';
import { check, email, newPassword, object } from '@food-basket/api';
import { Command } from 'commander';
import { write } from '../context.ts';
import { hashPassword } from '../features/accounts/passwords.ts';
import { createPerson } from '../features/people/create-person.ts';
import { withServices } from './with-services.ts';

export const staffCommand = new Command('staff').description('manage staff accounts');

staffCommand
  .command('add <email>')
  .description('add a staff account')
  .requiredOption('--password-stdin', 'read the password from standard input')
  .action(async (address: string) => {
    const password = (await text(process.stdin)).replace(/\r?\n$/, '');
    const input = check(object({ email, password: newPassword }), { email: address, password });
    if (input.fields) throw new Error(Object.values(input.fields).join('\n'));

    const person = {
      email: input.value.email,
      display_name: input.value.email,
      role: 'staff',
    } as const;
    const passwordHash = await hashPassword(password);
    await withServices((services) =>
      write(services, (context) => createPerson(context, person, passwordHash)),
    );
    console.log(`Added ${person.email}`);
  });
