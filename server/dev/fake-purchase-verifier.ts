import type { PurchaseVerifier } from '../src/plans/purchase-verifier.js';

const PLAN_DURATION_MS = 365 * 24 * 60 * 60 * 1000;

/** Grants a year of the paid plan for any purchase. */
export const fakePurchaseVerifier: PurchaseVerifier = {
  verifyPurchase: async () => ({
    plan: 'paid',
    expiresAt: new Date(Date.now() + PLAN_DURATION_MS).toISOString(),
  }),
};
