export const LANGUAGES = ['en', 'es', 'fr', 'de'] as const;

export type Language = (typeof LANGUAGES)[number];

/** The first of someone's preferred locales (`de-AT`, `fr`) that we speak, or English. */
export function pickLanguage(locales: readonly string[]): Language {
  for (const locale of locales) {
    const base = locale.toLowerCase().split('-')[0];
    const language = LANGUAGES.find((known) => known === base);
    if (language) return language;
  }
  return 'en';
}
