import { defineEndpoints } from '../endpoint.ts';
import { name, priceCents, taxRate, timeOfDay, weekday } from '../fields.ts';
import {
  anyInteger,
  anyText,
  array,
  date,
  flag,
  type Infer,
  id,
  integer,
  listOf,
  nullable,
  object,
  optional,
  pageQuery,
  partial,
} from '../schema.ts';

const MAX_MEMBERS = 20_000;

const required = { name, price_cents: priceCents, weekday };
const withDefaults = {
  tax_rate: taxRate,
  /** 1 is weekly and 2 is fortnightly. */
  every_weeks: integer(1, 2),
  /** Any day of a week with a delivery, from which fortnights are counted. */
  anchor_date: date,
  /** Baskets close this many days before delivery, at `cutoff_time`. */
  lead_days: integer(0, 13),
  cutoff_time: timeOfDay,
  /** An archived plan takes no new members. Those who have it keep it. */
  active: flag,
};

const newPlan = object({ ...required, ...partial(withDefaults) });
export type NewPlan = Infer<typeof newPlan>;

const planChanges = object(partial({ ...required, ...withDefaults }));
export type PlanChanges = Infer<typeof planChanges>;

const plan = object({
  id,
  ...required,
  ...withDefaults,
  /** Those who have it now or will have. */
  members: anyInteger,
});
export type Plan = Infer<typeof plan>;

const membershipShape = {
  plan_id: id,
  plan_name: anyText,
  start_date: date,
  end_date: nullable(date),
};
const membership = object(membershipShape);
export type Membership = Infer<typeof membership>;

const planMember = object({ id, display_name: anyText, membership: nullable(membership) });
export type PlanMember = Infer<typeof planMember>;

export const planEndpoints = defineEndpoints({
  listPlans: {
    method: 'GET',
    path: '/staff/plans',
    access: 'staff',
    summary: 'The basket plans, by name',
    query: object(pageQuery),
    answer: listOf(plan),
  },
  createPlan: {
    method: 'POST',
    path: '/staff/plans',
    access: 'staff',
    summary: 'Add a basket plan; by default weekly, closing two days before at 20:00',
    body: newPlan,
    answer: plan,
  },
  updatePlan: {
    method: 'PATCH',
    path: '/staff/plans/:id',
    access: 'staff',
    summary: 'Change a plan, and its baskets that are before their cutoff',
    body: planChanges,
    answer: plan,
  },
  listMemberships: {
    method: 'GET',
    path: '/staff/memberships',
    access: 'staff',
    summary: 'Every active member, with the plan that was last set for them',
    query: object(pageQuery),
    answer: listOf(planMember),
  },
  getMembership: {
    method: 'GET',
    path: '/staff/memberships/:id',
    access: 'staff',
    summary: 'One member’s plans by start date; each takes over from the one before',
    query: object(pageQuery),
    answer: listOf(membership),
  },
  setMemberships: {
    method: 'POST',
    path: '/staff/memberships',
    access: 'staff',
    summary: 'Give members a plan from a date (by default today), or with null no plan',
    body: object({
      member_ids: array(id, (list) => list.min(1).max(MAX_MEMBERS).unique()),
      plan_id: nullable(id),
      start_date: optional(date),
      end_date: optional(nullable(date)),
    }),
    answer: object({ members: anyInteger }),
  },
});
