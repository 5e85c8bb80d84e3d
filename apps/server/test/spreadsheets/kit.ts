import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { write } from '../../src/context.ts';
import { planImport } from '../../src/features/spreadsheets/plan-import.ts';
import { applyImport, refusalOf } from '../../src/features/spreadsheets/run-import.ts';

export const samplePath = (name) => join(import.meta.dirname, 'files', name);
export const sample = (name) => readFileSync(samplePath(name));

/** What every price list in `files/` holds: name, category, unit, cents and stock. */
export const PRICE_LIST = [
  ['Chard', 'Greens', 'bunch', 180, 25],
  ['Gruyère', 'Cheese', '250 g', 600, 0],
  ['Jalapeño', 'Peppers', '100 g', 240, 8],
  ['Lamb, whole', 'Meat', 'piece', 118_050, 3],
];

export const exported = (coop, kind = 'products') =>
  coop.staff.call('getExport', { query: { kind } });

export async function priceListOf(coop) {
  return (await exported(coop)).rows.map((row) => row.slice(0, 5));
}

const request = (file, options) => ({
  query: { kind: 'products', ...options },
  body: Buffer.from(file),
});

export const preview = (coop, file, options?) =>
  coop.staff.call('previewImport', request(file, options));

export const apply = (coop, file, options?) =>
  coop.staff.call('applyImport', request(file, options));

/** The changes that a file would make, or its refusal. It spares a test the start of a worker. */
export async function plan(coop, file, options?) {
  const { query, body } = request(file, options);
  const planned = await planImport(coop.services, { file: body, options: query }, () => {});
  if (!planned.changes) throw refusalOf(planned.preview);
  return { ...planned.changes, preview: planned.preview };
}

export function store({ services }, { preview, ...changes }, report = (_progress) => {}) {
  return applyImport(
    services,
    { preview, changes },
    { write: (work) => write(services, work), report },
  );
}
