import { type Config, type Environment, parseConfig } from '../src/config/config.js';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/mizuito_dev';

const RELAXED_RATE_LIMIT = '100000';

/** Fills what `environment` leaves unset with values that suit only development and tests. */
export function createDevConfig(environment: Environment): Config {
  return parseConfig({
    DATABASE_URL: DEV_DATABASE_URL,
    AUTH_SECRET: 'development-secret-that-protects-nothing',
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'Mizuito <no-reply@mizuito.test>',
    CORS_ORIGINS: '*',
    LOG_LEVEL: 'warn',
    RATE_LIMIT_SIGN_IN_PER_CLIENT: RELAXED_RATE_LIMIT,
    RATE_LIMIT_CODES_PER_ADDRESS: RELAXED_RATE_LIMIT,
    RATE_LIMIT_INVITES_PER_USER: RELAXED_RATE_LIMIT,
    ...environment,
  });
}
