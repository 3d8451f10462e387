import type { DailyReport } from '@Types/records';
import type { TFunction } from 'i18next';

/** Returns the temperature and the headcount with their units, omitting a blank one. */
export function formatReportNumbers({ tempC, headcount }: DailyReport, t: TFunction): string[] {
  const texts: string[] = [];
  if (tempC !== null) texts.push(t('dailyReports.temperature', { value: tempC }));
  if (headcount !== null) texts.push(t('dailyReports.personCount', { count: headcount }));
  return texts;
}
