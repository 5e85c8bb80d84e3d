import type { Sql } from '../database.ts';
import { runDdl } from './run-ddl.ts';

export function up(tx: Sql) {
  return runDdl(
    tx,
    `
    create table set_up_link (
      secret_hash text primary key,
      expires_at text not null
    );

    create table photo (
      id text primary key,
      type text not null,
      created_at text not null,
      content bytea not null
    );

    create table shortage (
      date text not null,
      product_id text not null references product (id),
      available_qty integer not null,
      primary key (date, product_id)
    );

    alter table settings add column checklist_hidden boolean not null default false;
    alter table recipe add column servings integer;
    alter table recipe add column minutes integer;
    `,
  );
}
