import { notice } from '../app/notices.ts';
import { defineEndpoints } from '../endpoint.ts';
import { name, role } from '../fields.ts';
import {
  anyInteger,
  anyText,
  type Infer,
  id,
  instant,
  listOf,
  nothing,
  nullable,
  object,
  oneOf,
  optional,
  pageQuery,
  text,
} from '../schema.ts';

const readers = {
  /** `everyone` sends one notice to members and one to trade clients. */
  audience: oneOf(['member', 'trade', 'everyone']),
  recipient_id: optional(nullable(id)),
  pickup_point_id: optional(nullable(id)),
};
const noticeReaders = object(readers);
export type NoticeReaders = Infer<typeof noticeReaders>;

const newNotice = object({ ...readers, title: name, body: text(5000) });
export type NewNotice = Infer<typeof newNotice>;

const sentNotice = object({
  id,
  audience: role,
  recipient_name: nullable(anyText),
  pickup_point_name: nullable(anyText),
  title: anyText,
  body: anyText,
  created_at: instant,
  reach: anyInteger,
  read_count: anyInteger,
});
export type SentNotice = Infer<typeof sentNotice>;

export const staffNoticeEndpoints = defineEndpoints({
  listSentNotices: {
    method: 'GET',
    path: '/staff/notices',
    access: 'staff',
    summary: 'The notices that staff wrote, newest first, with how many have read each',
    query: object(pageQuery),
    answer: listOf(sentNotice),
  },
  getNoticeReach: {
    method: 'GET',
    path: '/staff/notices/reach',
    access: 'staff',
    summary: 'How many people a notice would reach, and how many of them also by e-mail',
    query: noticeReaders,
    answer: object({ people: anyInteger, by_mail: anyInteger }),
  },
  createNotice: {
    method: 'POST',
    path: '/staff/notices',
    access: 'staff',
    summary: 'Send a notice to a role, to its people at one pickup point, or to one person',
    body: newNotice,
    answer: notice,
  },
  withdrawNotice: {
    method: 'DELETE',
    path: '/staff/notices/:id',
    access: 'staff',
    summary: 'Take a notice that staff wrote off everyone’s list',
    answer: nothing,
  },
});
