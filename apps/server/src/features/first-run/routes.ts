import type { Routes } from '../../http/handler.ts';
import { hashPassword } from '../accounts/passwords.ts';
import { getChecklist, hideChecklist } from './checklist.ts';
import { requireSetUpLink, setUp } from './set-up.ts';

export const firstRunRoutes = {
  setUp: {
    async direct({ body, read, write }) {
      // First, so that a stranger cannot keep the server busy hashing.
      await read((context) => requireSetUpLink(context, body.secret));
      const passwordHash = await hashPassword(body.password);
      return write((context) => setUp(context, body, passwordHash));
    },
  },
  getChecklist,
  hideChecklist,
} satisfies Routes;
