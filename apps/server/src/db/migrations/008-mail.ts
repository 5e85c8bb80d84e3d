import type { Sql } from '../database.ts';
import { runDdl } from './run-ddl.ts';

export function up(tx: Sql): Promise<void> {
  return runDdl(
    tx,
    `
    alter table account add column last_language text;
    alter table account add column mail_notices boolean not null default false;

    create table mail (
      id text primary key,
      account_id text not null references account (id),
      kind text not null,
      subject_id text,
      status text not null default 'waiting' check (status in ('waiting', 'sent', 'failed')),
      attempts integer not null default 0,
      error text,
      next_attempt_at text not null,
      created_at text not null
    );
    create index mail_by_status on mail (status, next_attempt_at);
    create index mail_by_time on mail (created_at, id);
    create index mail_by_account on mail (account_id);

    create table reset_request (
      id text primary key,
      email_hash text not null,
      address text not null,
      created_at text not null
    );
    create index reset_request_by_email on reset_request (email_hash, created_at);
    create index reset_request_by_address on reset_request (address, created_at);
    `,
  );
}
