import { createStyles, useTheme } from '@Hooks/useTheme';
import type { ScheduleRow } from '@Scheduling/index';
import { getBarHeight } from '@Utils/dependencyPath';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useChart } from '../../ChartContext';
import { BAR_RADIUS, SHORT_BAR_WIDTH } from '../../model/metrics';
import { ProgressTrack } from './ProgressTrack';

interface BarShapeProps {
  row: ScheduleRow;
  startDay: number;
  /** Decides what fits. The shape itself fills its parent, whose width can be animated. */
  width: number;
  hasHandles: boolean;
}

const HANDLE_WIDTH = 7;
const BRACKET_SIZE = 7;

/** A bar, bracket or diamond. It is made of plain views, which need no bitmap however long. */
export function BarShape({ row, startDay, width, hasHandles }: BarShapeProps): ReactElement {
  const styles = useStyles();
  const { colors, getAccent, getTint } = useTheme();
  const { model, bounds } = useChart();
  const isCritical = model.showsCriticalPath && row.isCritical;

  if (row.isSummary) {
    return (
      <View style={styles.summary}>
        <View style={[styles.bracket, styles.startBracket]} />
        <View style={[styles.bracket, styles.endBracket]} />
      </View>
    );
  }
  if (row.isMilestone)
    return <View style={[styles.diamond, isCritical && styles.criticalDiamond]} />;

  const color = isCritical ? colors.danger : getAccent(model.getColor(row.taskId));
  const trackStyle = {
    height: getBarHeight(bounds.rowHeight),
    borderColor: color,
    backgroundColor: getTint(color, 0.28),
  };
  const track = (
    <View
      style={[
        trackStyle,
        styles.track,
        row.progress > 0 && styles.started,
        isCritical && styles.critical,
      ]}
    >
      {row.progress > 0 && (
        <ProgressTrack progress={row.progress} startDay={startDay} width={width} color={color} />
      )}
    </View>
  );
  if (!hasHandles) return track;

  const handleOffset = width < SHORT_BAR_WIDTH ? -HANDLE_WIDTH - 4 : -HANDLE_WIDTH / 2;
  return (
    <View>
      {track}
      <View style={[styles.handle, { left: handleOffset, borderColor: color }]} />
      <View style={[styles.handle, { right: handleOffset, borderColor: color }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { borderWidth: 1, borderRadius: BAR_RADIUS },
  started: { justifyContent: 'center', overflow: 'hidden' },
  critical: { borderWidth: 2.5 },
  handle: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    width: HANDLE_WIDTH,
    borderWidth: 1,
    borderRadius: HANDLE_WIDTH / 2,
    backgroundColor: colors.onPrimary,
  },
  summary: {
    height: BRACKET_SIZE * 2 - 1,
    marginTop: 4,
    overflow: 'hidden',
    borderTopWidth: BRACKET_SIZE,
    borderColor: colors.text,
  },
  // Half of a rotated square shows below each end of the summary's line.
  bracket: {
    position: 'absolute',
    top: -5,
    width: 9,
    height: 9,
    backgroundColor: colors.text,
    transform: [{ rotate: '45deg' }],
  },
  startBracket: { left: -4.5 },
  endBracket: { right: -4.5 },
  diamond: {
    alignSelf: 'center',
    width: 17,
    height: 17,
    borderRadius: 4,
    backgroundColor: colors.text,
    transform: [{ rotate: '45deg' }],
  },
  criticalDiamond: { backgroundColor: colors.danger },
}));
