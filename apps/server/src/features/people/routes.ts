import { wholeList } from '../../db/paging.ts';
import type { Routes } from '../../http/handler.ts';
import { hashPassword } from '../accounts/passwords.ts';
import { endOtherSessions } from '../accounts/sessions.ts';
import { createPerson } from './create-person.ts';
import { deactivatePeople, previewLeaving, reactivatePeople } from './deactivate.ts';
import { deletePerson } from './delete-person.ts';
import { createPasswordLinks } from './invite.ts';
import { getLivingPerson, getPerson, listPeople } from './read-people.ts';
import { updatePerson } from './update-person.ts';

export const peopleRoutes = {
  listPeople: async (context, { query }) => wholeList(await listPeople(context, query.role)),
  getPerson: (context, { params }) => getPerson(context, params.id),
  updatePerson: (context, { params, body }) => updatePerson(context, params.id, body),
  createPasswordLinks: async (context, { body }) =>
    wholeList(await createPasswordLinks(context, body)),

  createPerson: {
    async direct({ body: { password, ...person }, write }) {
      if (password) {
        const hash = await hashPassword(password);
        return write(
          async (context) => ({ ...(await createPerson(context, person, hash)), invitation: null }),
          { withoutSecret: person },
        );
      }
      return write(async (context) => {
        const { id } = await createPerson(context, person, null);
        const [invitation = null] = await createPasswordLinks(context, {
          person_ids: [id],
          mail: true,
        });
        return { ...(await getPerson(context, id)), invitation };
      });
    },
  },

  async previewLeaving(context, { params: { id } }) {
    await getLivingPerson(context, id);
    return previewLeaving(context, id);
  },

  async deactivatePerson(context, { params: { id } }) {
    await getLivingPerson(context, id);
    await deactivatePeople(context, [id]);
    return getPerson(context, id);
  },

  async signOutPerson(context, { params: { id }, caller }) {
    const person = await getLivingPerson(context, id);
    await endOtherSessions(context, id, caller.tokenHash);
    return person;
  },

  async reactivatePerson(context, { params: { id } }) {
    await getLivingPerson(context, id);
    await reactivatePeople(context, [id]);
    return getPerson(context, id);
  },

  async deletePerson(context, { params: { id } }) {
    await deletePerson(context, id);
    return getPerson(context, id);
  },
} satisfies Routes;
