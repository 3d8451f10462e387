import { z } from 'zod';

import { emailSchema, localeSchema } from '../common/schemas.js';
import { userSchema } from '../users/users.schemas.js';

export const CODE_LENGTH = 6;

export const codeRequestSchema = z
  .object({
    email: emailSchema,
    locale: localeSchema.optional(),
  })
  .meta({ id: 'CodeRequest' });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const verifyRequestSchema = z
  .object({ email: emailSchema, code: z.string().normalize('NFKC').trim().length(CODE_LENGTH) })
  .meta({ id: 'VerifyRequest' });
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const refreshRequestSchema = z
  .object({ refreshToken: z.string().min(1).max(200) })
  .meta({ id: 'RefreshRequest' });
export type RefreshRequest = z.infer<typeof refreshRequestSchema>;

export const sessionSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;
