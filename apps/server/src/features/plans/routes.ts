import { wholeList } from '../../db/paging.ts';
import type { Routes } from '../../http/handler.ts';
import { listDeliveries } from './deliveries.ts';
import { createPlan, listPlans, updatePlan } from './plans.ts';
import { listPlanMembers, membershipsOf } from './read-memberships.ts';
import { previewContents, setContents } from './set-contents.ts';
import { setMemberships } from './set-memberships.ts';

export const planRoutes = {
  listPlans: async (context) => wholeList(await listPlans(context)),
  createPlan: (context, { body }) => createPlan(context, body),
  updatePlan: (context, { params, body }) => updatePlan(context, params.id, body),

  listMemberships: async (context) => wholeList(await listPlanMembers(context)),
  getMembership: async (context, { params }) => wholeList(await membershipsOf(context, params.id)),
  async setMemberships(context, { body: { member_ids, ...membership } }) {
    await setMemberships(
      context,
      member_ids.map((member_id) => ({ ...membership, member_id })),
    );
    return { members: member_ids.length };
  },

  listDeliveries: async (context, { query }) =>
    wholeList(await listDeliveries(context, query.from, query.to)),
  previewContents: (context, { body }) => previewContents(context, body.deliveries),
  setContents: (context, { body }) => setContents(context, body.deliveries),
} satisfies Routes;
