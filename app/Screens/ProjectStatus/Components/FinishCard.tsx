import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { StatusChip } from '@Components/StatusChip';
import { SPACING } from '@Constants/theme';
import { useFormatDay } from '@Hooks/useFormatDay';
import { useSlipLabel } from '@Hooks/useSlipLabel';
import { useTheme } from '@Hooks/useTheme';
import { countSlipDays, getBaseline, getSchedule } from '@Scheduling/index';
import type { IsoDate } from '@Types/dates';
import type { ProjectData } from '@Types/projectData';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface FinishCardProps {
  data: ProjectData;
  scheduledFinish: IsoDate;
  /** Null when all work is done. */
  forecastFinish: IsoDate | null;
}

export function FinishCard({
  data,
  scheduledFinish,
  forecastFinish,
}: FinishCardProps): ReactElement {
  const { t } = useTranslation();
  const { getAccent, getTint } = useTheme();
  const formatDay = useFormatDay();
  const describeSlip = useSlipLabel();
  const accent = getAccent(data.project.color);
  const baseline = getBaseline(data);
  const { workingCalendar } = getSchedule(data);
  const otherFinishes = [
    { label: t('status.finish.scheduled'), value: formatDay(scheduledFinish) },
    {
      label: t('status.finish.baseline'),
      value: baseline ? formatDay(baseline.end) : t('status.finish.noBaseline'),
    },
  ];

  function renderSlip(
    textKey: 'againstSchedule' | 'againstBaseline',
    plannedEnd: IsoDate,
    end: IsoDate,
  ): ReactElement {
    const { label, tone } = describeSlip(countSlipDays(workingCalendar, plannedEnd, end));
    return <StatusChip tone={tone} label={t(`status.finish.${textKey}`, { slip: label })} />;
  }

  return (
    <Card tintColor={accent} style={styles.card}>
      <View accessible testID="forecast-finish">
        <AppText variant="caption" tone="secondaryText">
          {t('status.finish.forecast')}
        </AppText>
        <AppText variant="title">
          {forecastFinish ? formatDay(forecastFinish) : t('status.finish.allDone')}
        </AppText>
        {forecastFinish && (
          <View style={styles.slips}>
            {renderSlip('againstSchedule', scheduledFinish, forecastFinish)}
            {baseline && renderSlip('againstBaseline', baseline.end, forecastFinish)}
          </View>
        )}
      </View>
      <View style={[styles.others, { borderColor: getTint(accent, 0.24) }]}>
        {otherFinishes.map(({ label, value }) => (
          <View key={label} accessible style={styles.other}>
            <AppText variant="caption" tone="secondaryText">
              {label}
            </AppText>
            <AppText variant="heading">{value}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  slips: { alignItems: 'flex-start', gap: 6, paddingTop: 6 },
  others: { flexDirection: 'row', gap: SPACING.gap, paddingTop: SPACING.gap, borderTopWidth: 1 },
  other: { flex: 1 },
});
