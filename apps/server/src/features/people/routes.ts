import type { Routes } from '../../http/handler.ts';
import { hashPassword } from '../accounts/passwords.ts';
import { createPerson } from './create-person.ts';
import { updateProfile } from './update-profile.ts';

export const peopleRoutes = {
  getProfile: { direct: async ({ profile }) => profile },
  updateProfile: (context, { profile, body }) => updateProfile(context, profile, body),

  createPerson: {
    async direct({ body: { password, ...person }, write }) {
      const passwordHash = password ? await hashPassword(password) : null;
      return write((context) => createPerson(context, person, passwordHash));
    },
  },
} satisfies Routes;
