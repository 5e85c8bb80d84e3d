import type { Context } from '../../../context.ts';
import { currencyOf } from '../cells/numbers.ts';
import type { ReadSheet } from '../importer.ts';
import { listed } from '../match-columns.ts';

/** A sign is only decoration to the import, which the person must hear when it is not the co-op's. */
export function currencyNotes(
  { settings: { currency } }: Context,
  { table, sources }: Omit<ReadSheet<never>, 'rows'>,
): string[] {
  const source = sources.get('price');
  if (!source || 'fixed' in source) return [];
  const own = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  })
    .format(0)
    .replace(/[\d.\s]/g, '');
  const signs = new Set(
    table.lines.flatMap(({ cells }) => currencyOf(cells[source.index] ?? '') ?? []),
  );
  const foreign = [...signs].filter(
    (sign) => ![own, currency].some((ours) => sign.toUpperCase().includes(ours.toUpperCase())),
  );
  return foreign.length > 0
    ? [
        `Prices marked ${listed(foreign)} are taken as ${currency}, the co-op’s currency, and not converted.`,
      ]
    : [];
}
