import { defineEndpoints } from '../endpoint.ts';
import { role } from '../fields.ts';
import {
  anyText,
  type Infer,
  id,
  instant,
  listOf,
  nothing,
  nullable,
  object,
  pageQuery,
  wallTime,
} from '../schema.ts';

export const notice = object({
  id,
  recipient_id: nullable(id),
  audience: role,
  title: anyText,
  body: anyText,
  created_at: instant,
  created_at_local: wallTime,
  /** The caller's own mark. */
  read_at: nullable(instant),
});
export type Notice = Infer<typeof notice>;

export const noticeEndpoints = defineEndpoints({
  listNotices: {
    method: 'GET',
    path: '/notices',
    access: 'profile',
    summary: 'The notices addressed to the caller, newest first, in their language',
    query: object(pageQuery),
    answer: listOf(notice),
  },
  readNotice: {
    method: 'POST',
    path: '/notices/:id/read',
    access: 'profile',
    summary: 'Mark a notice read for the caller',
    body: nothing,
    answer: notice,
  },
});
