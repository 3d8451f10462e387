import type { DateRange } from '@Types/dates';
import { roundPercent } from '@Utils/roundPercent';

/** Control characters, and those that Windows or a file URI does not accept. */
const RESERVED_CHARACTERS = /[\0-\x20\\/:*?"<>|#%[\]{}^`]+/g;
/** Keeps a name of four-byte characters within the 255 bytes of a file name. */
const MAX_PROJECT_NAME_LENGTH = 48;

/** Returns a file name without an extension: `Riverside Clinic_Report_2027-01-18_2027-01-24`. */
export function formatFileName(
  projectName: string,
  title: string,
  { start, end }: DateRange,
): string {
  const validName = projectName.replace(RESERVED_CHARACTERS, ' ').replace(/^[. ]+/, '');
  const shortName = [...validName].slice(0, MAX_PROJECT_NAME_LENGTH).join('').trim();
  return [shortName, title, start, end !== start && end].filter(Boolean).join('_');
}

export function formatPercent(percent: number): string {
  return `${roundPercent(percent)}%`;
}
