import { showToast } from '@Components/Toast';
import { useLanguage } from '@Hooks/useLanguage';
import { useRunEdit } from '@Hooks/useRunEdit';
import {
  addJapaneseHolidays,
  type CalendarEditResult,
  type ExceptionFields,
  removeCalendarException,
  saveCalendarException,
  toggleWorkingWeekday,
} from '@Stores/calendar';
import { revertLastStep } from '@Stores/edits';
import type { Workspace } from '@Stores/workspace';
import type { IsoDate, IsoWeekday } from '@Types/dates';
import { getToday } from '@Utils/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

export interface AppliedCalendarEdit extends CalendarEditResult {
  kind: 'workWeek' | 'savedException' | 'removedException' | 'holidays';
}

/** Each edit resolves to true when it was saved. */
interface CalendarEdits {
  /** The latest edit on this screen that has not been undone. */
  lastEdit: AppliedCalendarEdit | undefined;
  isUndoing: boolean;
  undoLastEdit: () => Promise<void>;
  toggleWeekday: (weekday: IsoWeekday) => Promise<boolean>;
  saveException: (exception: ExceptionFields) => Promise<boolean>;
  removeException: (date: IsoDate) => Promise<boolean>;
  addHolidays: () => Promise<boolean>;
}

export function useCalendarEdits(projectId: string): CalendarEdits {
  const { t } = useTranslation();
  const language = useLanguage();
  const runEdit = useRunEdit();
  const [edits, setEdits] = useState<AppliedCalendarEdit[]>([]);
  const [isUndoing, setIsUndoing] = useState(false);

  function applyEdit(
    kind: AppliedCalendarEdit['kind'],
    edit: (workspace: Workspace) => Promise<CalendarEditResult>,
  ): Promise<boolean> {
    return runEdit(async (workspace) => {
      const result = await edit(workspace);
      if (result.hasChanged) setEdits((earlierEdits) => [...earlierEdits, { ...result, kind }]);
      else showToast({ message: t('projectSettings.calendar.unchanged') });
    });
  }

  async function undoLastEdit(): Promise<void> {
    setIsUndoing(true);
    const isSaved = await runEdit((workspace) => revertLastStep(workspace, projectId, 'undo'));
    if (isSaved) setEdits((earlierEdits) => earlierEdits.slice(0, -1));
    setIsUndoing(false);
  }

  return {
    lastEdit: edits.at(-1),
    isUndoing,
    undoLastEdit,
    toggleWeekday: (weekday) =>
      applyEdit('workWeek', (workspace) => toggleWorkingWeekday(workspace, projectId, weekday)),
    saveException: (exception) =>
      applyEdit('savedException', (workspace) =>
        saveCalendarException(workspace, projectId, exception),
      ),
    removeException: (date) =>
      applyEdit('removedException', (workspace) =>
        removeCalendarException(workspace, projectId, date),
      ),
    addHolidays: () =>
      applyEdit('holidays', (workspace) =>
        addJapaneseHolidays(workspace, projectId, getToday(), language),
      ),
  };
}
