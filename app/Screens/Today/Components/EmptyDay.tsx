import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { useNavigation } from '@react-navigation/native';
import type { SiteDay } from '@Stores/siteDays';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

/** Says why none of `sites` has a task. */
export function EmptyDay({ sites }: { sites: readonly SiteDay[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (sites.length === 0) {
    return (
      <EmptyState
        icon={CalendarCheck}
        title={t('today.empty.title')}
        message={t('today.empty.message')}
        style={styles.noSites}
      >
        <Button label={t('today.empty.action')} onPress={() => navigation.navigate('NewProject')} />
      </EmptyState>
    );
  }
  if (sites.some(({ calendar, date }) => calendar.isWorkingDay(date))) {
    return (
      <EmptyState
        icon={CalendarCheck}
        title={t('today.noWork')}
        message={t('today.noWorkMessage')}
      />
    );
  }
  return <EmptyState icon={Coffee} title={t('today.dayOff')} message={t('today.dayOffMessage')} />;
}

const styles = StyleSheet.create({ noSites: { paddingTop: 56 } });
