import type { DateRange, IsoDate } from '@Types/dates';
import type { Language } from '@Types/language';
import type { ProjectData } from '@Types/projectData';
import type { DailyReport, Instruction, ReportEntry } from '@Types/records';
import type { TFunction } from 'i18next';

export const REPORT_SECTIONS = ['schedule', 'dailyReports', 'instructions'] as const;
export type ReportSection = (typeof REPORT_SECTIONS)[number];

export const PAPER_SIZES = ['A3', 'A4'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

export const TIMELINE_LAYOUTS = ['byMonth', 'oneSheet'] as const;
export type TimelineLayout = (typeof TIMELINE_LAYOUTS)[number];

export interface ReportFilter {
  type: 'group' | 'assignee';
  /** A group's id, or an assignee's normalized name. */
  key: string;
  name: string;
}

export interface ReportOptions {
  range: DateRange;
  sections: readonly ReportSection[];
  paperSize: PaperSize;
  timelineLayout: TimelineLayout;
  hasSealBoxes: boolean;
  hasBaseline: boolean;
  hasProgressLine: boolean;
  filter: ReportFilter | null;
}

export interface DailyReportDetail extends DailyReport {
  authorName: string;
  entries: readonly ReportEntry[];
}

/** A project's dated records, oldest first. */
export interface DatedRecords {
  dailyReports: readonly DailyReportDetail[];
  instructions: readonly Instruction[];
}

export interface ReportInput {
  data: ProjectData;
  /** The records within `options.range`. */
  records: DatedRecords;
  options: ReportOptions;
  today: IsoDate;
  language: Language;
  t: TFunction;
}

export interface PrintDocument {
  /** A valid file name, without an extension. */
  name: string;
  html: string;
  /** The paper's width in points. */
  width: number;
  /** The paper's height in points. */
  height: number;
}

export interface CsvInput extends Pick<ReportInput, 'data' | 'today' | 't'> {
  range: DateRange;
  /** The records within `range`. */
  records: DatedRecords;
  /** That of the device's region, which a spreadsheet follows in any language. */
  decimalSeparator: string;
}

export interface CsvFile {
  fileName: string;
  text: string;
}
