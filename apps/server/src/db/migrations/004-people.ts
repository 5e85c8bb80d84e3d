import type { Sql } from '../database.ts';
import { runDdl } from './run-ddl.ts';

export function up(tx: Sql): Promise<void> {
  return runDdl(
    tx,
    `
    alter table account add column deleted_at text;

    create table password_link (
      account_id text not null references account (id),
      channel text not null,
      secret_hash text not null unique,
      expires_at text not null,
      primary key (account_id, channel)
    );

    alter table notice add column reach integer not null default 1;
    create index notice_by_staff on notice (created_at, id) where kind is null;

    create table audit_entry (
      id text primary key,
      actor_id text not null references account (id),
      action text not null,
      subject_id text,
      person_id text references account (id),
      details text not null,
      earlier text not null,
      created_at text not null
    );
    create index audit_entry_by_time on audit_entry (created_at, id);
    create index audit_entry_by_subject on audit_entry (subject_id);
    create index audit_entry_by_person on audit_entry (person_id);
    `,
  );
}
