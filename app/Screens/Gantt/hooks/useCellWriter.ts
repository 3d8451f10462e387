import { showToast } from '@Components/Toast';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { useLanguage } from '@Hooks/useLanguage';
import { type RunEdit, useRunEdit } from '@Hooks/useRunEdit';
import { DATE_ORDERS_BY_LANGUAGE } from '@Import/parseTypedDate';
import { getLaterStartCause } from '@Scheduling/index';
import { addRow, editRow } from '@Stores/ganttEdits';
import { EditError } from '@Types/EditError';
import { getToday } from '@Utils/dates';
import { createId } from '@Utils/ids';
import { useTranslation } from 'react-i18next';

import type { ValueField } from '../table/columns';
import { CellError, isClearableField, parseCell } from '../table/parseCell';
import type { ChartModel } from './useChartModel';

/** Each function resolves to null when it has saved, and otherwise to the message for the cell. */
export interface CellWriter {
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

  async function runCellEdit(edit: Parameters<RunEdit>[0]): Promise<string | null> {
    let refusal: string | null = null;
    const isCompleted = await runEdit(async (workspace) => {
      try {
        await edit(workspace);
      } catch (error) {
        if (error instanceof CellError)
          refusal = t(`taskTable.errors.${error.code}`, { value: error.value });
        else if (error instanceof EditError) refusal = t(`common.editErrors.${error.code}`);
        else throw error;
      }
    });
    return isCompleted ? refusal : t('common.saveFailed');
  }

  return {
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
        const edit = parseCell(field, text, { data, row, dateOrder });
        const savedRow = await editRow(workspace, projectId, {
          ...edit,
          taskId,
          today: getToday(),
        });

        const { start } = edit.fields;
        if (!start || !savedRow || savedRow.start === start) return;
        const cause = getLaterStartCause(savedRow, start, schedule.calendar);
        const date = formatDate(savedRow.start, 'weekdayDayMonth');
        showToast({ message: t(`taskEditor.laterStart.${cause}`, { date }) });
      }),
  };
}
