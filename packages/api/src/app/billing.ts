import { ENTRY_KINDS } from '@food-basket/rules';
import Joi from 'joi';
import { defineEndpoints } from '../endpoint.ts';
import {
  anyInteger,
  anyText,
  array,
  date,
  flag,
  type Infer,
  id,
  object,
  oneOf,
  typed,
} from '../schema.ts';

export const month = typed<string>(Joi.string().pattern(/^2\d{3}-(0[1-9]|1[0-2])$/, 'YYYY-MM'));

/** A charge, a payment or a credit, worded in its reader's language. A positive amount is owed. */
const entry = object({
  id,
  kind: oneOf(ENTRY_KINDS),
  date,
  title: anyText,
  note: anyText,
  /** It mends something that is on an earlier statement. */
  is_correction: flag,
  amount_cents: anyInteger,
  lines: array(
    object({
      name: anyText,
      is_free: flag,
      qty: anyInteger,
      unit_price_cents: anyInteger,
      tax_rate: anyInteger,
      amount_cents: anyInteger,
    }),
  ),
});
export type Entry = Infer<typeof entry>;

export const taxTotals = array(
  object({ tax_rate: anyInteger, gross_cents: anyInteger, tax_cents: anyInteger }),
);

/** The balance is the opening one plus the charges, after credits, minus the payments, after refunds. */
export const balanceFigures = {
  opening_cents: anyInteger,
  charges_cents: anyInteger,
  payments_cents: anyInteger,
  balance_cents: anyInteger,
};

export const statementShape = {
  id,
  number: anyInteger,
  month,
  person_id: id,
  person_name: anyText,
  ...balanceFigures,
  /** How much of the balance was paid between the month's end and the issue. The next statement lists it. */
  paid_since_cents: anyInteger,
  taxes: taxTotals,
};

export const statement = object({
  ...statementShape,
  issued_on: date,
  currency: anyText,
  coop_name: anyText,
  coop_details: anyText,
  payment_instructions: anyText,
  entries: array(entry),
});
export type Statement = Infer<typeof statement>;

export const balance = object({
  /** These four count from the last statement on. */
  ...balanceFigures,
  /** What statements have asked for and is still unpaid. */
  due_cents: anyInteger,
  payment_instructions: anyText,
  /** Those that are on no statement yet, newest first. */
  entries: array(entry),
  statements: array(object({ id, number: anyInteger, month, balance_cents: anyInteger })),
});
export type Balance = Infer<typeof balance>;

/** A whole HTML document, with no script and nothing to fetch. */
export const printable = object({ html: anyText });

export const billingEndpoints = defineEndpoints({
  getBalance: {
    method: 'GET',
    path: '/balance',
    access: 'profile',
    summary: 'What the caller owes, what is new since their last statement, and their statements',
    answer: balance,
  },
  getStatement: {
    method: 'GET',
    path: '/statements/:id',
    access: 'profile',
    summary: 'One of the caller’s statements',
    answer: statement,
  },
  printStatement: {
    method: 'GET',
    path: '/statements/:id/print',
    access: 'profile',
    summary: 'The same as a page to print',
    answer: printable,
  },
});
