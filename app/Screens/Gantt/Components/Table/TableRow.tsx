import { ChartText } from '@Components/ChartText';
import { Touchable } from '@Components/Touchable';
import { TEXT_VARIANTS } from '@Constants/theme';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { createStyles, useTheme } from '@Hooks/useTheme';
import type { ScheduleRow } from '@Scheduling/index';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useChart } from '../../ChartContext';
import { isPressSuppressed } from '../../gestures/touchState';
import { formatCell } from '../../table/cellText';
import { CELL_PADDING, getNameIndent, isNumericField } from '../../table/columns';
import type { RowProps } from '../Rows/NameRow';

const TOGGLE_ICON_SIZE = 16;

/** A row's line across the chart, and its cells. `TableMarks` draws all that the cursor changes. */
export const TableRow = memo(function TableRow({ row, position }: RowProps): ReactElement {
  const styles = useStyles();
  const { bounds, columns } = useChart();
  const { rowHeight } = bounds;
  const rowBox = { top: position * rowHeight, height: rowHeight, paddingLeft: columns[0].left };
  return (
    <View testID="task-table-row" style={[styles.row, rowBox]}>
      <RowCells row={row} />
      {row.isSummary && <CollapseToggle row={row} />}
    </View>
  );
});

/** A cell is one text, without a view around it. */
function RowCells({ row }: { row: ScheduleRow }): ReactElement[] {
  const { model, bounds, columns, table, touch } = useChart();
  const { rowHeight } = bounds;
  const { formatDate } = useDateFormatter();
  const isPastLimit = model.access.canEdit && !model.canEditRow(row);
  return columns.map(({ field, width }) => (
    <ChartText
      key={field}
      suppressHighlighting
      variant="caption"
      weight={row.isSummary ? 'semibold' : 'medium'}
      tone={field === 'wbs' || isPastLimit ? 'secondaryText' : 'text'}
      onPress={() => isPressSuppressed(touch) || table.pressCell(row.taskId, field)}
      style={{
        width,
        minHeight: rowHeight,
        paddingVertical: (rowHeight - TEXT_VARIANTS.caption.lineHeight) / 2,
        paddingLeft: field === 'name' ? getNameIndent(row.depth) : CELL_PADDING,
        paddingRight: isNumericField(field) ? CELL_PADDING : 0,
        textAlign: isNumericField(field) ? 'right' : 'left',
      }}
    >
      {formatCell(model, row, field, formatDate)}
    </ChartText>
  ));
}

function CollapseToggle({ row }: { row: ScheduleRow }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { model, bounds, columns, rowActions, hasMouse } = useChart();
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
      style={[styles.toggle, { width, left: columns[1].left + getNameIndent(row.depth) - width }]}
    >
      <Icon size={TOGGLE_ICON_SIZE} color={colors.secondaryText} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, getTint }) => ({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: getTint(colors.line, 0.6),
  },
  toggle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 3,
  },
}));
