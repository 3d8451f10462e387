import { useDateFormatter } from '@Hooks/useDateFormatter';
import type { ScheduleRow } from '@Scheduling/index';
import { roundPercent } from '@Utils/roundPercent';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';

import { useChart } from '../ChartContext';

/** Returns a bar's label, and the actions that stand in for dragging with a screen reader. */
export type GetBarAccessibilityProps = (row: ScheduleRow) => AccessibilityProps;

const BAR_ACTIONS = [
  { name: 'moveLater', mode: 'move', dayCount: 1 },
  { name: 'moveEarlier', mode: 'move', dayCount: -1 },
  { name: 'lengthen', mode: 'resizeEnd', dayCount: 1 },
  { name: 'shorten', mode: 'resizeEnd', dayCount: -1 },
] as const;

/** Translates once for all bars. */
export function useBarAccessibility(): GetBarAccessibilityProps {
  const { t } = useTranslation();
  const { formatRange } = useDateFormatter();
  const { model, commands, isLocked } = useChart();

  return useMemo(() => {
    const labelledActions = BAR_ACTIONS.map((action) => ({
      ...action,
      label: t(`gantt.bar.${action.name}`),
    }));
    const progressLabels: string[] = [];

    return (row) => {
      const percent = roundPercent(row.progress);
      progressLabels[percent] ??= t('gantt.bar.progress', { percent });
      const labelParts = [
        model.getName(row.taskId),
        formatRange(row.start, row.end),
        progressLabels[percent],
        row.isMilestone && t('gantt.bar.milestone'),
        model.showsCriticalPath && row.isCritical && t('gantt.criticalPath'),
      ];
      const isEditable = model.canEditRow(row) && !isLocked;
      const isResizable = !row.isSummary && !row.isMilestone;
      const actions = labelledActions.filter(
        ({ mode }) => isEditable && (mode === 'move' || isResizable),
      );
      return {
        'aria-label': labelParts.filter(Boolean).join(', '),
        accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
        onAccessibilityAction: ({ nativeEvent }) => {
          const action = actions.find(({ name }) => name === nativeEvent.actionName);
          if (action) void commands.commitDrag(row.taskId, action.mode, action.dayCount);
        },
      };
    };
  }, [commands, formatRange, isLocked, model, t]);
}
