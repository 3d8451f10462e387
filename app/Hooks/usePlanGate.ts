import { useNavigation } from '@react-navigation/native';
import { canAddProject, hasPaidPlan, type PaidFeature } from '@Stores/access';
import { useWorkspaceState } from '@Stores/hooks/useWorkspaceState';
import { useMemo } from 'react';

import { type ExplainLimit, useExplainLimit } from './useExplainLimit';

interface PlanGate {
  isPaid: boolean;
  /** Returns true when the plan has `feature`; otherwise opens the Plan screen. */
  requireFeature: (feature: PaidFeature) => boolean;
  /** Returns true when another project may be added; otherwise opens the Plan screen. */
  requireProjectQuota: () => boolean;
  explainLimit: ExplainLimit;
}

export function usePlanGate(): PlanGate {
  const explainLimit = useExplainLimit();
  const navigation = useNavigation();
  const isPaid = useWorkspaceState(hasPaidPlan);
  const hasProjectQuota = useWorkspaceState(canAddProject);

  return useMemo(
    () => ({
      isPaid,
      requireFeature: (feature) => {
        if (!isPaid) navigation.navigate('Plan', { reason: feature });
        return isPaid;
      },
      requireProjectQuota: () => {
        if (!hasProjectQuota) navigation.navigate('Plan', { reason: 'projectLimit' });
        return hasProjectQuota;
      },
      explainLimit,
    }),
    [explainLimit, hasProjectQuota, isPaid, navigation],
  );
}
