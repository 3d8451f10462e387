// A toggle flips the stored value inside the transaction, so that rapid taps all take effect.
import type { RecordFields } from '@Types/changes';
import type { Feature, GeoLocation, Project, ReportField } from '@Types/records';
import { toggleItem } from '@Utils/toggleItem';

import { editSchedule } from './edits';
import type { Workspace } from './workspace';

async function editSettings(
  workspace: Workspace,
  projectId: string,
  buildFields: (project: Project) => RecordFields<'project'>,
): Promise<void> {
  await editSchedule(workspace, projectId, ({ project }) => [
    { type: 'project', id: projectId, fields: buildFields(project) },
  ]);
}

export function toggleFeature(
  workspace: Workspace,
  projectId: string,
  feature: Feature,
): Promise<void> {
  return editSettings(workspace, projectId, ({ featureToggles }) => ({
    featureToggles: { ...featureToggles, [feature]: !featureToggles[feature] },
  }));
}

export function toggleRequiredReportField(
  workspace: Workspace,
  projectId: string,
  field: ReportField,
): Promise<void> {
  return editSettings(workspace, projectId, ({ requiredReportFields }) => ({
    requiredReportFields: toggleItem(requiredReportFields, field),
  }));
}

export function setProjectLocation(
  workspace: Workspace,
  projectId: string,
  location: GeoLocation | null,
): Promise<void> {
  return editSettings(workspace, projectId, () => ({ location }));
}
