import { AppText } from '@Components/AppText';
import { ListRow } from '@Components/ListRow';
import { type DayState, MonthCalendar } from '@Components/MonthCalendar';
import { RowGroup } from '@Components/RowGroup';
import { StatusChip } from '@Components/StatusChip';
import { SPACING } from '@Constants/theme';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import type { IsoDate } from '@Types/dates';
import type { ProjectData } from '@Types/projectData';
import type { CalendarException } from '@Types/records';
import { compareText } from '@Utils/collections';
import { getToday, getWeekday } from '@Utils/dates';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const MARKERS = {
  holiday: { tone: 'warning', icon: X },
  workingDay: { tone: 'success', icon: Plus },
} as const;

function getKind({ isWorking }: CalendarException): keyof typeof MARKERS {
  return isWorking ? 'workingDay' : 'holiday';
}

interface ExceptionCalendarProps {
  data: ProjectData;
  onDatePress?: (date: IsoDate) => void;
}

/** One month with its holidays and extra working dates, which are also listed with their reasons. */
export function ExceptionCalendar({ data, onDatePress }: ExceptionCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const [month, setMonth] = useState(getToday);
  const exceptions = data.calendarExceptions
    .filter(({ date }) => date.startsWith(month.slice(0, 7)))
    .sort((left, right) => compareText(left.date, right.date));

  function getDayState(date: IsoDate): DayState {
    const exception = exceptions.find((candidate) => candidate.date === date);
    if (exception) {
      const kind = getKind(exception);
      return { marker: MARKERS[kind], description: t(`projectSettings.calendar.${kind}`) };
    }
    if (data.project.workWeek.includes(getWeekday(date))) return {};
    return { isShaded: true, description: t('projectSettings.calendar.dayOff') };
  }

  return (
    <View style={styles.container}>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        onDayPress={onDatePress}
        getDayState={getDayState}
      />
      {onDatePress && (
        <AppText variant="caption" tone="secondaryText">
          {t('projectSettings.calendar.hint')}
        </AppText>
      )}
      {exceptions.length > 0 && (
        <RowGroup>
          {exceptions.map((exception) => (
            <ListRow
              key={exception.id}
              title={formatDate(exception.date, 'weekdayDayMonth')}
              subtitle={exception.reason}
              trailing={
                <StatusChip
                  label={t(`projectSettings.calendar.${getKind(exception)}`)}
                  {...MARKERS[getKind(exception)]}
                />
              }
              onPress={onDatePress && (() => onDatePress(exception.date))}
            />
          ))}
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.gap } });
