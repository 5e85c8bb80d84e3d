import { CFB, read } from '@e965/xlsx';
import { check, Refusal } from '@food-basket/api';
import { allEndpoints, fieldsOf, IMPORT_KINDS, IMPORT_LIMITS } from '@food-basket/api/staff';
import { toCsv, toXlsx } from '@food-basket/sheets';
import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { bookFaults } from '../kit/contents.ts';
import { refusal, test } from '../kit/index.ts';
import { addPlan } from '../kit/plans.ts';
import { exported, plan, preview, sample, store } from '../spreadsheets/kit.ts';
import { damaged, ODD_TEXTS } from './kit/bad-values.ts';

const seed = Number(process.env.SEED ?? 1);
const numRuns = Number(process.env.RUNS ?? 6) * 10;

/** The same workbook, with one of the files inside it changed. */
function withPart(workbook, path, change) {
  const archive = CFB.read(workbook, { type: 'buffer' });
  const content = Buffer.from(change(CFB.find(archive, path).content));
  CFB.utils.cfb_add(archive, path, content);
  return CFB.write(archive, { fileType: 'zip', type: 'buffer', compression: true });
}

const CELLS = ['', 'Leek', 'Small', '2', '2,4', '1.250', 'yes', 'a@example.org', '2026-10-15'];
const oddList = (kind) =>
  fc
    .tuple(
      fc.shuffledSubarray(fieldsOf(kind).slice(1), { maxLength: 3 }),
      fc.array(
        fc.array(fc.oneof(fc.constantFrom(...CELLS), fc.constantFrom(...ODD_TEXTS)), {
          maxLength: 3,
        }),
        { maxLength: 2 },
      ),
    )
    .map(([headers, rows]) =>
      [
        [fieldsOf(kind)[0], ...headers],
        ...rows.map((cells, index) => [`p${index}@example.org`, ...cells]),
      ]
        .map((cells) => cells.join('\t'))
        .join('\n'),
    );

test(`a damaged or odd file is stored whole or refused with a reason (seed ${seed})`, async ({
  coop,
}) => {
  await addPlan(coop);
  await store(coop, await plan(coop, 'name,price\np0@example.org,1'));
  await coop.addMember({ email: 'p0@example.org' });
  const damagedPart = (name, path) => {
    const { content } = CFB.find(CFB.read(sample(name), { type: 'buffer' }), path);
    return damaged(content).map((part) => withPart(sample(name), path, () => part));
  };
  const files = [
    ...['titled.csv', 'utf-16.tsv', 'workbook.xlsx', 'workbook.ods'].map((name) => [
      'products',
      damaged(sample(name)),
    ]),
    ['products', damagedPart('workbook.xlsx', '/xl/worksheets/sheet2.xml')],
    ['people', damagedPart('workbook.ods', '/content.xml')],
    ...IMPORT_KINDS.map((kind) => [kind, oddList(kind)]),
  ];

  const outcomes = new Set();
  for (const [kind, arbitrary] of files) {
    for (const file of await fc.sample(arbitrary, { seed, numRuns })) {
      const changes = await plan(coop, file, { kind }).catch((error) => {
        if (!(error instanceof Refusal)) throw error;
        expect(error.status).toBeLessThan(500);
      });
      outcomes.add(`${kind} ${changes ? 'stored' : 'refused'}`);
      if (!changes) continue;
      expect(check(allEndpoints.previewImport.answer, changes.preview).fields).toBeUndefined();
      await store(coop, changes);
      expect((await plan(coop, file, { kind })).preview.rows, 'a second import').toEqual([]);
    }
  }
  expect(outcomes.size).toBe(4);
  expect(await bookFaults(coop.services.db.reader)).toEqual([]);
});

// Only the worker's time limit ends the reading of some of these, so they go through the endpoint.
test(`a damaged XLS file gets an answer (seed ${seed})`, { timeout: 600_000 }, async ({ coop }) => {
  const files = await fc.sample(damaged(sample('workbook.xls')), { seed, numRuns: numRuns / 20 });
  for (const body of files) {
    const request = { query: { kind: 'products' }, body };
    const answer = await coop.staff.call('previewImport', request).catch((error) => error);
    expect(answer.counts ? 200 : answer.status).toBeLessThan(500);
  }
});

test('past its limits a file is refused, with the limit named', async ({ coop }) => {
  const rows = (count) => `name,price\n${'Leek,2\n'.repeat(count)}`;
  const padded = withPart(sample('workbook.xlsx'), '/xl/styles.xml', () =>
    Buffer.alloc(IMPORT_LIMITS.unpackedBytes),
  );
  for (const [refused, limit] of [
    [() => plan(coop, rows(IMPORT_LIMITS.rows + 1)), '25,000 rows'],
    [() => plan(coop, `name,price${',more'.repeat(99)}\nLeek,2`), '100 columns'],
    [() => preview(coop, padded), '80 MB'],
  ]) {
    expect(await refusal(refused())).toMatchObject({
      status: 413,
      message: expect.stringContaining(limit),
    });
  }
});

const PIECES = [...'=+-@\'",;|\t\n\r 1aé🥕<&\x02', '=1+1', '_x0041_', '007', '1,5', 'TRUE', '#N/A'];
const typedText = fc
  .string({ unit: fc.constantFrom(...PIECES), minLength: 1, maxLength: 6 })
  .filter((text) => text.trim() !== '');

test(`whatever people type, no exported cell is a formula, and the export imports unchanged (seed ${seed})`, async ({
  coop,
}) => {
  const texts = [
    ...PIECES.filter((piece) => piece.trim()),
    ...(await fc.sample(typedText, { seed, numRuns })),
  ];
  for (const [index, text] of texts.entries()) {
    await coop.addProduct(text, { code: `${index}`, unit: text, description: text });
    await coop.addMember({ display_name: text, phone: text });
  }

  for (const kind of IMPORT_KINDS) {
    const sheet = await exported(coop, kind);
    const [csv, xlsx] = [toCsv(sheet), await toXlsx(sheet, kind)];
    // A spreadsheet splits on whichever separator its own settings name.
    for (const delimiter of ',;\t') {
      const options = {
        delimiter,
        record_delimiter: ['\r\n', '\n', '\r'],
        relax_quotes: true,
        relax_column_count: true,
        skip_records_with_error: true,
      };
      const cells = parse(csv, options).flat();
      expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
    }
    const cells = read(xlsx, { dense: true }).Sheets[kind]['!data'].flat();
    expect(cells).toContainEqual(expect.objectContaining({ t: 's', v: '=1+1' }));
    expect(cells.filter((cell) => cell.f)).toEqual([]);

    for (const file of [csv, xlsx]) {
      const { rows, counts } = (await plan(coop, file, { kind })).preview;
      expect([rows, counts.unchanged]).toEqual([[], texts.length]);
    }
  }
});
