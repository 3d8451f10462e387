import { useToday } from '@Hooks/useToday';
import { useNavigation, useRoute } from '@react-navigation/native';
import type { ScreenProps } from '@Routes/types';
import type { IsoDate } from '@Types/dates';
import { isSupportedDate } from '@Utils/dates';
import { useEffect } from 'react';

type ReportScreenProps = ScreenProps<'DailyReports' | 'DailyReportEditor'>;

/** The route's `date` and its setter. A missing, invalid or future date reads as today. */
export function useReportDate(): [IsoDate, (date: IsoDate) => void] {
  const navigation = useNavigation<ReportScreenProps['navigation']>();
  const today = useToday();
  const { date: routeDate } = useRoute<ReportScreenProps['route']>().params;
  const date = routeDate && isSupportedDate(routeDate) && routeDate < today ? routeDate : today;

  // Storing the default keeps midnight from replacing the report that is being written.
  useEffect(() => {
    if (date !== routeDate) navigation.setParams({ date });
  }, [date, navigation, routeDate]);

  return [date, (nextDate) => navigation.setParams({ date: nextDate })];
}
