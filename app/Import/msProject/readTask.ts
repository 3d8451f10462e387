import type { DependencyType } from '@Types/records';

import type { Predecessor } from '../cellNotation';
import type { DraftTask } from '../draft';
import { ImportError } from '../ImportError';
import { toSingleLine } from '../text';
import type { TimeSpan } from '../timeSpan';
import type { RowReference } from '../types';
import { readFlag, readNumber, readTaskDate, readText } from './values';
import { listChildren, type XmlElement } from './xmlElements';

/** Indexed by `PredecessorLink/Type`. */
const DEPENDENCY_TYPES_BY_CODE: readonly DependencyType[] = ['FF', 'FS', 'SF', 'SS'];

/** Values of `DurationFormat` and `LagFormat`. Adding 32 marks an estimate. */
const ELAPSED_FORMATS = [4, 6, 8, 10, 12];
const PERCENT_FORMATS = [19, 20];
const ESTIMATE_OFFSET = 32;

const MINUTES_PER_CALENDAR_DAY = 24 * 60;
const LAG_UNITS_PER_MINUTE = 10;
const DURATION_PATTERN = /^P(?:(\d+)D)?(?:T(?:(\d+(?:\.\d+)?)H)?(?:(\d+)M)?(?:[\d.]+S)?)?$/;

function readFormat(element: XmlElement, name: string): number {
  return (readNumber(element, name) ?? 0) % ESTIMATE_OFFSET;
}

function toTimeSpan(minutes: number, format: number, minutesPerDay: number): TimeSpan {
  return ELAPSED_FORMATS.includes(format)
    ? { amount: minutes / MINUTES_PER_CALENDAR_DAY, unit: 'calendarDays' }
    : { amount: minutes / minutesPerDay, unit: 'workingDays' };
}

/** Returns null when the task states no duration. */
export function readDurationMinutes(element: XmlElement, rowNumber: number): number | null {
  const value = element.values.get('Duration');
  if (!value) return readFlag(element, 'Milestone') ? 0 : null;
  const match = DURATION_PATTERN.exec(value);
  if (!match) throw new ImportError('invalidDuration', { rowNumber, column: 'Duration', value });
  const [days, hours, minutes] = match.slice(1).map((part) => Number(part ?? 0));
  return days * MINUTES_PER_CALENDAR_DAY + hours * 60 + minutes;
}

export function readRowReference(element: XmlElement, defaultRowNumber: number): RowReference {
  const rowNumber = readNumber(element, 'ID') ?? defaultRowNumber;
  return { rowNumber, name: toSingleLine(readText(element, 'Name', rowNumber)) };
}

export function readTask(element: XmlElement, row: RowReference, minutesPerDay: number): DraftTask {
  const { rowNumber, name } = row;
  const minutes = readDurationMinutes(element, rowNumber);
  const format = readFormat(element, 'DurationFormat');
  const progress = readNumber(element, 'PercentComplete') ?? 0;
  if (progress < 0 || progress > 100) {
    const details = { rowNumber, column: 'PercentComplete', value: String(progress) };
    throw new ImportError('invalidProgress', details);
  }
  return {
    rowNumber,
    name,
    start: readTaskDate(element, 'Start', rowNumber),
    end: readTaskDate(element, 'Finish', rowNumber),
    duration: minutes === null ? null : toTimeSpan(minutes, format, minutesPerDay),
    progress,
    assignees: [],
    workType: '',
    group: '',
    memo: readText(element, 'Notes', rowNumber),
  };
}

/** Each `reference` is a task's UID, or the path of a task in another project. */
export function readPredecessors(element: XmlElement, minutesPerDay: number): Predecessor[] {
  return listChildren(element, 'PredecessorLink').map((link) => {
    const amount = readNumber(link, 'LinkLag') ?? 0;
    const format = readFormat(link, 'LagFormat');
    return {
      reference: link.values.get('CrossProjectName') || (link.values.get('PredecessorUID') ?? ''),
      type: DEPENDENCY_TYPES_BY_CODE[readNumber(link, 'Type') ?? 1] ?? 'FS',
      lag: PERCENT_FORMATS.includes(format)
        ? { amount, unit: 'percent' }
        : toTimeSpan(amount / LAG_UNITS_PER_MINUTE, format, minutesPerDay),
    };
  });
}
