import { AppText } from '@Components/AppText';
import { AppTextInput } from '@Components/AppTextInput';
import { MAX_CHART_FONT_SCALE } from '@Components/ChartText';
import { MAX_TEXT_LENGTH } from '@Constants/limits';
import { TEXT_VARIANTS } from '@Constants/theme';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { createStyles, useTheme } from '@Hooks/useTheme';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useChart } from '../../ChartContext';
import { useEntryGuard } from '../../hooks/useEntryGuard';
import type { ViewportCommands } from '../../hooks/useViewportCommands';
import { HEADER_HEIGHT } from '../../model/metrics';
import { HIDDEN_POSITION } from '../../model/rowLayout';
import { findPosition, findRow } from '../../model/selection';
import { clampToLimits } from '../../model/viewport';
import { formatCell } from '../../table/cellText';
import { CELL_PADDING, getEditedField, getNameIndent } from '../../table/columns';
import { isSameCell } from '../../table/createEntryQueue';
import { submitCell } from '../../table/shortcuts';

const BORDER_WIDTH = 2;

/**
 * One input serves every cell. It has the focus, unseen, as soon as a cell is selected, so that an
 * IME composes in it from the first key.
 */
export function CellEditor({
  revealPosition,
}: Pick<ViewportCommands, 'revealPosition'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useDateFormatter();
  const styles = useStyles();
  const { model, bounds, viewport, columns, table } = useChart();
  const { selectionStore, queue, cursor, inputRef } = table;
  const { rowHeight, bodyHeight } = bounds;
  const { scrollY } = viewport;
  const { selection, draft, field: cursorField } = useStore(selectionStore);
  const { entry, unsavedCells } = useStore(queue.store);
  useEntryGuard();

  const field = getEditedField(columns, cursorField);
  const { left, width } = columns.filter((column) => column.field === field)[0];
  const height = rowHeight - 1;
  const row = findRow(model, selection?.taskId);
  const position = findPosition(model, selection?.taskId);
  const depth = (row ?? findRow(model, draft?.aboveTaskIds[0]))?.depth ?? 0;
  const unsavedCell = unsavedCells.find((cell) =>
    isSameCell(cell, { taskId: selection?.taskId ?? null, field }),
  );
  const message = selection || draft ? unsavedCell?.message : null;
  const isEditing = entry !== null;
  const isVisible = isEditing || (draft !== null && !unsavedCell);
  const label = row
    ? `${t(`taskTable.columns.${field}`)} ${row.wbs}: ${formatCell(model, row, field, formatDate)}`
    : t(draft ? 'gantt.row.draftPlaceholder' : 'taskTable.label');

  // `bodyHeight` changes when the on-screen keyboard appears.
  const revealCursor = useEffectEvent(
    () => position !== HIDDEN_POSITION && revealPosition(position, false),
  );
  useEffect(() => void revealCursor(), [selection, draft, isEditing, bodyHeight]);

  // A browser would scroll the clipped chart to an input outside it.
  const positionStyle = useAnimatedStyle(() => {
    const y = clampToLimits(position * rowHeight - scrollY.get(), [0, bodyHeight - rowHeight]);
    return { transform: [{ translateY: y }] };
  });

  function handleFocus(): void {
    selectionStore.setState({ isTableFocused: true });
    if (queue.isIdle() && !draft && position === HIDDEN_POSITION) cursor.applyMove('down');
  }

  function handleBlur(): void {
    selectionStore.setState({ isTableFocused: false });
    queue.commitEntry();
  }

  return (
    <>
      <Animated.View
        testID="gantt-scroll-editor"
        style={[
          styles.row,
          styles.frame,
          { left, width, height },
          Boolean(message) && styles.refused,
          !isVisible && styles.hidden,
          positionStyle,
        ]}
      >
        <AppTextInput
          ref={inputRef}
          testID="task-table-input"
          autoFocus={draft !== null}
          autoComplete="off"
          autoCorrect={false}
          aria-label={label}
          placeholder={draft ? label : undefined}
          readOnly={row ? !model.canEditRow(row) : !model.access.canEdit}
          value={entry?.text ?? ''}
          maxLength={MAX_TEXT_LENGTH}
          maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
          enterKeyHint="next"
          submitBehavior="submit"
          blurOnSubmit={false}
          onChangeText={queue.changeText}
          onSubmitEditing={() => submitCell(table)}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            styles.input,
            {
              paddingLeft: (field === 'name' ? getNameIndent(depth) : CELL_PADDING) - BORDER_WIDTH,
            },
          ]}
        />
      </Animated.View>
      {message ? (
        <Animated.View
          style={[styles.row, styles.messageRow, { left: left + width, height }, positionStyle]}
        >
          <AppText role="alert" variant="caption" color={colors.background} style={styles.message}>
            {message}
          </AppText>
        </Animated.View>
      ) : null}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { position: 'absolute', zIndex: 1, top: HEADER_HEIGHT },
  frame: {
    borderWidth: BORDER_WIDTH,
    borderRadius: 4,
    borderColor: colors.primaryText,
    backgroundColor: colors.background,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  refused: { borderColor: colors.danger },
  hidden: { opacity: 0, pointerEvents: 'none' },
  input: {
    flex: 1,
    paddingRight: CELL_PADDING - BORDER_WIDTH,
    fontSize: TEXT_VARIANTS.caption.fontSize,
  },
  messageRow: { right: 0, flexDirection: 'row', alignItems: 'center', pointerEvents: 'none' },
  message: {
    marginHorizontal: 6,
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 8,
    backgroundColor: colors.danger,
  },
}));
