import { PRESET_DEFINITIONS, WORK_TYPE_COLORS } from '@Constants/industryPresets';
import { ORDER_STEP } from '@Scheduling/index';
import type { Change } from '@Types/changes';
import { EditError } from '@Types/EditError';
import type { Project } from '@Types/records';
import { createId } from '@Utils/ids';
import type { TFunction } from 'i18next';

import { getRole } from './access';
import { commitChanges } from './edits';
import type { Workspace } from './workspace';

/** What the user chooses for a new project. */
export type ProjectValues = Pick<
  Project,
  'name' | 'startDate' | 'industryPreset' | 'color' | 'workWeek'
>;

/** Returns the changes that create a project with its preset's settings and work types. */
export function buildProjectChanges(
  projectId: string,
  values: ProjectValues,
  translate: TFunction,
  createdAt = new Date().toISOString(),
): Change[] {
  const { workTypes, ...settings } = PRESET_DEFINITIONS[values.industryPreset];
  const name = values.name.trim();
  return [
    {
      type: 'project',
      id: projectId,
      fields: { ...values, ...settings, name, location: null, createdAt, deleted: false },
    },
    ...workTypes.map((key, index): Change => ({
      type: 'workType',
      id: createId(),
      fields: {
        projectId,
        name: translate(`presets.workTypes.${key}`),
        color: WORK_TYPE_COLORS[key],
        order: index * ORDER_STEP,
        deleted: false,
      },
    })),
  ];
}

/** Commits the `changes` that make up one new project. Throws at the plan's project limit. */
export async function createProject(
  workspace: Workspace,
  changes: readonly Change[],
): Promise<void> {
  await commitChanges(workspace, changes);
}

export async function updateProject(
  workspace: Workspace,
  projectId: string,
  fields: Partial<Pick<Project, 'name' | 'color'>>,
): Promise<void> {
  await commitChanges(workspace, [{ type: 'project', id: projectId, fields }]);
}

/** Only the owner can delete a project. No plan limit prevents it. */
export async function deleteProject(workspace: Workspace, project: Project): Promise<void> {
  const role = getRole(workspace.store.getState(), project);
  if (role !== 'owner') {
    throw new EditError('readOnlyRole', `Role ${role} cannot delete project ${project.id}.`);
  }
  await commitChanges(workspace, [{ type: 'project', id: project.id, fields: { deleted: true } }]);
}
