import type { List } from '@food-basket/api';
import type { AuditEntry, AuditFilter } from '@food-basket/api/staff';
import type { Context } from '../../context.ts';
import { newestFirst } from '../../db/paging.ts';
import type { Routes } from '../../http/handler.ts';
import { toInstant } from '../../time.ts';
import { namesOf } from './records.ts';

const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

async function listEntries(
  context: Context,
  { cursor, actor_id, about, until }: AuditFilter,
): Promise<List<AuditEntry>> {
  let entries = context.tx.selectFrom('audit_entry').selectAll();
  if (actor_id) entries = entries.where('actor_id', '=', actor_id);
  if (about)
    entries = entries.where((eb) => eb('subject_id', '=', about).or('person_id', '=', about));
  if (until)
    entries = entries.where(
      'created_at',
      '<',
      toInstant(`${until}T24:00`, context.settings.time_zone),
    );
  const page = await newestFirst(entries, {
    cursor,
    by: ['created_at', 'id'],
    keyOf: (row) => [row.created_at, row.id],
  });

  const ids = page.items.flatMap((row) => [
    row.actor_id,
    row.subject_id ?? '',
    ...((row.details + row.earlier).match(UUID) ?? []),
  ]);
  const names = await namesOf(context, [...new Set(ids)]);
  const withNames = (json: string) =>
    JSON.parse(json, (_field, value) => names.get(value) ?? value);
  return {
    ...page,
    items: page.items.map(({ id, created_at, actor_id, action, subject_id, details, earlier }) => ({
      id,
      created_at,
      actor_name: names.get(actor_id) ?? '',
      action,
      subject: names.get(subject_id ?? '') ?? null,
      details: withNames(details),
      before: withNames(earlier),
    })),
  };
}

export const auditRoutes = {
  listAuditEntries: (context, { query }) => listEntries(context, query),
} satisfies Routes;
