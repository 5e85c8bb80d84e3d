import type { Endpoint } from '@food-basket/api';
import type { Context } from '../context.ts';
import { newId } from '../db/ids.ts';
import { type Fields, loggable } from '../features/audit/loggable.ts';
import { readRecord } from '../features/audit/records.ts';

const PERSON_FIELD = /^(member|client|recipient|person|profile)_ids?$/;

interface StaffCall {
  name: string;
  endpoint: Endpoint;
  params: Record<string, string>;
  query: object | undefined;
  body: object | undefined;
}

export function isAudited({ access, method, readOnly }: Endpoint): boolean {
  return access === 'staff' && method !== 'GET' && !readOnly;
}

/** Every staff write passes through here, so its entry commits or rolls back with it. */
export async function audited<T>(
  context: Context,
  { name, endpoint, params, query, body }: StaffCall,
  work: (context: Context) => Promise<T>,
): Promise<T> {
  const { tx, actorId, now } = context;
  if (!actorId || !isAudited(endpoint)) return work(context);

  const [, , resource = ''] = endpoint.path.split('/');
  const { id, ...otherParams } = params;
  const record = (await readRecord(context, resource, id)) ?? {};
  const answer = await work(context);

  // Of a file, the log keeps what came of it.
  const content = body instanceof Uint8Array ? (answer as Fields) : body;
  // All that is sent about one's own sign-in is a password or a code.
  const sent: Fields = resource === 'sign-in' ? {} : { ...otherParams, ...query, ...content };
  const subject_id = id ?? text((answer as Fields | undefined)?.id);
  const isAboutPerson = resource === 'people';
  const named = personIn({ ...sent, ...record });
  const isGone = 'id' in record && !(await readRecord(context, resource, id));
  const replaced = Object.entries(record).filter(
    ([field]) => isGone || (endpoint.method === 'PATCH' && field in sent),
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

/** The one person whom these fields name. */
function personIn(fields: Fields) {
  const ids = Object.entries(fields).flatMap(([field, value]) =>
    PERSON_FIELD.test(field) && value ? value : [],
  );
  return new Set(ids).size === 1 ? text(ids[0]) : null;
}
