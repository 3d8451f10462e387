import { PickerPage } from '@Components/PickerPage';
import { showToast } from '@Components/Toast';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { useTaskLabel } from '@Hooks/useTaskLabel';
import { getSchedule, type ScheduleRow } from '@Scheduling/index';
import { createId } from '@Utils/ids';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormPickerProps } from '../hooks/useTaskForm';
import type { PredecessorValues } from '../taskFormValues';

/** The list opens on the rows just above the task, which are its likeliest predecessors. */
const PRECEDING_ROW_COUNT = 3;

function isInSubtree(root: ScheduleRow, { rowIndex }: ScheduleRow): boolean {
  return root.rowIndex <= rowIndex && rowIndex <= root.rowIndex + root.descendantCount;
}

export function PredecessorPicker({ task, form, onClose }: FormPickerProps): ReactElement {
  const { data, row } = task;
  const { t } = useTranslation();
  const { formatRange } = useDateFormatter();
  const getTaskLabel = useTaskLabel(data);
  const options = useMemo(
    () =>
      getSchedule(data)
        .rows.filter((other) => !isInSubtree(row, other) && !isInSubtree(other, row))
        .map((other) => ({ value: other, label: getTaskLabel(other.taskId) })),
    [data, getTaskLabel, row],
  );

  /** Names repeat from floor to floor, so each row also shows its dates and its summary. */
  function getDescription({ start, end, parentId }: ScheduleRow): string {
    const dates = formatRange(start, end);
    return parentId ? `${dates} · ${getTaskLabel(parentId)}` : dates;
  }

  function addPredecessor({ taskId: fromTaskId }: ScheduleRow): void {
    const added: PredecessorValues = { recordId: createId(), fromTaskId, type: 'FS', lagDays: '0' };
    const { errorCode } = form.previewValues({
      predecessors: [...form.getValues('predecessors'), added],
    });
    if (errorCode) {
      showToast({ message: t(`common.editErrors.${errorCode}`), isError: true });
      return;
    }
    form.predecessors.append(added, { shouldFocus: false });
    onClose();
  }

  return (
    <PickerPage
      searchLabel={t('taskEditor.predecessors.search')}
      emptyMessage={t(
        options.length === 0
          ? 'taskEditor.predecessors.noCandidates'
          : 'taskEditor.predecessors.noMatch',
      )}
      options={options}
      getDescription={getDescription}
      initialIndex={Math.max(0, row.rowIndex - row.depth - PRECEDING_ROW_COUNT)}
      onSelect={addPredecessor}
      onClose={onClose}
    />
  );
}
