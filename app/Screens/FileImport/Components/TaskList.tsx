import { AppText } from '@Components/AppText';
import { SPACING } from '@Constants/theme';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { createStyles, useTheme } from '@Hooks/useTheme';
import type { ImportedSchedule } from '@Import/types';
import { getSchedule, type ScheduleRow, type Span } from '@Scheduling/index';
import { FlashList } from '@shopify/flash-list';
import { indexById } from '@Utils/collections';
import { roundPercent } from '@Utils/roundPercent';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TimelineBar } from './TimelineBar';

interface TaskListProps {
  schedule: ImportedSchedule;
  color: string;
  /** Rows at this index and later will be read-only. */
  editableRowCount: number;
}

interface TaskRowProps {
  row: ScheduleRow;
  name: string | undefined;
  span: Span;
  color: string;
  isReadOnly: boolean;
}

const INDENT_WIDTH = 12;
const MAX_INDENT_DEPTH = 5;

export function TaskList({
  schedule,
  color,
  editableRowCount,
}: TaskListProps): ReactElement | null {
  const styles = useStyles();
  const tasksById = useMemo(() => indexById(schedule.tasks), [schedule]);
  const { rows, span } = getSchedule(schedule);
  if (!span) return null;
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.taskId}
      contentContainerStyle={styles.list}
      renderItem={({ item: row }) => (
        <TaskRow
          row={row}
          name={tasksById.get(row.taskId)?.name}
          span={span}
          color={color}
          isReadOnly={row.rowIndex >= editableRowCount}
        />
      )}
    />
  );
}

function TaskRow({ row, name, span, color, isReadOnly }: TaskRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatRange } = useDateFormatter();
  const { colors } = useTheme();
  const styles = useStyles();
  const details = [
    formatRange(row.start, row.end),
    row.isMilestone ? t('fileImport.milestone') : t('common.dayCount', { count: row.durationDays }),
    row.progress > 0 && `${roundPercent(row.progress)}%`,
  ].filter(Boolean);
  const paddingLeft = Math.min(row.depth, MAX_INDENT_DEPTH) * INDENT_WIDTH;
  return (
    <View accessible style={[styles.row, { paddingLeft }]}>
      <View style={styles.text}>
        <View style={styles.title}>
          <AppText variant="caption" tone="secondaryText" numberOfLines={1} style={styles.wbs}>
            {row.wbs}
          </AppText>
          <AppText
            weight={row.isSummary ? 'semibold' : 'medium'}
            numberOfLines={2}
            style={styles.text}
          >
            {name || t('common.untitledTask')}
          </AppText>
        </View>
        <AppText variant="caption" tone="secondaryText">
          {details.join(' · ')}
        </AppText>
      </View>
      {isReadOnly && (
        <View role="img" aria-label={t('fileImport.readOnlyRow')}>
          <Lock size={14} color={colors.secondaryText} />
        </View>
      )}
      <View style={styles.timeline}>
        <TimelineBar row={row} span={span} color={color} height={8} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { paddingHorizontal: SPACING.page },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  text: { flex: 1 },
  title: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  wbs: { maxWidth: '40%' },
  timeline: { width: '28%', borderRadius: 4, backgroundColor: colors.surface },
}));
