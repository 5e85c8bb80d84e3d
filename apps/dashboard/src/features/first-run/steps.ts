import type { Checklist } from '@food-basket/api/staff';

export interface Step {
  id: keyof Checklist['done'];
  title: string;
  about: string;
  path: string;
}

export const STEPS: Step[] = [
  {
    id: 'coop',
    title: 'Name your co-op',
    about: 'With its time zone and currency.',
    path: '/settings',
  },
  {
    id: 'pickup_points',
    title: 'Add pickup points',
    about: 'Where and when people collect.',
    path: '/pickup-points',
  },
  {
    id: 'products',
    title: 'Add products',
    about: 'Type them in, or import your price list.',
    path: '/products',
  },
  {
    id: 'plan',
    title: 'Create a basket plan',
    about: 'Its price, weekday and cutoff. Baskets then make themselves.',
    path: '/plans',
  },
  {
    id: 'people',
    title: 'Add people',
    about: 'Members and chefs, one by one or from your list. Then invite them.',
    path: '/people',
  },
];

export const stepsLeft = ({ done }: Checklist) => STEPS.filter(({ id }) => !done[id]);
