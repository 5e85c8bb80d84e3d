import type { Sql } from '../database.ts';
import { runDdl } from './run-ddl.ts';

export function up(tx: Sql): Promise<void> {
  return runDdl(
    tx,
    `
    create table standing_order (
      id text primary key,
      client_id text not null references profile (id) on delete cascade,
      weekdays text not null,
      paused boolean not null default false,
      handled_through text not null,
      created_at text not null
    );
    create index standing_order_by_client on standing_order (client_id);

    create table standing_line (
      standing_order_id text not null references standing_order (id) on delete cascade,
      product_id text not null references product (id),
      position integer not null,
      qty integer not null check (qty between 1 and 10),
      note text,
      known_price_cents integer not null,
      primary key (standing_order_id, product_id)
    ) without rowid;
    `,
  );
}
