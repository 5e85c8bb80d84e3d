import { isDate } from '@food-basket/rules';
import Joi from 'joi';

declare const valueType: unique symbol;

/** A joi schema that knows the type of its values, so that each shape is written once. */
export type Schema<T> = Joi.Schema & { readonly [valueType]: T };
export type Infer<S> = S extends { readonly [valueType]: infer T } ? T : undefined;

export type Shape = Record<string, Schema<unknown>>;
type OptionalKeys<S> = { [K in keyof S]: undefined extends Infer<S[K]> ? K : never }[keyof S];
type Flat<T> = { [K in keyof T]: T[K] };
export type ObjectOf<S> = Flat<
  { [K in Exclude<keyof S, OptionalKeys<S>>]: Infer<S[K]> } & {
    [K in OptionalKeys<S>]?: Infer<S[K]>;
  }
>;

export function typed<T>(schema: Joi.Schema): Schema<T> {
  return schema.required() as Schema<T>;
}

export function optional<T>(schema: Schema<T>): Schema<T | undefined> {
  return schema.optional() as Schema<T | undefined>;
}

export function nullable<T>(schema: Schema<T>): Schema<T | null> {
  return schema.allow(null) as Schema<T | null>;
}

export function object<S extends Shape>(
  shape: S,
  refine = (schema: Joi.ObjectSchema) => schema,
): Schema<ObjectOf<S>> {
  return typed(refine(Joi.object(shape)));
}

/** The same fields, each optional. */
export function partial<S extends Shape>(shape: S) {
  return Object.fromEntries(
    Object.entries(shape).map(([key, schema]) => [key, optional(schema)]),
  ) as {
    [K in keyof S]: Schema<Infer<S[K]> | undefined>;
  };
}

export function array<T>(
  item: Schema<T>,
  refine = (schema: Joi.ArraySchema) => schema,
): Schema<T[]> {
  // To joi, a required item means that the array must hold at least one.
  return typed(refine(Joi.array().items(item.optional())));
}

export function oneOf<const T extends string>(values: readonly T[]): Schema<T> {
  return typed(Joi.string().valid(...values));
}

export function integer(min: number, max: number): Schema<number> {
  return typed(Joi.number().strict().integer().min(min).max(max));
}

/** A query string has only text, so its switches are converted. */
export const queryFlag = typed<boolean>(Joi.boolean());

const LONE_SURROGATE = /[\uD800-\uDFFF]/u;

/** Trimmed text that both databases store as it is. */
export const storableText = Joi.string()
  .trim()
  .custom((value: string, helpers) =>
    value.includes('\0') || LONE_SURROGATE.test(value)
      ? helpers.message({ custom: '{{#label}} holds a character that cannot be stored' })
      : value,
  );

export function text(max: number): Schema<string> {
  return typed(storableText.max(max));
}

export function textOrEmpty(max: number): Schema<string> {
  return typed(storableText.max(max).allow(''));
}

export const flag = typed<boolean>(Joi.boolean().strict());

/** For answers, where no limit applies. */
export const anyText = typed<string>(Joi.string().allow(''));
export const anyInteger = typed<number>(Joi.number().strict().integer());

/** A body or an answer that is a file rather than JSON. */
export const bytes = typed<Uint8Array>(Joi.any());

export const id = typed<string>(Joi.string().pattern(/^[\w-]{1,64}$/, 'id'));

export const date = typed<string>(
  Joi.string()
    .custom((value: string, helpers) =>
      isDate(value)
        ? value
        : helpers.message({ custom: '{{#label}} must be a date such as 2027-03-25' }),
    )
    .description('A day in the co-op’s time zone, YYYY-MM-DD'),
);

export const wallTime = typed<string>(
  Joi.string()
    .custom((value: string, helpers) =>
      /^.{10}T(([01]\d|2[0-3]):[0-5]\d|24:00)$/.test(value) && isDate(value.slice(0, 10))
        ? value
        : helpers.message({ custom: '{{#label}} must be a date and a time' }),
    )
    .description('The co-op’s wall time, YYYY-MM-DDTHH:mm'),
);

const ZONED_TIME =
  /^.{10}T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

/** Arrives with any offset, and is kept in UTC so that instants sort as text. */
export const instant = typed<string>(
  Joi.string()
    .custom((value: string, helpers) =>
      ZONED_TIME.test(value) && isDate(value.slice(0, 10))
        ? new Date(value).toISOString()
        : helpers.message({
            custom: '{{#label}} must be a time with its zone, such as 2027-03-23T19:00:00Z',
          }),
    )
    .description('An ISO 8601 instant'),
);

export function listOf<T>(item: Schema<T>) {
  return object({ items: array(item), next_cursor: nullable(anyText) });
}

export interface List<T> {
  items: T[];
  next_cursor: string | null;
}

export const pageQuery = { cursor: optional(textOrEmpty(1000)) };
export const nothing = object({});

export type FieldErrors = Record<string, string>;

const CHECK_OPTIONS: Joi.ValidationOptions = { errors: { wrap: { label: false } } };

/** The cleaned value, or a message for each wrong field by its path (`lines.0.qty`). */
export function check<T>(
  schema: Schema<T>,
  input: unknown,
  { allErrors = true } = {},
): { value: T; fields?: undefined } | { fields: FieldErrors } {
  const { value, error } = schema.validate(input, { ...CHECK_OPTIONS, abortEarly: !allErrors });
  if (!error) return { value };
  return {
    fields: Object.fromEntries(error.details.map(({ path, message }) => [path.join('.'), message])),
  };
}
