import { Button } from '@Components/Button';
import { DiscardDraftRow } from '@Components/Draft/DiscardDraftRow';
import { DraftBanner } from '@Components/Draft/DraftBanner';
import { FormScrollView } from '@Components/FormScrollView';
import { FormTextField } from '@Components/FormTextField';
import { IconButton } from '@Components/IconButton';
import { ReadOnlyBanner } from '@Components/ReadOnlyBanner';
import { Screen } from '@Components/Screen';
import { SegmentedControl } from '@Components/SegmentedControl';
import { TextConflictNotice } from '@Components/TextConflictNotice';
import { useTheme } from '@Hooks/useTheme';
import { getProjectAccess } from '@Stores/access';
import { useWorkspaceState } from '@Stores/hooks/useWorkspaceState';
import type { TodoItem, TodoValues } from '@Stores/todos';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTodoForm } from '../hooks/useTodoForm';
import { DueDateField } from './DueDateField';
import { ProjectField } from './ProjectField';

const ITEM_TYPES = ['todo', 'memo'] as const;

interface TodoFormProps {
  initialValues: TodoValues;
  /** The stored item, whose type and project cannot change. Without it, the form creates one. */
  item?: TodoItem;
}

export function TodoForm({ initialValues, item }: TodoFormProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { control, draft, isBusy, replaceText, saveItem, deleteItem } = useTodoForm(
    initialValues,
    item,
  );
  const { value: type, onChange: setType } = useController({ control, name: 'type' }).field;
  const { field: projectField } = useController({ control, name: 'projectId' });
  const { field: dueDateField } = useController({ control, name: 'dueDate' });
  const project = useWorkspaceState((state) => state.projects.get(projectField.value ?? ''));
  const access = useWorkspaceState((state) => project && getProjectAccess(state, project));
  const canEdit = access?.canEdit ?? true;
  return (
    <Screen
      card="form"
      title={t(`todos.${type}.${item ? 'title' : 'new'}`)}
      subtitle={item && (project?.name ?? t('todos.personal'))}
      actions={
        item && (
          <IconButton
            isFilled
            icon={Trash}
            color={colors.danger}
            label={t('common.delete')}
            disabled={isBusy}
            onPress={() => deleteItem(item)}
          />
        )
      }
      footer={canEdit && <Button label={t('common.save')} isBusy={isBusy} onPress={saveItem} />}
    >
      <FormScrollView>
        {access && <ReadOnlyBanner access={access} />}
        {draft.isRestored && <DraftBanner />}
        {!item && (
          <SegmentedControl
            label={t('todos.type')}
            options={ITEM_TYPES.map((value) => ({ value, label: t(`todos.${value}.title`) }))}
            value={type}
            onChange={setType}
          />
        )}
        <FormTextField
          multiline
          autoFocus={!item}
          readOnly={!canEdit}
          control={control}
          name="text"
          label={t(`todos.${type}.textLabel`)}
          rules={{ isRequired: true }}
          style={type === 'memo' && styles.memo}
        />
        {item?.type === 'memo' && canEdit && (
          <TextConflictNotice
            recordId={item.record.id}
            control={control}
            name="text"
            onUseText={replaceText}
          />
        )}
        {type === 'todo' && canEdit && (
          <DueDateField value={dueDateField.value} onChange={dueDateField.onChange} />
        )}
        {!item && <ProjectField project={project} onChange={projectField.onChange} />}
        {draft.isRestored && <DiscardDraftRow onDiscard={draft.discardDraft} />}
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ memo: { minHeight: 220 } });
