import { showToast } from '@Components/Toast';
import { useNavigation } from '@react-navigation/native';
import type { PlanLimit } from '@Stores/access';
import type { Role } from '@Types/records';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Opens the Plan screen for an owner or guest, and tells a member to ask the owner. */
export type ExplainLimit = (limit: PlanLimit, role: Role) => void;

export function useExplainLimit(): ExplainLimit {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useCallback(
    (limit, role) => {
      if (role === 'owner') navigation.navigate('Plan', { reason: limit });
      else showToast({ message: t('common.askOwnerToUpgrade'), isError: true });
    },
    [navigation, t],
  );
}
