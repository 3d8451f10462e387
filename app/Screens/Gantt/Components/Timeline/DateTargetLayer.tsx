import { useOpenRainDay } from '@Components/RainDay/RainDayProvider';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { createStyles } from '@Hooks/useTheme';
import { fromDayNumber } from '@Scheduling/index';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useChart } from '../../ChartContext';
import { isPressSuppressed, type TouchState } from '../../gestures/touchState';
import { useMountedColumns, useTimeScale } from '../../hooks/useChartRange';
import { getBarBox } from '../../model/barExtent';
import { BAR_RADIUS } from '../../model/metrics';
import { getTimeUnit, isUnitStart, listColumnDays } from '../../model/timeScale';
import { HeaderLayer } from './HeaderLayer';
import type { ColumnProps } from './TileColumns';

/** Lets each day or week of the header open the rain day, on its first working day. */
export function DateTargetLayer(): ReactElement {
  const { model, touch } = useChart();
  const scale = useTimeScale();
  return (
    <HeaderLayer>
      {useMountedColumns().map((column) => (
        <DateTargets
          key={column}
          column={column}
          scale={scale}
          workingCalendar={model.schedule.workingCalendar}
          touch={touch}
        />
      ))}
    </HeaderLayer>
  );
}

const DateTargets = memo(function DateTargets(
  props: ColumnProps & { touch: TouchState },
): ReactElement[] {
  const { column, scale, workingCalendar, touch } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useDateFormatter();
  const openRainDay = useOpenRainDay();
  const unit = getTimeUnit(scale.dayWidth);
  if (unit !== 'day' && unit !== 'week') return [];

  const title = t('status.rainDay.title');
  return listColumnDays(column, scale.dayWidth)
    .filter((day) => isUnitStart(day, unit))
    .flatMap((startDay) => {
      const endDay = startDay + (unit === 'day' ? 1 : 7);
      const date = workingCalendar.addWorkingDays(fromDayNumber(startDay), 0);
      if (date >= fromDayNumber(endDay)) return [];
      return (
        <Pressable
          key={startDay}
          role="button"
          aria-label={`${title}: ${formatDate(date)}`}
          // Keyboard focus on an off-screen date would scroll the header away from the bars.
          tabIndex={-1}
          onPress={() => !isPressSuppressed(touch) && openRainDay({ date, weather: 'rain' })}
          style={({ pressed }) => [
            styles.target,
            getBarBox(scale, { startDay, endDay }),
            pressed && styles.pressed,
          ]}
        />
      );
    });
});

const useStyles = createStyles(({ colors }) => ({
  target: { position: 'absolute', top: 0, bottom: 0, borderRadius: BAR_RADIUS },
  pressed: { opacity: 0.2, backgroundColor: colors.primaryText },
}));
