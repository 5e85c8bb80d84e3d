/** What staff record by hand, and which way each moves a balance. */
export const RECORDED_SIGNS = { payment: -1, credit: -1, refund: 1, fee: 1 } as const;
export const RECORDED_KINDS = ['payment', 'credit', 'refund', 'fee'] as const;
export const ENTRY_KINDS = ['basket', 'order', ...RECORDED_KINDS] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

/** A positive amount is owed to the co-op. */
interface Amount {
  kind: EntryKind;
  amount_cents: number;
}

/** Money that changed hands, as opposed to what was sold or credited. */
export function isPayment(kind: EntryKind): boolean {
  return kind === 'payment' || kind === 'refund';
}

/** Where a balance stands after some entries. It is `due` as far as a statement has asked for it. */
export function balanceAfter(opening_cents: number, entries: readonly Amount[]) {
  let [charges_cents, payments_cents, notYetAsked] = [0, 0, 0];
  for (const { kind, amount_cents } of entries) {
    if (isPayment(kind)) payments_cents -= amount_cents;
    else {
      charges_cents += amount_cents;
      notYetAsked += Math.max(amount_cents, 0);
    }
  }
  const balance_cents = opening_cents + charges_cents - payments_cents;
  const due_cents = Math.max(balance_cents - notYetAsked, 0);
  return { opening_cents, charges_cents, payments_cents, balance_cents, due_cents };
}

type StatementFigure = 'opening' | 'charges' | 'payments' | 'balance' | 'paid_since';

/** How a statement ends, on paper, in an e-mail and in the app. */
export function statementSums(statement: Record<`${StatementFigure}_cents`, number>) {
  const { paid_since_cents } = statement;
  const left = statement.balance_cents - paid_since_cents;
  return {
    steps: [
      { word: 'opening', cents: statement.opening_cents },
      { word: 'charges', cents: statement.charges_cents },
      { word: 'payments', cents: 0 - statement.payments_cents },
      ...(paid_since_cents > 0 ? [{ word: 'paidSince', cents: -paid_since_cents } as const] : []),
    ],
    total: { word: left < 0 ? 'inCredit' : 'toPay', cents: Math.abs(left) },
    isToPay: left > 0,
  } as const;
}
