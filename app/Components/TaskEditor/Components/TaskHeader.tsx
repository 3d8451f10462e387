import { AppText } from '@Components/AppText';
import { IconButton } from '@Components/IconButton';
import { PanelHeader } from '@Components/PanelHeader';
import { useRunEdit } from '@Hooks/useRunEdit';
import { useTheme } from '@Hooks/useTheme';
import { useUndoToast } from '@Hooks/useUndoToast';
import { deleteRows } from '@Stores/ganttEdits';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { OpenTask } from '../types';

interface TaskHeaderProps extends PropsWithChildren {
  task: OpenTask;
  /** Asks before it discards changes, which `onClose` does not. */
  onRequestClose: () => void;
  onClose: () => void;
}

/** Close, the task's name and Delete. `children` follow them. */
export function TaskHeader({
  task,
  onRequestClose,
  onClose,
  children,
}: TaskHeaderProps): ReactElement {
  const { data, row, values, restriction } = task;
  const projectId = data.project.id;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const runEdit = useRunEdit();
  const showUndoToast = useUndoToast(projectId);
  const canDelete = restriction !== 'viewer' && restriction !== 'deleted';

  async function handleDelete(): Promise<void> {
    // Closing first keeps a second tap from replacing the Undo toast with an error.
    onClose();
    if (await runEdit((workspace) => deleteRows(workspace, projectId, [row.taskId]))) {
      showUndoToast(t('gantt.toast.deleted', { count: row.descendantCount + 1 }));
    }
  }

  return (
    <PanelHeader>
      <IconButton icon={X} label={t('common.close')} onPress={onRequestClose} />
      <AppText role="heading" variant="heading" numberOfLines={1} style={styles.title}>
        {`${row.wbs} ${values.name || t('common.untitledTask')}`}
      </AppText>
      {canDelete && (
        <IconButton
          icon={Trash}
          label={t('taskEditor.delete')}
          color={colors.danger}
          onPress={handleDelete}
        />
      )}
      {children}
    </PanelHeader>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
