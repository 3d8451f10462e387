import type { Api } from '@Api/Api';
import { ApiError } from '@Api/ApiError';

import type { Billing } from './BillingServices';

/** Reads the plan that an operator has set on the server. */
export function createServerBilling(api: Api): Billing {
  return {
    getPlan: () => api.getPlan(),
    purchase: async (planId) => {
      throw new ApiError('purchase_unavailable', `No billing vendor sells planId ${planId}.`);
    },
    restore: () => api.getPlan(),
  };
}
