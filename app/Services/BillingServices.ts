import type { Api } from '@Api/Api';
import type { IsoDateTime } from '@Types/dates';
import type { Plan } from '@Types/records';

export interface PlanStatus {
  plan: Plan;
  /** Null when the plan does not expire. */
  expiresAt: IsoDateTime | null;
}

/** The plan of the signed-in user. Each method rejects with an `ApiError`. */
export interface Billing {
  getPlan: () => Promise<PlanStatus>;
  /** Its own error codes are `cancelled`, `purchase_rejected` and `purchase_unavailable`. */
  purchase: (planId: string) => Promise<PlanStatus>;
  restore: () => Promise<PlanStatus>;
}

export interface BillingServices {
  createBilling: (api: Api) => Billing;
  /** Shown when a purchase is unavailable. */
  salesEmail: string | undefined;
}
