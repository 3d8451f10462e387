import { ApiError } from '@Api/ApiError';
import type { Services } from '@Services/Services';

import { BILLING_MODE_KEY } from './storageKeys';

export type BillingMode = 'grant' | 'cancel' | 'fail';

/**
 * Sends a purchase to the development server, which grants it, so it is unavailable offline. The
 * mode is read at each purchase from `BILLING_MODE_KEY`, or else from EXPO_PUBLIC_DEV_BILLING_MODE.
 */
export function withFakeBilling(services: Services): Services {
  return {
    ...services,
    createBilling: (api) => ({
      ...services.createBilling(api),
      purchase: async (planId) => {
        const mode =
          services.preferenceStorage.getItem(BILLING_MODE_KEY) ??
          process.env.EXPO_PUBLIC_DEV_BILLING_MODE;
        if (mode === 'cancel') throw new ApiError('cancelled', 'The billing mode is cancel.');
        if (mode === 'fail') throw new ApiError('purchase_rejected', 'The billing mode is fail.');
        return api.purchasePlan({ planId });
      },
    }),
  };
}
