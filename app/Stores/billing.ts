import type { Billing, BillingServices, PlanStatus } from '@Services/BillingServices';

import type { Session } from './session';

export const PAID_PLAN_ID = 'paid';

/** Runs `request` for the signed-in user, and stores its result as the last known plan. */
export function callBilling(
  session: Session,
  { createBilling }: BillingServices,
  request: (billing: Billing) => Promise<PlanStatus>,
): Promise<PlanStatus> {
  const { account } = session.store.getState();
  return session.callApi(async (api) => {
    const status = await request(createBilling(api));
    const user = account?.workspace.store.getState().user;
    if (user) account.saveUser({ ...user, plan: status.plan, planExpiresAt: status.expiresAt });
    return status;
  });
}
