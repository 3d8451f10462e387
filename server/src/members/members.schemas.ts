import { z } from 'zod';

import { emailSchema, idSchema } from '../common/schemas.js';
import { RECORD_SCHEMAS } from '../records/record.schemas.js';

const grantedRoleSchema = z.enum(['editor', 'viewer']);

export const inviteRequestSchema = z
  .object({ email: emailSchema, role: grantedRoleSchema })
  .meta({ id: 'InviteRequest' });
export type InviteRequest = z.infer<typeof inviteRequestSchema>;

export const inviteResponseSchema = z
  .object({
    membership: RECORD_SCHEMAS.membership,
    isMailSent: z.boolean().describe('The invite is valid even when its mail failed.'),
  })
  .meta({ id: 'InviteResponse' });
export type InviteResponse = z.infer<typeof inviteResponseSchema>;

export const memberUpdateSchema = z
  .strictObject({ role: grantedRoleSchema })
  .meta({ id: 'MemberUpdate' });
export type MemberUpdate = z.infer<typeof memberUpdateSchema>;

export const transferRequestSchema = z
  .object({ memberId: idSchema.describe("The id of the new owner's membership.") })
  .meta({ id: 'TransferRequest' });
export type TransferRequest = z.infer<typeof transferRequestSchema>;
