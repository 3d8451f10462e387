import type { Weather } from './records';

/** A report's fields as its form holds them: numbers are text as typed. */
export interface ReportFormValues {
  weather: Weather | null;
  tempC: string;
  headcount: string;
  notes: string;
}

/** What the user has changed in a daily report and not yet saved. */
export interface ReportDraft {
  fields: Partial<ReportFormValues>;
  /** The saved notes that the user had seen when `fields.notes` replaced them. */
  baseNotes?: string;
  /** The sliders that were moved. */
  progressByTaskId: Partial<Record<string, number>>;
  addedTaskIds: readonly string[];
}
