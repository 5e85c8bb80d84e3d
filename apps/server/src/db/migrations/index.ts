import type { Sql } from '../database.ts';
import { up as core } from './001-core.ts';
import { up as dashboard } from './002-dashboard.ts';
import { up as plans } from './003-plans.ts';
import { up as people } from './005-people.ts';
import { up as billing } from './006-billing.ts';
import { up as memberRoutines } from './007-member-routines.ts';
import { up as standingOrders } from './008-standing-orders.ts';
import { up as mail } from './009-mail.ts';
import { up as security } from './010-security.ts';

/** In the order in which they run. A released one is never edited. */
export const migrations: Record<string, (tx: Sql) => Promise<void>> = {
  '001-core': core,
  '002-dashboard': dashboard,
  '003-plans': plans,
  '005-people': people,
  '006-billing': billing,
  '007-member-routines': memberRoutines,
  '008-standing-orders': standingOrders,
  '009-mail': mail,
  '010-security': security,
};
