import { AppText } from '@Components/AppText';
import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { ButtonGroup } from '@Components/ButtonGroup';
import { useServices } from '@Contexts/RuntimeContext';
import { useAnnouncement } from '@Hooks/useAnnouncement';
import { useToday } from '@Hooks/useToday';
import { useNavigation } from '@react-navigation/native';
import { useUser } from '@Stores/hooks/useWorkspaceState';
import { addDays, toLocalIsoDate } from '@Utils/dates';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBilling } from '../hooks/useBilling';
import { SalesDialog } from './SalesDialog';

/** Renewal is offered this long before the plan expires. */
const RENEWAL_PERIOD_DAYS = 30;

const OUTCOME_APPEARANCES = {
  success: { icon: CircleCheck, tone: 'success' },
  notice: { icon: Info, tone: 'secondaryText' },
  purchaseUnavailable: { icon: Info, tone: 'secondaryText' },
  failure: { icon: CircleAlert, tone: 'danger' },
} as const;

export function BillingActions({ isPaid }: { isPaid: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { salesEmail } = useServices();
  const user = useUser();
  const today = useToday();
  const { pendingAction, outcome, runAction, clearOutcome } = useBilling();
  useAnnouncement(outcome?.message);

  if (!user) {
    return (
      <>
        <Button label={t('plan.actions.signIn')} onPress={() => navigation.navigate('SignIn')} />
        <AppText variant="caption" tone="secondaryText" style={styles.hint}>
          {t('plan.guestHint')}
        </AppText>
      </>
    );
  }

  const isRenewalDue =
    user.planExpiresAt !== null &&
    toLocalIsoDate(new Date(user.planExpiresAt)) <= addDays(today, RENEWAL_PERIOD_DAYS);
  return (
    <>
      {outcome?.type === 'purchaseUnavailable' && salesEmail ? (
        <SalesDialog salesEmail={salesEmail} accountEmail={user.email} onClose={clearOutcome} />
      ) : (
        outcome && (
          <View accessible role="alert">
            <Banner {...OUTCOME_APPEARANCES[outcome.type]} message={outcome.message} />
          </View>
        )
      )}
      <ButtonGroup isMainActionFirst>
        {isPaid && !isRenewalDue ? (
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        ) : (
          <Button
            label={t(isPaid ? 'plan.actions.renew' : 'plan.actions.upgrade')}
            isBusy={pendingAction === 'purchase'}
            isDisabled={pendingAction !== null}
            onPress={() => runAction('purchase')}
          />
        )}
        <Button
          variant="text"
          label={t('plan.actions.restore')}
          isBusy={pendingAction === 'restore'}
          isDisabled={pendingAction !== null}
          onPress={() => runAction('restore')}
        />
      </ButtonGroup>
    </>
  );
}

const styles = StyleSheet.create({ hint: { textAlign: 'center' } });
