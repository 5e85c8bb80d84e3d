import type { Endpoint } from '@food-basket/api';
import type { Context } from '../context.ts';
import { newId } from '../db/ids.ts';
import { type Fields, loggable } from '../features/audit/loggable.ts';
import { readRecord } from '../features/audit/records.ts';

const PERSON_FIELDS = ['member_id', 'client_id', 'recipient_id', 'person_id'];

interface StaffCall {
  name: string;
  endpoint: Endpoint;
  params: Record<string, string>;
  body: object | undefined;
}

export function isAudited({ access, method, readOnly }: Endpoint): boolean {
  return access === 'staff' && method !== 'GET' && !readOnly;
}

/** Every staff write passes through here, so its entry commits or rolls back with it. */
export async function audited<T>(
  context: Context,
  { name, endpoint, params, body }: StaffCall,
  work: (context: Context) => Promise<T>,
): Promise<T> {
  const { tx, actorId, now } = context;
  if (!actorId || !isAudited(endpoint)) return work(context);

  const [, , resource = ''] = endpoint.path.split('/');
  const { id, ...otherParams } = params;
  const record = (await readRecord(context, resource, id)) ?? {};
  const answer = await work(context);

  const sent: Fields = { ...otherParams, ...(body instanceof Uint8Array ? {} : body) };
  const subject_id = id ?? text((answer as Fields | undefined)?.id);
  const isAboutPerson = resource === 'people';
  const named = PERSON_FIELDS.map((field) => text(record[field] ?? sent[field])).find(Boolean);
  const replaced = Object.entries(record).filter(
    ([field]) => endpoint.method === 'DELETE' || (endpoint.method === 'PATCH' && field in sent),
  );
  await tx
    .insertInto('audit_entry')
    .values({
      id: newId(),
      actor_id: actorId,
      action: name,
      subject_id,
      person_id: (isAboutPerson ? subject_id : named) ?? null,
      details: JSON.stringify(loggable(sent, isAboutPerson)),
      earlier: JSON.stringify(loggable(Object.fromEntries(replaced), isAboutPerson)),
      created_at: now,
    })
    .execute();
  return answer;
}

const text = (value: unknown) => (typeof value === 'string' ? value : null);
