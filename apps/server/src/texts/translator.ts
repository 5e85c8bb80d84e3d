import { LANGUAGES, type Language } from '@food-basket/rules';
import i18next, { type ResourceLanguage, type TFunction } from 'i18next';
import { LRUCache } from 'lru-cache';
import { checkCatalogs } from './check-catalogs.ts';

export const LOCALES: Record<Language, string> = { en: 'en-GB', es: 'es', fr: 'fr', de: 'de' };

const MONTH: Intl.DateTimeFormatOptions = { month: 'long', year: 'numeric', timeZone: 'UTC' };
const WEEKDAY: Intl.DateTimeFormatOptions = { weekday: 'long', timeZone: 'UTC' };
const DAY: Intl.DateTimeFormatOptions = {
  weekday: 'long',
  day: 'numeric',
  month: 'long',
  timeZone: 'UTC',
};

const moneyFormats = new LRUCache<string, Intl.NumberFormat>({
  max: 20,
  memoMethod(key) {
    const [locale, currency] = key.split(' ');
    return new Intl.NumberFormat(locale, { style: 'currency', currency });
  },
});

/**
 * Gives each language's `t` for a set of catalogs. Besides i18next's own formats (`list`), texts can
 * use `{{date, day}}` for a plain date, `{{dates, days}}` for several, `{{date, weekday}}`,
 * `{{month, month}}`, and `{{cents, money}}`, which needs `currency` among the options.
 */
export function createTranslator(
  catalogs: Record<Language, ResourceLanguage>,
): (language: Language) => TFunction {
  checkCatalogs(catalogs);
  const i18n = i18next.createInstance();
  void i18n.init({
    resources: Object.fromEntries(
      LANGUAGES.map((language) => [language, { translation: catalogs[language] }]),
    ),
    initAsync: false,
    // These texts are plain; whatever puts them in HTML escapes them whole.
    interpolation: { escapeValue: false },
  });
  for (const [name, options] of Object.entries({ day: DAY, weekday: WEEKDAY, month: MONTH })) {
    i18n.services.formatter?.addCached(name, (language) => {
      const format = new Intl.DateTimeFormat(LOCALES[language as Language], options);
      return (date: string) => format.format(new Date(date));
    });
  }
  i18n.services.formatter?.addCached('days', (language) => {
    const format = new Intl.DateTimeFormat(LOCALES[language as Language], DAY);
    const list = new Intl.ListFormat(LOCALES[language as Language]);
    return (dates: string[]) => list.format(dates.map((date) => format.format(new Date(date))));
  });
  i18n.services.formatter?.add('money', (cents: number, language, { currency }) =>
    moneyFormats.memo(`${LOCALES[language as Language]} ${currency}`).format(cents / 100),
  );
  return (language) => i18n.getFixedT(language);
}
