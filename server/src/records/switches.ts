// Two fields of a project each hold several switches. Every switch has a timestamp of its own, under
// the key `<field>.<name>`, so that edits of different switches merge.
import { RECORD_SCHEMAS } from './record.schemas.js';

const { featureToggles, requiredReportFields } = RECORD_SCHEMAS.project.shape;

export interface Switch {
  field: string;
  name: string;
  key: string;
}

/** A map of all switches, or a list of those that are on. */
type SwitchValues = Record<string, boolean> | string[];

export const PROJECT_SWITCHES: readonly Switch[] = Object.entries({
  featureToggles: Object.keys(featureToggles.shape),
  requiredReportFields: requiredReportFields.element.options,
}).flatMap(([field, names]) => names.map((name) => ({ field, name, key: `${field}.${name}` })));

/** Returns the switch's field of `target`, with that one switch as it is in `source`. */
export function copySwitch(
  { field, name }: Switch,
  source: Record<string, unknown>,
  target: Record<string, unknown>,
): SwitchValues {
  const targetValues = target[field] as SwitchValues;
  if (!Array.isArray(targetValues)) {
    return { ...targetValues, [name]: (source[field] as Record<string, boolean>)[name] };
  }
  return (source[field] as string[]).includes(name)
    ? [...new Set([...targetValues, name])]
    : targetValues.filter((otherName) => otherName !== name);
}
