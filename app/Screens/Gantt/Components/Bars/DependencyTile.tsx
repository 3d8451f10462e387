import type { Tone } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import { Fragment, memo, type ReactElement, useMemo } from 'react';
import { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useChart } from '../../ChartContext';
import {
  buildTilePaths,
  IGNORED_LINE_DASHES,
  LINE_KINDS,
  type LineKind,
} from '../../model/tilePaths';
import { type TileProps, TileSvg } from './TileGrid';

const LINE_TONES: Record<LineKind, Tone> = {
  normal: 'secondaryText',
  critical: 'danger',
  ignored: 'warning',
};

/** The dependency lines that cross one tile. It renders again only when a drag changes them. */
export const DependencyTile = memo(function DependencyTile(tile: TileProps): ReactElement | null {
  const { colors } = useTheme();
  const { model, dragStore } = useChart();
  const savedPaths = useMemo(() => buildTilePaths(model, tile, null), [model, tile]);
  const paths = useStore(
    dragStore,
    useShallow(({ barDrag }) => (barDrag ? buildTilePaths(model, tile, barDrag) : savedPaths)),
  );
  const kinds = LINE_KINDS.filter((kind) => paths[`${kind}Lines`]);
  if (kinds.length === 0) return null;

  return (
    <TileSvg {...tile}>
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
    </TileSvg>
  );
});
