import Joi from 'joi';
import { defineEndpoints } from '../endpoint.ts';
import { email, newPassword } from '../fields.ts';
import {
  anyText,
  flag,
  instant,
  listOf,
  nothing,
  nullable,
  object,
  text,
  typed,
  wallTime,
} from '../schema.ts';
import { signedIn } from './accounts.ts';

const currentPassword = typed<string>(Joi.string().max(256));
export const withPassword = object({ current_password: currentPassword });
const secret = text(100);

const linkOwner = object({
  email: anyText,
  display_name: anyText,
  is_staff: flag,
  /** False for an invitation. */
  has_password: flag,
});

const mailChoices = object({ mail_notices: flag });

export const myAccountEndpoints = defineEndpoints({
  forgotPassword: {
    method: 'POST',
    path: '/auth/forgot-password',
    access: 'anyone',
    summary:
      'E-mail a password link; the answer is the same whether or not the address has an account',
    body: object({ email }),
    answer: object({ sends_mail: flag }),
  },
  openPasswordLink: {
    method: 'POST',
    path: '/auth/password-link',
    access: 'anyone',
    summary: 'Whose invitation or reset link this is, without using it up',
    body: object({ secret }),
    answer: linkOwner,
    secret: true,
    readOnly: true,
  },
  setPassword: {
    method: 'POST',
    path: '/auth/set-password',
    access: 'anyone',
    summary:
      'Use up a link to set the password; this ends every session and, except for staff, starts one',
    body: object({ secret, password: newPassword }),
    answer: object({ session: nullable(signedIn) }),
    secret: true,
  },
  changePassword: {
    method: 'POST',
    path: '/auth/change-password',
    access: 'signed-in',
    summary: 'Change the password, which ends the other sessions',
    body: object({ current_password: currentPassword, password: newPassword }),
    answer: nothing,
    secret: true,
  },
  listSessions: {
    method: 'GET',
    path: '/auth/sessions',
    access: 'signed-in',
    summary: 'The caller’s sessions, newest first',
    answer: listOf(
      object({
        created_at: instant,
        created_at_local: wallTime,
        expires_at: instant,
        is_this_one: flag,
      }),
    ),
  },
  endOtherSessions: {
    method: 'POST',
    path: '/auth/end-other-sessions',
    access: 'signed-in',
    summary: 'Sign out everywhere else',
    body: withPassword,
    answer: nothing,
    secret: true,
  },
  getMailChoices: {
    method: 'GET',
    path: '/account/mail',
    access: 'profile',
    summary: 'Whether the caller’s notices also come by e-mail',
    answer: mailChoices,
  },
  updateMailChoices: {
    method: 'PATCH',
    path: '/account/mail',
    access: 'profile',
    summary: 'Choose whether notices also come by e-mail',
    body: mailChoices,
    answer: mailChoices,
  },
  getMyData: {
    method: 'GET',
    path: '/account/data',
    access: 'profile',
    summary: 'Everything that the co-op keeps about the caller',
    answer: typed<Record<string, unknown>>(Joi.object().unknown()),
  },
  deleteMyAccount: {
    method: 'POST',
    path: '/account/delete',
    access: 'profile',
    summary: 'Delete the caller’s personal details for good; statements and totals stay',
    body: withPassword,
    answer: nothing,
    secret: true,
  },
});
