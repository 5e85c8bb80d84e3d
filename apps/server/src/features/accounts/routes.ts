import { addressOf } from '../../http/address.ts';
import type { Routes } from '../../http/handler.ts';
import { found } from '../../refusals.ts';
import { followLanguage } from './languages.ts';
import { endSession } from './sessions.ts';
import { signIn } from './sign-in.ts';
import { findStoredWrite } from './stored-writes.ts';

export const accountRoutes = {
  signIn: {
    direct: ({ services, body, request, language }) =>
      signIn(services, { ...body, address: addressOf(request) }, language),
  },

  getSession: {
    async direct({ services, caller: { user, profile }, language }) {
      await followLanguage(services, user.id, language);
      return { user, profile };
    },
  },

  async signOut(context, { caller }) {
    await endSession(context, caller);
    return {};
  },

  async getWrite(context, { caller, params }) {
    return JSON.parse(
      found(await findStoredWrite(context, caller.user.id, params.key), 'write').answer,
    );
  },
} satisfies Routes;
