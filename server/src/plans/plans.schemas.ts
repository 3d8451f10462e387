import { z } from 'zod';

import { planSchema, textSchema } from '../common/schemas.js';

export const planStatusSchema = z
  .object({ plan: planSchema, expiresAt: z.string().nullable() })
  .meta({ id: 'PlanStatus' });
export type PlanStatus = z.infer<typeof planStatusSchema>;

export const purchaseRequestSchema = z
  .object({
    planId: textSchema.min(1),
    receipt: textSchema.optional().describe("The billing vendor's proof of purchase."),
  })
  .meta({ id: 'PurchaseRequest' });
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;
