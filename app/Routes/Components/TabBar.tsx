import { useTheme } from '@Hooks/useTheme';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import type { TabParamList } from '../types';
import { CREATE_BUTTON_SIZE, CreateButton } from './CreateButton';
import { TabButton } from './TabButton';

const BAR_HEIGHT = 64;
const CORNER_RADIUS = 22;
const NOTCH_HALF_WIDTH = 58;
const NOTCH_DEPTH = 40;
/** How far the raised button stands above the bar. */
const BUTTON_OVERHANG = 28;

function buildBarPath(width: number, height: number): string {
  const center = width / 2;
  return [
    `M0 ${CORNER_RADIUS} Q0 0 ${CORNER_RADIUS} 0 H${center - NOTCH_HALF_WIDTH}`,
    `C${center - 32} 0 ${center - 42} ${NOTCH_DEPTH} ${center} ${NOTCH_DEPTH}`,
    `S${center + 32} 0 ${center + NOTCH_HALF_WIDTH} 0`,
    `H${width - CORNER_RADIUS} Q${width} 0 ${width} ${CORNER_RADIUS} V${height} H0 Z`,
  ].join(' ');
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { width } = useWindowDimensions();
  const { colors } = useTheme();
  const height = BAR_HEIGHT + insets.bottom;
  const tabNames = state.routeNames as (keyof TabParamList)[];

  function selectTab(index: number): void {
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: state.routes[index].key, canPreventDefault: true });
    navigation.navigate(tabNames[index]);
  }

  const tabButtons = tabNames.map((name, index) => (
    <TabButton
      key={name}
      name={name}
      isSelected={index === state.index}
      onPress={() => selectTab(index)}
    />
  ));
  return (
    <View style={styles.container}>
      <View role="tablist" style={[styles.bar, { height, paddingBottom: insets.bottom }]}>
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {/* Hides the content that scrolls behind the notch. */}
          <Rect
            x={width / 2 - NOTCH_HALF_WIDTH}
            width={2 * NOTCH_HALF_WIDTH}
            height={NOTCH_DEPTH}
            fill={colors.background}
          />
          <Path d={buildBarPath(width, height)} fill={colors.tabBar} />
        </Svg>
        {tabButtons.slice(0, 2)}
        <View style={styles.notch} />
        {tabButtons.slice(2)}
      </View>
      <View style={styles.createButton}>
        <CreateButton tabRoute={state.routes[state.index]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The container includes the overhang: Android delivers no touch outside a parent's bounds.
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: BUTTON_OVERHANG,
    pointerEvents: 'box-none',
  },
  bar: { flexDirection: 'row', paddingHorizontal: 4 },
  notch: { width: CREATE_BUTTON_SIZE + 20 },
  createButton: { position: 'absolute', top: 0, alignSelf: 'center' },
});
