// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

/** Tells screen readers which language the app speaks. A phone's follow its own settings. */
export const announceLanguage = (_language: string) => {};
