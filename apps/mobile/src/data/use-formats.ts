import { useTranslation } from 'react-i18next';
import { localeOf } from '@/i18n';
import { createFormats, type Formats } from '@/i18n/formats';
import { storedState } from './stored';

/** The co-op's currency. Until it is known, sums show without a wrong sign. */
export const currency = storedState('currency', 'XXX');

const made = new Map<string, Formats>();

export function formatsFor(language: string, code = currency.get()) {
  const key = `${language} ${code}`;
  const formats = made.get(key) ?? createFormats(localeOf(language), code);
  made.set(key, formats);
  return formats;
}

/** Money and dates in the person's locale. Cheap enough to call in every row. */
export const useFormats = () => formatsFor(useTranslation().i18n.language, currency.useValue());
