import { z } from 'zod';

import { localeSchema, planSchema, textSchema } from '../common/schemas.js';

export const MAX_DISPLAY_NAME_LENGTH = 80;

export const userSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    displayName: z.string(),
    locale: localeSchema,
    plan: planSchema,
    planExpiresAt: z.string().nullable(),
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const profileUpdateSchema = z
  .strictObject({
    displayName: textSchema.trim().min(1).max(MAX_DISPLAY_NAME_LENGTH).optional(),
    locale: localeSchema.optional(),
  })
  .meta({ id: 'ProfileUpdate' });
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
