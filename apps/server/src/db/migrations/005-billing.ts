import type { Sql } from '../database.ts';
import { runDdl } from './run-ddl.ts';

export function up(tx: Sql) {
  return runDdl(
    tx,
    `
    create table closed_month (
      month text primary key,
      issued_on text not null,
      statements integer not null,
      charges_cents bigint not null,
      payments_cents bigint not null,
      currency text not null,
      coop_name text not null,
      coop_details text not null,
      payment_instructions text not null
    );

    create table statement (
      id text primary key,
      number integer not null unique,
      month text not null references closed_month (month),
      person_id text not null references profile (id),
      person_name text not null,
      opening_cents bigint not null,
      charges_cents bigint not null,
      payments_cents bigint not null,
      balance_cents bigint not null,
      paid_since_cents bigint not null,
      taxes text not null,
      unique (month, person_id)
    );
    create index statement_by_person on statement (person_id, month);

    create table entry (
      id text primary key,
      person_id text not null references profile (id),
      kind text not null,
      subject_id text,
      is_correction boolean not null,
      date text not null,
      amount_cents bigint not null,
      lines text not null,
      note text not null,
      month text references closed_month (month)
    );
    create index entry_by_month on entry (month, person_id);
    create index entry_by_subject on entry (subject_id);

    alter table basket add column is_charged boolean not null default false;
    create index basket_to_charge on basket (member_id, delivery_date) where not is_charged;
    alter table trade_order add column is_charged boolean not null default false;
    create index order_to_charge on trade_order (client_id, pickup_date) where not is_charged;

    alter table settings add column payment_instructions text not null default '';
    alter table settings add column coop_details text not null default '';
    `,
  );
}
