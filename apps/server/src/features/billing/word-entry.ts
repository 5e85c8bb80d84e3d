import type { Entry } from '@food-basket/api';
import { type ChargeLine, type Language, linesTotal } from '@food-basket/rules';
import type { Selectable } from 'kysely';
import type { Tables } from '../../db/tables/index.ts';
import { STATEMENT_WORDS } from './texts.ts';

export function wordEntry(entry: Selectable<Tables['entry']>, language: Language): Entry {
  const words = STATEMENT_WORDS[language];
  const { id, kind, date, note, is_correction, amount_cents } = entry;
  const nameOf = (line: ChargeLine) =>
    line.kind === 'product' ? (line.name ?? '') : words[line.kind === 'other' ? kind : line.kind];
  return {
    id,
    kind,
    date,
    note,
    is_correction,
    amount_cents,
    title: is_correction ? `${words.correction} · ${words[kind]}` : words[kind],
    lines: (JSON.parse(entry.lines) as ChargeLine[]).map((line) => ({
      name: nameOf(line),
      is_free: line.kind === 'free_basket',
      qty: line.qty,
      unit_price_cents: line.unit_price_cents,
      tax_rate: line.tax_rate,
      amount_cents: linesTotal([line]),
    })),
  };
}
