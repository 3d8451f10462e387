import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import type { ScheduleRow } from '@Scheduling/index';
import { roundPercent } from '@Utils/roundPercent';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

/** A task's dates, duration and progress where they cannot be edited. */
export function TaskFigures({ row }: { row: ScheduleRow }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const duration = row.isMilestone
    ? t('taskEditor.milestone.label')
    : t('common.dayCount', { count: row.durationDays });
  const figures = [
    { label: t('taskEditor.start'), value: formatDate(row.start, 'weekdayDayMonthYear') },
    { label: t('taskEditor.end'), value: formatDate(row.end, 'weekdayDayMonthYear') },
    { label: t('taskEditor.duration'), value: duration },
    { label: t('taskEditor.progress'), value: `${roundPercent(row.progress)}%` },
  ];
  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        {figures.map(({ label, value }) => (
          <View key={label} accessible style={styles.figure}>
            <AppText variant="caption" tone="secondaryText">
              {label}
            </AppText>
            <AppText weight="semibold">{value}</AppText>
          </View>
        ))}
      </View>
      {row.isSummary && (
        <AppText variant="caption" tone="secondaryText">
          {t('taskEditor.summaryNote')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  figure: { flexGrow: 1, flexBasis: '45%' },
});
