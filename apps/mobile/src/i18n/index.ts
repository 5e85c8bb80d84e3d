import { type Language, pickLanguage } from '@food-basket/rules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { announceLanguage } from '@/device/language';

const deviceLocales = () => getLocales().map((locale) => locale.languageTag);

export const i18n = createInstance();
i18n.use(initReactI18next).init({
  resources: {},
  lng: pickLanguage(deviceLocales()),
  fallbackLng: 'en',
  initAsync: false,
  // React escapes what it shows, and a product's name must never be read as a key.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

/** Speaks the chosen language, or the device's when there is no choice. */
export function speak(choice?: Language | null) {
  const language = choice ?? pickLanguage(deviceLocales());
  if (language !== i18n.language) i18n.changeLanguage(language);
  announceLanguage(language);
}

/** The device's variety of a language (`en-GB`, `de-AT`), which decides how dates and money look. */
export const localeOf = (language: string) =>
  deviceLocales().find((tag) => tag.split('-')[0] === language) ?? language;
