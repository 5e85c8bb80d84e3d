import type { AllEndpoints } from '@food-basket/api/staff';
import { passwordRoutes } from '../features/accounts/password-routes.ts';
import { accountRoutes } from '../features/accounts/routes.ts';
import { securityRoutes } from '../features/accounts/security-routes.ts';
import { actingForRoutes } from '../features/acting-for/routes.ts';
import { auditRoutes } from '../features/audit/routes.ts';
import { backupRoutes } from '../features/backups/routes.ts';
import { basketRoutes } from '../features/baskets/routes.ts';
import { billingRoutes } from '../features/billing/routes.ts';
import { calendarRoutes } from '../features/calendar/routes.ts';
import { calendarFeedRoutes } from '../features/calendar-feed/routes.ts';
import { catalogRoutes } from '../features/catalog/routes.ts';
import { closureRoutes } from '../features/closures/routes.ts';
import { firstRunRoutes } from '../features/first-run/routes.ts';
import { homeRoutes } from '../features/home/routes.ts';
import { mailRoutes } from '../features/mail/routes.ts';
import { noticeRoutes } from '../features/notices/routes.ts';
import { orderRoutes } from '../features/orders/routes.ts';
import { packingRoutes } from '../features/packing/routes.ts';
import { myAccountRoutes } from '../features/people/my-account-routes.ts';
import { peopleRoutes } from '../features/people/routes.ts';
import { pickupPointRoutes } from '../features/pickup-points/routes.ts';
import { pictureRoutes } from '../features/pictures/routes.ts';
import { planRoutes } from '../features/plans/routes.ts';
import { recipeRoutes } from '../features/recipes/routes.ts';
import { settingsRoutes } from '../features/settings/routes.ts';
import { spreadsheetRoutes } from '../features/spreadsheets/routes.ts';
import { standingOrderRoutes } from '../features/standing-orders/routes.ts';
import type { Handlers } from './handler.ts';

/** An endpoint with no handler is a type error here. */
export const routes: Handlers<AllEndpoints> = {
  ...accountRoutes,
  ...actingForRoutes,
  ...auditRoutes,
  ...backupRoutes,
  ...basketRoutes,
  ...billingRoutes,
  ...calendarFeedRoutes,
  ...calendarRoutes,
  ...catalogRoutes,
  ...closureRoutes,
  ...planRoutes,
  ...pickupPointRoutes,
  ...pictureRoutes,
  ...firstRunRoutes,
  ...mailRoutes,
  ...myAccountRoutes,
  ...noticeRoutes,
  ...passwordRoutes,
  ...orderRoutes,
  ...homeRoutes,
  ...packingRoutes,
  ...peopleRoutes,
  ...recipeRoutes,
  ...securityRoutes,
  ...settingsRoutes,
  ...standingOrderRoutes,
  ...spreadsheetRoutes,
};
