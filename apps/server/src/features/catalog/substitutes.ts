import type { Allergen } from '@food-basket/rules';

/** For a query on lines that joins `product as substitute`. */
export const SUBSTITUTE_COLUMNS = [
  'substitute_id',
  'substitute_price_cents',
  'substitute.name as substitute_name',
  'substitute.unit as substitute_unit',
  'substitute.allergens as substitute_allergens',
] as const;

interface SubstituteColumns {
  substitute_id: string | null;
  substitute_price_cents: number | null;
  substitute_name: string | null;
  substitute_unit: string | null;
  substitute_allergens: string | null;
}

/** A line as the API gives it: with its substitute only while that replaces something. */
export function withSubstitute<Row extends SubstituteColumns>(row: Row, missing: number) {
  const {
    substitute_id,
    substitute_price_cents,
    substitute_name,
    substitute_unit,
    substitute_allergens,
    ...line
  } = row;
  return {
    ...line,
    ...(substitute_id !== null &&
      missing > 0 && {
        substitute_id,
        substitute_price_cents,
        substitute_name: substitute_name ?? '',
        substitute_unit: substitute_unit ?? '',
        substitute_allergens: JSON.parse(substitute_allergens ?? '[]') as Allergen[],
      }),
  };
}
