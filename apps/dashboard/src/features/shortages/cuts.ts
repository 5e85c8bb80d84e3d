import type { Claim, Cut } from '@food-basket/api/staff';
import { spreadShortage } from '@food-basket/rules';

/** A claim as the form has it: with what it is to go without. */
export type Row = Claim & Required<Cut>;

export const SHARINGS = {
  alike: { label: 'Everyone alike', groups: [['basket', 'order']] },
  baskets: { label: 'Baskets first', groups: [['basket'], ['order']] },
  orders: { label: 'Trade orders first', groups: [['order'], ['basket']] },
};
export type Sharing = keyof typeof SHARINGS;

export const totalOf = (claims: readonly Claim[], figure: 'qty' | 'missing_qty') =>
  claims.reduce((sum, claim) => sum + claim[figure], 0);

export const substituteIn = (claims: readonly Claim[]) =>
  claims.find((claim) => claim.substitute_id)?.substitute_id ?? null;

export function toRows(claims: readonly Claim[]): Row[] {
  const isReplaced = substituteIn(claims) !== null;
  return claims.map((claim) => ({
    ...claim,
    without_substitute: isReplaced && claim.missing_qty > 0 && !claim.substitute_id,
  }));
}

export function share(rows: readonly Row[], missing: number, sharing: Sharing): Row[] {
  // An id's end is random, so a tie does not always hit the start of the alphabet.
  const drawn = rows.toSorted((a, b) => (a.id.slice(-8) < b.id.slice(-8) ? -1 : 1));
  const cuts = spreadShortage(
    SHARINGS[sharing].groups.map((kinds) => drawn.filter(({ kind }) => kinds.includes(kind))),
    missing,
  );
  return rows.map((row) => ({ ...row, missing_qty: cuts.get(row.id) ?? 0 }));
}

/** The rows that would change. One whose other substitute nobody touched keeps it. */
export function changedRows(
  rows: readonly Row[],
  before: readonly Row[],
  substitute: string | null,
) {
  const isNewSubstitute = substitute !== substituteIn(before);
  return rows.filter((row, index) => {
    const { missing_qty, without_substitute } = before[index] ?? row;
    if (row.missing_qty !== missing_qty) return true;
    const isTouched = isNewSubstitute || row.without_substitute !== without_substitute;
    const wanted = row.without_substitute ? null : substitute;
    return missing_qty > 0 && isTouched && wanted !== row.substitute_id;
  });
}

/** Edits lie over the stored rows, so they survive when those are read again after a refusal. */
export function edited(stored: readonly Row[], edits: Record<string, Row>): Row[] {
  return stored.map((row) => {
    const edit = edits[row.id];
    if (!edit) return row;
    const { missing_qty, without_substitute } = edit;
    return { ...row, missing_qty: Math.min(missing_qty, row.qty), without_substitute };
  });
}
