import { ChartText, UNCLIPPED_TEXT } from '@Components/ChartText';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { createStyles, useTheme } from '@Hooks/useTheme';
import { useToday } from '@Hooks/useToday';
import { fromDayNumber, toDayNumber } from '@Scheduling/index';
import type { IsoDate } from '@Types/dates';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getBarBox } from '../../model/barExtent';
import { HEADER_HEIGHT } from '../../model/metrics';
import {
  getDayWeekday,
  getDayX,
  getTimeUnit,
  isUnitStart,
  listColumnDays,
  type TimeUnit,
} from '../../model/timeScale';
import { useTimeScale } from '../../MountedRangeProvider';
import type { ColumnProps } from './TileColumns';

const TIER_HEIGHT = HEADER_HEIGHT / 2;
/** A label extends this far beyond each side of its day, so that a month's name fits. */
const DAY_OVERHANG = 12;
const PILL_WIDTH = 26;
/** A lower-tier label that starts this far before or after today would touch the pill. */
const PILL_CLEARANCE = { week: 36, month: 48, after: 9 };

function formatDayOfMonth(date: IsoDate): string {
  return String(Number(date.slice(8)));
}

/** The two tiers of labels that start in one tile column. */
export const HeaderColumn = memo(function HeaderColumn(props: ColumnProps): ReactElement {
  const days = listColumnDays(props.column, props.scale.dayWidth);
  const unit = getTimeUnit(props.scale.dayWidth);
  return unit === 'day' ? (
    <DayLabels {...props} days={days} />
  ) : (
    <PeriodLabels {...props} days={days} unit={unit} />
  );
});

interface LabelsProps extends ColumnProps {
  days: number[];
}

/** Weekdays above dates. The first day of a month has the month's name instead. */
function DayLabels({ days, scale, workingCalendar }: LabelsProps): ReactElement {
  const styles = useStyles();
  const { formatDate, formatWeekday } = useDateFormatter();
  const box = getBarBox(scale, { startDay: days[0], endDay: days[0] + days.length });
  return (
    <View style={[styles.days, box]}>
      <View style={styles.tier}>
        {days.map((day) =>
          isUnitStart(day, 'month') ? (
            <ChartText
              key={day}
              variant="small"
              weight="semibold"
              tone="primaryText"
              style={styles.day}
            >
              {formatDate(fromDayNumber(day), 'month')}
            </ChartText>
          ) : (
            <ChartText key={day} variant="small" tone="secondaryText" style={styles.day}>
              {formatWeekday(getDayWeekday(day), 'narrow')}
            </ChartText>
          ),
        )}
      </View>
      <View style={styles.tier}>
        {days.map(fromDayNumber).map((date) => (
          <ChartText
            key={date}
            variant="caption"
            weight="semibold"
            tone={workingCalendar.isWorkingDay(date) ? 'text' : 'secondaryText'}
            style={styles.day}
          >
            {formatDayOfMonth(date)}
          </ChartText>
        ))}
      </View>
    </View>
  );
}

/** Months above the dates of Mondays, years above months, or years alone. */
function PeriodLabels(props: LabelsProps & { unit: Exclude<TimeUnit, 'day'> }): ReactElement {
  const { days, scale, unit } = props;
  const styles = useStyles();
  const { formatDate } = useDateFormatter();
  const todayX = getDayX(scale, toDayNumber(useToday()) + 0.5);
  const upperUnit = unit === 'week' ? 'month' : 'year';
  const formatters = {
    week: formatDayOfMonth,
    month: (date: IsoDate) => formatDate(date, 'month'),
    year: (date: IsoDate) => date.slice(0, 4),
  };
  const hasLowerLabel = (day: number): boolean => {
    if (unit === 'year' || !isUnitStart(day, unit)) return false;
    const x = getDayX(scale, day);
    return x < todayX - PILL_CLEARANCE[unit] || x > todayX + PILL_CLEARANCE.after;
  };
  const upperDays = days.filter((day) => isUnitStart(day, upperUnit));
  const lowerDays = days.filter(hasLowerLabel);

  return (
    <>
      {upperDays.map((day) => (
        <View key={day} style={[styles.period, { left: getDayX(scale, day) }]}>
          <ChartText variant="caption" weight="semibold">
            {formatters[upperUnit](fromDayNumber(day))}
          </ChartText>
        </View>
      ))}
      {lowerDays.map((day) => (
        <View key={day} style={[styles.period, styles.lowerTier, { left: getDayX(scale, day) }]}>
          <ChartText variant="caption" tone="secondaryText">
            {formatters[unit](fromDayNumber(day))}
          </ChartText>
        </View>
      ))}
    </>
  );
}

export function TodayPill(): ReactElement {
  const scale = useTimeScale();
  const styles = useStyles();
  const { onPrimary } = useTheme().colors;
  const { formatWeekday } = useDateFormatter();
  const today = useToday();
  const left = getDayX(scale, toDayNumber(today) + 0.5) - PILL_WIDTH / 2;
  return (
    <View style={[styles.today, { left }]}>
      <View style={styles.pill}>
        {getTimeUnit(scale.dayWidth) === 'day' && (
          <ChartText variant="small" color={onPrimary} style={styles.pillWeekday}>
            {formatWeekday(getDayWeekday(toDayNumber(today)), 'narrow')}
          </ChartText>
        )}
        <ChartText variant="caption" weight="semibold" color={onPrimary}>
          {formatDayOfMonth(today)}
        </ChartText>
      </View>
      <View style={styles.stem} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  days: { position: 'absolute', height: HEADER_HEIGHT, justifyContent: 'center' },
  tier: { flexDirection: 'row' },
  day: {
    ...UNCLIPPED_TEXT,
    flexGrow: 1,
    flexBasis: DAY_OVERHANG * 2,
    minWidth: 0,
    marginHorizontal: -DAY_OVERHANG,
    textAlign: 'center',
  },
  period: {
    position: 'absolute',
    top: 0,
    width: 60,
    height: TIER_HEIGHT,
    justifyContent: 'flex-end',
    paddingLeft: 4,
    borderLeftWidth: 1,
    borderColor: colors.line,
  },
  lowerTier: { top: TIER_HEIGHT, justifyContent: 'flex-start' },
  today: { position: 'absolute', bottom: 0, width: PILL_WIDTH, maxHeight: HEADER_HEIGHT },
  pill: {
    alignItems: 'center',
    paddingVertical: 2,
    borderRadius: 10,
    backgroundColor: colors.primary,
  },
  pillWeekday: { marginTop: 1 },
  stem: {
    flexShrink: 1,
    alignSelf: 'center',
    width: 2,
    height: 4,
    backgroundColor: colors.primaryText,
  },
}));
