import { addressOf } from '../../http/address.ts';
import type { Routes } from '../../http/handler.ts';
import { found } from '../../refusals.ts';
import { endSession } from './sessions.ts';
import { signIn } from './sign-in.ts';
import { findStoredWrite } from './stored-writes.ts';

export const accountRoutes = {
  signIn: {
    direct: ({ services, body, request }) =>
      signIn(services, { ...body, address: addressOf(request) }),
  },

  getSession: { direct: async ({ caller: { user, profile } }) => ({ user, profile }) },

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
