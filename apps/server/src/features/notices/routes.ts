import type { Routes } from '../../http/handler.ts';
import { listNotices, markRead } from './read-notices.ts';
import { createNotice, findReaders, listSentNotices, withdrawNotice } from './staff-notices.ts';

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
  listSentNotices: (context, { query }) => listSentNotices(context, query.cursor),

  async getNoticeReach(context, { query }) {
    const readers = await findReaders(context, query);
    const by_mail = readers.filter((reader) => context.sendsMail && reader.mail_notices).length;
    return { people: readers.length, by_mail };
  },

  async withdrawNotice(context, { params }) {
    await withdrawNotice(context, params.id);
    return {};
  },
} satisfies Routes;
