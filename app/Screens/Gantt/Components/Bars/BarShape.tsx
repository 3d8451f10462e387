import { createStyles, useTheme } from '@Hooks/useTheme';
import type { ScheduleRow } from '@Scheduling/index';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useChart } from '../../ChartContext';
import { BAR_RADIUS, getBarHeight, SHORT_BAR_WIDTH } from '../../model/metrics';
import { ChartText } from '../ChartText';

interface BarShapeProps {
  row: ScheduleRow;
  /** Decides what fits. The shape itself fills its parent, whose width can be animated. */
  width: number;
  hasHandles: boolean;
}

/** The width that a percentage needs inside a bar. */
const LABEL_WIDTH = 44;
const HANDLE_WIDTH = 7;
const BRACKET_SIZE = 7;

/** Returns the part of a bar that has room for its percentage. */
export function getLabelPlacement(
  row: ScheduleRow,
  width: number,
): 'done' | 'remaining' | 'outside' | null {
  if (row.isSummary || row.progress === 0) return null;
  const doneWidth = (width * row.progress) / 100;
  if (doneWidth >= LABEL_WIDTH) return 'done';
  return width - doneWidth >= LABEL_WIDTH ? 'remaining' : 'outside';
}

/** A bar, bracket or diamond. It is made of plain views, which need no bitmap however long. */
export function BarShape({ row, width, hasHandles }: BarShapeProps): ReactElement {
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
  const placement = getLabelPlacement(row, width);
  const handleOffset = width < SHORT_BAR_WIDTH ? -HANDLE_WIDTH - 4 : -HANDLE_WIDTH / 2;
  return (
    <View style={[styles.task, { height: getBarHeight(bounds.rowHeight) }]}>
      <View style={[styles.fill, styles.track, { backgroundColor: getTint(color, 0.28) }]}>
        <View style={[styles.done, { width: `${row.progress}%`, backgroundColor: color }]} />
      </View>
      <View style={[styles.fill, { borderColor: color, borderWidth: isCritical ? 2.5 : 1 }]} />
      {(placement === 'done' || placement === 'remaining') && (
        <ChartText
          variant="small"
          weight="semibold"
          color={placement === 'done' ? colors.background : colors.text}
          style={placement === 'done' ? styles.doneLabel : styles.remainingLabel}
        >
          {`${row.progress}%`}
        </ChartText>
      )}
      {hasHandles && (
        <>
          <View style={[styles.handle, { left: handleOffset, borderColor: color }]} />
          <View style={[styles.handle, { right: handleOffset, borderColor: color }]} />
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  task: { justifyContent: 'center' },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0, right: 0, borderRadius: BAR_RADIUS },
  track: { overflow: 'hidden' },
  done: { height: '100%' },
  doneLabel: { marginLeft: 9 },
  remainingLabel: { marginRight: 9, textAlign: 'right' },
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
