import { showToast } from '@Components/Toast';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { useLanguage } from '@Hooks/useLanguage';
import { type RunEdit, useRunEdit } from '@Hooks/useRunEdit';
import { useUndoToast } from '@Hooks/useUndoToast';
import { chooseDateOrder, DATE_ORDERS_BY_LANGUAGE } from '@Import/parseTypedDate';
import { getLaterStartCause, type ScheduleRow } from '@Scheduling/index';
import { addRow, editRows } from '@Stores/ganttEdits';
import { useActiveMembers } from '@Stores/hooks/useWorkspaceState';
import type { Workspace } from '@Stores/workspace';
import { EditError } from '@Types/EditError';
import { getToday } from '@Utils/dates';
import { createId } from '@Utils/ids';
import { useTranslation } from 'react-i18next';

import type { ValueField } from '../table/columns';
import { CellError, isCalculatedCell, isClearableField, parseCell } from '../table/parseCell';
import type { ChartModel } from './useChartModel';

interface ColumnCell {
  /** Missing for a value below the last row. */
  row: ScheduleRow | null | undefined;
  text: string;
}

export interface CellWriter {
  /** Writes all cells as one undo step, or none, and reports the result in a toast. */
  writeColumn: (field: ValueField, cells: readonly ColumnCell[]) => Promise<boolean>;
  /** Like `writeDraft`, resolves to null when it has saved, and otherwise to the cell's message. */
  writeCell: (taskId: string, field: ValueField, text: string) => Promise<string | null>;
  writeDraft: (
    aboveTaskIds: readonly string[],
    name: string,
    onAdd: (taskId: string) => void,
  ) => Promise<string | null>;
}

export function useCellWriter({ data, schedule, filterGroup }: ChartModel): CellWriter {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const dateOrder = DATE_ORDERS_BY_LANGUAGE[useLanguage()];
  const runEdit = useRunEdit();
  const projectId = data.project.id;
  const members = useActiveMembers(projectId);
  const showUndoToast = useUndoToast(projectId);

  function describeError({ code, value }: CellError): string {
    return t(`taskTable.errors.${code}`, { value });
  }

  async function runCellEdit(edit: Parameters<RunEdit>[0]): Promise<string | null> {
    let refusal: string | null = null;
    const isCompleted = await runEdit(async (workspace) => {
      try {
        await edit(workspace);
      } catch (error) {
        if (error instanceof CellError) refusal = describeError(error);
        else if (error instanceof EditError) refusal = t(`common.editErrors.${error.code}`);
        else throw error;
      }
    });
    return isCompleted ? refusal : t('common.saveFailed');
  }

  async function saveColumn(
    workspace: Workspace,
    field: ValueField,
    cells: readonly ColumnCell[],
  ): Promise<void> {
    const today = getToday();
    const texts = cells.map(({ text }) => text);
    const context = { data, members, dateOrder: chooseDateOrder(texts, dateOrder) };
    const edits = cells.flatMap(({ row, text }) => {
      if (text === '' && (!row || !isClearableField(field))) return [];
      if (!row) throw new CellError('missingRow', text);
      if (isCalculatedCell(row, field)) return [];
      const edit = parseCell(field, text, { ...context, row });
      return { ...edit, taskId: row.taskId, today, expectedStart: edit.fields.start ?? row.start };
    });
    const savedRows = await editRows(workspace, projectId, edits);
    if (savedRows.length === 0) return;
    const hasMovedDate =
      (field === 'start' || field === 'end') &&
      edits.some(({ expectedStart }, index) => savedRows[index]?.start !== expectedStart);
    showUndoToast(
      hasMovedDate
        ? t('taskTable.datesMoved')
        : t('taskTable.cellsChanged', { count: edits.length }),
    );
  }

  return {
    writeColumn: (field, cells) =>
      runEdit((workspace) =>
        saveColumn(workspace, field, cells).catch((error) => {
          if (!(error instanceof CellError)) throw error;
          showToast({ isError: true, message: `${error.value}: ${describeError(error)}` });
        }),
      ),
    writeDraft: (aboveTaskIds, name, onAdd) =>
      runCellEdit(async (workspace) => {
        const id = createId();
        await addRow(workspace, projectId, {
          id,
          name,
          aboveTaskIds,
          groupId: filterGroup?.id ?? null,
        });
        onAdd(id);
      }),
    writeCell: (taskId, field, text) =>
      runCellEdit(async (workspace) => {
        if (text === '' && !isClearableField(field)) return;
        const row = schedule.rowsByTaskId.get(taskId);
        if (!row) throw new EditError('recordMissing', `No task has id ${taskId}.`);
        const edit = parseCell(field, text, { data, row, members, dateOrder });
        const [savedRow] = await editRows(workspace, projectId, [
          { ...edit, taskId, today: getToday() },
        ]);

        const { start } = edit.fields;
        if (!start || !savedRow || savedRow.start === start) return;
        const cause = getLaterStartCause(savedRow, start, schedule.calendar);
        const date = formatDate(savedRow.start, 'weekdayDayMonth');
        showToast({ message: t(`taskEditor.laterStart.${cause}`, { date }) });
      }),
  };
}
