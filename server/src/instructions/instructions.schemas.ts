import { z } from 'zod';

import { dateTimeSchema } from '../common/schemas.js';

export const receiptRequestSchema = z
  .object({ receivedAt: dateTimeSchema.optional().describe('The time of the tap. Default: now.') })
  .meta({ id: 'ReceiptRequest' })
  .default({});
export type ReceiptRequest = z.infer<typeof receiptRequestSchema>;
