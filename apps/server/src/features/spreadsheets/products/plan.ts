import { yesOrNo } from '@food-basket/sheets';
import type { Context } from '../../../context.ts';
import { newId } from '../../../db/ids.ts';
import { quoted, Unreadable } from '../cells/cell.ts';
import type { ReadSheet } from '../importer.ts';
import { namedRecords } from '../named.ts';
import { type Outcomes, type Shown, someOf, textOr } from '../outcomes.ts';
import { currencyNotes } from './currency.ts';
import type { ProductValues } from './importer.ts';
import { identityKey, productMatcher } from './match.ts';
import { remarkFinder } from './remarks.ts';
import type { ProductChanges } from './store.ts';
import { readCatalog, type StoredProduct } from './stored.ts';

type Categories = ReturnType<typeof namedRecords>;

const UNSORTED = 'Other';
const SWITCHES = ['for_baskets', 'for_trade', 'active'] as const;

const BLANK: StoredProduct = {
  id: '',
  code: null,
  name: '',
  unit: '',
  price_cents: 0,
  tax_rate: 0,
  category_id: '',
  stock: 0,
  for_baskets: true,
  for_trade: true,
  active: true,
  description: '',
  origin: '',
  allergens: '[]',
};

/** What a row makes of a product. What the row leaves out stays. */
function merge(
  stored: StoredProduct,
  values: Partial<ProductValues>,
  categories: Categories,
): StoredProduct {
  const isNew = stored === BLANK;
  // A name that only served to find the product keeps its stored spelling.
  const spelled = isNew || (values.code && stored.code) ? values : {};
  const category = values.category ?? (isNew ? UNSORTED : undefined);
  const listed: string[] = JSON.parse(stored.allergens);
  const { allergens = listed } = values;
  const hasSameAllergens =
    allergens.length === listed.length && allergens.every((each) => listed.includes(each));
  // An untouched figure from an export is no count: it would bring back what was sold since.
  const isCount = isNew || values.stock !== values.stock_seen;
  return {
    id: stored.id || newId(),
    code: stored.code ?? values.code ?? null,
    name: textOr(spelled.name, stored.name),
    unit: textOr(spelled.unit, stored.unit),
    price_cents: values.price ?? stored.price_cents,
    tax_rate: values.tax_rate ?? stored.tax_rate,
    category_id: category ? categories.findOrAdd(category, stored.category_id) : stored.category_id,
    stock: (isCount ? values.stock : undefined) ?? stored.stock,
    for_baskets: values.for_baskets ?? stored.for_baskets,
    for_trade: values.for_trade ?? stored.for_trade,
    active: values.active ?? stored.active,
    description: textOr(values.description, stored.description),
    origin: textOr(values.origin, stored.origin),
    allergens: hasSameAllergens ? stored.allergens : JSON.stringify(allergens),
  };
}

function show(product: StoredProduct, categories: Categories): Shown {
  return {
    name: product.name,
    unit: product.unit,
    category: categories.nameOf(product.category_id),
    price: (product.price_cents / 100).toFixed(2),
    stock: String(product.stock),
    for_baskets: yesOrNo(product.for_baskets),
    for_trade: yesOrNo(product.for_trade),
    active: yesOrNo(product.active),
    code: product.code ?? '',
    description: product.description,
    origin: product.origin,
    allergens: JSON.parse(product.allergens).join(', '),
    tax_rate: `${product.tax_rate / 100}%`,
  };
}

export async function planProducts(
  context: Context,
  sheet: ReadSheet<ProductValues>,
  outcomes: Outcomes,
) {
  const catalog = await readCatalog(context);
  const categories = namedRecords(catalog.categories);
  const match = productMatcher(
    catalog.products,
    sheet.rows.map((row) => row.values),
  );
  const changes: ProductChanges = {
    kind: 'products',
    version: catalog.version,
    categories: [],
    added: [],
    changed: [],
    counts: [],
  };
  const remarkIn = remarkFinder(sheet);
  const remarks = [];
  const unticked = [];

  for (const { row, values, unread, faults } of sheet.rows) {
    const isNamed = Boolean(values.name ?? values.code);
    const found = isNamed ? match(values) : undefined;
    const stored = found instanceof Unreadable ? undefined : found;
    const label = values.name ?? stored?.name ?? values.code ?? '';
    const remark = remarkIn(row, values, Boolean(found));
    if (remark) {
      remarks.push(`${quoted(remark)} (row ${row})`);
      continue;
    }

    const lacking = (['name', 'price'] as const).filter(
      (field) => values[field] === undefined && !unread.includes(field),
    );
    if (found instanceof Unreadable) faults.push(found.reason);
    else if (isNamed) faults.push(...outcomes.repeats(stored?.id ?? identityKey(values), row));
    if (!found && lacking.length > 0) {
      const unmatched = lacking.find((field) => !sheet.sources.has(field));
      const cause = unmatched ? `, and no column is matched to ${unmatched}` : '';
      faults.push(`A new product needs a ${lacking.join(' and a ')}${cause}.`);
    }
    if (faults.length > 0) {
      outcomes.refuse(row, label, faults);
      continue;
    }

    const product = merge(stored ?? BLANK, values, categories);
    const { stock, ...fields } = product;
    const shown = show(product, categories);
    if (!stored) {
      outcomes.add(row, label, shown, [
        'unit',
        'category',
        'price',
        'stock',
        ...sheet.sources.keys(),
      ]);
      if (SWITCHES.some((field) => sheet.sources.has(field) && values[field] === undefined))
        unticked.push(row);
      changes.added.push(product);
    } else if (outcomes.compare(row, label, show(stored, categories), shown)) {
      if (stock !== stored.stock)
        changes.counts.push({ id: stored.id, seen: stored.stock, count: stock });
      if (
        Object.entries(fields).some(
          ([field, value]) => stored[field as keyof StoredProduct] !== value,
        )
      )
        changes.changed.push(fields);
    }
  }

  changes.categories = categories.added();
  const notes = currencyNotes(context, sheet);
  if (remarks.length > 0) notes.push(`Headings and totals are left out: ${someOf(remarks)}.`);
  if (unticked.length > 0)
    notes.push(`For a new product, an empty yes-or-no cell means yes: row ${someOf(unticked)}.`);
  if (changes.categories.length > 0)
    notes.push(`New categories: ${someOf(changes.categories.map(({ name }) => name))}.`);
  return { changes, notes };
}
