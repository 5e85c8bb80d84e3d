import { LANGUAGES, type Language } from '@food-basket/rules';
import { useTranslation } from 'react-i18next';
import { i18n } from './index';

type Texts = Record<string, string>;
type WithoutPlural<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;
export type Translate<English extends Texts> = (
  key: WithoutPlural<keyof English>,
  values?: Record<string, string | number>,
) => string;

/**
 * Registers a feature's texts. The English ones give the keys, so a translation that lacks one
 * fails the type check. Components call `useTexts()`; `t` is for everything else.
 */
export function defineCatalog<English extends Texts>(
  name: string,
  catalog: { en: English } & Record<
    Exclude<Language, 'en'>,
    Record<keyof NoInfer<English>, string>
  >,
) {
  for (const language of LANGUAGES) i18n.addResourceBundle(language, name, catalog[language]);
  return {
    t: i18n.getFixedT(null, name) as unknown as Translate<English>,
    useTexts: () => useTranslation(name).t as unknown as Translate<English>,
  };
}
