import type { Sql } from '../database.ts';
import { runDdl } from './run-ddl.ts';

export function up(tx: Sql) {
  return runDdl(
    tx,
    `
    create table plan (
      id text primary key,
      name text not null,
      price_cents integer not null check (price_cents >= 0),
      tax_rate integer not null default 0,
      weekday integer not null,
      every_weeks integer not null default 1,
      anchor_date text not null,
      lead_days integer not null default 2,
      cutoff_time text not null default '20:00',
      active boolean not null default true
    );

    create table membership (
      member_id text not null references profile (id),
      start_date text not null,
      end_date text,
      plan_id text not null references plan (id),
      primary key (member_id, start_date)
    ) without rowid;

    create table plan_line (
      plan_id text not null references plan (id),
      week text not null,
      product_id text not null references product (id),
      default_qty integer not null check (default_qty between 1 and 10),
      primary key (week, plan_id, product_id)
    ) without rowid;

    alter table basket add column plan_id text references plan (id);
    `,
  );
}
