import { beforeAll, describe, expect, test } from 'vitest';
import { refusal } from '../kit/index.ts';
import { addPlan } from '../kit/plans.ts';
import { sharedCoop } from '../trials/kit/routes.ts';
import { PRICE_LIST, plan, sample } from './kit.ts';

const coop = sharedCoop();

const added = async (file, options?) => (await plan(coop, file, options)).added;
const refused = async (file, options?) => (await refusal(plan(coop, file, options))).message;

/** A list of products with these cells in one column. */
const column = (header, cells) =>
  [`name\t${header}`, ...cells.map((cell, index) => `Product ${index}\t${cell}`)].join('\n');

// LibreOffice saved the workbooks. Each has a cover sheet, a title, a currency format and a formula.
test.each([
  'plain.csv',
  'windows-semicolons.csv',
  'titled.csv',
  'utf-16.tsv',
  'workbook.xlsx',
  'workbook.ods',
  'workbook.xls',
])('%s gives the same price list', async (name) => {
  const { added, categories } = await plan(coop, sample(name));
  const rows = added.map(({ name, category_id, unit, price_cents, stock }) => [
    name,
    categories.find(({ id }) => id === category_id).name,
    unit,
    price_cents,
    stock,
  ]);
  expect(rows.sort()).toEqual(PRICE_LIST);
});

test.each(['xlsx', 'ods', 'xls'])(
  'in %s, a padded code and a percentage are read as they show',
  async (type) => {
    expect((await added(sample(`workbook.${type}`))).slice(2)).toMatchObject([
      { code: '0000000043', tax_rate: 550 },
      { code: '0000001044', tax_rate: 2100 },
    ]);
  },
);

test.each([
  ['bars', 'name|price\nLeek|2,4\nKale|3'],
  ['old Mac line ends', 'name,price\rLeek,2.4\rKale,3\r'],
  ['Excel’s sep line', 'sep=;\nname;price\nLeek;2,4\nKale;3'],
  ['a separator after each row', 'name,price\nLeek,2.4,\nKale,3,'],
  ['spaces around quotation marks', 'name, price\n "Leek" , "2,40"\nKale , 3'],
  ['French headers', 'Produit;Prix en €\nLeek;2,4\nKale;3'],
  ['a header on each page', 'name;price\nLeek;2,4\n\nNAME;PRICE\nKale;3'],
  ['invisible characters', 'na\u200bme;price\nLe\u00adek\u00a0;\u200e2,4\nKale;3'],
  ['65,000 empty rows at its end', `name;price\nLeek;2,4\nKale;3${'\r\n;'.repeat(65_000)}`],
  ['a total', 'name;price\nLeek;2,4\nKale;3\nTotal;5,40'],
])('a list with %s is read as a clean one', async (_, file) => {
  expect(await added(file)).toMatchObject([
    { name: 'Leek', price_cents: 240 },
    { name: 'Kale', price_cents: 300 },
  ]);
});

test('headings and footnotes are left out, and named', async () => {
  const { added, preview } = await plan(coop, 'name;unit;price\nFruit;;\nFig;kg;4\n\nCall first');
  expect(added).toMatchObject([{ name: 'Fig' }]);
  expect(preview.notes).toContain(
    'Headings and totals are left out: “Fruit” (row 2), “Call first” (row 5).',
  );
});

test('a list with no header keeps its first row', async () => {
  const file = 'Leek;2,40\nKale;3,00';
  expect(await refused(file)).toContain('The columns are “Column A”, “Column B”.');
  expect(await added(file, { 'map.name': 'A', 'map.price': 'Column B' })).toMatchObject([
    { name: 'Leek', price_cents: 240 },
    { name: 'Kale', price_cents: 300 },
  ]);
});

test('a dash stands for no value, and so is nobody’s code', async () => {
  expect(await added('name;price;code;unit\nLeek;2;-;n/a\nKale;3;-;–')).toMatchObject([
    { name: 'Leek', code: null, unit: '' },
    { name: 'Kale', code: null, unit: '' },
  ]);
});

test('what the import has to assume, it says', async () => {
  const notesOf = async (file) => (await plan(coop, file)).preview.notes.join(' ');
  expect(await notesOf('name;price;trade\nLeek;2;x\nKale;3;')).toContain('means yes: row 3.');
  expect(await notesOf('name;price\nLeek;£2')).toContain('“£” are taken as EUR');
  expect(await notesOf(sample('windows-semicolons.csv'))).toContain('Western European');
  expect(await notesOf('name;price;Colour\nLeek;2;green')).toContain('left out: “Colour”.');
});

test.each([
  [['2,4', '2.4', '2,40 €', 'EUR 2.40', '2€40', '+2.40'], Array(6).fill(240)],
  [
    ['3,-', '.5', '0', '1 180,50', "1'180.50", '19.99'],
    [300, 50, 0, 118_050, 118_050, 1999],
  ],
  [
    ['1.250', '2,40'],
    [125_000, 240],
  ],
  [
    ['1.250', '2.40'],
    [125, 240],
  ],
  [
    ['1,250', '2.40'],
    [125_000, 240],
  ],
])('the prices %j are %j cents', async (cells, cents) => {
  expect((await added(column('price', cells))).map((each) => each.price_cents)).toEqual(cents);
});

test('the prices settle whether a count has thousands or decimals', async () => {
  const list = (price, stock) => `name;price;stock\nLeek;${price};${stock}`;
  expect(await added(list('2,40 €', '1.200'))).toMatchObject([{ stock: 1200 }]);
  expect(await added(list('2.40', '1,200'))).toMatchObject([{ stock: 1200 }]);
  expect(await added(list('2,40', '12,000'))).toMatchObject([{ stock: 12 }]);
  expect(await refused(list('2.40', '1.200'))).toContain('is not a whole number');
  expect(await refused(list('2', '1.200'))).toContain('could be read in two ways');
});

test.each([
  ['tax_rate', ['21', '5,5 %', '0', '0.5%'], [2100, 550, 0, 50]],
  ['stock', ['12', '12,00', '1 200'], [12, 12, 1200]],
  ['active', ['YES', 'x', 'Sí', 'No.', 'FALSE', '0'], [true, true, true, false, false, false]],
  ['allergens', ['Milk, egg', 'none'], ['["eggs","milk"]', '[]']],
  ['code', ['0041', "'-7"], ['0041', '-7']],
])('%s reads %j as %j', async (field, cells, values) => {
  const products = await added(column(field, cells), { 'set.price': '1' });
  expect(products.map((product) => product[field])).toEqual(values);
});

test.each([
  ['price', ['1.250'], 'could be read in two ways, as 1.25 or as 1250'],
  ['price', ['1.250', '2.40', '2,40'], 'could be read in two ways'],
  ['price', ['0.125'], 'has more than two decimals'],
  ['price', ['2,40 €/kg'], 'is not a number'],
  ['price', ['50¢'], 'is not a number'],
  ['price', ['#REF!'], 'is a spreadsheet’s error'],
  ['stock', ['2,5'], 'is not a whole number'],
  ['stock', ['99999999999'], 'is above 1000000000'],
  ['tax_rate', ['0.07'], 'could be read in two ways, as 7% or as 0.07%'],
  ['active', ['maybe'], 'must be yes or no'],
  ['allergens', ['milk, pollen'], 'must be none, or some of'],
  ['code', ['4,00638E+12'], 'was shortened by a spreadsheet'],
  ['category', ['“'], 'is a ditto mark'],
])('%s %j is refused with its cell: %s', async (field, cells, cause) => {
  expect(await refused(column(field, cells))).toContain(
    `Row 2: ${field} (cell B2): “${cells[0]}” ${cause}`,
  );
});

test.each([
  ['name,price\nLeek,2,40\nKale,3', 'Row 2: It has 3 cells, and the header has 2.'],
  ['name,price,stock\nLeek,2,40,\nKale,3,10,', 'Row 2: It has 4 cells, and the header has 3.'],
  ['name,price\nLeek,2\n"Kale,3\nFig,4', 'Row 3 opens a quotation mark'],
  ['name\tunit\tprice\nLeek\tkg\t2\nKale\t"\t3\nFig\t"\t4', 'Row 3 opens a quotation mark'],
  ['name;price;price\nLeek;2;3', '“price (B)”, “price (C)” could each be price'],
  ['name;Price (net)\nLeek;2', 'no column is matched to price'],
  ['name;price\nLeek;', 'Row 2: A new product needs a price.'],
  ['%PDF-1.4\n', 'It must be CSV, TSV, XLSX, ODS or XLS'],
  ['', 'The file is empty'],
])('%j is refused: %s', async (file, cause) => {
  expect(await refused(file)).toContain(cause);
});

describe('people', () => {
  const PEOPLE = { kind: 'people', 'set.plan': 'Small' };
  beforeAll(() => addPlan(coop));
  const starting = (dates) =>
    ['email;name;start', ...dates.map((date, index) => `p${index}@example.org;P;${date}`)].join(
      '\n',
    );

  test.each([
    [['2026-11-05', '5.11.26', '5 Nov 2026', 'Thu, November 5th, 2026', '5 de noviembre de 2026']],
    [['05/11/2026', '22/10/2026']],
    [['11/5/26', '10/22/26']],
  ])('the first of %j is 5 November', async (dates) => {
    const starts = (await added(starting(dates), PEOPLE)).map((person) => person.start_date);
    expect(starts).toEqual(
      dates.map((date) => (date.includes('22') ? '2026-10-22' : '2026-11-05')),
    );
  });

  test.each([
    ['05/11/2026', 'could be read in two ways, as 2026-11-05 or as 2026-05-11'],
    ['31.11.2026', 'is not a date'],
    ['1.11.98', 'is not a date from 2000 on'],
    ['46317', 'is not a date'],
  ])('the date %s %s', async (date, cause) => {
    expect(await refused(starting([date]), PEOPLE)).toContain(`(cell C2): “${date}” ${cause}`);
  });

  test.each([
    ['First name;Surname', 'Ana;Example', 'Ana Example'],
    ['Name;First name', 'Ana Example;Ana', 'Ana Example'],
    ['Nom;Prénom', 'Martinez;Martin', 'Martin Martinez'],
    ['Nom;Prénom', 'Martin;Martin', 'Martin Martin'],
  ])('%s with %s is %s', async (headers, cells, name) => {
    expect(await added(`E-mail;${headers}\nAna <ANA@example.org>;${cells}`, PEOPLE)).toMatchObject([
      { email: 'ana@example.org', name },
    ]);
  });

  test.each(['xlsx', 'ods', 'xls'])(
    'in %s, a date, a padded number and a merged cell are read as they show',
    async (type) => {
      const { added, pickupPoints, preview } = await plan(coop, sample(`workbook.${type}`), PEOPLE);
      const [{ id: pickup_point_id }] = pickupPoints;
      expect(preview.sheet).toBe('Members');
      expect(added).toMatchObject([
        { name: 'Inés Example', phone: '0600000001', start_date: '2026-11-05', pickup_point_id },
        {
          name: 'Jörg Example',
          phone: '+34 600 000 002',
          start_date: '2026-10-01',
          pickup_point_id,
        },
      ]);
    },
  );
});
