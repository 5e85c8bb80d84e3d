import { LANGUAGES, type Language } from '@food-basket/rules';

/** Each text as its key followed by its placeholders, formats included. */
function shapeOf(texts: object, prefix = ''): string[] {
  return Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string'
      ? [prefix + key, ...new Set(text.match(/{{.+?}}/g)?.sort())].join(' ')
      : shapeOf(text, `${prefix}${key}.`),
  );
}

/** Throws unless every language has the English keys, with the same placeholders. */
export function checkCatalogs(catalogs: Record<Language, object>): void {
  const english = new Set(shapeOf(catalogs.en));
  for (const language of LANGUAGES) {
    const differences = [...english.symmetricDifference(new Set(shapeOf(catalogs[language])))];
    if (differences.length > 0)
      throw new Error(`The ${language} texts differ from the English: ${differences.join(' | ')}`);
  }
}
