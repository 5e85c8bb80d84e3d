import type { EntryKind } from '@food-basket/rules';

export interface BillingTables {
  /** With the co-op's details as they were, so that its statements never change. */
  closed_month: {
    month: string;
    issued_on: string;
    statements: number;
    charges_cents: number;
    payments_cents: number;
    currency: string;
    coop_name: string;
    coop_details: string;
    payment_instructions: string;
  };
  statement: {
    id: string;
    number: number;
    month: string;
    person_id: string;
    person_name: string;
    opening_cents: number;
    charges_cents: number;
    payments_cents: number;
    balance_cents: number;
    paid_since_cents: number;
    /** JSON. */
    taxes: string;
  };
  /** A person's balance is the sum of their entries. */
  entry: {
    id: string;
    person_id: string;
    kind: EntryKind;
    /** The basket or the order that it charges, or the entry that it reverses. */
    subject_id: string | null;
    is_correction: boolean;
    date: string;
    amount_cents: number;
    /** JSON: charge lines, with their tax rates. Payments have none. */
    lines: string;
    note: string;
    /** The month whose statement it is on. From then on it never changes. */
    month: string | null;
  };
}
