import type { DateRange, IsoDate } from '@Types/dates';
import type { Instruction } from '@Types/records';
import { toLocalIsoDate } from '@Utils/dates';

import type { DatedRecords } from './types';

function getIssueDate({ issuedAt }: Instruction): IsoDate {
  return toLocalIsoDate(new Date(issuedAt));
}

export function listRecordDates({ dailyReports, instructions }: DatedRecords): IsoDate[] {
  return [...dailyReports.map(({ date }) => date), ...instructions.map(getIssueDate)];
}

/** An instruction belongs to the day on which it was issued, in the device's time zone. */
export function filterRecordsByRange(
  records: DatedRecords,
  { start, end }: DateRange,
): DatedRecords {
  const isInRange = (date: IsoDate): boolean => start <= date && date <= end;
  return {
    dailyReports: records.dailyReports.filter(({ date }) => isInRange(date)),
    instructions: records.instructions.filter((instruction) =>
      isInRange(getIssueDate(instruction)),
    ),
  };
}
