import { accountEndpoints } from './accounts.ts';
import { basketEndpoints } from './baskets.ts';
import { billingEndpoints } from './billing.ts';
import { calendarEndpoints } from './calendar.ts';
import { catalogEndpoints } from './catalog.ts';
import { chefRoutineEndpoints } from './chef-routines.ts';
import { memberRoutineEndpoints } from './member-routines.ts';
import { myAccountEndpoints } from './my-account.ts';
import { noticeEndpoints } from './notices.ts';
import { orderEndpoints } from './orders.ts';
import { recipeEndpoints } from './recipes.ts';

export * from './accounts.ts';
export * from './baskets.ts';
export * from './billing.ts';
export * from './calendar.ts';
export * from './catalog.ts';
export * from './chef-routines.ts';
export * from './member-routines.ts';
export * from './my-account.ts';
export * from './notices.ts';
export * from './orders.ts';
export * from './recipes.ts';

/** What the phone app calls. Staff endpoints are apart, so that the app does not ship them. */
export const appEndpoints = {
  ...accountEndpoints,
  ...basketEndpoints,
  ...billingEndpoints,
  ...calendarEndpoints,
  ...catalogEndpoints,
  ...chefRoutineEndpoints,
  ...memberRoutineEndpoints,
  ...myAccountEndpoints,
  ...noticeEndpoints,
  ...orderEndpoints,
  ...recipeEndpoints,
};

export type AppEndpoints = typeof appEndpoints;
