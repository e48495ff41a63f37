import { z } from 'zod';
import { OperatorError } from './operator-error.js';

export class SettingsError extends OperatorError {}

/** A setting's description says what is expected, and is shown when its value is bad. */
export const PLATFORM_SETTINGS = {
  HOST: z.string().default('127.0.0.1').describe('the address to listen on'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000).describe('a port, 0 to 65535'),
  DATA_DIR: z.string().default('data').describe('the folder for the SQLite database'),
  DATABASE_URL: z
    .string()
    .regex(/^(memory$|postgres(ql)?:\/\/)/)
    .optional()
    .describe('a postgres:// address, or unset for SQLite'),
  REDIS_URL: z
    .string()
    .regex(/^rediss?:\/\//)
    .optional()
    .describe('a redis:// address, or unset for a single server'),
  SECRET_KEY: z.string().min(32).describe('a random secret of at least 32 characters'),
  TRUSTED_PROXIES: z.coerce
    .number()
    .int()
    .min(0)
    .default(0)
    .describe('the number of proxies in front of the server'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info')
    .describe('debug, info, warn, error or silent'),
};

/** Checks the environment against zod shapes, naming every bad setting and no value. */
export function readSettings(shapes, env) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''));
  const { data, error } = z.object(shapes).safeParse(given);
  if (data) return data;
  const names = new Set(error.issues.map(({ path }) => path[0]));
  const lines = [...names].map((name) => `${name} must be ${shapes[name].description}`);
  throw new SettingsError(lines.join('\n'));
}

/** Reads `{field: SETTING}` for settings that only work together. Gives undefined if none is set. */
export function readTogether(values, names) {
  const missing = Object.values(names).filter((name) => !values[name]);
  const given = Object.values(names).find((name) => values[name]);
  if (!given) return undefined;
  if (missing.length > 0) throw new SettingsError(`${given} also needs ${missing.join(', ')}`);
  return Object.fromEntries(Object.entries(names).map(([field, name]) => [field, values[name]]));
}
