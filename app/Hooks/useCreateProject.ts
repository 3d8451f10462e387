import { StackActions, useNavigation } from '@react-navigation/native';
import { createProject } from '@Stores/projects';
import type { Change } from '@Types/changes';
import { createId } from '@Utils/ids';

import { useDiscardGuard } from './useDiscardGuard';
import { usePlanGate } from './usePlanGate';
import { useRunEdit } from './useRunEdit';

type SubmitProject = (buildChanges: (projectId: string) => Change[]) => Promise<void>;

/**
 * For a form that creates a project. The returned function saves it and replaces the form with its
 * Gantt. At the project limit it opens the Plan screen instead, and the form keeps its values.
 */
export function useCreateProject(isFormDirty: boolean): SubmitProject {
  const navigation = useNavigation();
  const runEdit = useRunEdit();
  const { requireProjectQuota } = usePlanGate();
  const { disableGuard } = useDiscardGuard(isFormDirty);

  return async (buildChanges) => {
    if (!requireProjectQuota()) return;
    const projectId = createId();
    if (!(await runEdit((workspace) => createProject(workspace, buildChanges(projectId))))) return;
    disableGuard();
    navigation.dispatch(StackActions.replace('Gantt', { projectId }));
  };
}
