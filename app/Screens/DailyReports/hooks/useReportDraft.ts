import { useRunEdit } from '@Hooks/useRunEdit';
import { EMPTY_DRAFT, storeReportDraft, toFormValues } from '@Stores/dailyReports/drafts';
import type { ReportSource } from '@Stores/dailyReports/source';
import type { ReportTask } from '@Stores/dailyReports/tasks';
import type { ReportDraft, ReportFormValues } from '@Types/dailyReports';
import { REPORT_FIELDS } from '@Types/records';
import isEqual from 'fast-deep-equal';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { createStore, useStore } from 'zustand';

interface ReportDraftState {
  form: UseFormReturn<ReportFormValues>;
  draft: ReportDraft;
  setProgress: (task: ReportTask, progress: number) => void;
  addTask: (taskId: string) => void;
  /** Lets the draft's notes replace the saved ones. */
  markNotesSeen: () => void;
  discardDraft: () => void;
  /** Keeps a late input event from storing the draft again after its report was saved. */
  stopStoring: () => void;
}

/** Sets `key` in a copy of `changes`, or removes it when `value` is the saved one again. */
function withChange<Changes extends object, Key extends keyof Changes>(
  changes: Changes,
  key: Key,
  value: Changes[Key],
  savedValue: Changes[Key],
): Changes {
  const nextChanges = { ...changes, [key]: value };
  if (value === savedValue) delete nextChanges[key];
  return nextChanges;
}

/** Holds what the user changes in one report, and stores it on the device at every change. */
export function useReportDraft(source: ReportSource): ReportDraftState {
  const { projectId, date, report } = source;
  const runEdit = useRunEdit();
  const [store] = useState(() => createStore(() => source.draft ?? EMPTY_DRAFT));
  const draft = useStore(store);
  const isStoringRef = useRef(true);
  const form = useForm<ReportFormValues>({
    defaultValues: { ...toFormValues(report), ...draft.fields },
    shouldFocusError: false,
  });

  useEffect(
    () =>
      store.subscribe((nextDraft) => {
        if (!isStoringRef.current) return;
        void runEdit((workspace) => storeReportDraft(workspace, { projectId, date }, nextDraft));
      }),
    [store, runEdit, projectId, date],
  );

  const handleInput = useEffectEvent((name: string | undefined, values: ReportFormValues) => {
    const field = REPORT_FIELDS.find((reportField) => reportField === name);
    if (!field) return;
    const { fields, baseNotes } = store.getState();
    const savedValues = toFormValues(report);
    const nextFields = withChange(fields, field, values[field], savedValues[field]);
    if (isEqual(nextFields, fields)) return;
    store.setState({
      fields: nextFields,
      baseNotes: 'notes' in fields ? baseNotes : savedValues.notes,
    });
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, values }) => handleInput(name, values),
      }),
    [form],
  );

  // A colleague's values arrive through sync, in the fields that this user has not changed.
  useEffect(() => {
    const savedValues = toFormValues(report);
    for (const field of REPORT_FIELDS) {
      if (!(field in store.getState().fields)) form.setValue(field, savedValues[field]);
    }
  }, [form, store, report]);

  const setProgress = useCallback(
    ({ taskId, savedProgress }: ReportTask, progress: number) =>
      store.setState(({ progressByTaskId }) => ({
        progressByTaskId: withChange(progressByTaskId, taskId, progress, savedProgress),
      })),
    [store],
  );

  function addTask(taskId: string): void {
    store.setState(({ addedTaskIds }) => ({ addedTaskIds: [...addedTaskIds, taskId] }));
  }

  function discardDraft(): void {
    form.reset(toFormValues(report));
    store.setState(EMPTY_DRAFT);
  }

  function markNotesSeen(): void {
    store.setState({ baseNotes: report?.notes });
  }

  function stopStoring(): void {
    isStoringRef.current = false;
  }

  return { form, draft, setProgress, addTask, markNotesSeen, discardDraft, stopStoring };
}
