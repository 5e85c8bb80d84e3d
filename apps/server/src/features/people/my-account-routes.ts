import { write } from '../../context.ts';
import type { Routes } from '../../http/handler.ts';
import { confirmPassword } from '../accounts/sign-in.ts';
import { deletePerson } from './delete-person.ts';
import { collectMyData } from './my-data.ts';
import { updateProfile } from './update-profile.ts';

export const myAccountRoutes = {
  getProfile: { direct: async ({ profile }) => profile },
  updateProfile: (context, { profile, body }) => updateProfile(context, profile, body),

  getMailChoices: ({ tx }, { profile }) =>
    tx
      .selectFrom('account')
      .select('mail_notices')
      .where('id', '=', profile.id)
      .executeTakeFirstOrThrow(),
  async updateMailChoices({ tx }, { profile, body }) {
    await tx.updateTable('account').set(body).where('id', '=', profile.id).execute();
    return body;
  },

  getMyData: (context, { profile, language }) => collectMyData(context, profile, language),

  deleteMyAccount: {
    async direct(call) {
      const {
        services,
        caller: { user },
      } = call;
      await confirmPassword(call);
      // Not as one person's write, since it also reaches rows of staff: the audit log.
      await write(services, (context) => deletePerson(context, user.id), { actorId: user.id });
      return {};
    },
  },
} satisfies Routes;
