import Joi from 'joi';
import { coop } from '../app/accounts.ts';
import { defineEndpoints } from '../endpoint.ts';
import { name } from '../fields.ts';
import { object, partial, typed } from '../schema.ts';

const timeZone = typed<string>(
  Joi.string()
    .max(64)
    .custom((value: string) => {
      // Throws for a zone that does not exist.
      new Intl.DateTimeFormat('en', { timeZone: value });
      return value;
    })
    .messages({ 'any.custom': '{{#label}} must be a time zone such as Europe/Madrid' }),
);

const currency = typed<string>(
  Joi.string()
    .uppercase()
    .pattern(/^[A-Z]{3}$/)
    .messages({ 'string.pattern.base': '{{#label}} must be a currency code such as EUR' }),
);

export const staffSettingsEndpoints = defineEndpoints({
  updateSettings: {
    method: 'PATCH',
    path: '/staff/settings',
    access: 'staff',
    summary: 'Change the co-op’s settings',
    body: object(partial({ name, time_zone: timeZone, currency })),
    answer: coop,
  },
});
