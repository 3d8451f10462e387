import { createI18n } from '@Locales/i18n';
import { buildCsvFile } from '@Reports/csv/buildCsvFile';
import { layOutReport } from '@Reports/layOutReport';
import { LANGUAGES } from '@Types/language';

import { createData, createTask, MONDAY, SUNDAY, WEDNESDAY } from '../scheduling/fixtures';

const WEEK = { start: MONDAY, end: SUNDAY };
const TRANSLATORS = Object.fromEntries(
  LANGUAGES.map((language) => [language, createI18n(language).t]),
);

export function createTasks(taskCount, fields = {}) {
  return Array.from({ length: taskCount }, (_, index) => createTask(`Task ${index + 1}`, fields));
}

export function createDailyReport(fields = {}) {
  const conditions = { weather: 'sunny', tempC: null, headcount: null };
  return { date: MONDAY, ...conditions, notes: '', authorName: '', entries: [], ...fields };
}

export function createEntry(taskId, fields = {}) {
  return { taskId, taskName: taskId, previousProgress: 0, progress: null, ...fields };
}

/** Returns the instant of `time` on MONDAY in the time zone of the process. */
export function getMondayInstant(time) {
  return new Date(`${MONDAY}T${time}`).toISOString();
}

export function createInstruction(fields = {}) {
  return {
    fromName: 'Site office',
    toName: 'Sato',
    subject: 'Keep gate B clear',
    body: '',
    issuedAt: getMondayInstant('08:05'),
    receivedAt: null,
    receiptRecordedBy: null,
    withdrawnAt: null,
    ...fields,
  };
}

function createInput({
  data = createData(),
  dailyReports = [],
  instructions = [],
  language = 'en',
}) {
  return {
    data: { ...data, project: { color: '#405DF0', ...data.project } },
    records: { dailyReports, instructions },
    today: WEDNESDAY,
    language,
    t: TRANSLATORS[language],
  };
}

/** Lays out the week of MONDAY on A3, unless `options` say otherwise. */
export function layOutFixture(source, options = {}) {
  return layOutReport({
    ...createInput(source),
    options: {
      range: WEEK,
      sections: ['schedule', 'dailyReports', 'instructions'],
      paperSize: 'A3',
      timelineLayout: 'byMonth',
      hasSealBoxes: false,
      hasBaseline: true,
      hasProgressLine: false,
      filter: null,
      ...options,
    },
  });
}

export function exportFixture(section, source, decimalSeparator = '.') {
  return buildCsvFile(section, { ...createInput(source), range: WEEK, decimalSeparator });
}

/** Returns the lines of text on each page of `html`. */
export function readPageTexts(html) {
  const unescapeText = (text) => text.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));
  return html
    .split('<section>')
    .slice(1)
    .map((page) => [...page.matchAll(/>([^<]+)<\/text>/g)].map(([, text]) => unescapeText(text)));
}

export function printPageTexts(source, options = {}) {
  return readPageTexts(layOutFixture(source, options).renderDocument().html);
}
