import type { BillingTables } from './billing.ts';
import type { CatalogTables } from './catalog.ts';
import type { CoopTables } from './coop.ts';
import type { MemberRoutineTables } from './member-routines.ts';
import type { PeopleTables } from './people.ts';
import type { PlanTables } from './plans.ts';
import type { SalesTables } from './sales.ts';
import type { StandingOrderTables } from './standing-orders.ts';

export type Tables = { migration: { name: string } } & CatalogTables &
  BillingTables &
  CoopTables &
  PlanTables &
  MemberRoutineTables &
  PeopleTables &
  SalesTables &
  StandingOrderTables;
