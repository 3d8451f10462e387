import { ChartText } from '@Components/ChartText';
import { createStyles } from '@Hooks/useTheme';
import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { useChart } from '../../ChartContext';
import { HIDDEN_POSITION } from '../../model/rowLayout';
import { findPosition, findRow } from '../../model/selection';
import {
  CELL_PADDING,
  getEditedField,
  getNameIndent,
  isNumericField,
  type TableField,
} from '../../table/columns';

/** Draws over the rows: text that is being written or was refused, and the cursor. */
export const TableMarks = memo(function TableMarks(): ReactElement {
  const styles = useStyles();
  const { model, bounds, columns, table, hasMouse } = useChart();
  const { selection, field, isTableFocused } = useStore(table.selectionStore);
  const unsavedCells = useStore(table.queue.store, (state) => state.unsavedCells);

  /** Returns null for a cell that is not shown. The box of `wbs` spans the table. */
  function getCellBox(taskId: string | null | undefined, cellField: TableField): ViewStyle | null {
    const position = findPosition(model, taskId);
    const column = columns.find((candidate) => candidate.field === cellField);
    if (!column || position === HIDDEN_POSITION) return null;
    const width = cellField === 'wbs' ? bounds.paneWidth - column.left : column.width;
    return {
      top: position * bounds.rowHeight,
      height: bounds.rowHeight - 1,
      left: column.left,
      width,
    };
  }

  const cursorBox = getCellBox(
    selection?.taskId,
    field === 'wbs' ? field : getEditedField(columns, field),
  );
  return (
    <>
      {unsavedCells.map((cell) => {
        const box = getCellBox(cell.taskId, cell.field);
        const depth = findRow(model, cell.taskId)?.depth ?? 0;
        return (
          box && (
            <View
              key={`${cell.taskId} ${cell.field}`}
              style={[styles.unsaved, cell.message !== null && styles.refused, box]}
            >
              <ChartText
                variant="caption"
                tone={cell.message === null ? 'text' : 'danger'}
                style={[
                  { paddingLeft: cell.field === 'name' ? getNameIndent(depth) : CELL_PADDING },
                  isNumericField(cell.field) && styles.number,
                ]}
              >
                {cell.text}
              </ChartText>
            </View>
          )
        );
      })}
      {cursorBox && (
        <View style={[styles.cursor, hasMouse && !isTableFocused && styles.unfocused, cursorBox]} />
      )}
    </>
  );
});

const useStyles = createStyles(({ colors, getTint }) => ({
  unsaved: {
    position: 'absolute',
    justifyContent: 'center',
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  refused: { backgroundColor: getTint(colors.danger) },
  number: { paddingRight: CELL_PADDING, textAlign: 'right' },
  cursor: {
    position: 'absolute',
    borderWidth: 2,
    borderRadius: 4,
    borderColor: colors.primaryText,
    pointerEvents: 'none',
  },
  unfocused: { borderWidth: 1, borderColor: colors.secondaryText },
}));
