import type { Routes } from '../../http/handler.ts';
import { listNotices, markRead } from './read-notices.ts';
import { createNotice } from './send-notices.ts';

export const noticeRoutes = {
  listNotices: {
    direct: ({ profile, language, query, cached, read }) =>
      cached({ key: `${profile.id} ${language}` }, () =>
        read((context) => listNotices(context, profile, language, query.cursor)),
      ),
  },
  readNotice: (context, { profile, language, params }) =>
    markRead(context, profile, language, params.id),
  createNotice: (context, { body }) => createNotice(context, body),
} satisfies Routes;
