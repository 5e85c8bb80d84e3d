import type { Language } from '@food-basket/rules';
import { createTranslator } from '../../texts/translator.ts';
import { noticeKinds } from './kinds/index.ts';

const catalog = (language: Language) =>
  Object.fromEntries(
    Object.entries(noticeKinds).map(([kind, { texts }]) => [kind, texts[language]]),
  );

const translatorFor = createTranslator({
  en: catalog('en'),
  es: catalog('es'),
  fr: catalog('fr'),
  de: catalog('de'),
});

type StoredNotice = Record<'title' | 'body' | 'kind' | 'params', string | null>;

/** What staff wrote stays as written; a generated notice is put into its reader's language. */
export function wordNotice(
  { title, body, kind, params }: StoredNotice,
  language: Language,
  currency: string,
): { title: string; body: string } {
  if (!kind) return { title: title ?? '', body: body ?? '' };
  const t = translatorFor(language);
  const replace: { count?: number; details?: { text: string }[] } = JSON.parse(params ?? '{}');
  const options = { replace, count: replace.count, currency };
  const details = (replace.details ?? []).map((detail) =>
    t(`${kind}.details.${detail.text}`, { replace: detail, currency }),
  );
  return {
    title: t(`${kind}.title`, options),
    body: [t(`${kind}.body`, options), ...details].join('\n'),
  };
}
