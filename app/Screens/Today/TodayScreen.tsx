import { Button } from '@Components/Button';
import { DatePickerButton } from '@Components/DatePickerButton';
import { DateStrip } from '@Components/DateStrip';
import { QueryView } from '@Components/QueryView';
import { TabScreen } from '@Components/TabScreen';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { useToday } from '@Hooks/useToday';
import { useSiteDays } from '@Stores/hooks/useSiteDays';
import type { IsoDate } from '@Types/dates';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SiteDayList } from './Components/SiteDayList';
import { countTasks } from './listItems';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const today = useToday();
  // Null follows `today` across midnight.
  const [otherDate, setOtherDate] = useState<IsoDate | null>(null);
  const date = otherDate ?? today;
  const query = useSiteDays(date, today);
  const sites = query.status === 'ready' ? query.data : [];

  function selectDate(nextDate: IsoDate): void {
    setOtherDate(nextDate === today ? null : nextDate);
  }

  function getCaption(): string {
    const taskCounts = sites.map(countTasks).filter((count) => count > 0);
    if (taskCounts.length === 0) return formatDate(date, 'monthYear');
    const count = taskCounts.reduce((sum, taskCount) => sum + taskCount);
    return `${t('today.siteCount', { count: taskCounts.length })} · ${t('common.taskCount', { count })}`;
  }

  return (
    <TabScreen
      title={date === today ? t('common.today') : formatDate(date, 'weekdayDayMonth')}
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
