import type { PlanStatus, PurchaseRequest } from './plans.schemas.js';

export const PURCHASE_VERIFIER = Symbol('PURCHASE_VERIFIER');

/** Handed in by the entry point. Without one, no route grants a plan. */
export interface PurchaseVerifier {
  /** Returns the plan that `purchase` grants, or null when it is not valid. */
  verifyPurchase(purchase: PurchaseRequest, userId: string): Promise<PlanStatus | null>;
}
