import { useRunEdit } from '@Hooks/useRunEdit';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useActiveMembers } from '@Stores/hooks/useWorkspaceState';
import { deleteProject } from '@Stores/projects';
import type { Project } from '@Types/records';
import { normalizeText } from '@Utils/text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../Dialog';
import { TextField } from '../TextField';
import { showToast } from '../Toast';

interface DeleteProjectDialogProps {
  project: Project;
  onClose: () => void;
}

export function DeleteProjectDialog({ project, onClose }: DeleteProjectDialogProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runEdit = useRunEdit();
  const isShared = useActiveMembers(project.id).some(({ role }) => role !== 'owner');
  const [typedName, setTypedName] = useState('');

  async function handleConfirm(): Promise<void> {
    // Leaving first keeps the Gantt from showing "Site not available" while it closes.
    onClose();
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Sites' }));
    if (await runEdit((workspace) => deleteProject(workspace, project))) {
      showToast({ message: t('sites.delete.done') });
    }
  }

  return (
    <Dialog
      isDestructive
      title={t('sites.delete.title', { name: project.name })}
      message={t(isShared ? 'sites.delete.sharedMessage' : 'sites.delete.message')}
      confirmLabel={t('common.delete')}
      isConfirmDisabled={normalizeText(typedName) !== normalizeText(project.name)}
      onConfirm={handleConfirm}
      onCancel={onClose}
    >
      <TextField
        label={t('sites.delete.nameLabel')}
        value={typedName}
        onChangeText={setTypedName}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Dialog>
  );
}
