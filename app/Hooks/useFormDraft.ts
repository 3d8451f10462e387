import { useServices } from '@Contexts/RuntimeContext';
import { useWorkspace } from '@Contexts/WorkspaceContext';
import {
  type FormDraft,
  type FormDraftKey,
  readFormDraft,
  storeFormDraft,
} from '@Stores/formDrafts';
import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FieldPath, FieldPathValue, FieldValues, UseFormReturn } from 'react-hook-form';

import { useAutosave } from './useAutosave';
import { useRunEdit } from './useRunEdit';

/** The single-value fields that a draft keeps, each with the test that a stored value must pass. */
export type DraftFields<Values> = { [Name in keyof Values]?: (value: unknown) => boolean };

interface FormDraftOptions<Values> extends FormDraftKey {
  fields: DraftFields<Values>;
  /** What discarding returns to, if not the form's default values. */
  savedValues?: Values;
  /** There is no draft while this field is unchanged. */
  requiredField?: keyof Values & string;
}

export interface FormDraftState<Values> {
  isRestored: boolean;
  /** Returns the value from which the user started to edit `name`, also before a restart. */
  getBaseValue: <Name extends keyof Values & string>(name: Name) => Values[Name];
  /** Returns the open form to its saved values. */
  discardDraft: () => void;
  /** For a form that closes: a late input event does not store the draft again. */
  removeDraft: () => Promise<void>;
}

export function isString(value: unknown): value is string {
  return typeof value === 'string';
}

/** Stores the changed `fields` of `form` on the device, and restores them as unsaved changes. */
export function useFormDraft<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  { formName, recordId, fields, savedValues, requiredField }: FormDraftOptions<Values>,
): FormDraftState<Values> {
  const workspace = useWorkspace();
  const { reportError } = useServices();
  const runEdit = useRunEdit();
  const [isRestored, setIsRestored] = useState(false);
  const draftRef = useRef<FormDraft>({});
  const isClosedRef = useRef(false);
  const names = Object.keys(fields) as FieldPath<Values>[];

  function getDefaultValue(name: string): unknown {
    return form.formState.defaultValues?.[name];
  }

  function getBaseValue<Name extends keyof Values & string>(name: Name): Values[Name] {
    const change = draftRef.current[name];
    return (change ? change.baseValue : getDefaultValue(name)) as Values[Name];
  }

  function buildDraft(): FormDraft {
    const draft: FormDraft = {};
    for (const name of names) {
      const value = form.getValues(name);
      if (value !== getDefaultValue(name)) draft[name] = { value, baseValue: getBaseValue(name) };
    }
    return requiredField && !draft[requiredField] ? {} : draft;
  }

  async function writeDraft(draft: FormDraft): Promise<void> {
    draftRef.current = draft;
    await runEdit(() => storeFormDraft(workspace, { formName, recordId }, draft));
  }

  useAutosave(form, () => {
    const draft = buildDraft();
    if (!isClosedRef.current && !isEqual(draft, draftRef.current)) void writeDraft(draft);
  });

  const restoreDraft = useEffectEvent((storedDraft: FormDraft) => {
    for (const name of names) {
      const change = storedDraft[name];
      const defaultValue = getDefaultValue(name);
      const isEdited = form.getValues(name) !== defaultValue;
      if (!change || isEdited || change.value === defaultValue) continue;
      if (!fields[name]?.(change.value)) continue;
      draftRef.current[name] = change;
      form.setValue(name, change.value as FieldPathValue<Values, typeof name>, {
        shouldDirty: true,
      });
      setIsRestored(true);
    }
    // Drops the stored fields that were not restored.
    void writeDraft(buildDraft());
  });

  useEffect(() => {
    let isMounted = true;
    readFormDraft(workspace, { formName, recordId }).then((storedDraft) => {
      if (storedDraft && isMounted && !isClosedRef.current) restoreDraft(storedDraft);
    }, reportError);
    return () => {
      isMounted = false;
    };
  }, [formName, recordId, reportError, workspace]);

  function discardDraft(): void {
    form.reset(savedValues);
    setIsRestored(false);
    void writeDraft({});
  }

  function removeDraft(): Promise<void> {
    isClosedRef.current = true;
    return writeDraft({});
  }

  return { isRestored, getBaseValue, discardDraft, removeDraft };
}
