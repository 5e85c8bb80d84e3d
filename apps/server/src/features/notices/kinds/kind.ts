import type { Language } from '@food-basket/rules';

/** Plural forms go beside `body` as `body_one`, and are chosen by a `count` parameter. */
type Texts = {
  title: string;
  body: string;
  title_one?: string;
  body_one?: string;
  /** Lines under the body. A `details` parameter lists them, each as its `text` and its values. */
  details?: Record<string, string>;
};

export interface NoticeKind<Params> {
  texts: Record<Language, Texts>;
  /** Never set; it carries the type. */
  params?: Params;
}

/** A kind of generated notice, in every language. Its texts may use the formats of `createTranslator`. */
export function noticeKind<Params extends object>(
  texts: Record<Language, Texts>,
): NoticeKind<Params> {
  return { texts };
}
