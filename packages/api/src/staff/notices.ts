import { notice } from '../app/notices.ts';
import { defineEndpoints } from '../endpoint.ts';
import { name, role } from '../fields.ts';
import { type Infer, id, nullable, object, optional, text } from '../schema.ts';

const newNotice = object({
  audience: role,
  title: name,
  body: text(5000),
  recipient_id: optional(nullable(id)),
  pickup_point_id: optional(nullable(id)),
});
export type NewNotice = Infer<typeof newNotice>;

export const staffNoticeEndpoints = defineEndpoints({
  createNotice: {
    method: 'POST',
    path: '/staff/notices',
    access: 'staff',
    summary: 'Send a notice to a role, to its people at one pickup point, or to one person',
    body: newNotice,
    answer: notice,
  },
});
