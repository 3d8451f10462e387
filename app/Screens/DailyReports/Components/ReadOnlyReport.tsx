import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { EmptyState } from '@Components/EmptyState';
import { FormScrollView } from '@Components/FormScrollView';
import { ReadOnlyBanner } from '@Components/ReadOnlyBanner';
import { Section } from '@Components/Section';
import { WEATHER_ICONS } from '@Components/weatherIcons';
import { SPACING } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import { EMPTY_DRAFT } from '@Stores/dailyReports/drafts';
import type { DailyReport } from '@Types/records';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatReportNumbers } from '../formatReportNumbers';
import { useReportActions } from '../hooks/useReportActions';
import type { ReportProps } from '../types';
import { ClosedDayBanner } from './ClosedDayBanner';
import { DeleteReportRow } from './DeleteReportRow';
import { ReportAuthor } from './ReportAuthor';
import { ReportFrame } from './ReportFrame';
import { ReportTaskList } from './ReportTaskList';

/** On a site that only the plan makes read-only, the report can still be deleted. */
export function ReadOnlyReport({
  onFinish,
  ...props
}: ReportProps & { onFinish: () => void }): ReactElement {
  const { source, access, today } = props;
  const { report } = source;
  const { t } = useTranslation();
  const { confirmDelete } = useReportActions(source, onFinish);
  return (
    <ReportFrame source={source} today={today}>
      {report ? (
        <ReportTaskList
          {...props}
          draft={EMPTY_DRAFT}
          header={
            <View style={styles.header}>
              <ReadOnlyBanner access={access} />
              <ConditionsCard report={report} />
              <ClosedDayBanner source={source} />
            </View>
          }
          footer={
            <View style={styles.footer}>
              {report.notes !== '' && (
                <Section title={t('dailyReports.fields.notes')}>
                  <Card>
                    <AppText selectable>{report.notes}</AppText>
                  </Card>
                </Section>
              )}
              {access.role !== 'viewer' && <DeleteReportRow onPress={confirmDelete} />}
            </View>
          }
        />
      ) : (
        <FormScrollView contentContainerStyle={styles.empty}>
          <ReadOnlyBanner access={access} />
          <ClosedDayBanner source={source} />
          <EmptyState
            icon={ClipboardList}
            title={t('dailyReports.missing.title')}
            message={t('dailyReports.missing.message')}
          />
        </FormScrollView>
      )}
    </ReportFrame>
  );
}

function ConditionsCard({ report }: { report: DailyReport }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { weather } = report;
  const Icon = weather ? WEATHER_ICONS[weather] : ClipboardList;
  const numbers = formatReportNumbers(report, t);
  return (
    <Card tintColor={colors.primaryText} style={styles.conditions}>
      <Icon size={36} strokeWidth={1.6} color={colors.primaryText} />
      <View style={styles.conditionTexts}>
        <AppText variant="figure">
          {weather ? t(`dailyReports.weather.${weather}`) : t('today.report.saved')}
        </AppText>
        {numbers.length > 0 && <AppText tone="secondaryText">{numbers.join(' · ')}</AppText>}
        <ReportAuthor report={report} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap, paddingBottom: 4 },
  footer: { gap: 8 },
  empty: { flexGrow: 1 },
  conditions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.page },
  conditionTexts: { flex: 1 },
});
