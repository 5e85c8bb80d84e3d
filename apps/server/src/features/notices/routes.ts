import type { Routes } from '../../http/handler.ts';
import { listNotices, markRead } from './read-notices.ts';
import { createNotice } from './send-notices.ts';

export const noticeRoutes = {
  listNotices: (context, { profile, language, query }) =>
    listNotices(context, profile, language, query.cursor),
  readNotice: (context, { profile, language, params }) =>
    markRead(context, profile, language, params.id),
  createNotice: (context, { body }) => createNotice(context, body),
} satisfies Routes;
