import Joi from 'joi';
import { pricesByProduct } from './fields.ts';
import {
  anyText,
  array,
  type FieldErrors,
  type Infer,
  id,
  object,
  oneOf,
  optional,
  typed,
} from './schema.ts';

export const REFUSAL_STATUS = {
  invalid: 400,
  wrong_credentials: 401,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  out_of_stock: 409,
  price_changed: 409,
  not_editable: 409,
  not_cancellable: 409,
  not_saved: 409,
  not_placed: 409,
  no_pickup_point: 409,
  /** Orders for that pickup date have closed, or the pickup point is shut on it. */
  date_closed: 409,
  basket_exists: 409,
  idempotency_conflict: 409,
  /** It clashes with what is stored: a name that is taken, or someone else's newer edit. */
  conflict: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

export const refusalBody = object({
  error: oneOf(Object.keys(REFUSAL_STATUS) as RefusalCode[]),
  message: anyText,
  product_ids: optional(array(id)),
  /** With `price_changed`, the new prices. */
  prices: optional(pricesByProduct),
  /** A message for each wrong field, by its path. */
  fields: optional(typed<FieldErrors>(Joi.object().unknown())),
});

export type RefusalBody = Infer<typeof refusalBody>;
export type RefusalDetails = Omit<RefusalBody, 'error' | 'message'>;

/** A "no" with its reason. The server throws it to refuse, and the client throws it on hearing one. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly details: RefusalDetails;

  constructor(code: RefusalCode, message: string, details: RefusalDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }

  get status(): number {
    return REFUSAL_STATUS[this.code];
  }

  get body(): RefusalBody {
    return { error: this.code, message: this.message, ...this.details };
  }
}
