import { useToday } from '@Hooks/useToday';
import { useNavigation, useRoute } from '@react-navigation/native';
import type { ScreenProps } from '@Routes/types';
import type { IsoDate } from '@Types/dates';
import { isSupportedDate } from '@Utils/dates';

type ReportScreenProps = ScreenProps<'DailyReports' | 'DailyReportEditor'>;

/** The route's `date` and its setter. A missing, invalid or future date reads as today. */
export function useReportDate(): [IsoDate, (date: IsoDate) => void] {
  const navigation = useNavigation<ReportScreenProps['navigation']>();
  const today = useToday();
  const { date = today } = useRoute<ReportScreenProps['route']>().params;
  return [
    isSupportedDate(date) && date < today ? date : today,
    (nextDate) => navigation.setParams({ date: nextDate }),
  ];
}
