import type { AuditEntry } from '@food-basket/api/staff';
import { isDate } from '@food-basket/rules';
import type { Format } from '../../data/format.ts';
import { WEEKDAYS } from '../../data/words.ts';
import { DEEDS } from './deeds.ts';

type Fields = AuditEntry['details'];

/** Fields whose name in the API is not what the dashboard calls them. */
const LABELS: Record<string, string> = {
  display_name: 'Name',
  email: 'E-mail',
  mail: 'By e-mail',
  person_ids: 'People',
  delta: 'Change',
  count: 'Counted',
  ids: 'Order',
  for_baskets: 'Sold to members',
  for_trade: 'Sold to trade',
  edit_cutoff: 'Cutoff',
  edit_cutoff_local: 'Cutoff',
  body: 'Message',
  audience: 'To',
  sort: 'Position',
  cuts: 'Baskets and orders',
  missing_qty: 'Missing',
};

/** What steers a write rather than being part of it. */
const GUARDS = /^(expected|seen|map\.|is_correction)/;
const ID = /^[\da-f]{8}-[\da-f-]{27}$/;

function labelOf(field: string) {
  const words = field
    .replace(/_(cents|id)$/, '')
    .replace(/_ids$/, 's')
    .replaceAll('_', ' ');
  return LABELS[field] ?? words.charAt(0).toUpperCase() + words.slice(1);
}

function wordsFor(field: string, value: unknown, format: Format): string {
  if (value === null || value === '') return 'none';
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (typeof value === 'number') {
    if (field.endsWith('_cents')) return format.money(value);
    if (field.startsWith('weekday')) return WEEKDAYS[value - 1] ?? '';
    return field === 'tax_rate' ? `${value / 100}%` : format.number(value);
  }
  if (typeof value === 'string') {
    if (field === 'edit_cutoff') return format.instant(value);
    if (field.endsWith('_local')) return format.wallTime(value);
    if (isDate(value)) return format.date(value);
    return ID.test(value) ? '(removed)' : value;
  }
  if (Array.isArray(value))
    return value.map((item) => wordsFor(field, item, format)).join(', ') || 'none';
  return lineWords(value as Fields, format);
}

/** "3 × Leeks (note: thin)". */
function lineWords({ product_id, qty, added_qty, default_qty, ...rest }: Fields, format: Format) {
  const amount = qty ?? added_qty ?? default_qty;
  const head = [amount, product_id].filter((part) => part !== undefined).join(' × ');
  const tail = changesIn({ details: rest, before: {} }, format).join('; ');
  return head && tail ? `${head} (${tail})` : head || tail;
}

const isBlank = (value: unknown) =>
  value === null || value === '' || (Array.isArray(value) && value.length === 0);

/** A line for each field that was given, or that changed: "Price: €1.50 → €1.80". */
export function changesIn(
  { details, before }: Pick<AuditEntry, 'details' | 'before'>,
  format: Format,
): string[] {
  return Object.entries({ ...before, ...details }).flatMap(([field, value]) => {
    const isChange = field in before && field in details;
    if (GUARDS.test(field) || (!isChange && isBlank(value))) return [];
    const now = wordsFor(field, value, format);
    const then = isChange ? wordsFor(field, before[field], format) : undefined;
    if (then === now) return [];
    return `${labelOf(field)}: ${then === undefined ? now : `${then} → ${now}`}`;
  });
}

/** A later release may no longer have the endpoint that an old entry names. */
export const deedOf = ({ action }: AuditEntry) =>
  (DEEDS as Record<string, string>)[action] ?? action;

export const subjectOf = ({ subject }: AuditEntry, format: Format) =>
  subject?.replace(/\d{4}-\d\d-\d\d$/, (date) => (isDate(date) ? format.date(date) : date)) ?? '';
