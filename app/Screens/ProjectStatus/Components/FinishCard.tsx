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

  return (
    <Card tintColor={accent} style={styles.card}>
      <View accessible testID="forecast-finish">
        <AppText variant="caption" tone="secondaryText">
          {t('status.finish.forecast')}
        </AppText>
        <View style={styles.forecast}>
          <AppText variant="title">
            {forecastFinish ? formatDay(forecastFinish) : t('status.finish.allDone')}
          </AppText>
          {forecastFinish && (
            <StatusChip
              {...describeSlip(countSlipDays(workingCalendar, scheduledFinish, forecastFinish))}
            />
          )}
        </View>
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
  forecast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.gap,
  },
  others: { flexDirection: 'row', gap: SPACING.gap, paddingTop: SPACING.gap, borderTopWidth: 1 },
  other: { flex: 1 },
});
