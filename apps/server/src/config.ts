import { resolve } from 'node:path';
import Joi from 'joi';

export interface Config {
  host: string;
  port: number;
  dataDir: string;
  /** Unset means SQLite in `dataDir`. */
  databaseUrl: string | undefined;
  publicUrl: string | undefined;
  smtpUrl: string | undefined;
  trustProxy: boolean | string;
  /** Requests a minute for each signed-in person. */
  rateLimit: number;
}

const environment = Joi.object({
  HOST: Joi.string().hostname().empty('').default('127.0.0.1'),
  PORT: Joi.number().port().empty('').default(4000),
  DATA_DIR: Joi.string().empty('').default('./data'),
  DATABASE_URL: Joi.string()
    .pattern(/^postgres(ql)?:\/\//)
    .empty('')
    .messages({ 'string.pattern.base': 'DATABASE_URL must start with postgres://' }),
  PUBLIC_URL: Joi.string()
    .uri({ scheme: ['http', 'https'] })
    .replace(/\/+$/, '')
    .empty(''),
  SMTP_URL: Joi.string()
    .uri({ scheme: ['smtp', 'smtps'] })
    .empty(''),
  TRUST_PROXY: Joi.alternatives(Joi.boolean(), Joi.string()).empty('').default(false),
  RATE_LIMIT: Joi.number().integer().min(1).empty('').default(600),
}).unknown();

export function readConfig(env: Record<string, string | undefined>): Config {
  const { value, error } = environment.validate({ ...env }, { errors: { wrap: { label: false } } });
  if (error) throw new Error(error.message);
  return {
    host: value.HOST,
    port: value.PORT,
    dataDir: resolve(value.DATA_DIR),
    databaseUrl: value.DATABASE_URL,
    publicUrl: value.PUBLIC_URL,
    smtpUrl: value.SMTP_URL,
    trustProxy: value.TRUST_PROXY,
    rateLimit: value.RATE_LIMIT,
  };
}
