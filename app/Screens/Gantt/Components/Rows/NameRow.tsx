import { ChartText } from '@Components/ChartText';
import { IconButton } from '@Components/IconButton';
import { Touchable } from '@Components/Touchable';
import { createStyles, useTheme } from '@Hooks/useTheme';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LinearTransition } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useChart } from '../../ChartContext';
import { PANE_PADDING } from '../../model/metrics';
import type { MountedRow } from '../../MountedRangeProvider';
import { RowFrame } from './RowFrame';

/** Only the selected row springs to a new position, so that rows never pile up. */
const REORDER_TRANSITION = LinearTransition.springify(200);

const WBS_WIDTH = 18;
const INDENT_WIDTH = 12;
const MAX_WBS_WIDTH = 66;

/** A row's background across the chart, and its cell in the name pane. */
export const NameRow = memo(function NameRow({ row, position }: MountedRow): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { model, bounds, rowActions, selectionStore, isPaneNarrow } = useChart();
  const name = model.getName(row.taskId);
  const assignees = model.getAssignees(row);
  const isSelected = useStore(selectionStore, ({ selection }) => selection?.taskId === row.taskId);
  const isCollapsed = model.collapsedTaskIds.has(row.taskId);
  const wbsWidth = Math.min(WBS_WIDTH + row.depth * INDENT_WIDTH, MAX_WBS_WIDTH);

  return (
    <RowFrame
      position={position}
      layout={isSelected ? REORDER_TRANSITION : undefined}
      style={styles.row}
    >
      <View style={[styles.cell, { width: bounds.paneWidth, paddingLeft: insets.left }]}>
        <Touchable
          aria-label={[`${row.wbs} ${name}`, assignees].filter(Boolean).join(', ')}
          aria-selected={isSelected}
          onPress={() => rowActions.pressName(row)}
          style={styles.target}
        >
          <ChartText
            variant="small"
            tone={isSelected ? 'primaryText' : 'secondaryText'}
            ellipsizeMode="head"
            style={isPaneNarrow ? styles.texts : [styles.wbs, { minWidth: wbsWidth }]}
          >
            {row.wbs}
          </ChartText>
          {!isPaneNarrow && (
            <View style={styles.texts}>
              <ChartText
                weight={row.isSummary ? 'semibold' : 'medium'}
                tone={isSelected ? 'primaryText' : 'text'}
                numberOfLines={assignees ? 1 : 2}
                style={styles.name}
              >
                {name}
              </ChartText>
              {assignees ? (
                <ChartText variant="small" tone="secondaryText">
                  {assignees}
                </ChartText>
              ) : null}
            </View>
          )}
          {!isPaneNarrow && model.access.canEdit && !model.canEditRow(row) && (
            <Lock size={13} color={colors.secondaryText} />
          )}
        </Touchable>
        {row.isSummary && !isPaneNarrow && (
          <IconButton
            icon={isCollapsed ? ChevronRight : ChevronDown}
            label={t(isCollapsed ? 'gantt.row.expand' : 'gantt.row.collapse', { name })}
            color={colors.secondaryText}
            onPress={() => rowActions.toggleCollapsed(row)}
            style={styles.toggle}
          />
        )}
      </View>
    </RowFrame>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: { borderBottomWidth: 1, borderColor: colors.rowLine },
  // The negative margin extends the touch target over the row's border.
  cell: { flex: 1, flexDirection: 'row', marginBottom: -1 },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    paddingLeft: PANE_PADDING,
    paddingRight: 8,
  },
  wbs: { flexShrink: 0, maxWidth: MAX_WBS_WIDTH },
  texts: { flex: 1 },
  name: { fontSize: 14, lineHeight: 17 },
  toggle: { height: '100%', marginLeft: -8 },
}));
