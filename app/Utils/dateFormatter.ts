import 'moment/locale/es';
import 'moment/locale/ja';
import 'moment/locale/ko';
import 'moment/locale/zh-cn';

import type { IsoDate, IsoDateTime, IsoWeekday } from '@Types/dates';
import type { Language } from '@Types/language';
import moment from 'moment';

// Importing a locale also makes it moment's default.
moment.locale('en');

const MOMENT_LOCALES: Record<Language, string> = {
  ja: 'ja',
  en: 'en',
  zh: 'zh-cn',
  ko: 'ko',
  es: 'es',
};

const FIRST_WEEKDAYS: Record<Language, IsoWeekday> = { ja: 7, en: 1, zh: 1, ko: 7, es: 1 };

const RANGE_SEPARATORS: Record<Language, string> = {
  ja: '〜',
  en: ' – ',
  zh: ' – ',
  ko: ' ~ ',
  es: ' – ',
};

/** From Monday. Spanish calendars write Wednesday as X, to tell it from Tuesday. */
const WEEKDAY_INITIALS: Record<Language, string> = {
  ja: '月火水木金土日',
  en: 'MTWTFSS',
  zh: '一二三四五六日',
  ko: '월화수목금토일',
  es: 'LMXJVSD',
};

const ENGLISH_PATTERNS = {
  day: 'D',
  month: 'MMM',
  monthYear: 'MMMM YYYY',
  dayMonth: 'D MMM',
  dayMonthYear: 'D MMM YYYY',
  weekdayDayMonth: 'ddd D MMM',
  weekdayDayMonthYear: 'ddd D MMM YYYY',
  long: 'dddd, D MMMM',
};

export type DateStyle = keyof typeof ENGLISH_PATTERNS;

const PATTERNS: Record<Language, Record<DateStyle, string>> = {
  en: ENGLISH_PATTERNS,
  es: {
    ...ENGLISH_PATTERNS,
    dayMonth: 'D\u00A0MMM',
    dayMonthYear: 'D\u00A0MMM YYYY',
    weekdayDayMonth: 'ddd D\u00A0MMM',
    weekdayDayMonthYear: 'ddd D\u00A0MMM YYYY',
    monthYear: 'MMMM [de] YYYY',
    long: 'dddd, D [de] MMMM',
  },
  ja: {
    day: 'D日',
    month: 'M月',
    monthYear: 'YYYY年M月',
    dayMonth: 'M月D日',
    dayMonthYear: 'YYYY年M月D日',
    weekdayDayMonth: 'M月D日(ddd)',
    weekdayDayMonthYear: 'YYYY年M月D日(ddd)',
    long: 'M月D日 dddd',
  },
  zh: {
    day: 'D日',
    month: 'M月',
    monthYear: 'YYYY年M月',
    dayMonth: 'M月D日',
    dayMonthYear: 'YYYY年M月D日',
    weekdayDayMonth: 'M月D日 ddd',
    weekdayDayMonthYear: 'YYYY年M月D日 ddd',
    long: 'M月D日 dddd',
  },
  ko: {
    day: 'D일',
    month: 'M월',
    monthYear: 'YYYY년 M월',
    dayMonth: 'M월 D일',
    dayMonthYear: 'YYYY년 M월 D일',
    weekdayDayMonth: 'M월 D일 (ddd)',
    weekdayDayMonthYear: 'YYYY년 M월 D일 (ddd)',
    long: 'M월 D일 dddd',
  },
};

export interface DateFormatter {
  /** The seven weekdays in the order of this language's calendars. */
  weekdays: IsoWeekday[];
  formatDate: (date: IsoDate, style?: DateStyle) => string;
  /** Names a shared month once, and the years only when they differ: "19 – 25 Jan". */
  formatRange: (start: IsoDate, end: IsoDate) => string;
  /** Formats the time of day in the device's time zone: "08:05". */
  formatTime: (instant: IsoDateTime) => string;
  formatWeekday: (weekday: IsoWeekday, width?: 'narrow' | 'short' | 'long') => string;
}

export function createDateFormatter(language: Language): DateFormatter {
  const locale = MOMENT_LOCALES[language];
  const patterns = PATTERNS[language];
  // A chart formats the same few dates for row after row.
  const textsByKey = new Map<string, string>();

  function formatDate(date: IsoDate, style: DateStyle = 'dayMonth'): string {
    const key = `${style} ${date}`;
    let text = textsByKey.get(key);
    if (text === undefined) {
      text = moment.utc(Date.parse(date)).locale(locale).format(patterns[style]);
      textsByKey.set(key, text);
    }
    return text;
  }

  function formatRange(start: IsoDate, end: IsoDate): string {
    if (start === end) return formatDate(start);
    const [startStyle, endStyle] = getRangeStyles(start, end, patterns.dayMonth.startsWith('D'));
    return formatDate(start, startStyle) + RANGE_SEPARATORS[language] + formatDate(end, endStyle);
  }

  function formatWeekday(weekday: IsoWeekday, width = 'short'): string {
    if (width === 'narrow') return WEEKDAY_INITIALS[language][weekday - 1];
    const names = moment.localeData(locale);
    const index = weekday % 7;
    return (width === 'long' ? names.weekdays() : names.weekdaysShort())[index];
  }

  return {
    weekdays: Array.from(
      { length: 7 },
      (_, index) => ((FIRST_WEEKDAYS[language] - 1 + index) % 7) + 1,
    ),
    formatDate,
    formatRange,
    formatTime: (instant) => moment(instant).format('HH:mm'),
    formatWeekday,
  };
}

function getRangeStyles(start: IsoDate, end: IsoDate, isDayFirst: boolean): [DateStyle, DateStyle] {
  if (start.slice(0, 4) !== end.slice(0, 4)) return ['dayMonthYear', 'dayMonthYear'];
  if (start.slice(0, 7) !== end.slice(0, 7)) return ['dayMonth', 'dayMonth'];
  return isDayFirst ? ['day', 'dayMonth'] : ['dayMonth', 'day'];
}
