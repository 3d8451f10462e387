import { useDateFormatter } from '@Hooks/useDateFormatter';
import { useFormatInstant } from '@Hooks/useFormatInstant';
import type { Weather } from '@Types/records';
import type { ChangeSummary } from '@Types/sync';
import { useTranslation } from 'react-i18next';

interface ChangeText {
  title: string;
  subtitle: string;
  fields: { label: string; value: string }[];
}

/** The fields that a user enters, in display order. Ids and sort keys mean nothing to a reader. */
const FIELD_FORMATS = {
  name: 'text',
  toName: 'text',
  subject: 'text',
  personName: 'text',
  startDate: 'date',
  start: 'date',
  propagatedStart: 'date',
  dueDate: 'date',
  durationDays: 'days',
  lagDays: 'days',
  hoursPerDay: 'text',
  progress: 'percent',
  weather: 'weather',
  tempC: 'celsius',
  headcount: 'text',
  done: 'boolean',
  receivedAt: 'instant',
  withdrawnAt: 'instant',
  reason: 'text',
  body: 'text',
  text: 'text',
  notes: 'text',
  memo: 'text',
} as const;

type ShownField = keyof typeof FIELD_FORMATS;

const SHOWN_FIELDS = Object.keys(FIELD_FORMATS) as ShownField[];

/** A longer title may be cut, so the text is repeated as a field. */
const MAX_UNCUT_TITLE_LENGTH = 24;

function isBlank(value: unknown): boolean {
  return value === null || value === '';
}

function isFieldShown({ action, title, fields }: ChangeSummary, field: ShownField): boolean {
  const value = fields[field];
  if (value === undefined) return false;
  if (value === title && title.length <= MAX_UNCUT_TITLE_LENGTH && !title.includes('\n'))
    return false;
  // An edit that clears a field is shown, except where a direct move clears `propagatedStart`.
  return !isBlank(value) || (action === 'edited' && field !== 'propagatedStart');
}

/** Puts a change into the user's words. */
export function useChangeText(summary: ChangeSummary): ChangeText {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const formatInstant = useFormatInstant();
  const { type, title, projectName, fields } = summary;

  function formatValue(field: ShownField): string {
    const value = fields[field];
    if (isBlank(value)) return t('common.none');
    const text = String(value);
    switch (FIELD_FORMATS[field]) {
      case 'text':
        return text;
      case 'date':
        return formatDate(text, 'weekdayDayMonthYear');
      case 'instant':
        return formatInstant(text);
      case 'days':
        return t('common.dayCount', { count: Number(value) });
      case 'percent':
        return `${text}%`;
      case 'celsius':
        return `${text} °C`;
      case 'weather':
        return t(`dailyReports.weather.${value as Weather}`);
      case 'boolean':
        return t(value ? 'sync.yes' : 'sync.no');
    }
  }

  const typeLabel = t(`sync.types.${type}`);
  const isDated = type === 'dailyReport' || type === 'calendarException';
  return {
    title: isDated ? formatDate(title, 'weekdayDayMonthYear') : title || typeLabel,
    subtitle:
      type === 'project' || projectName === null ? typeLabel : `${typeLabel} · ${projectName}`,
    fields: SHOWN_FIELDS.filter((field) => isFieldShown(summary, field)).map((field) => ({
      label: t(`sync.fields.${field}`),
      value: formatValue(field),
    })),
  };
}
