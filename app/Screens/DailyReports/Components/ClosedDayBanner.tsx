import { Banner } from '@Components/Banner';
import type { ReportSource } from '@Stores/dailyReports/source';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

/** Gives the reason for which the report's day is closed. Renders nothing without one. */
export function ClosedDayBanner({
  source: { data, date },
}: {
  source: ReportSource;
}): ReactElement | null {
  const { t } = useTranslation();
  const holiday = data.calendarExceptions.find(
    (exception) => exception.date === date && !exception.isWorking,
  );
  if (!holiday?.reason) return null;
  return (
    <Banner
      icon={CalendarOff}
      message={t('status.rainDay.closedFor', { reason: holiday.reason })}
    />
  );
}
