import { isDate, LANGUAGES, searchKey } from '@food-basket/rules';
import { type Cell, textOf } from './cell.ts';
import { eitherSpelling, type Readings } from './spellings.ts';

const TIME = /[t ,]+\d{1,2}:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?( ?(z|utc|[+-]\d\d:?\d\d))?$/;
const FILLERS = ['st', 'nd', 'rd', 'th', 'er', 'of', 'de', 'del'];

/** For each of the app's languages, the twelve months or the seven weekdays. */
function namesOf(part: 'month' | 'weekday'): string[][] {
  return LANGUAGES.map((language) => {
    const { format } = new Intl.DateTimeFormat(language, { [part]: 'long', timeZone: 'UTC' });
    return Array.from({ length: 12 }, (_, index) =>
      searchKey(format(part === 'month' ? Date.UTC(2000, index) : Date.UTC(2000, 0, index))),
    );
  });
}

const MONTHS = namesOf('month');
const WEEKDAYS = namesOf('weekday').flat();

/** 1 to 12, if the word starts the name of just one month. */
function monthNamed(word: string): string | undefined {
  const months = new Set(
    MONTHS.flatMap((names) =>
      names.flatMap((name, index) => (name.startsWith(word) ? [index + 1] : [])),
    ),
  );
  return word.length >= 3 && months.size === 1 ? String([...months][0]) : undefined;
}

function dateFrom(year = '', month = '', day = '') {
  const century = year.length === 2 ? (year < '70' ? '20' : '19') : '';
  const date = `${century}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isDate(date) ? date : undefined;
}

/** With the day first, and with the month first. */
function readBothWays(cell: Cell): Readings<string> {
  const text = searchKey(textOf(cell).slice(0, 100))
    .replace(TIME, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const only = (date?: string): Readings<string> => [date, date];
  const [a, b, c, ...moreNumbers] = text.match(/\d+/g) ?? [];
  const words: string[] = (text.match(/\p{L}+/gu) ?? []).filter((word) => !FILLERS.includes(word));
  const month = words.length > 0 && c === undefined ? monthNamed(words.pop() ?? '') : undefined;
  const isWeekday = (word: string) => WEEKDAYS.some((name) => name.startsWith(word));
  if (moreNumbers.length > 0 || !words.every(isWeekday)) return only();

  if (month) return only(a?.length === 4 ? dateFrom(a, month, b) : dateFrom(b, month, a));
  if (a?.length === 4) return only(dateFrom(a, b, c));
  // Those who write dots put the day first.
  if (/\d\. ?\d/.test(text)) return only(dateFrom(c, b, a));
  return [dateFrom(c, b, a), dateFrom(c, a, b)];
}

export const date = eitherSpelling(readBothWays, 'is not a date from 2000 on, such as 2027-03-25');
