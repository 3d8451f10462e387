import type { Tone } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useChart } from '../../ChartContext';
import { TILE_ROW_COUNT, TILE_WIDTH } from '../../model/metrics';
import {
  buildTilePaths,
  IGNORED_LINE_DASHES,
  LINE_KINDS,
  type LineKind,
} from '../../model/tilePaths';
import type { ColumnProps } from '../Timeline/GridColumn';

const LINE_TONES: Record<LineKind, Tone> = {
  normal: 'secondaryText',
  critical: 'danger',
  ignored: 'warning',
};

/** The dependency lines that cross one tile. It renders again only when a drag changes them. */
export const DependencyTile = memo(function DependencyTile({
  band,
  column,
  scale,
}: ColumnProps & { band: number }): ReactElement | null {
  const { colors } = useTheme();
  const { model, bounds, dragStore } = useChart();
  const tile = { band, column, dayWidth: scale.dayWidth, rowHeight: bounds.rowHeight };
  const paths = useStore(
    dragStore,
    useShallow(({ barDrag }) => buildTilePaths(model, tile, barDrag)),
  );
  const kinds = LINE_KINDS.filter((kind) => paths[`${kind}Lines`]);
  if (kinds.length === 0) return null;

  const height = TILE_ROW_COUNT * bounds.rowHeight;
  return (
    <View style={[styles.tile, { left: column * TILE_WIDTH - scale.originX, top: band * height }]}>
      <Svg width={TILE_WIDTH} height={height}>
        {kinds.map((kind) => (
          <Fragment key={kind}>
            <Path
              testID={`gantt-${kind}-dependencies`}
              d={paths[`${kind}Lines`]}
              fill="none"
              stroke={colors[LINE_TONES[kind]]}
              strokeWidth={1.5}
              strokeDasharray={kind === 'ignored' ? IGNORED_LINE_DASHES : undefined}
            />
            <Path d={paths[`${kind}Arrows`]} fill={colors[LINE_TONES[kind]]} />
          </Fragment>
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ tile: { position: 'absolute', pointerEvents: 'none' } });
