import { wholeList } from '../../db/paging.ts';
import type { Routes } from '../../http/handler.ts';
import { changeAndFollow } from './change-and-follow.ts';
import { listDeliveries } from './deliveries.ts';
import { createPlan, listPlans, updatePlan } from './plans.ts';
import { listPlanMembers, membershipsOf } from './read-memberships.ts';
import { previewContents, setContents } from './set-contents.ts';
import { storeMemberships } from './set-memberships.ts';

export const planRoutes = {
  listPlans: async (context) => wholeList(await listPlans(context)),
  createPlan: (context, { body }) => createPlan(context, body),
  updatePlan: {
    direct: ({ params, body, ...call }) =>
      changeAndFollow(call, (context) => updatePlan(context, params.id, body)),
  },

  listMemberships: async (context) => wholeList(await listPlanMembers(context)),
  getMembership: async (context, { params }) => wholeList(await membershipsOf(context, params.id)),
  setMemberships: {
    direct: ({ body: { member_ids, ...membership }, ...call }) =>
      changeAndFollow(call, async (context) => {
        await storeMemberships(
          context,
          member_ids.map((member_id) => ({ ...membership, member_id })),
        );
        return { answer: { members: member_ids.length }, memberIds: member_ids };
      }),
  },

  listDeliveries: async (context, { query }) =>
    wholeList(await listDeliveries(context, query.from, query.to)),
  previewContents: (context, { body }) => previewContents(context, body.deliveries),
  setContents: (context, { body }) => setContents(context, body.deliveries),
} satisfies Routes;
