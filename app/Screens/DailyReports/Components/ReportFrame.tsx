import { DatePickerButton } from '@Components/DatePickerButton';
import { DateStrip } from '@Components/DateStrip';
import { Screen } from '@Components/Screen';
import { useFormatDay } from '@Hooks/useFormatDay';
import { getWorkingCalendar } from '@Scheduling/index';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportDate } from '../hooks/useReportDate';
import type { ReportProps } from '../types';

interface ReportFrameProps extends PropsWithChildren<Pick<ReportProps, 'source' | 'today'>> {
  footer?: ReactNode;
}

/** The header and the date controls, shared by the form and the read-only view. */
export function ReportFrame({ source, today, footer, children }: ReportFrameProps): ReactElement {
  const { date, data } = source;
  const { t } = useTranslation();
  const [, selectDate] = useReportDate();
  const formatDay = useFormatDay();
  const calendar = getWorkingCalendar(data.calendar);

  return (
    <Screen
      title={t('dailyReports.title')}
      subtitle={`${formatDay(date)} · ${data.project.name}`}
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
