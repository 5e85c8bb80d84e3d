import type { Sql } from '../database.ts';
import { runDdl } from './run-ddl.ts';

// Dates and instants are ISO text, and lists are JSON text, so both databases return the same values.
export function up(tx: Sql) {
  return runDdl(
    tx,
    `
    create table settings (
      id integer primary key check (id = 1),
      name text not null,
      time_zone text not null,
      currency text not null
    );
    insert into settings values (1, 'Food Basket', 'UTC', 'EUR');

    create table pickup_point (
      id text primary key,
      name text not null,
      active boolean not null default true,
      address text not null default '',
      opening_hours text not null default '',
      weekdays text not null default '[1,2,3,4,5,6,7]',
      lead_days integer not null default 1,
      cutoff_time text not null default '24:00'
    );

    create table closure (
      id text primary key,
      from_date text not null,
      to_date text not null,
      pickup_point_id text references pickup_point (id),
      reason text not null default ''
    );

    create table account (
      id text primary key,
      email text not null unique,
      password_hash text,
      is_staff boolean not null,
      staff_name text,
      active boolean not null default true,
      created_at text not null
    );

    create table profile (
      id text primary key references account (id),
      role text not null check (role in ('member', 'trade')),
      display_name text not null,
      pickup_point_id text references pickup_point (id),
      push_token text,
      language text,
      phone text not null default ''
    );

    create table session (
      token_hash text primary key,
      account_id text not null references account (id),
      created_at text not null,
      expires_at text not null
    ) without rowid;
    create index session_by_account on session (account_id);

    create table sign_in_failure (
      id text primary key,
      email_hash text not null,
      address text not null,
      created_at text not null
    );
    create index sign_in_failure_by_email on sign_in_failure (email_hash, created_at);
    create index sign_in_failure_by_address on sign_in_failure (address, created_at);

    create table stored_write (
      account_id text not null references account (id),
      key text not null,
      request_hash text not null,
      answer text not null,
      created_at text not null,
      primary key (account_id, key)
    );

    create table category (
      id text primary key,
      name text not null,
      sort integer not null,
      picture text
    );

    create table product (
      id text primary key,
      code text unique,
      name text not null,
      unit text not null,
      price_cents integer not null check (price_cents >= 0),
      tax_rate integer not null default 0,
      category_id text not null references category (id),
      stock integer not null default 0 check (stock >= 0),
      for_baskets boolean not null,
      for_trade boolean not null,
      active boolean not null default true,
      picture text,
      description text not null default '',
      origin text not null default '',
      allergens text not null default '[]'
    );
    create unique index product_by_name on product (name, unit) where code is null;

    create table stock_movement (
      id text primary key,
      product_id text not null references product (id),
      delta integer not null,
      kind text not null,
      subject_id text,
      actor_id text references account (id),
      reason text,
      created_at text not null
    ) without rowid;
    create index stock_movement_by_product on stock_movement (product_id, created_at);

    create table basket (
      id text primary key,
      member_id text not null references profile (id),
      delivery_date text not null,
      status text not null check (status in ('editable', 'cancellable', 'cancelled', 'delivered')),
      cancel_cause text,
      is_free boolean not null default false,
      pickup_point_id text references pickup_point (id),
      edit_cutoff text not null,
      price_cents integer not null,
      tax_rate integer not null default 0,
      extras_cents bigint not null default 0,
      missing_cents bigint not null default 0,
      unique (member_id, delivery_date)
    );
    create index basket_by_date on basket (delivery_date, pickup_point_id);
    create index basket_by_status on basket (status, member_id, edit_cutoff);

    create table basket_line (
      basket_id text not null references basket (id) on delete cascade,
      product_id text not null references product (id),
      default_qty integer not null check (default_qty >= 0),
      added_qty integer not null default 0 check (added_qty >= 0),
      unit_price_cents integer,
      tax_rate integer,
      missing_default_qty integer not null default 0,
      missing_added_qty integer not null default 0,
      unit_credit_cents integer not null default 0,
      substitute_id text references product (id),
      substitute_price_cents integer,
      substitute_tax_rate integer,
      primary key (basket_id, product_id),
      check (missing_default_qty between 0 and default_qty),
      check (missing_added_qty between 0 and added_qty),
      check (default_qty + added_qty <= 10)
    ) without rowid;

    create table trade_order (
      id text primary key,
      client_id text not null references profile (id),
      status text not null check (status in ('saved', 'placed')),
      progress text not null default 'new',
      voided_at text,
      pickup_point_id text references pickup_point (id),
      pickup_date text,
      total_cents bigint not null,
      line_count integer not null,
      created_at text not null,
      placed_at text,
      dated_at text not null,
      duplicated_from text
    );
    create index trade_order_by_client on trade_order (client_id, dated_at, id);
    create index trade_order_by_date on trade_order (pickup_date);
    create unique index one_saved_order on trade_order (client_id) where status = 'saved';

    create table order_line (
      order_id text not null references trade_order (id) on delete cascade,
      product_id text not null references product (id),
      position integer not null,
      name text not null,
      unit text not null,
      qty integer not null check (qty between 0 and 10),
      supplied_qty integer not null check (supplied_qty between 0 and qty),
      unit_price_cents integer not null,
      tax_rate integer not null,
      note text,
      substitute_id text references product (id),
      substitute_price_cents integer,
      substitute_tax_rate integer,
      primary key (order_id, product_id)
    ) without rowid;

    create table notice (
      id text primary key,
      audience text not null check (audience in ('member', 'trade')),
      recipient_id text references profile (id),
      pickup_point_id text references pickup_point (id),
      title text,
      body text,
      kind text,
      params text,
      created_at text not null
    );
    create index notice_by_recipient on notice (recipient_id, audience, created_at);

    create table notice_read (
      notice_id text not null references notice (id) on delete cascade,
      profile_id text not null references profile (id),
      read_at text not null,
      primary key (notice_id, profile_id)
    ) without rowid;

    create table recipe (
      id text primary key,
      title text not null,
      category text not null,
      picture text,
      ingredients text not null,
      instructions text not null,
      hidden boolean not null default false
    );
    `,
  );
}
