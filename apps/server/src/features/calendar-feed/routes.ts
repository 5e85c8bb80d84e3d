import { appEndpoints, pathOf } from '@food-basket/api';
import type { Routes } from '../../http/handler.ts';
import { findFeedOwner, getFeed, replaceFeed, revokeFeed } from './feed-link.ts';
import { writeCalendar } from './write-calendar.ts';

export const calendarFeedRoutes = {
  getCalendarFeed: (context, { profile }) => getFeed(context, profile.id),
  createCalendarFeed: {
    direct: ({ write, services, profile, language }) =>
      write(async (context) => {
        const secret = await replaceFeed(context, profile.id, language);
        const path = pathOf(appEndpoints.readCalendarFeed, { params: { secret } });
        return { url: services.config.publicUrl + path };
      }),
  },
  async deleteCalendarFeed(context, { profile }) {
    await revokeFeed(context, profile.id);
    return {};
  },
  readCalendarFeed: {
    direct: ({ read, params, reply }) =>
      read(async (context) => {
        const calendar = await writeCalendar(context, await findFeedOwner(context, params.secret));
        reply.type('text/calendar; charset=utf-8');
        return Buffer.from(calendar);
      }),
  },
} satisfies Routes;
