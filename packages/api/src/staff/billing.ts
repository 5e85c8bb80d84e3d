import { MAX_PRICE_CENTS, RECORDED_KINDS } from '@food-basket/rules';
import {
  balance,
  balanceFigures,
  month,
  printable,
  statement,
  statementShape,
} from '../app/billing.ts';
import { defineEndpoints } from '../endpoint.ts';
import { language, role, taxRate } from '../fields.ts';
import {
  anyInteger,
  anyText,
  array,
  date,
  flag,
  type Infer,
  id,
  integer,
  listOf,
  nothing,
  nullable,
  object,
  oneOf,
  optional,
  pageQuery,
  partial,
  textOrEmpty,
} from '../schema.ts';

const MAX_PAYMENTS = 5000;

const amount = {
  person_id: id,
  amount_cents: integer(1, MAX_PRICE_CENTS),
  /** The balance that staff saw. If it has changed since, the answer is `conflict`. */
  seen_balance_cents: optional(anyInteger),
};
/** The date is today unless it is given. The person sees the note. */
const details = { date: optional(date), note: optional(textOrEmpty(200)) };

const newEntry = object({
  ...amount,
  ...details,
  kind: oneOf(RECORDED_KINDS),
  /** For a credit or a fee. */
  tax_rate: optional(taxRate),
});
export type NewEntry = Infer<typeof newEntry>;

const personBalance = object({
  id,
  display_name: anyText,
  role,
  active: flag,
  ...balanceFigures,
  due_cents: anyInteger,
});
export type PersonBalance = Infer<typeof personBalance>;

const monthFigures = {
  month,
  statements: anyInteger,
  charges_cents: anyInteger,
  payments_cents: anyInteger,
};
const closedMonth = object({ ...monthFigures, issued_on: date });
export type ClosedMonth = Infer<typeof closedMonth>;

const statementRow = object(statementShape);
export type StatementRow = Infer<typeof statementRow>;

const billingSettings = {
  payment_instructions: textOrEmpty(2000),
  /** The co-op's address and tax number, for the head of a statement. */
  coop_details: textOrEmpty(1000),
};

export const staffBillingEndpoints = defineEndpoints({
  listBalances: {
    method: 'GET',
    path: '/staff/balances',
    access: 'staff',
    summary: 'Who owes what: everyone who is active or has a balance',
    query: object(pageQuery),
    answer: listOf(personBalance),
  },
  getPersonBalance: {
    method: 'GET',
    path: '/staff/balances/:id',
    access: 'staff',
    summary: 'One person’s balance, new entries and statements',
    answer: balance,
  },
  recordEntry: {
    method: 'POST',
    path: '/staff/entries',
    access: 'staff',
    summary: 'Record a payment, a credit, a refund or a fee',
    body: newEntry,
    answer: object({ id }),
  },
  recordPayments: {
    method: 'POST',
    path: '/staff/payments',
    access: 'staff',
    summary: 'Record many people’s payments at once, as after a direct debit',
    body: object({
      ...details,
      payments: array(object(amount), (list) => list.min(1).max(MAX_PAYMENTS).unique('person_id')),
    }),
    answer: object({ payments: anyInteger }),
  },
  undoEntry: {
    method: 'POST',
    path: '/staff/entries/:id/undo',
    access: 'staff',
    summary: 'Remove a recorded entry; one that is on a statement is reversed on the next, once',
    body: nothing,
    answer: object({ id }),
  },
  listMonths: {
    method: 'GET',
    path: '/staff/months',
    access: 'staff',
    summary: 'The closed months, latest first',
    query: object(pageQuery),
    answer: listOf(closedMonth),
  },
  previewMonth: {
    method: 'GET',
    path: '/staff/months/next',
    access: 'staff',
    summary: 'What closing the next month would issue; null while no month is over and waiting',
    answer: object({ next: nullable(object(monthFigures)) }),
  },
  closeMonth: {
    method: 'POST',
    path: '/staff/months',
    access: 'staff',
    summary:
      'Close a month that is over, and issue its statements; closing twice issues nothing new',
    body: object({ month }),
    answer: closedMonth,
  },
  listStatements: {
    method: 'GET',
    path: '/staff/statements',
    access: 'staff',
    summary: 'A month’s statements, by number',
    query: object({ ...pageQuery, month }),
    answer: listOf(statementRow),
  },
  printStatements: {
    method: 'GET',
    path: '/staff/statements/print',
    access: 'staff',
    summary:
      'A month’s statements to print, each in its reader’s language, or in `language` where that is unknown',
    query: object({ month, person_id: optional(id), language: optional(language) }),
    answer: printable,
  },
  getPersonStatement: {
    method: 'GET',
    path: '/staff/statements/:id',
    access: 'staff',
    summary: 'Anyone’s statement',
    answer: statement,
  },
  getBillingSettings: {
    method: 'GET',
    path: '/staff/billing-settings',
    access: 'staff',
    summary: 'The payment instructions and the head of statements',
    answer: object(billingSettings),
  },
  updateBillingSettings: {
    method: 'PATCH',
    path: '/staff/billing-settings',
    access: 'staff',
    summary: 'Change them; issued statements keep theirs',
    body: object(partial(billingSettings)),
    answer: object(billingSettings),
  },
});
