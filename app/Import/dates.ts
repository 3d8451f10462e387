import { MAX_DATE, MIN_DATE } from '@Constants/limits';
import type { IsoDate } from '@Types/dates';
import moment from 'moment';

import { ImportError, type ImportErrorDetails } from './ImportError';

const SHORTEST_MONTH_LENGTH = 28;

/** Returns null when no such day exists. `month` counts from 1. */
export function buildIsoDate(year: number, month: number, day: number): IsoDate | null {
  if (month < 1 || month > 12 || day < 1) return null;
  if (day > SHORTEST_MONTH_LENGTH && !moment.utc([year, month - 1, day]).isValid()) return null;
  return `${padNumber(year, 4)}-${padNumber(month, 2)}-${padNumber(day, 2)}`;
}

export function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

/** Returns null for 29 February in a `year` that lacks it. */
export function replaceYear(date: IsoDate, year: number): IsoDate | null {
  return buildIsoDate(year, Number(date.slice(5, 7)), Number(date.slice(8)));
}

function padNumber(value: number, length: number): string {
  return String(value).padStart(length, '0');
}

export function assertDateInRange(date: IsoDate, details: ImportErrorDetails): void {
  if (date < MIN_DATE || date > MAX_DATE) throw new ImportError('dateOutOfRange', details);
}
