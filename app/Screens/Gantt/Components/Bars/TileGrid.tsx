import type { ComponentType, PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { useChart } from '../../ChartContext';
import { TILE_ROW_COUNT, TILE_WIDTH } from '../../model/metrics';
import type { Tile } from '../../model/tilePaths';
import { useMountedBands, useMountedColumns, useTimeScale } from '../../MountedRangeProvider';

export interface TileProps extends Tile {
  originX: number;
}

/** Renders `component` for each mounted tile. */
export function TileGrid({
  component: Content,
}: {
  component: ComponentType<TileProps>;
}): ReactElement[] {
  const { rowHeight } = useChart().bounds;
  const scale = useTimeScale();
  const columns = useMountedColumns();
  return useMountedBands().flatMap((band) =>
    columns.map((column) => (
      <Content
        key={`${band} ${column}`}
        {...scale}
        band={band}
        column={column}
        rowHeight={rowHeight}
      />
    )),
  );
}

export function TileSvg(props: PropsWithChildren<TileProps>): ReactElement {
  const { band, column, rowHeight, originX, children } = props;
  const height = TILE_ROW_COUNT * rowHeight;
  return (
    <View style={[styles.tile, { left: column * TILE_WIDTH - originX, top: band * height }]}>
      <Svg width={TILE_WIDTH} height={height}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { position: 'absolute', pointerEvents: 'none' } });
