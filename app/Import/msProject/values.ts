import type { IsoDate } from '@Types/dates';

import { assertDateInRange, buildIsoDate } from '../dates';
import { ImportError } from '../ImportError';
import { assertTextLength } from '../limits';
import { cleanText } from '../text';
import type { XmlElement } from './xmlElements';

export function readFlag(element: XmlElement, name: string): boolean {
  const value = element.values.get(name);
  return value === '1' || value === 'true';
}

/** Returns undefined when the value is absent or is not a number. */
export function readNumber(element: XmlElement, name: string): number | undefined {
  const value = parseFloat(element.values.get(name) ?? '');
  return Number.isFinite(value) ? value : undefined;
}

export function readText(element: XmlElement, name: string, rowNumber?: number): string {
  const text = cleanText(element.values.get(name) ?? '');
  assertTextLength(text, rowNumber, name);
  return text;
}

/** Reads the date part of `2027-03-01T08:00:00`, of any year. */
export function readDate(element: XmlElement, name: string, rowNumber?: number): IsoDate | null {
  const value = element.values.get(name);
  if (!value) return null;
  const match = /^(\d{4})-(\d\d)-(\d\d)/.exec(value);
  const date = match && buildIsoDate(Number(match[1]), Number(match[2]), Number(match[3]));
  if (!date) throw new ImportError('invalidDate', { rowNumber, column: name, value });
  return date;
}

export function readTaskDate(element: XmlElement, name: string, rowNumber: number): IsoDate | null {
  const date = readDate(element, name, rowNumber);
  if (date) assertDateInRange(date, { rowNumber, column: name, value: date });
  return date;
}
