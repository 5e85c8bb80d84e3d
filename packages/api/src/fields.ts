import {
  ALLERGENS,
  LANGUAGES,
  MAX_LINES,
  MAX_NOTE_LENGTH,
  MAX_PRICE_CENTS,
  MAX_UNITS,
  noteLength,
} from '@food-basket/rules';
import Joi from 'joi';
import {
  array,
  id,
  integer,
  nullable,
  oneOf,
  type Schema,
  storableText,
  text,
  textOrEmpty,
  typed,
} from './schema.ts';

// The co-op's own kinds of value, declared once for forms and for the server.

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_STOCK = 1_000_000_000;

export const name = text(200);
export const email = typed<string>(storableText.lowercase().max(254).email({ tlds: false }));
export const newPassword = typed<string>(Joi.string().min(MIN_PASSWORD_LENGTH).max(256));
export const role = oneOf(['member', 'trade']);
export const language = oneOf(LANGUAGES);
export const priceCents = integer(0, MAX_PRICE_CENTS);
export const quantity = integer(0, MAX_UNITS);
export const stockCount = integer(0, MAX_STOCK);

/** In hundredths of a percent: 2100 is 21%. Prices include it. */
export const taxRate = integer(0, 10_000);

/** 1 is Monday and 7 is Sunday. */
export const weekday = integer(1, 7);
export const weekdays = array(weekday, (list) => list.min(1).max(7).unique());

/** `24:00` is the end of the day. */
export const timeOfDay = typed<string>(
  Joi.string().pattern(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'HH:mm'),
);

export const allergens = array(oneOf(ALLERGENS), (list) => list.max(ALLERGENS.length).unique());

/** A bundled picture's name, or `photo:<id>` for an upload. */
export const picture = nullable(text(100));

export const note = nullable(
  typed<string>(
    storableText
      .allow('')
      .custom((value: string, helpers) =>
        noteLength(value) > MAX_NOTE_LENGTH
          ? helpers.error('string.max', { limit: MAX_NOTE_LENGTH })
          : value,
      ),
  ),
);

export const pricesByProduct = typed<Record<string, number>>(
  Joi.object().pattern(id.optional(), priceCents).max(MAX_LINES),
);

export function productLines<T extends { product_id: string }>(line: Schema<T>): Schema<T[]> {
  return array(line, (list) => list.max(MAX_LINES).unique('product_id'));
}

export const phone = textOrEmpty(50);
