import type { Plan } from '@food-basket/api/staff';
import type { Sheet } from '@food-basket/sheets';
import { WEEKDAYS } from '../../data/words.ts';
import { leadWords, timeWords } from '../pickup-points/schedule-words.ts';

export const plansSheet = (plans: Plan[]): Sheet => ({
  columns: [
    { header: 'Plan' },
    { header: 'Price', kind: 'money' },
    ...['Tax (%)', 'Day', 'Weeks apart', 'Closes', 'Members', 'Active'].map((header) => ({
      header,
    })),
  ],
  rows: plans.map((plan) => [
    plan.name,
    plan.price_cents,
    plan.tax_rate / 100,
    WEEKDAYS[plan.weekday - 1] ?? null,
    plan.every_weeks,
    `${timeWords(plan.cutoff_time)} ${leadWords(plan.lead_days)}`,
    plan.members,
    plan.active,
  ]),
});
