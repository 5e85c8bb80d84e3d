import { resolve } from 'node:path';
import Joi from 'joi';

const LOG_LEVELS = ['error', 'warn', 'info', 'debug'] as const;

export interface Config {
  host: string;
  port: number;
  dataDir: string;
  /** Unset means SQLite in `dataDir`. */
  databaseUrl: string | undefined;
  publicUrl: string | undefined;
  smtpUrl: string | undefined;
  /** The sender's address, where the usual one will not do. */
  mailFrom: string | undefined;
  /** How many proxies stand in front, or their addresses. */
  trustProxy: number | string[];
  /** Requests a minute for each signed-in person. */
  rateLimit: number;
  /** How many daily backups are kept. 0 turns them off. */
  dailyBackups: number;
  logLevel: (typeof LOG_LEVELS)[number];
}

/** Messages never repeat the value, which may hold a password. */
const setting = (schema: Joi.Schema, must: string) =>
  schema.empty('').error(([fault]) => new Error(`${fault?.path[0]} must be ${must}`));

const proxyAddresses = Joi.array().items(
  Joi.string().ip({ version: ['ipv4', 'ipv6'] }),
  Joi.valid('loopback', 'linklocal', 'uniquelocal'),
);

const environment = Joi.object({
  HOST: setting(Joi.string().hostname().default('127.0.0.1'), 'a host name or an IP address'),
  PORT: setting(Joi.number().port().default(4000), 'a number from 0 to 65535'),
  DATA_DIR: setting(Joi.string().default('./data'), 'a folder'),
  DATABASE_URL: setting(
    Joi.string().pattern(/^postgres(ql)?:\/\//),
    'an address such as postgres://user:password@host/database, or unset for SQLite',
  ),
  PUBLIC_URL: setting(
    Joi.string()
      .uri({ scheme: ['http', 'https'] })
      .replace(/\/+$/, '')
      .pattern(/^https?:\/\/[^/?#@]+$/),
    'an address with no path, such as https://baskets.example.org',
  ),
  SMTP_URL: setting(
    Joi.string().uri({ scheme: ['smtp', 'smtps'] }),
    'an address such as smtps://user:password@host',
  ),
  MAIL_FROM: setting(Joi.string().email({ tlds: false }), 'an e-mail address'),
  TRUST_PROXY: setting(
    Joi.alternatives(
      Joi.boolean().cast('number'),
      Joi.number().integer().min(0).max(10),
      Joi.string().custom((list) => Joi.attempt(list.split(/\s*,\s*/), proxyAddresses)),
    ).default(0),
    'true, false, a number of proxies, or their addresses with commas between',
  ),
  RATE_LIMIT: setting(Joi.number().integer().min(1).default(600), 'a whole number above 0'),
  DAILY_BACKUPS: setting(
    Joi.number().integer().min(0).default(14),
    'a whole number, or 0 for none',
  ),
  LOG_LEVEL: setting(Joi.valid(...LOG_LEVELS).default('info'), `one of ${LOG_LEVELS.join(', ')}`),
}).unknown();

export function readConfig(env: Record<string, string | undefined>): Config {
  const { value, error } = environment.validate({ ...env });
  if (error) throw error;
  return {
    host: value.HOST,
    port: value.PORT,
    dataDir: resolve(value.DATA_DIR),
    databaseUrl: value.DATABASE_URL,
    publicUrl: value.PUBLIC_URL,
    smtpUrl: value.SMTP_URL,
    mailFrom: value.MAIL_FROM,
    trustProxy: value.TRUST_PROXY,
    rateLimit: value.RATE_LIMIT,
    dailyBackups: value.DAILY_BACKUPS,
    logLevel: value.LOG_LEVEL,
  };
}
