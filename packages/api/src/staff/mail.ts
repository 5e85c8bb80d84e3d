import { defineEndpoints } from '../endpoint.ts';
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
} from '../schema.ts';

const mailKind = oneOf([
  'password_link',
  'password_changed',
  'order',
  'statement',
  'notice',
  'test',
]);
export type MailKind = Infer<typeof mailKind>;

const mailStatus = oneOf(['waiting', 'sent', 'failed']);

const mail = object({
  id,
  kind: mailKind,
  person_id: id,
  display_name: anyText,
  email: anyText,
  status: mailStatus,
  attempts: anyInteger,
  /** Why the last attempt failed. */
  error: nullable(anyText),
  created_at: instant,
  next_attempt_at: instant,
});
export type Mail = Infer<typeof mail>;

export const mailEndpoints = defineEndpoints({
  listMail: {
    method: 'GET',
    path: '/staff/mail',
    access: 'staff',
    summary: 'The outbox, newest first',
    query: object({ ...pageQuery, status: optional(mailStatus) }),
    answer: listOf(mail),
  },
  getMailCounts: {
    method: 'GET',
    path: '/staff/mail/counts',
    access: 'staff',
    summary:
      'How many e-mails wait, how many of those have met an error, and how many were given up',
    answer: object({ waiting: anyInteger, delayed: anyInteger, failed: anyInteger }),
  },
  retryMail: {
    method: 'POST',
    path: '/staff/mail/retry',
    access: 'staff',
    summary: 'Try every delayed or failed e-mail again now',
    body: nothing,
    answer: object({ count: anyInteger }),
  },
  discardFailedMail: {
    method: 'POST',
    path: '/staff/mail/discard',
    access: 'staff',
    summary: 'Remove the e-mails that were given up',
    body: nothing,
    answer: object({ count: anyInteger }),
  },
  sendTestMail: {
    method: 'POST',
    path: '/staff/mail/test',
    access: 'staff',
    summary: 'Put a test e-mail to the caller in the outbox',
    body: nothing,
    answer: nothing,
  },
});
