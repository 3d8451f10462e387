import { Button } from '@Components/Button';
import { DatePickerButton } from '@Components/DatePickerButton';
import { DateStrip } from '@Components/DateStrip';
import { QueryView } from '@Components/QueryView';
import { TabScreen } from '@Components/TabScreen';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { useToday } from '@Hooks/useToday';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import { useSiteDays } from '@Stores/hooks/useSiteDays';
import type { IsoDate } from '@Types/dates';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SiteDayList } from './Components/SiteDayList';
import { countTasks } from './listItems';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { isNarrow } = useWindowLayout();
  const today = useToday();
  // A selection lasts for the day on which it was made, so that each morning starts on `today`.
  const [selection, setSelection] = useState({ date: today, today });
  const date = selection.today === today ? selection.date : today;
  const query = useSiteDays(date, today);
  const sites = query.status === 'ready' ? query.data : [];

  function selectDate(nextDate: IsoDate): void {
    setSelection({ date: nextDate, today });
  }

  function getCaption(): string {
    const siteCount = sites.filter((site) => countTasks(site) > 0).length;
    if (siteCount === 0) return formatDate(date, 'monthYear');
    const activeCount = sites.flatMap((site) => site.activeTasks).length;
    const overdueCount = sites.flatMap((site) => site.overdueTasks).length;
    return [
      t('today.siteCount', { count: siteCount }),
      activeCount > 0 && t('common.taskCount', { count: activeCount }),
      overdueCount > 0 && t('today.overdueCount', { count: overdueCount }),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <TabScreen
      title={
        date === today
          ? t('common.today')
          : formatDate(date, isNarrow ? 'dayMonth' : 'weekdayDayMonth')
      }
      caption={getCaption()}
      actions={
        <>
          {date !== today && (
            <Button
              isCompact
              variant="secondary"
              label={t('common.today')}
              onPress={() => selectDate(today)}
            />
          )}
          <DatePickerButton value={date} onPick={selectDate} />
        </>
      }
    >
      <DateStrip
        value={date}
        onChange={selectDate}
        isWorkingDay={(day) =>
          sites.length === 0 || sites.some(({ calendar }) => calendar.isWorkingDay(day))
        }
      />
      <QueryView query={query}>
        {(data) => <SiteDayList key={data.at(0)?.date} sites={data} today={today} />}
      </QueryView>
    </TabScreen>
  );
}
