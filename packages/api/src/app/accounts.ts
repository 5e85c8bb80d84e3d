import Joi from 'joi';
import { defineEndpoints } from '../endpoint.ts';
import { language, name, role } from '../fields.ts';
import {
  anyText,
  date,
  flag,
  type Infer,
  id,
  nothing,
  nullable,
  object,
  optional,
  partial,
  storableText,
  textOrEmpty,
  typed,
} from '../schema.ts';

export const profile = object({
  id,
  role,
  display_name: anyText,
  pickup_point_id: nullable(id),
  push_token: nullable(anyText),
  /** Null follows the device. */
  language: nullable(language),
});
export type Profile = Infer<typeof profile>;
export type Role = Profile['role'];

const user = object({ id, email: anyText, is_staff: flag });
export type User = Infer<typeof user>;

const session = object({ user, profile: nullable(profile) });
export type Session = Infer<typeof session>;

export const signedIn = object({ token: anyText, user, profile: nullable(profile) });
export type SignedIn = Infer<typeof signedIn>;

export const coop = object({
  name: anyText,
  time_zone: anyText,
  currency: anyText,
  today: date,
  /** Whether the server has a mail server to send through. */
  sends_mail: flag,
});
export type Coop = Infer<typeof coop>;

export const accountEndpoints = defineEndpoints({
  getCoop: {
    method: 'GET',
    path: '/coop',
    access: 'anyone',
    summary: 'The co-op’s name, time zone, currency and date',
    answer: coop,
  },
  signIn: {
    method: 'POST',
    path: '/auth/sign-in',
    access: 'anyone',
    summary: 'Start a session',
    body: object({
      email: typed<string>(storableText.lowercase().max(254)),
      password: typed<string>(Joi.string().max(256)),
      /** For staff who have turned on two-step sign-in. */
      code: optional(textOrEmpty(20)),
    }),
    answer: signedIn,
    secret: true,
  },
  getSession: {
    method: 'GET',
    path: '/auth/session',
    access: 'signed-in',
    summary: 'Who the token belongs to',
    answer: session,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    access: 'signed-in',
    summary: 'End this session',
    body: nothing,
    answer: nothing,
  },
  getProfile: {
    method: 'GET',
    path: '/profile',
    access: 'profile',
    summary: 'The caller’s profile',
    answer: profile,
  },
  updateProfile: {
    method: 'PATCH',
    path: '/profile',
    access: 'profile',
    summary: 'Change the profile; a new pickup point moves the baskets before their cutoff',
    body: object(
      partial({ display_name: name, pickup_point_id: nullable(id), language: nullable(language) }),
    ),
    answer: profile,
  },
  getWrite: {
    method: 'GET',
    path: '/writes/:key',
    access: 'signed-in',
    summary: 'The stored answer to the caller’s write with that Idempotency-Key',
    answer: typed<unknown>(Joi.object().unknown()),
  },
});
