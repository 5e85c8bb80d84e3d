import { wholeList } from '../../db/paging.ts';
import type { Routes } from '../../http/handler.ts';
import { endOtherSessions, listSessions } from './sessions.ts';
import { confirmPassword } from './sign-in.ts';
import { confirmTwoStep, hasTwoStep, startTwoStep, stopTwoStep } from './two-step.ts';

export const securityRoutes = {
  getSignInSecurity: async (context, { caller }) => ({
    two_step: await hasTwoStep(context, caller.user.id),
  }),

  listSessions: async (context, { caller }) => wholeList(await listSessions(context, caller)),

  endOtherSessions: {
    async direct(call) {
      await confirmPassword(call);
      return call.write(async (context) => {
        await endOtherSessions(context, call.caller.user.id, call.caller.tokenHash);
        return {};
      });
    },
  },

  startTwoStep: {
    async direct(call) {
      await confirmPassword(call);
      const { toDataURL } = await import('qrcode');
      return call.write(async (context) => {
        const { key, uri } = await startTwoStep(context, call.caller.user);
        return { key, qr_code: await toDataURL(uri) };
      });
    },
  },

  async confirmTwoStep(context, { caller, body }) {
    await confirmTwoStep(context, caller.user.id, body.code);
    await endOtherSessions(context, caller.user.id, caller.tokenHash);
    return {};
  },

  stopTwoStep: {
    async direct(call) {
      await confirmPassword(call);
      return call.write(async (context) => {
        await stopTwoStep(context, call.caller.user.id);
        return {};
      });
    },
  },
} satisfies Routes;
