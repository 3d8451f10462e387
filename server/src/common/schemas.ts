import { z } from 'zod';

const MAX_TEXT_LENGTH = 10_000;
const MIN_DATE = '1990-01-01';
const MAX_DATE = '2099-12-31';

export const idSchema = z.uuid().refine((id) => id === id.toLowerCase(), 'Expected lower case');

/** PostgreSQL stores neither NUL nor a lone surrogate. */
export const textSchema = z
  .string()
  .max(MAX_TEXT_LENGTH)
  .refine(
    (text) => !text.includes('\0') && !/\p{Surrogate}/u.test(text),
    'Contains NUL or a lone surrogate',
  );

export const dateSchema = z.iso
  .date()
  .refine((date) => date >= MIN_DATE && date <= MAX_DATE, `Expected ${MIN_DATE} to ${MAX_DATE}`);

/** An instant as returned by `Date.prototype.toISOString`. PostgreSQL has no year 0. */
export const dateTimeSchema = z.iso
  .datetime({ precision: 3 })
  .refine((dateTime) => dateTime >= '0001', 'Expected a year after 0');

/** NFKC converts the full-width characters of East Asian keyboards. */
export const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email());

export const localeSchema = z.enum(['ja', 'en', 'zh', 'ko', 'es']).meta({ id: 'Locale' });
export type Locale = z.infer<typeof localeSchema>;

export const planSchema = z.enum(['free', 'paid']);
export type Plan = z.infer<typeof planSchema>;

export const roleSchema = z.enum(['owner', 'editor', 'viewer']).meta({ id: 'Role' });
export type Role = z.infer<typeof roleSchema>;
