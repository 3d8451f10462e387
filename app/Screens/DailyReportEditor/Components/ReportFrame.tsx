import { DatePickerButton } from '@Components/DatePickerButton';
import { DateStrip } from '@Components/DateStrip';
import { Screen } from '@Components/Screen';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { useNavigation } from '@react-navigation/native';
import type { ScreenProps } from '@Routes/types';
import { getWorkingCalendar } from '@Scheduling/index';
import type { IsoDate } from '@Types/dates';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportProps } from '../types';

interface ReportFrameProps extends PropsWithChildren<Pick<ReportProps, 'source' | 'today'>> {
  footer?: ReactNode;
}

/** The header and the date controls, shared by the form and the read-only view. */
export function ReportFrame({ source, today, footer, children }: ReportFrameProps): ReactElement {
  const { date, data } = source;
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'DailyReportEditor'>['navigation']>();
  const { formatDate } = useDateFormatter();
  const calendar = getWorkingCalendar(data.calendar);

  function selectDate(nextDate: IsoDate): void {
    navigation.setParams({ date: nextDate });
  }

  return (
    <Screen
      title={t('dailyReports.title')}
      subtitle={`${formatDate(date, 'dayMonthYear')} · ${data.project.name}`}
      actions={<DatePickerButton value={date} maximumDate={today} onPick={selectDate} />}
      footer={footer}
    >
      <DateStrip
        value={date}
        maximumDate={today}
        isWorkingDay={(day) => calendar.isWorkingDay(day)}
        onChange={selectDate}
      />
      {children}
    </Screen>
  );
}
