import Joi from 'joi';
import { defineEndpoints } from '../endpoint.ts';
import {
  anyText,
  date,
  type Infer,
  id,
  instant,
  listOf,
  nullable,
  object,
  pageQuery,
  partial,
  typed,
} from '../schema.ts';

const values = typed<Record<string, unknown>>(Joi.object().unknown());

const auditEntry = object({
  id,
  created_at: instant,
  actor_name: anyText,
  /** The endpoint's name, which is its operationId in OpenAPI. */
  action: anyText,
  subject: nullable(anyText),
  /** What was sent, with names in place of ids. */
  details: values,
  /** What those fields held until then, where the write changed a record. */
  before: values,
});
export type AuditEntry = Infer<typeof auditEntry>;

const auditFilter = object({ ...pageQuery, ...partial({ actor_id: id, about: id, until: date }) });
export type AuditFilter = Infer<typeof auditFilter>;

export const auditEndpoints = defineEndpoints({
  listAuditEntries: {
    method: 'GET',
    path: '/staff/audit',
    access: 'staff',
    summary: 'What staff changed, newest first; `about` is the id of a person or a record',
    query: auditFilter,
    answer: listOf(auditEntry),
  },
});
