import { createStyles } from '@Hooks/useTheme';
import { useToday } from '@Hooks/useToday';
import { toDayNumber } from '@Scheduling/index';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getBarBox } from '../../model/barExtent';
import {
  getDayX,
  getTimeUnit,
  isUnitStart,
  listColumnDays,
  listDayOffExtents,
} from '../../model/timeScale';
import { useTimeScale } from '../../MountedRangeProvider';
import type { ColumnProps } from './TileColumns';

/** The days off and the week, month or year lines of one tile column. */
export const GridColumn = memo(function GridColumn({
  column,
  scale,
  workingCalendar,
}: ColumnProps): ReactElement {
  const styles = useStyles();
  const unit = getTimeUnit(scale.dayWidth);
  const lineUnit = unit === 'day' ? 'week' : unit;
  const days = listColumnDays(column, scale.dayWidth);
  const dayOffExtents = lineUnit === 'week' ? listDayOffExtents(days, workingCalendar) : [];
  return (
    <>
      {dayOffExtents.map((extent) => (
        <View
          key={extent.startDay}
          style={[styles.dayOff, unit === 'week' && styles.faint, getBarBox(scale, extent)]}
        />
      ))}
      {days
        .filter((day) => isUnitStart(day, lineUnit))
        .map((day) => (
          <View key={day} style={[styles.line, { left: getDayX(scale, day) }]} />
        ))}
    </>
  );
});

export function TodayLine(): ReactElement {
  const scale = useTimeScale();
  const styles = useStyles();
  const centerX = getDayX(scale, toDayNumber(useToday()) + 0.5);
  return <View style={[styles.line, styles.today, { left: centerX - 1 }]} />;
}

const useStyles = createStyles(({ colors }) => ({
  dayOff: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.dayOff },
  // Many narrow stripes at full strength would compete with the bars.
  faint: { opacity: 0.5 },
  line: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.line },
  today: { width: 2, backgroundColor: colors.primaryText },
}));
