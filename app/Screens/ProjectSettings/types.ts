import type { Project } from '@Types/records';

export interface SettingsSectionProps {
  project: Project;
  canEdit: boolean;
}
