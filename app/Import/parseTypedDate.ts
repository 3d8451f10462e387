import type { IsoDate } from '@Types/dates';
import type { Language } from '@Types/language';
import { addDays, isSupportedDate } from '@Utils/dates';

import { parseDateText } from './table/dateText';
import type { DateOrder } from './types';

export const DATE_ORDERS_BY_LANGUAGE: Record<Language, DateOrder> = {
  en: 'dayFirst',
  es: 'dayFirst',
  ja: 'yearFirst',
  ko: 'yearFirst',
  zh: 'yearFirst',
};

/** A date without a year is the first match from this many days before `currentDate`. */
const LOOKBACK_DAY_COUNT = 120;

/** Parses the `text` that is typed to replace `currentDate`. Returns null when it is no date. */
export function parseTypedDate(
  text: string,
  dateOrder: DateOrder,
  currentDate: IsoDate,
): IsoDate | null {
  const dates = parseDateText(text, addDays(currentDate, -LOOKBACK_DAY_COUNT))?.dates;
  const date = dates && (dates[dateOrder] ?? dates.monthFirst ?? dates.dayFirst);
  return date && isSupportedDate(date) ? date : null;
}

/** Returns one order for all `texts`: `preferredOrder`, unless only another fits all their dates. */
export function chooseDateOrder(texts: readonly string[], preferredOrder: DateOrder): DateOrder {
  const dateTexts = texts.flatMap((text) => parseDateText(text) ?? []);
  const orders: DateOrder[] = [preferredOrder, 'monthFirst', 'dayFirst'];
  return orders.find((order) => dateTexts.every(({ dates }) => dates[order])) ?? preferredOrder;
}
