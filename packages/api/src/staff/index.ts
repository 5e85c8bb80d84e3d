import { appEndpoints } from '../app/index.ts';
import { staffBasketEndpoints } from './baskets.ts';
import { staffCatalogEndpoints } from './catalog.ts';
import { staffNoticeEndpoints } from './notices.ts';
import { staffOrderEndpoints } from './orders.ts';
import { staffPeopleEndpoints } from './people.ts';
import { staffPickupPointEndpoints } from './pickup-points.ts';
import { staffSettingsEndpoints } from './settings.ts';

export * from './baskets.ts';
export * from './catalog.ts';
export * from './notices.ts';
export * from './orders.ts';
export * from './people.ts';
export * from './pickup-points.ts';
export * from './settings.ts';

/** The whole table, from which the routes, the dashboard's client and OpenAPI derive. */
export const allEndpoints = {
  ...appEndpoints,
  ...staffBasketEndpoints,
  ...staffCatalogEndpoints,
  ...staffNoticeEndpoints,
  ...staffOrderEndpoints,
  ...staffPeopleEndpoints,
  ...staffPickupPointEndpoints,
  ...staffSettingsEndpoints,
};

export type AllEndpoints = typeof allEndpoints;
