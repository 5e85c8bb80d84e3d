import type { Sql } from '../database.ts';
import { runDdl } from './run-ddl.ts';

export function up(tx: Sql): Promise<void> {
  return runDdl(
    tx,
    `
    alter table basket add column repeats_added boolean not null default false;

    create table repeat_extra (
      member_id text not null references profile (id) on delete cascade,
      product_id text not null references product (id),
      qty integer not null check (qty between 1 and 10),
      known_price_cents integer not null,
      primary key (member_id, product_id)
    );

    create table away_period (
      id text primary key,
      member_id text not null references profile (id) on delete cascade,
      from_date text not null,
      to_date text not null
    );
    create index away_period_by_member on away_period (member_id, to_date);

    create table calendar_feed (
      member_id text primary key references profile (id) on delete cascade,
      secret_hash text not null unique,
      language text not null,
      created_at text not null
    );
    `,
  );
}
