import { plainLine, quoted, Unreadable } from '../cells/cell.ts';
import type { StoredProduct } from './stored.ts';

interface Identity {
  code?: string | null | undefined;
  name?: string | undefined;
  unit?: string | undefined;
}

// Accents count here: pâte is not pâté.
const fold = (text = '') => plainLine(text).toLowerCase();
const nameKey = ({ name, unit }: Identity) => `${fold(name)}\n${fold(unit).replace(/ |\.$/g, '')}`;

/** What two rows share when they stand for the same new product. */
export const identityKey = (row: Identity) => (row.code ? fold(row.code) : nameKey(row));

/** Narrows the candidates by each preference in turn, for as long as any is left. */
function preferring(
  candidates: StoredProduct[],
  ...preferences: ((product: StoredProduct) => boolean)[]
) {
  return preferences.reduce(
    (left, prefers) => (left.length > 1 && left.some(prefers) ? left.filter(prefers) : left),
    candidates,
  );
}

/** Finds the product that a row stands for: by its code, or else by its name and unit. */
export function productMatcher(products: StoredProduct[], rows: Identity[]) {
  const byCode = Map.groupBy(products, ({ code }) => fold(code ?? ''));
  const byName = Map.groupBy(products, ({ name }) => fold(name));
  const byNameAndUnit = Map.groupBy(products, nameKey);
  const spokenFor = new Set(rows.filter(({ code }) => !code).map(nameKey));

  function named(row: Identity) {
    const alike =
      byNameAndUnit.get(nameKey(row)) ??
      (row.unit === undefined ? byName.get(fold(row.name)) : undefined);
    return preferring(
      alike ?? [],
      ({ code }) => !code,
      ({ name }) => name === row.name,
      ({ unit }) => unit === row.unit,
    );
  }

  /** A new code goes to the product of that name that has none yet, unless another row means it. */
  function coded(row: Identity, code: string) {
    const known = byCode.get(fold(code));
    if (known) return preferring(known, (product) => product.code === code);
    const [product, ...others] = named(row);
    if (!product || product.code || others.length > 0 || spokenFor.has(nameKey(product))) return [];
    spokenFor.add(nameKey(product));
    return [product];
  }

  return (row: Identity): StoredProduct | Unreadable | undefined => {
    const [product, ...others] = row.code ? coded(row, row.code) : named(row);
    if (others.length === 0) return product;
    return new Unreadable(
      `${others.length + 1} products match ${quoted(row.code ?? row.name ?? '')}. Give its exact unit or code.`,
    );
  };
}
