import { appEndpoints } from '../app/index.ts';
import { actingForEndpoints } from './acting-for.ts';
import { auditEndpoints } from './audit.ts';
import { staffBackupEndpoints } from './backups.ts';
import { staffBasketEndpoints } from './baskets.ts';
import { staffBillingEndpoints } from './billing.ts';
import { staffCatalogEndpoints } from './catalog.ts';
import { staffCategoryEndpoints } from './categories.ts';
import { closureEndpoints } from './closures.ts';
import { firstRunEndpoints } from './first-run.ts';
import { homeEndpoints } from './home.ts';
import { mailEndpoints } from './mail.ts';
import { staffNoticeEndpoints } from './notices.ts';
import { staffOrderEndpoints } from './orders.ts';
import { packingEndpoints } from './packing.ts';
import { staffPeopleEndpoints } from './people.ts';
import { photoEndpoints } from './photos.ts';
import { staffPickupPointEndpoints } from './pickup-points.ts';
import { plannerEndpoints } from './planner.ts';
import { planEndpoints } from './plans.ts';
import { staffRecipeEndpoints } from './recipes.ts';
import { staffSettingsEndpoints } from './settings.ts';
import { shortageEndpoints } from './shortages.ts';
import { signInSecurityEndpoints } from './sign-in-security.ts';
import { spreadsheetEndpoints } from './spreadsheets.ts';

export * from './acting-for.ts';
export * from './audit.ts';
export * from './backups.ts';
export * from './baskets.ts';
export * from './billing.ts';
export * from './catalog.ts';
export * from './categories.ts';
export * from './closures.ts';
export * from './first-run.ts';
export * from './home.ts';
export * from './import-fields.ts';
export * from './mail.ts';
export * from './notices.ts';
export * from './orders.ts';
export * from './packing.ts';
export * from './people.ts';
export * from './photos.ts';
export * from './pickup-points.ts';
export * from './planner.ts';
export * from './plans.ts';
export * from './recipes.ts';
export * from './settings.ts';
export * from './shortages.ts';
export * from './spreadsheets.ts';

/** The whole table, from which the routes, the dashboard's client and OpenAPI derive. */
export const allEndpoints = {
  ...appEndpoints,
  ...actingForEndpoints,
  ...auditEndpoints,
  ...mailEndpoints,
  ...staffBackupEndpoints,
  ...staffBasketEndpoints,
  ...staffBillingEndpoints,
  ...closureEndpoints,
  ...plannerEndpoints,
  ...planEndpoints,
  ...staffCatalogEndpoints,
  ...staffRecipeEndpoints,
  ...photoEndpoints,
  ...firstRunEndpoints,
  ...staffCategoryEndpoints,
  ...staffNoticeEndpoints,
  ...staffOrderEndpoints,
  ...homeEndpoints,
  ...packingEndpoints,
  ...shortageEndpoints,
  ...staffPeopleEndpoints,
  ...staffPickupPointEndpoints,
  ...staffSettingsEndpoints,
  ...signInSecurityEndpoints,
  ...spreadsheetEndpoints,
};

export type AllEndpoints = typeof allEndpoints;
