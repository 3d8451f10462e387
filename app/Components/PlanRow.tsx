import { usePlanGate } from '@Hooks/usePlanGate';
import { useNavigation } from '@react-navigation/native';
import Gem from 'lucide-react-native/icons/gem';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from './ListRow';

/** Shows the user's plan, and opens the Plan screen. */
export function PlanRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPaid } = usePlanGate();
  return (
    <ListRow
      icon={Gem}
      title={t('account.plan.title')}
      subtitle={t(isPaid ? 'account.plan.paid' : 'account.plan.free')}
      onPress={() => navigation.navigate('Plan')}
    />
  );
}
