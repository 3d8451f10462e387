// Two fields of a project each hold several switches. Every switch is stamped and queued like a
// field, under the key `<field>.<name>`, so that the server merges edits of different switches.
import { FEATURES, type Project, type RecordType, REPORT_FIELDS } from '@Types/records';

const SWITCHES = [
  ...FEATURES.map((name) => ({
    key: `featureToggles.${name}`,
    isOn: (project: Project): boolean => project.featureToggles[name],
  })),
  ...REPORT_FIELDS.map((name) => ({
    key: `requiredReportFields.${name}`,
    isOn: (project: Project): boolean => project.requiredReportFields.includes(name),
  })),
];

export function listSwitchKeys(type: RecordType): string[] {
  return type === 'project' ? SWITCHES.map(({ key }) => key) : [];
}

/** Returns all keys for a new project, which has no `previous`. */
export function listChangedSwitchKeys(previous: Project | undefined, next: Project): string[] {
  const changedSwitches = SWITCHES.filter(({ isOn }) => !previous || isOn(previous) !== isOn(next));
  return changedSwitches.map(({ key }) => key);
}
