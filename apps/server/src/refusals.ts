import { Refusal } from '@food-basket/api';

/** Someone else's record is refused in the same words as one that does not exist. */
export function found<T>(record: T | undefined, what: string): T {
  if (record === undefined) throw new Refusal('not_found', `There is no such ${what}`);
  return record;
}

/** A refusal that a form can show beside the field. */
export function wrongField(
  field: string,
  message: string,
  code: 'invalid' | 'conflict' | 'forbidden' = 'invalid',
): Refusal {
  return new Refusal(code, message, { fields: { [field]: message } });
}
