import { write } from '../../context.ts';
import { addressOf } from '../../http/address.ts';
import type { Routes } from '../../http/handler.ts';
import { changePassword, requestReset, setPassword } from './change-password.ts';
import { findLinkOwner } from './password-links.ts';
import { hashPassword } from './passwords.ts';
import { confirmPassword } from './sign-in.ts';

export const passwordRoutes = {
  forgotPassword: {
    direct: ({ services, request, body: { email } }) =>
      write(
        services,
        async (context) => {
          await requestReset(context, { email, address: addressOf(request) });
          return { sends_mail: context.sendsMail };
        },
        { personId: email },
      ),
  },

  async openPasswordLink(context, { body }) {
    const { email, display_name, is_staff, password_hash } = await findLinkOwner(
      context,
      body.secret,
    );
    return { email, display_name, is_staff, has_password: password_hash !== null };
  },

  setPassword: {
    async direct({ body: { secret, password }, language, read, write }) {
      // First, so that a stranger cannot make the server hash.
      await read((context) => findLinkOwner(context, secret));
      const hash = await hashPassword(password);
      return write(async (context) => ({
        session: await setPassword(context, secret, hash, language),
      }));
    },
  },

  changePassword: {
    async direct(call) {
      const { caller, body, write } = call;
      await confirmPassword(call);
      const hash = await hashPassword(body.password);
      return write(async (context) => {
        await changePassword(context, caller, hash);
        return {};
      });
    },
  },
} satisfies Routes;
