import { SIZE } from '@Constants/theme';
import { createStyles } from '@Hooks/useTheme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useChart } from '../../ChartContext';
import { HEADER_HEIGHT, MOUSE_RESIZER_WIDTH } from '../../model/metrics';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP = 112;

/** The table's right edge. A mouse drags all of it, and a finger its grip in the header. */
export function TableResizer({ onResize }: { onResize: (width: number) => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bounds, columns, hasMouse } = useChart();
  const dragX = useSharedValue(0);
  const tableWidth = bounds.paneWidth - columns[0].left;
  const width = hasMouse ? MOUSE_RESIZER_WIDTH : SIZE.touchTarget;

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onUpdate((event) => dragX.set(event.translationX))
    .onEnd(
      (event, isCompleted) => isCompleted && onResize(Math.round(tableWidth + event.translationX)),
    )
    .onFinalize(() => dragX.set(0));
  const guideStyle = useAnimatedStyle(() => ({
    opacity: dragX.get() === 0 ? 0 : 1,
    transform: [{ translateX: dragX.get() }],
  }));

  return (
    <>
      <Animated.View style={[styles.guide, { left: bounds.paneWidth - 1 }, guideStyle]} />
      <GestureDetector gesture={pan}>
        <View
          accessible
          role={hasMouse ? 'separator' : undefined}
          accessibilityRole="adjustable"
          aria-label={t('taskTable.resize')}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            onResize(tableWidth + (actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP)
          }
          style={[
            styles.target,
            { left: bounds.paneWidth - width / 2, width },
            hasMouse && styles.fullHeight,
          ]}
        >
          <View style={styles.grip} />
        </View>
      </GestureDetector>
    </>
  );
}

const useStyles = createStyles(({ colors, getTint }) => ({
  target: { position: 'absolute', top: 0, height: HEADER_HEIGHT, alignItems: 'center' },
  fullHeight: { height: '100%' },
  grip: {
    width: 4,
    height: HEADER_HEIGHT / 2,
    marginTop: HEADER_HEIGHT / 4,
    borderRadius: 2,
    backgroundColor: getTint(colors.secondaryText, 0.5),
  },
  guide: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    backgroundColor: colors.primaryText,
    pointerEvents: 'none',
  },
}));
