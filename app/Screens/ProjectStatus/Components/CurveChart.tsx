import { ChartText } from '@Components/ChartText';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { useTheme } from '@Hooks/useTheme';
import { useToday } from '@Hooks/useToday';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import type { CurvePoint, WorkingCalendar } from '@Scheduling/index';
import { countDaysBetween } from '@Utils/dates';
import { roundPercent } from '@Utils/roundPercent';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, type PathProps } from 'react-native-svg';

export interface Curve {
  name: 'baseline' | 'planned' | 'actual' | 'forecast';
  /** At least one. */
  points: readonly CurvePoint[];
  line: Pick<PathProps, 'stroke' | 'strokeWidth' | 'strokeDasharray'>;
}

interface CurveChartProps {
  /** From back to front. */
  curves: readonly Curve[];
  calendar: WorkingCalendar;
}

const INITIAL_WIDTH = 300;
const MARGIN = { top: 26, right: 6, bottom: 22, left: 38 };
const GRID_PERCENTS = [0, 25, 50, 75, 100];
const LABEL_WIDTH = 120;
/** A longer axis has years in its labels. */
const MAX_DAY_COUNT_WITHOUT_YEAR = 330;

/** Progress against working days, so that days off put no steps in a curve. */
export function CurveChart({ curves, calendar }: CurveChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors, getTint } = useTheme();
  const { formatDate } = useDateFormatter();
  const todayIndex = calendar.getIndex(useToday());
  const height = useWindowLayout().isWide ? 290 : 200;
  const [width, setWidth] = useState(INITIAL_WIDTH);

  const firstIndex = Math.min(...curves.map(({ points }) => points[0].index));
  const lastIndex = Math.max(...curves.map(({ points }) => points[points.length - 1].index));
  const plotWidth = width - MARGIN.left - MARGIN.right;
  const plotHeight = height - MARGIN.top - MARGIN.bottom;
  const getX = (index: number): number =>
    MARGIN.left + (plotWidth * (index - firstIndex)) / (lastIndex - firstIndex);
  const getY = (percent: number): number => MARGIN.top + plotHeight * (1 - percent / 100);
  const formatPath = (points: readonly CurvePoint[]): string =>
    `M${points.map(({ index, percent }) => `${getX(index).toFixed(1)} ${getY(percent).toFixed(1)}`).join('L')}`;

  const axisIndexes = [firstIndex, Math.floor((firstIndex + lastIndex) / 2), lastIndex - 1];
  const axisDates = axisIndexes.map((index) => calendar.getDate(index));
  const hasYears = countDaysBetween(axisDates[0], axisDates[2]) > MAX_DAY_COUNT_WITHOUT_YEAR;
  const actual = curves.find(({ name }) => name === 'actual');
  const latestPoint = actual?.points.at(-1);
  const percent = roundPercent(latestPoint?.percent ?? 0);
  const todayX = latestPoint && latestPoint.index >= todayIndex ? getX(latestPoint.index) : null;

  return (
    <View
      accessible
      role="img"
      aria-label={t('status.curves.description', { percent })}
      style={{ height }}
      // A screen that another one covers can be measured as empty.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path
          d={GRID_PERCENTS.map((value) => `M${MARGIN.left} ${getY(value)}h${plotWidth}`).join('')}
          stroke={getTint(colors.secondaryText, 0.24)}
        />
        {todayX !== null && (
          <Path
            d={`M${todayX} ${MARGIN.top - 6}V${getY(0)}`}
            stroke={getTint(colors.secondaryText, 0.6)}
          />
        )}
        {actual && (
          <Path
            d={`${formatPath(actual.points)}V${getY(0)}Z`}
            fill={actual.line.stroke}
            opacity={0.18}
          />
        )}
        {curves.map(({ name, points, line }) => (
          <Path
            key={name}
            d={formatPath(points)}
            fill="none"
            strokeLinecap="round"
            strokeLinejoin="round"
            {...line}
          />
        ))}
        {actual && latestPoint && (
          <Circle
            cx={getX(latestPoint.index)}
            cy={getY(latestPoint.percent)}
            r={5}
            fill={actual.line.stroke}
            stroke={colors.surface}
            strokeWidth={2}
          />
        )}
      </Svg>
      {GRID_PERCENTS.map((value) => (
        <ChartText
          key={value}
          variant="small"
          tone="secondaryText"
          style={[styles.percent, { top: getY(value) - 8 }]}
        >
          {`${value}%`}
        </ChartText>
      ))}
      {todayX !== null && (
        <ChartText
          variant="caption"
          weight="semibold"
          style={[
            styles.today,
            todayX > width - LABEL_WIDTH / 2
              ? styles.lastToday
              : { left: todayX - LABEL_WIDTH / 2 },
          ]}
        >
          {`${t('common.today')} ${percent}%`}
        </ChartText>
      )}
      <View style={styles.dates}>
        {[...new Set(axisDates)].map((date) => (
          <ChartText key={date} variant="small" tone="secondaryText">
            {formatDate(date, hasYears ? 'dayMonthYear' : 'dayMonth')}
          </ChartText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  percent: { position: 'absolute', left: 0 },
  today: { position: 'absolute', top: 0, width: LABEL_WIDTH, textAlign: 'center' },
  lastToday: { right: 0, textAlign: 'right' },
  dates: {
    position: 'absolute',
    bottom: 0,
    left: MARGIN.left,
    right: MARGIN.right,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});
