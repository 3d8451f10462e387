import { useDateFormatter } from '@Hooks/useDateFormatter';
import type { ScheduleRow } from '@Scheduling/index';
import { roundPercent } from '@Utils/roundPercent';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';

import { useChart } from '../ChartContext';

const BAR_ACTIONS = [
  { name: 'moveLater', mode: 'move', dayCount: 1 },
  { name: 'moveEarlier', mode: 'move', dayCount: -1 },
  { name: 'lengthen', mode: 'resizeEnd', dayCount: 1 },
  { name: 'shorten', mode: 'resizeEnd', dayCount: -1 },
] as const;

/** Returns a bar's label, and the actions that stand in for dragging with a screen reader. */
export function useBarAccessibility(row: ScheduleRow): AccessibilityProps {
  const { t } = useTranslation();
  const { formatRange } = useDateFormatter();
  const { model, commands, isLocked } = useChart();

  return useMemo(() => {
    const labelParts = [
      model.getName(row.taskId),
      formatRange(row.start, row.end),
      t('gantt.bar.progress', { percent: roundPercent(row.progress) }),
      row.isMilestone && t('gantt.bar.milestone'),
      model.showsCriticalPath && row.isCritical && t('gantt.criticalPath'),
    ];
    const isEditable = model.canEditRow(row) && !isLocked;
    const isResizable = !row.isSummary && !row.isMilestone;
    const actions = BAR_ACTIONS.filter(
      ({ mode }) => isEditable && (mode === 'move' || isResizable),
    );
    return {
      'aria-label': labelParts.filter(Boolean).join(', '),
      accessibilityActions: actions.map(({ name }) => ({ name, label: t(`gantt.bar.${name}`) })),
      onAccessibilityAction: ({ nativeEvent }) => {
        const action = actions.find(({ name }) => name === nativeEvent.actionName);
        if (action) void commands.commitDrag(row.taskId, action.mode, action.dayCount);
      },
    };
  }, [commands, formatRange, isLocked, model, row, t]);
}
