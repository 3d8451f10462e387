import type { IsoDateTime } from '@Types/dates';
import { toLocalIsoDate } from '@Utils/dates';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from './useDateFormatter';
import { useToday } from './useToday';

/** Returns a formatter: "Today 08:05", "18 Jan 16:20", and with the year when it is another. */
export function useFormatInstant(): (instant: IsoDateTime) => string {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useDateFormatter();
  const today = useToday();
  return (instant) => {
    const date = toLocalIsoDate(new Date(instant));
    const style = date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'dayMonthYear';
    return `${date === today ? t('common.today') : formatDate(date, style)} ${formatTime(instant)}`;
  };
}
