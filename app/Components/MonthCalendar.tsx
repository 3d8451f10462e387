import { SIZE, type Tone } from '@Constants/theme';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { createStyles, useTheme } from '@Hooks/useTheme';
import { useToday } from '@Hooks/useToday';
import type { IsoDate } from '@Types/dates';
import { formatIsoDate, getWeekday, isSupportedDate, listDates, parseIsoDate } from '@Utils/dates';
import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

export interface DayState {
  isSelected?: boolean;
  isDisabled?: boolean;
  isShaded?: boolean;
  /** Tints the day, and draws `icon` under its number. */
  marker?: { tone: Tone; icon: LucideIcon };
  /** Read by screen readers after the date. */
  description?: string;
}

interface MonthCalendarProps {
  /** Any date in the month to show. */
  month: IsoDate;
  onMonthChange: (month: IsoDate) => void;
  onDayPress?: (date: IsoDate) => void;
  getDayState: (date: IsoDate) => DayState;
}

const CELL_WIDTH_PERCENT = 14.28;

export function MonthCalendar({
  month,
  onMonthChange,
  onDayPress,
  getDayState,
}: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { weekdays, formatDate, formatWeekday } = useDateFormatter();
  const today = useToday();
  const styles = useStyles();
  const start = formatIsoDate(parseIsoDate(month).startOf('month'));
  const end = formatIsoDate(parseIsoDate(month).endOf('month'));
  const previousMonth = formatIsoDate(parseIsoDate(start).subtract(1, 'month'));
  const nextMonth = formatIsoDate(parseIsoDate(start).add(1, 'month'));
  const leadingCellCount = weekdays.indexOf(getWeekday(start));
  return (
    <View>
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          label={t('common.previousMonth')}
          disabled={!isSupportedDate(previousMonth)}
          onPress={() => onMonthChange(previousMonth)}
        />
        <AppText role="heading" variant="heading" style={styles.title}>
          {formatDate(start, 'monthYear')}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label={t('common.nextMonth')}
          disabled={!isSupportedDate(nextMonth)}
          onPress={() => onMonthChange(nextMonth)}
        />
      </View>
      <View style={styles.grid}>
        {weekdays.map((weekday) => (
          <AppText
            key={weekday}
            aria-hidden
            variant="caption"
            tone="secondaryText"
            style={styles.weekday}
          >
            {formatWeekday(weekday, 'narrow')}
          </AppText>
        ))}
        <View style={{ width: `${leadingCellCount * CELL_WIDTH_PERCENT}%` }} />
        {listDates({ start, end }).map((date) => (
          <DayCell
            key={date}
            date={date}
            isToday={date === today}
            onPress={onDayPress}
            {...getDayState(date)}
          />
        ))}
      </View>
    </View>
  );
}

interface DayCellProps extends DayState {
  date: IsoDate;
  isToday: boolean;
  onPress?: (date: IsoDate) => void;
}

function DayCell(props: DayCellProps): ReactElement {
  const { date, isToday, isSelected, isDisabled, isShaded, marker, description, onPress } = props;
  const { formatDate } = useDateFormatter();
  const { colors, getTint } = useTheme();
  const styles = useStyles();
  const color = isSelected ? colors.onPrimary : colors[marker?.tone ?? 'text'];
  const dateLabel = formatDate(date, 'long');
  const cellProps = {
    'aria-label': description ? `${dateLabel}, ${description}` : dateLabel,
    'aria-selected': isSelected,
    style: styles.cell,
  };
  const content = (
    <View
      style={[
        styles.day,
        isShaded && styles.shadedDay,
        marker && { backgroundColor: getTint(colors[marker.tone], 0.12) },
        isToday && styles.today,
        isSelected && styles.selectedDay,
      ]}
    >
      <AppText color={color} maxFontSizeMultiplier={1.3}>
        {Number(date.slice(8))}
      </AppText>
      {marker && <marker.icon size={11} strokeWidth={2.5} color={color} />}
    </View>
  );
  return onPress ? (
    <Touchable {...cellProps} disabled={isDisabled} onPress={() => onPress(date)}>
      {content}
    </Touchable>
  ) : (
    <View accessible {...cellProps}>
      {content}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, textAlign: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: `${CELL_WIDTH_PERCENT}%`, paddingVertical: 4, textAlign: 'center' },
  cell: { width: `${CELL_WIDTH_PERCENT}%`, padding: 2 },
  day: {
    minHeight: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
  },
  shadedDay: { backgroundColor: colors.dayOff },
  today: { borderWidth: 1.5, borderColor: colors.primaryText },
  selectedDay: { backgroundColor: colors.primary },
}));
