import type { Entry } from '@food-basket/api';
import { type Language, statementSums } from '@food-basket/rules';
import escapeHtml from 'escape-html';
import { LRUCache } from 'lru-cache';
import { LOCALES } from '../../texts/translator.ts';
import { STATEMENT_STYLE } from './statement-style.ts';
import type { WordedStatement } from './statements.ts';
import { STATEMENT_WORDS } from './texts.ts';

type Formats = ReturnType<typeof createFormats>;

function createFormats(language: Language, currency: string) {
  const locale = LOCALES[language];
  const money = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    signDisplay: 'negative',
  });
  const percent = new Intl.NumberFormat(locale, { style: 'percent', maximumFractionDigits: 2 });
  const dates = (options: Intl.DateTimeFormatOptions) => {
    const format = new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    return (date: string) => format.format(new Date(date));
  };
  return {
    words: STATEMENT_WORDS[language],
    money: (cents: number) => money.format(cents / 100),
    rate: (hundredths: number) => percent.format(hundredths / 10_000),
    date: dates({ dateStyle: 'medium' }),
    month: dates({ month: 'long', year: 'numeric' }),
  };
}

/** Every text on the page passes through here, so what people typed stays text. */
const tag = (name: string, text: string | number) =>
  `<${name}>${escapeHtml(String(text))}</${name}>`;
const row = (cell: 'td' | 'th', texts: (string | number)[]) =>
  `<tr>${texts.map((text) => tag(cell, text)).join('')}</tr>`;

function entryRows(
  { date, title, note, lines, amount_cents }: Entry,
  { words, money, rate, ...formats }: Formats,
) {
  const head = [formats.date(date), note ? `${title} · ${note}` : title];
  const figures = (line: Entry['lines'][number]) => [
    line.qty,
    line.is_free ? words.free : money(line.unit_price_cents),
    rate(line.tax_rate),
  ];
  const [only] = lines;
  if (lines.length === 1 && only?.name === title)
    return row('td', [...head, ...figures(only), money(amount_cents)]);
  return [
    row('td', [...head, '', '', '', money(amount_cents)]),
    ...lines.map((line) => row('td', ['', line.name, ...figures(line), money(line.amount_cents)])),
  ].join('');
}

function sheet({ statement, language }: WordedStatement, formats: Formats) {
  const { words, money, rate } = formats;
  const { taxes, payment_instructions } = statement;
  const { steps, total } = statementSums(statement);
  const taxRows = taxes.map(({ tax_rate, gross_cents, tax_cents }) =>
    row('td', [
      rate(tax_rate),
      money(gross_cents - tax_cents),
      money(tax_cents),
      money(gross_cents),
    ]),
  );
  return `<article lang="${language}">
<header>
<div>${tag('h1', statement.coop_name)}${tag('p', statement.coop_details)}</div>
<div>${tag('h2', `${words.statement} ${words.number} ${statement.number}`)}${tag('p', `${words.issued} ${formats.date(statement.issued_on)}`)}</div>
</header>
<div class="for">${tag('h2', statement.person_name)}${tag('h2', formats.month(statement.month))}</div>
<table class="entries">
<thead>${row('th', [words.date, words.item, words.qty, words.price, words.tax, words.amount])}</thead>
${statement.entries.map((entry) => `<tbody>${entryRows(entry, formats)}</tbody>`).join('')}
</table>
<div class="sums">
${taxes.length > 0 ? `<table>${tag('caption', words.taxIncluded)}${row('th', [words.rate, words.net, words.tax, words.gross])}${taxRows.join('')}</table>` : ''}
<table class="balance">
${[...steps, total].map(({ word, cents }) => row('td', [words[word], money(cents)])).join('')}
</table>
</div>
${payment_instructions && `<footer>${tag('h3', words.howToPay)}${tag('p', payment_instructions)}</footer>`}
</article>`;
}

const keptFormats = new LRUCache<string, Formats, WordedStatement>({
  max: 20,
  memoMethod: (_key, _stale, { context }) =>
    createFormats(context.language, context.statement.currency),
});

export function sheets(statements: readonly WordedStatement[]): string {
  const formatsOf = (context: WordedStatement) =>
    keptFormats.memo(context.language + context.statement.currency, { context });
  return statements.map((worded) => sheet(worded, formatsOf(worded))).join('');
}

export function pageStart([first]: readonly WordedStatement[]): string {
  const language = first?.language ?? 'en';
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
${tag('title', `${STATEMENT_WORDS[language].statement} ${first?.statement.month ?? ''}`)}
<style>${STATEMENT_STYLE}</style>
</head>
<body>`;
}

export const PAGE_END = '</body>\n</html>';

/** A document with each statement on a sheet of its own, for A4 and Letter alike. */
export function statementPage(statements: readonly WordedStatement[]): string {
  return pageStart(statements) + sheets(statements) + PAGE_END;
}
