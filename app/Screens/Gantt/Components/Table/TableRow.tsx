import { ChartText, UNCLIPPED_TEXT } from '@Components/ChartText';
import { Touchable } from '@Components/Touchable';
import { TEXT_VARIANTS } from '@Constants/theme';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { createStyles, useTheme } from '@Hooks/useTheme';
import type { ScheduleRow } from '@Scheduling/index';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type GestureResponderEvent,
  StyleSheet,
  type TextStyle,
  View,
  type ViewStyle,
} from 'react-native';

import { useChart } from '../../ChartContext';
import { isPressSuppressed } from '../../gestures/touchState';
import { MOUSE_ROW_HEIGHT, TOUCH_ROW_HEIGHT } from '../../model/metrics';
import type { MountedRow } from '../../MountedRangeProvider';
import { formatCell } from '../../table/cellText';
import { CELL_PADDING, COLUMN_WIDTHS, getNameIndent } from '../../table/columns';

const TOGGLE_ICON_SIZE = 16;

/** Only the press of a mouse has modifier keys. */
function isShiftPressed(event?: GestureResponderEvent): boolean {
  const nativeEvent = event?.nativeEvent ?? {};
  return 'shiftKey' in nativeEvent && nativeEvent.shiftKey === true;
}

/** A row's line across the chart, and its cells. `TableMarks` draws all that the cursor changes. */
export const TableRow = memo(function TableRow({ row, position }: MountedRow): ReactElement {
  const styles = useStyles();
  const { model, bounds, columns, table, touch } = useChart();
  const { formatDate } = useDateFormatter();
  const isPastLimit = model.access.canEdit && !model.canEditRow(row);
  // Without a column of their own, the assignees follow the name.
  const inlineAssignees = columns.at(-1)?.field === 'assignees' ? '' : model.getAssignees(row);
  const heightStyles = bounds.rowHeight === MOUSE_ROW_HEIGHT ? mouseStyles : touchStyles;
  const rowBox = {
    top: position * bounds.rowHeight,
    left: columns[0].left,
    paddingRight: bounds.timelineWidth,
  };
  return (
    <View testID="task-table-row" style={[rowBox, styles.row, heightStyles.row]}>
      {columns.map(({ field }) => (
        // A cell is one text, without a view around it.
        <ChartText
          key={field}
          suppressHighlighting
          variant="caption"
          weight={row.isSummary ? 'semibold' : 'medium'}
          tone={field === 'wbs' || isPastLimit ? 'secondaryText' : 'text'}
          onPress={(event) =>
            isPressSuppressed(touch) || table.pressCell(row.taskId, field, isShiftPressed(event))
          }
          style={[
            heightStyles.cell,
            cellStyles[field],
            field === 'name' && row.depth > 0 && { paddingLeft: getNameIndent(row.depth) },
          ]}
        >
          {formatCell(model, row, field, formatDate)}
          {field === 'name' && inlineAssignees !== '' && (
            <ChartText
              variant="small"
              tone="secondaryText"
              style={styles.assignees}
            >{`\u2003${inlineAssignees}`}</ChartText>
          )}
        </ChartText>
      ))}
      {row.isSummary && <CollapseToggle row={row} />}
    </View>
  );
});

function CollapseToggle({ row }: { row: ScheduleRow }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { model, bounds, rowActions, hasMouse } = useChart();
  const isCollapsed = model.collapsedTaskIds.has(row.taskId);
  const Icon = isCollapsed ? ChevronRight : ChevronDown;
  const width = bounds.rowHeight;
  return (
    <Touchable
      aria-label={t(isCollapsed ? 'gantt.row.expand' : 'gantt.row.collapse', {
        name: model.getName(row.taskId),
      })}
      tabIndex={hasMouse ? -1 : undefined}
      onPress={() => rowActions.toggleCollapsed(row)}
      style={[styles.toggle, { width, left: COLUMN_WIDTHS.wbs + getNameIndent(row.depth) - width }]}
    >
      <Icon size={TOGGLE_ICON_SIZE} color={colors.secondaryText} />
    </Touchable>
  );
}

function createHeightStyles(rowHeight: number): { row: ViewStyle; cell: TextStyle } {
  const paddingVertical = (rowHeight - TEXT_VARIANTS.caption.lineHeight) / 2;
  return StyleSheet.create({
    row: { height: rowHeight },
    cell: { minHeight: rowHeight, paddingVertical },
  });
}

const mouseStyles = createHeightStyles(MOUSE_ROW_HEIGHT);
const touchStyles = createHeightStyles(TOUCH_ROW_HEIGHT);

const DATE_CELL = { ...UNCLIPPED_TEXT, paddingLeft: CELL_PADDING };
const NUMBER_CELL = { ...UNCLIPPED_TEXT, paddingRight: CELL_PADDING, textAlign: 'right' } as const;

const cellStyles = StyleSheet.create({
  wbs: { width: COLUMN_WIDTHS.wbs, paddingLeft: CELL_PADDING },
  name: { flex: 1, paddingLeft: getNameIndent(0) },
  start: { ...DATE_CELL, width: COLUMN_WIDTHS.start },
  end: { ...DATE_CELL, width: COLUMN_WIDTHS.end },
  duration: { ...NUMBER_CELL, width: COLUMN_WIDTHS.duration },
  progress: { ...NUMBER_CELL, width: COLUMN_WIDTHS.progress },
  assignees: { width: COLUMN_WIDTHS.assignees, paddingLeft: CELL_PADDING },
  predecessors: { width: COLUMN_WIDTHS.predecessors, paddingLeft: CELL_PADDING },
});

const useStyles = createStyles(({ colors }) => ({
  row: {
    position: 'absolute',
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.rowLine,
  },
  assignees: { lineHeight: TEXT_VARIANTS.caption.lineHeight },
  toggle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 3,
  },
}));
