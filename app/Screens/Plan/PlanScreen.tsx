import { AppText } from '@Components/AppText';
import { Banner } from '@Components/Banner';
import { Columns } from '@Components/Columns';
import { FormScrollView } from '@Components/FormScrollView';
import { Screen } from '@Components/Screen';
import type { ScreenProps } from '@Routes/types';
import { FREE_PROJECT_LIMIT, FREE_ROW_LIMIT, hasPaidPlan, PLAN_REASONS } from '@Stores/access';
import { useSyncSummary } from '@Stores/hooks/useSync';
import { useWorkspaceState } from '@Stores/hooks/useWorkspaceState';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BillingActions } from './Components/BillingActions';
import { ComparisonTable } from './Components/ComparisonTable';
import { TierCard } from './Components/TierCard';

const FREE_LIMITS = { projectLimit: FREE_PROJECT_LIMIT, rowLimit: FREE_ROW_LIMIT };

export function PlanScreen({ route }: ScreenProps<'Plan'>): ReactElement {
  const { t } = useTranslation();
  const isPaid = useWorkspaceState(hasPaidPlan);
  const { failure } = useSyncSummary();
  // On a PC the parameter comes from the address bar.
  const reason = PLAN_REASONS.find((knownReason) => knownReason === route.params?.reason);
  return (
    <Screen
      card="columns"
      title={t('account.plan.title')}
      footer={<BillingActions isPaid={isPaid} />}
    >
      <FormScrollView>
        {reason && !isPaid && (
          <Banner icon={Lock} tone="warning" message={t(`plan.reasons.${reason}`, FREE_LIMITS)} />
        )}
        {failure === 'offline' && <Banner icon={CloudOff} message={t('plan.offline')} />}
        <Columns>
          <TierCard isPaid={isPaid} />
          <ComparisonTable reason={isPaid ? undefined : reason} />
        </Columns>
        <AppText variant="caption" tone="secondaryText">
          {t('plan.footnote')}
        </AppText>
      </FormScrollView>
    </Screen>
  );
}
