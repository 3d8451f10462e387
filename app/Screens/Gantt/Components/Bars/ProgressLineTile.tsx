import { useTheme } from '@Hooks/useTheme';
import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useChart } from '../../ChartContext';
import { buildProgressLinePath, PROGRESS_LINE_WIDTH } from '../../model/progressLinePath';
import { type TileProps, TileSvg } from './TileGrid';

/** The part of the progress line that crosses one tile. */
export const ProgressLineTile = memo(function ProgressLineTile(
  tile: TileProps,
): ReactElement | null {
  const { colors } = useTheme();
  const path = buildProgressLinePath(useChart().model, tile);
  if (path === null) return null;
  return (
    <TileSvg {...tile}>
      <Path
        testID="gantt-progress-line"
        d={path}
        fill="none"
        stroke={colors.danger}
        strokeWidth={PROGRESS_LINE_WIDTH}
        strokeLinejoin="round"
      />
    </TileSvg>
  );
});
