import { showToast } from '@Components/Toast';
import { useNavigation } from '@react-navigation/native';
import { canAddProject, hasPaidPlan, type PaidFeature } from '@Stores/access';
import { useWorkspaceState } from '@Stores/hooks/useWorkspaceState';
import type { Role } from '@Types/records';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

export interface PlanGate {
  isPaid: boolean;
  /** Returns true when the plan has `feature`; otherwise opens the Plan screen. */
  requireFeature: (feature: PaidFeature) => boolean;
  /** Returns true when another project may be added; otherwise opens the Plan screen. */
  requireProjectQuota: () => boolean;
  /** Opens the Plan screen for an owner or guest, and tells a member to ask the owner. */
  explainLimit: (limit: 'projectLimit' | 'rowLimit', role: Role) => void;
}

export function usePlanGate(): PlanGate {
  const { t } = useTranslation();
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
      explainLimit: (limit, role) => {
        if (role === 'owner') navigation.navigate('Plan', { reason: limit });
        else showToast({ message: t('common.askOwnerToUpgrade'), isError: true });
      },
    }),
    [hasProjectQuota, isPaid, navigation, t],
  );
}
