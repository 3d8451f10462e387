import { useTheme } from '@Hooks/useTheme';
import type { IsoDate } from '@Types/dates';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useChart } from '../../ChartContext';
import { TILE_ROW_COUNT, TILE_WIDTH } from '../../model/metrics';
import { buildProgressLinePath, PROGRESS_LINE_WIDTH } from '../../model/progressLinePath';
import type { ColumnProps } from '../Timeline/GridColumn';

/** The part of the progress line that crosses one tile. */
export const ProgressLineTile = memo(function ProgressLineTile({
  band,
  column,
  scale,
  today,
}: ColumnProps & { band: number; today: IsoDate }): ReactElement | null {
  const { colors } = useTheme();
  const { model, bounds } = useChart();
  const tile = { band, column, dayWidth: scale.dayWidth, rowHeight: bounds.rowHeight };
  const path = buildProgressLinePath(model, tile, today);
  if (path === null) return null;

  const height = TILE_ROW_COUNT * bounds.rowHeight;
  return (
    <View style={[styles.tile, { left: column * TILE_WIDTH - scale.originX, top: band * height }]}>
      <Svg width={TILE_WIDTH} height={height}>
        <Path
          testID="gantt-progress-line"
          d={path}
          fill="none"
          stroke={colors.danger}
          strokeWidth={PROGRESS_LINE_WIDTH}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ tile: { position: 'absolute', pointerEvents: 'none' } });
