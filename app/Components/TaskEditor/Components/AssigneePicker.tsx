import { PickerPage } from '@Components/PickerPage';
import { DEFAULT_HOURS_PER_DAY } from '@Constants/fields';
import { type Assignee, useAssigneeSuggestions } from '@Stores/hooks/useAssigneeSuggestions';
import { createId } from '@Utils/ids';
import { normalizeText } from '@Utils/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormPickerProps } from '../hooks/useTaskForm';

function isSamePerson(left: Assignee, right: Assignee): boolean {
  if (left.memberId && right.memberId) return left.memberId === right.memberId;
  return normalizeText(left.personName) === normalizeText(right.personName);
}

export function AssigneePicker({ task, form, onClose }: FormPickerProps): ReactElement {
  const { assignments } = form;
  const { t } = useTranslation();
  const suggestions = useAssigneeSuggestions(task.data.project.id);

  function isUnassigned(assignee: Assignee): boolean {
    return !assignments.fields.some((assigned) => isSamePerson(assigned, assignee));
  }

  function addAssignee(assignee: Assignee): void {
    if (isUnassigned(assignee)) {
      const values = {
        ...assignee,
        recordId: createId(),
        hoursPerDay: String(DEFAULT_HOURS_PER_DAY),
      };
      assignments.append(values, { shouldFocus: false });
    }
    onClose();
  }

  return (
    <PickerPage
      searchLabel={t('taskEditor.assignees.search')}
      emptyMessage={t('taskEditor.assignees.empty')}
      options={suggestions.filter(isUnassigned).map((assignee) => ({
        value: assignee,
        label: assignee.personName,
      }))}
      getDescription={({ memberId }) => (memberId ? t('taskEditor.assignees.member') : undefined)}
      onSelect={addAssignee}
      onCreate={(personName) => addAssignee({ personName, memberId: null })}
      onClose={onClose}
    />
  );
}
