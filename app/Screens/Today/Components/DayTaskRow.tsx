import { AppText } from '@Components/AppText';
import { ProgressBar } from '@Components/ProgressBar';
import { Touchable } from '@Components/Touchable';
import { SIZE } from '@Constants/theme';
import { useFormatDay } from '@Hooks/useFormatDay';
import { useTheme } from '@Hooks/useTheme';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import { useNavigation } from '@react-navigation/native';
import type { DayTask, SiteDay } from '@Stores/siteDays';
import { addDays } from '@Utils/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

export function DayTaskRow({ site, task }: { site: SiteDay; task: DayTask }): ReactElement {
  const { project, date, calendar } = site;
  const { taskId, name, parentName, end, progress, color, assigneeNames } = task;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDay = useFormatDay();
  const { getAccent } = useTheme();
  const { isNarrow } = useWindowLayout();
  const isOverdue = end < date;
  // The summary's name alone does not get a second line.
  const captionLineCount = isNarrow || (!isOverdue && assigneeNames.length > 0) ? 2 : 1;

  function describeDelay(): string {
    const count = calendar.countWorkingDays({ start: addDays(end, 1), end: date });
    if (count === 0) return t('today.task.due', { date: formatDay(end) });
    return t('today.task.overdue', { count });
  }

  function describeEnd(): string {
    if (task.isMilestone) return t('today.task.milestone');
    return end === date ? t('today.task.lastDay') : t('today.task.until', { date: formatDay(end) });
  }

  return (
    <Touchable
      onPress={() => navigation.navigate('Gantt', { projectId: project.id, taskId })}
      style={styles.row}
    >
      <View style={styles.titles}>
        <AppText numberOfLines={2}>{name || t('common.untitledTask')}</AppText>
        <AppText variant="caption" tone="secondaryText" numberOfLines={captionLineCount}>
          {isOverdue ? (
            <AppText variant="caption" tone="danger">
              {describeDelay()}
            </AppText>
          ) : (
            [assigneeNames.join(', '), describeEnd()].filter(Boolean).join(' · ')
          )}
          {parentName && ` · ${parentName}`}
        </AppText>
      </View>
      {!isNarrow && (
        <ProgressBar
          percent={progress}
          color={getAccent(color ?? project.color)}
          style={styles.bar}
        />
      )}
      <AppText variant="caption" style={styles.percent}>{`${progress}%`}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 5,
  },
  titles: { flex: 1 },
  bar: { width: 64 },
  percent: { minWidth: 34, textAlign: 'right' },
});
