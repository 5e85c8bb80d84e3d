import { signedIn } from '../app/accounts.ts';
import { defineEndpoints } from '../endpoint.ts';
import { email, name, newPassword } from '../fields.ts';
import { flag, type Infer, nothing, object, text } from '../schema.ts';

const checklist = object({
  hidden: flag,
  done: object({ coop: flag, pickup_points: flag, products: flag, plan: flag, people: flag }),
});
export type Checklist = Infer<typeof checklist>;

const firstAccount = object({
  secret: text(100),
  display_name: name,
  email,
  password: newPassword,
});
export type FirstAccount = Infer<typeof firstAccount>;

export const firstRunEndpoints = defineEndpoints({
  setUp: {
    method: 'POST',
    path: '/auth/set-up',
    access: 'anyone',
    summary: 'Create the first staff account, with the secret of the link that the server printed',
    body: firstAccount,
    answer: signedIn,
    secret: true,
  },
  getChecklist: {
    method: 'GET',
    path: '/staff/checklist',
    access: 'staff',
    summary: 'Which steps of setting up the co-op are done',
    answer: checklist,
  },
  hideChecklist: {
    method: 'POST',
    path: '/staff/checklist/hide',
    access: 'staff',
    summary: 'Stop showing the set-up checklist',
    body: nothing,
    answer: checklist,
  },
});
