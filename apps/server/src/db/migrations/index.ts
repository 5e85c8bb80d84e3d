import type { Sql } from '../database.ts';
import { up as core } from './001-core.ts';
import { up as dashboard } from './002-dashboard.ts';
import { up as plans } from './003-plans.ts';
import { up as people } from './004-people.ts';
import { up as billing } from './005-billing.ts';
import { up as memberRoutines } from './006-member-routines.ts';
import { up as standingOrders } from './007-standing-orders.ts';
import { up as mail } from './008-mail.ts';
import { up as security } from './009-security.ts';

/** In the order in which they run. A released one is never edited. */
export const migrations: Record<string, (tx: Sql) => Promise<void>> = {
  '001-core': core,
  '002-dashboard': dashboard,
  '003-plans': plans,
  '004-people': people,
  '005-billing': billing,
  '006-member-routines': memberRoutines,
  '007-standing-orders': standingOrders,
  '008-mail': mail,
  '009-security': security,
};
