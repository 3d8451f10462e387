import { useOpenRainDay } from '@Components/RainDay/RainDayProvider';
import { createStyles } from '@Hooks/useTheme';
import { fromDayNumber } from '@Scheduling/index';
import type { IsoDate } from '@Types/dates';
import type { BarBox } from '@Utils/dependencyPath';
import { type ReactElement, useState } from 'react';
import { type GestureResponderEvent, Pressable, View } from 'react-native';

import { useChart } from '../../ChartContext';
import { isPressSuppressed } from '../../gestures/touchState';
import { getBarBox } from '../../model/barExtent';
import { BAR_RADIUS, HEADER_HEIGHT } from '../../model/metrics';
import { getDayWeekday, getTimeUnit } from '../../model/timeScale';

interface HeaderDate {
  date: IsoDate;
  box: BarBox;
}

/**
 * Lets a day or a week of the header open the rain day, on its first working day. Screen readers
 * and the keyboard reach it through the menu.
 */
export function HeaderTarget(): ReactElement {
  const styles = useStyles();
  const { model, bounds, viewport, touch } = useChart();
  const openRainDay = useOpenRainDay();
  const [pressedBox, setPressedBox] = useState<BarBox>();

  function findDate({ nativeEvent }: GestureResponderEvent): HeaderDate | null {
    const scale = { dayWidth: viewport.dayWidth.get(), originX: viewport.scrollX.get() };
    const unit = getTimeUnit(scale.dayWidth);
    if (unit !== 'day' && unit !== 'week') return null;
    const day = Math.floor((nativeEvent.pageX - bounds.paneWidth + scale.originX) / scale.dayWidth);
    const startDay = unit === 'day' ? day : day - getDayWeekday(day) + 1;
    const endDay = startDay + (unit === 'day' ? 1 : 7);
    const date = model.schedule.workingCalendar.addWorkingDays(fromDayNumber(startDay), 0);
    if (date >= fromDayNumber(endDay)) return null;
    return { date, box: getBarBox(scale, { startDay, endDay }) };
  }

  function handlePress(event: GestureResponderEvent): void {
    const date = findDate(event)?.date;
    if (date && !isPressSuppressed(touch)) openRainDay({ date, weather: 'rain' });
  }

  return (
    <Pressable
      testID="gantt-header"
      accessible={false}
      importantForAccessibility="no"
      tabIndex={-1}
      onPressIn={(event) => setPressedBox(findDate(event)?.box)}
      onPressOut={() => setPressedBox(undefined)}
      onPress={handlePress}
      style={[styles.target, { left: bounds.paneWidth }]}
    >
      {pressedBox && <View style={[styles.pressed, pressedBox]} />}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { position: 'absolute', top: 0, right: 0, height: HEADER_HEIGHT, overflow: 'hidden' },
  pressed: {
    height: '100%',
    borderRadius: BAR_RADIUS,
    opacity: 0.2,
    backgroundColor: colors.primaryText,
    pointerEvents: 'none',
  },
}));
