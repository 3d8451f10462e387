import { ChartText } from '@Components/ChartText';
import { RADIUS } from '@Constants/theme';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { createStyles, useTheme } from '@Hooks/useTheme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useChart } from '../ChartContext';
import { autoScroll, type GestureContext } from '../gestures/trackDrag';
import { getMovedDates } from '../model/barExtent';
import { HEADER_HEIGHT } from '../model/metrics';
import { clampToLimits, getPositionAt } from '../model/viewport';

const LABEL_HEIGHT = 28;
const LABEL_MARGIN = 4;
const POINTER_SIZE = 14;

/** What floats above the chart during a drag. */
export function DragOverlay({ context }: { context: GestureContext }): ReactElement | null {
  const { dragStore } = useChart();
  const isBarDrag = useStore(dragStore, ({ barDrag }) => barDrag !== null && !barDrag.isReleased);
  const isDependencyDrag = useStore(dragStore, ({ dependencyDrag }) => dependencyDrag !== null);
  if (!isBarDrag && !isDependencyDrag) return null;
  return (
    <>
      <AutoScroller context={context} />
      {isDependencyDrag && <DependencyDraftLine />}
      <DragLabel followsPointerY={isDependencyDrag} />
    </>
  );
}

/** Runs a frame callback for as long as it is mounted. */
function AutoScroller({ context }: { context: GestureContext }): null {
  useFrameCallback((frame) => autoScroll(context, frame.timeSincePreviousFrame ?? 0));
  return null;
}

function DependencyDraftLine(): ReactElement {
  const styles = useStyles();
  const { viewport, touch } = useChart();
  const { origin, pointer } = touch;
  const lineStyle = useAnimatedStyle(() => {
    const start = origin.get();
    const x = start.x + start.scrollX - viewport.scrollX.get();
    const y = start.y + start.scrollY - viewport.scrollY.get();
    const deltaX = pointer.get().x - x;
    const deltaY = pointer.get().y - y;
    return {
      width: Math.hypot(deltaX, deltaY),
      transform: [
        { translateX: x },
        { translateY: y },
        { rotate: `${Math.atan2(deltaY, deltaX)}rad` },
      ],
    };
  });
  const pointerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: pointer.get().x }, { translateY: pointer.get().y }],
  }));
  return (
    <>
      <Animated.View style={[styles.line, lineStyle]} />
      <Animated.View style={[styles.pointer, pointerStyle]} />
    </>
  );
}

function useDragLabelText(): string {
  const { t } = useTranslation();
  const { formatRange } = useDateFormatter();
  const { model, dragStore } = useChart();
  const { barDrag, dependencyDrag } = useStore(dragStore);

  if (dependencyDrag?.to) {
    return `${model.getName(dependencyDrag.from.taskId)} → ${model.getName(dependencyDrag.to.taskId)}`;
  }
  if (dependencyDrag || !barDrag) return t('gantt.drag.chooseSuccessor');

  const { row, mode, step } = barDrag;
  const { start, end } = getMovedDates(row, step, model.schedule.workingCalendar);
  const parts = [formatRange(start, end)];
  if (step.blockingTaskId) {
    parts.push(t('gantt.drag.blocked', { name: model.getName(step.blockingTaskId) }));
  } else if (mode !== 'move') {
    parts.push(t('common.dayCount', { count: step.endIndex - step.startIndex }));
  } else if (step.deltaDays !== 0) {
    const sign = step.deltaDays > 0 ? '+' : '−';
    parts.push(sign + t('common.dayCount', { count: Math.abs(step.deltaDays) }));
  }
  return parts.join(' · ');
}

/** Sits above the finger's row, where the finger does not cover it. */
function DragLabel({ followsPointerY }: { followsPointerY: boolean }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { left: leftInset, right: rightInset } = useSafeAreaInsets();
  const { viewport, bounds, touch } = useChart();
  const { origin, pointer } = touch;
  const text = useDragLabelText();
  const labelWidth = useSharedValue(0);

  const positionStyle = useAnimatedStyle(() => {
    const maxX = bounds.paneWidth + bounds.timelineWidth - rightInset - labelWidth.get();
    const x = clampToLimits(pointer.get().x - labelWidth.get() / 2, [
      leftInset + LABEL_MARGIN,
      maxX - LABEL_MARGIN,
    ]);
    const fingerY = followsPointerY ? pointer.get().y : origin.get().y;
    const rowTop = getPositionAt(viewport, bounds, fingerY) * bounds.rowHeight;
    const y = HEADER_HEIGHT + rowTop - viewport.scrollY.get() - LABEL_HEIGHT - LABEL_MARGIN;
    return {
      opacity: labelWidth.get() > 0 ? 1 : 0,
      transform: [{ translateX: x }, { translateY: Math.max(y, LABEL_MARGIN) }],
    };
  });
  return (
    <Animated.View
      style={[styles.label, positionStyle]}
      onLayout={(event) => labelWidth.set(event.nativeEvent.layout.width)}
    >
      <ChartText variant="caption" weight="semibold" color={colors.background}>
        {text}
      </ChartText>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  label: {
    position: 'absolute',
    top: 0,
    left: 0,
    height: LABEL_HEIGHT,
    maxWidth: '70%',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
    backgroundColor: colors.text,
    boxShadow: `0 2px 8px ${colors.shadow}`,
    pointerEvents: 'none',
  },
  line: {
    position: 'absolute',
    top: -1,
    left: 0,
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.primaryText,
    transformOrigin: 'left',
    pointerEvents: 'none',
  },
  pointer: {
    position: 'absolute',
    top: -POINTER_SIZE / 2,
    left: -POINTER_SIZE / 2,
    width: POINTER_SIZE,
    height: POINTER_SIZE,
    borderRadius: POINTER_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.primaryText,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
}));
