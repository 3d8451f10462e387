import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Touchable';
import { SIZE } from '@Constants/theme';
import { useSyncIndicator } from '@Hooks/useSyncIndicator';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import { useNavigation } from '@react-navigation/native';
import { isFeatureAvailable } from '@Stores/access';
import { useSyncSummary } from '@Stores/hooks/useSync';
import { useProjectAccess } from '@Stores/hooks/useWorkspaceState';
import type { SiteDay } from '@Stores/siteDays';
import type { IsoDate } from '@Types/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countTasks } from '../listItems';
import { ReportButton } from './ReportButton';

export function SiteDayHeader({ site, today }: { site: SiteDay; today: IsoDate }): ReactElement {
  const { project, date, calendar, holidayReason, reportStatus } = site;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow } = useWindowLayout();
  const { role, canEdit, readOnlyReason } = useProjectAccess(project);
  const { failure, pendingCount, rejectedCount } = useSyncSummary(project.id);
  const { label: syncLabel } = useSyncIndicator(project.id);
  const hasUnsentChanges = (failure !== null && pendingCount > 0) || rejectedCount > 0;
  const hasReportButton =
    isFeatureAvailable(project, role, 'dailyReports') &&
    date <= today &&
    (canEdit || reportStatus === 'saved');

  function describeDay(): string | null {
    if (calendar.isWorkingDay(date)) return countTasks(site) === 0 ? t('today.noWork') : null;
    return holidayReason ? `${t('today.dayOff')} · ${holidayReason}` : t('today.dayOff');
  }

  const caption = [
    describeDay(),
    readOnlyReason === 'projectLimit' && t('sites.card.readOnly.projectLimit'),
    hasUnsentChanges && syncLabel,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <View style={!isNarrow && styles.row}>
      <Touchable
        onPress={() => navigation.navigate('Gantt', { projectId: project.id })}
        style={[styles.titles, !isNarrow && styles.titlesInRow]}
      >
        <AppText variant="heading" numberOfLines={2}>
          {project.name}
        </AppText>
        {caption !== '' && (
          <AppText variant="caption" tone="secondaryText" numberOfLines={2}>
            {caption}
          </AppText>
        )}
      </Touchable>
      {hasReportButton && (
        <View style={isNarrow ? styles.stackedButton : styles.button}>
          <ReportButton site={site} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  titles: { minHeight: SIZE.touchTarget, justifyContent: 'center', paddingVertical: 6 },
  titlesInRow: { flex: 1 },
  button: { maxWidth: '50%' },
  stackedButton: { alignSelf: 'flex-start' },
});
