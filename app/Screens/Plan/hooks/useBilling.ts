import { useRuntime } from '@Contexts/RuntimeContext';
import { type RequestResult, useRequest } from '@Hooks/useRequest';
import type { PlanStatus } from '@Services/BillingServices';
import { callBilling, PAID_PLAN_ID } from '@Stores/billing';
import { useUser } from '@Stores/hooks/useWorkspaceState';
import { ApiError } from '@Stores/session';
import type { TFunction } from 'i18next';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

type BillingAction = 'purchase' | 'restore';

interface BillingOutcome {
  type: 'success' | 'notice' | 'failure' | 'purchaseUnavailable';
  message: string;
}

interface BillingState {
  pendingAction: BillingAction | null;
  /** Of the last action. */
  outcome: BillingOutcome | null;
  runAction: (action: BillingAction) => Promise<void>;
  clearOutcome: () => void;
}

function describeResult(t: TFunction, result: RequestResult<PlanStatus>): BillingOutcome {
  if (result.isOk) {
    return result.data.plan === 'paid'
      ? { type: 'success', message: t('plan.outcome.active') }
      : { type: 'notice', message: t('plan.outcome.nothingToRestore') };
  }
  switch (result.error?.code) {
    case 'cancelled':
      return { type: 'notice', message: t('plan.outcome.cancelled') };
    case 'purchase_rejected':
      return { type: 'failure', message: t('plan.outcome.failed') };
    case 'purchase_unavailable':
      return { type: 'purchaseUnavailable', message: result.message };
    default:
      return { type: 'failure', message: result.message };
  }
}

/** Checks the plan once per signed-in user, and runs a purchase or a restore. */
export function useBilling(): BillingState {
  const { t } = useTranslation();
  const { session, services } = useRuntime();
  const { runRequest } = useRequest();
  const userId = useUser()?.id;
  const [pendingAction, setPendingAction] = useState<BillingAction | null>(null);
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);

  useEffect(() => {
    if (!userId) return;
    callBilling(session, services, (billing) => billing.getPlan()).catch((error) => {
      // After a failed request, the last known plan applies.
      if (!(error instanceof ApiError)) services.reportError(error);
    });
  }, [services, session, userId]);

  async function runAction(action: BillingAction): Promise<void> {
    setPendingAction(action);
    setOutcome(null);
    const result = await runRequest(() =>
      callBilling(session, services, (billing) =>
        action === 'purchase' ? billing.purchase(PAID_PLAN_ID) : billing.restore(),
      ),
    );
    setPendingAction(null);
    setOutcome(describeResult(t, result));
  }

  return { pendingAction, outcome, runAction, clearOutcome: () => setOutcome(null) };
}
