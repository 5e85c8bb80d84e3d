import type { Generated } from 'kysely';

export interface PlanTables {
  plan: {
    id: string;
    name: string;
    price_cents: number;
    tax_rate: Generated<number>;
    weekday: number;
    every_weeks: Generated<number>;
    anchor_date: string;
    lead_days: Generated<number>;
    cutoff_time: Generated<string>;
    active: Generated<boolean>;
  };
  /** A member's later row takes over from an earlier one on its start date. */
  membership: { member_id: string; start_date: string; end_date: string | null; plan_id: string };
  /** Default contents go by the week's Monday, so they survive a change of weekday. */
  plan_line: { plan_id: string; week: string; product_id: string; default_qty: number };
}
