import { defineEndpoints } from '../endpoint.ts';
import { email, language, name, newPassword } from '../fields.ts';
import {
  anyInteger,
  anyText,
  array,
  flag,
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
  partial,
  textOrEmpty,
} from '../schema.ts';

const MAX_INVITED_AT_ONCE = 5000;

const personRole = oneOf(['member', 'trade', 'staff']);
const identity = { email, display_name: name, role: personRole };
const details = partial({ pickup_point_id: nullable(id), phone: textOrEmpty(50) });

const newPerson = object({
  ...identity,
  ...details,
  /** Of the invitation. Once they sign in, their own device or choice decides. */
  language: optional(language),
  password: optional(newPassword),
});
export type NewPerson = Infer<typeof newPerson>;

const personChanges = object({ ...partial(identity), ...details });
export type PersonChanges = Infer<typeof personChanges>;

const personShape = {
  id,
  email: anyText,
  display_name: anyText,
  role: personRole,
  pickup_point_id: nullable(id),
  pickup_point_name: nullable(anyText),
  phone: anyText,
  /** Without a password they are `invited` while a link works or is on its way, else `not_invited`. */
  status: oneOf(['active', 'invited', 'not_invited', 'deactivated', 'deleted']),
  created_at: instant,
};
const person = object(personShape);
export type Person = Infer<typeof person>;

const passwordLink = object({ person_id: id, url: anyText, expires_at: instant, mailed: flag });
export type PasswordLink = Infer<typeof passwordLink>;

const leaving = object({ baskets: anyInteger, orders: anyInteger, kept: anyInteger });
export type Leaving = Infer<typeof leaving>;

const linkRequest = object({
  person_ids: array(id, (list) => list.min(1).max(MAX_INVITED_AT_ONCE).unique()),
  /** Also e-mail each a link of their own, where the server can. */
  mail: optional(flag),
  /** For those who have never signed in. */
  language: optional(language),
});
export type LinkRequest = Infer<typeof linkRequest>;

export const staffPeopleEndpoints = defineEndpoints({
  listPeople: {
    method: 'GET',
    path: '/staff/people',
    access: 'staff',
    summary: 'Members, trade clients and staff, by name, whole in one page',
    query: object({ ...pageQuery, role: optional(personRole) }),
    answer: listOf(person),
  },
  getPerson: {
    method: 'GET',
    path: '/staff/people/:id',
    access: 'staff',
    summary: 'One person',
    answer: person,
  },
  createPerson: {
    method: 'POST',
    path: '/staff/people',
    access: 'staff',
    summary:
      'Add a member, a trade client or a member of staff; without a password they are invited',
    body: newPerson,
    answer: object({ ...personShape, invitation: nullable(passwordLink) }),
    secret: true,
  },
  updatePerson: {
    method: 'PATCH',
    path: '/staff/people/:id',
    access: 'staff',
    summary: 'Change a person; the role can change until they have a basket or an order',
    body: personChanges,
    answer: person,
  },
  createPasswordLinks: {
    method: 'POST',
    path: '/staff/password-links',
    access: 'staff',
    summary:
      'Make each person a single-use link: an invitation, or a reset if they have a password',
    body: linkRequest,
    answer: listOf(passwordLink),
    secret: true,
  },
  previewLeaving: {
    method: 'GET',
    path: '/staff/people/:id/leaving',
    access: 'staff',
    summary: 'How many baskets and orders deactivating would cancel, and how many it would keep',
    answer: leaving,
  },
  deactivatePerson: {
    method: 'POST',
    path: '/staff/people/:id/deactivate',
    access: 'staff',
    summary: 'End someone’s sessions and links, and cancel what is not yet being prepared',
    body: nothing,
    answer: person,
  },
  signOutPerson: {
    method: 'POST',
    path: '/staff/people/:id/sign-out',
    access: 'staff',
    summary: 'End someone’s sessions, as for a lost phone; their password keeps working',
    body: nothing,
    answer: person,
  },
  reactivatePerson: {
    method: 'POST',
    path: '/staff/people/:id/reactivate',
    access: 'staff',
    summary: 'Let someone sign in again; a member’s plan resumes',
    body: nothing,
    answer: person,
  },
  deletePerson: {
    method: 'POST',
    path: '/staff/people/:id/delete',
    access: 'staff',
    summary:
      'Deactivate someone and delete their personal details for good; statements and totals stay',
    body: nothing,
    answer: person,
  },
});
