import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  type ChartBounds,
  getMountedRange,
  type MountedRange,
  type Viewport,
} from '../model/viewport';

/** Renders again only when the viewport crosses a tile border. Null until the first UI frame. */
export function useMountedRange(viewport: Viewport, bounds: ChartBounds): MountedRange | null {
  const [range, setRange] = useState<MountedRange | null>(null);
  useAnimatedReaction(
    () => getMountedRange(viewport, bounds),
    (next, previous) => {
      const isUnchanged =
        next.dayWidth === previous?.dayWidth &&
        next.firstColumn === previous.firstColumn &&
        next.lastColumn === previous.lastColumn &&
        next.firstBand === previous.firstBand &&
        next.lastBand === previous.lastBand;
      if (!isUnchanged) scheduleOnRN(setRange, next);
    },
  );
  return range;
}
