import { allergens } from '../fields.ts';
import { anyInteger, anyText, id, nullable, optional } from '../schema.ts';

/** Present on a line whose missing units are replaced, one for one, by another product. */
export const substituteShape = {
  substitute_id: optional(id),
  substitute_name: optional(anyText),
  substitute_unit: optional(anyText),
  substitute_allergens: optional(allergens),
  /** Never above the line's own price. Null where only default units are replaced. */
  substitute_price_cents: optional(nullable(anyInteger)),
};
