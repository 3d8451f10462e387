import { showToast } from '@Components/Toast';
import { useDiscardGuard } from '@Hooks/useDiscardGuard';
import { type FormDraftState, isString, useFormDraft } from '@Hooks/useFormDraft';
import { useRunEdit } from '@Hooks/useRunEdit';
import { useShareInstruction } from '@Hooks/useShareInstruction';
import { useNavigation } from '@react-navigation/native';
import { usePreference } from '@Stores/hooks/usePreference';
import { useUser, useUserName } from '@Stores/hooks/useWorkspaceState';
import { issueInstruction } from '@Stores/instructions';
import { useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { findMember, type Recipient, useRecipients } from './useRecipients';

interface InstructionValues {
  fromName: string;
  toName: string;
  subject: string;
  body: string;
}

interface InstructionForm {
  control: Control<InstructionValues>;
  draft: FormDraftState<InstructionValues>;
  isSenderNameMissing: boolean;
  isSubmitting: boolean;
  recipients: Recipient[];
  /** The member that the typed name denotes, or else that name as free text. */
  recipient: Recipient;
  selectRecipient: (recipient: Recipient) => void;
  /** Returns the props with which a field's Return key moves on to `nextName`. */
  getNextKeyProps: (nextName: keyof InstructionValues) => TextInputProps;
  submitForm: () => Promise<void>;
}

export function useInstructionForm(projectId: string): InstructionForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runEdit = useRunEdit();
  const shareInstruction = useShareInstruction();
  const isGuest = useUser() === null;
  const userName = useUserName();
  const [, setGuestName] = usePreference('guestName');
  const form = useForm<InstructionValues>({
    defaultValues: { fromName: userName, toName: '', subject: '', body: '' },
  });
  const { control, handleSubmit, setValue, setFocus, formState } = form;
  const isSenderNameMissing = formState.defaultValues?.fromName === '';
  const draft = useFormDraft(form, {
    formName: 'newInstruction',
    recordId: projectId,
    fields: {
      ...(isSenderNameMissing && { fromName: isString }),
      toName: isString,
      subject: isString,
      body: isString,
    },
  });
  const { disableGuard } = useDiscardGuard(formState.isDirty, draft.removeDraft);
  const recipients = useRecipients(projectId);
  const [pickedUserId, setPickedUserId] = useState<string | null>(null);
  const toName = useWatch({ control, name: 'toName' }).trim();
  const recipient = findMember(recipients, toName, pickedUserId) ?? { name: toName, userId: null };

  function selectRecipient({ name, userId }: Recipient): void {
    setPickedUserId(userId);
    setValue('toName', name, { shouldDirty: true, shouldValidate: true });
  }

  async function saveInstruction(values: InstructionValues): Promise<void> {
    const instruction = {
      projectId,
      fromName: values.fromName.trim(),
      toName: recipient.name,
      toId: recipient.userId,
      subject: values.subject.trim(),
      body: values.body.trim(),
    };
    if (!(await runEdit((workspace) => issueInstruction(workspace, instruction)))) return;
    await draft.removeDraft();
    if (isGuest) setGuestName(instruction.fromName);
    const shareAction = {
      label: t('instructions.share.action'),
      onPress: () => shareInstruction(instruction),
    };
    showToast({
      message: t('instructions.form.issued'),
      action: recipient.userId ? undefined : shareAction,
    });
    disableGuard();
    navigation.goBack();
  }

  return {
    control,
    draft,
    isSenderNameMissing,
    isSubmitting: formState.isSubmitting,
    recipients,
    recipient,
    selectRecipient,
    getNextKeyProps: (nextName) => ({
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(nextName),
    }),
    submitForm: handleSubmit(saveInstruction),
  };
}
