import { defineEndpoints } from '../endpoint.ts';
import { email, name, newPassword } from '../fields.ts';
import { anyText, type Infer, id, nullable, object, oneOf, optional } from '../schema.ts';

const personRole = oneOf(['member', 'trade', 'staff']);

const newPerson = object({
  email,
  display_name: name,
  role: personRole,
  pickup_point_id: optional(nullable(id)),
  password: optional(newPassword),
});
export type NewPerson = Infer<typeof newPerson>;

const person = object({
  id,
  email: anyText,
  display_name: anyText,
  role: personRole,
  pickup_point_id: nullable(id),
});
export type Person = Infer<typeof person>;

export const staffPeopleEndpoints = defineEndpoints({
  createPerson: {
    method: 'POST',
    path: '/staff/people',
    access: 'staff',
    summary: 'Add a member, a trade client or a member of staff',
    body: newPerson,
    answer: person,
    secret: true,
  },
});
