import { SIZE } from '@Constants/theme';
import { useServices } from '@Contexts/RuntimeContext';
import { useTheme } from '@Hooks/useTheme';
import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from './ProgressBar';

interface ProgressSliderProps {
  label: string;
  value: number;
  color: string;
  onChange: (value: number) => void;
}

const STEP = 5;
const THUMB_SIZE = 28;

export function ProgressSlider({
  label,
  value,
  color,
  onChange,
}: ProgressSliderProps): ReactElement {
  const { playHapticTick } = useServices();
  const { colors, isDark } = useTheme();

  function handleValueChange(nextValue: number): void {
    if (nextValue === value) return;
    playHapticTick();
    onChange(nextValue);
  }

  // The native track cannot be thickened, so it is transparent above a drawn one.
  return (
    <View style={styles.container}>
      <ProgressBar percent={value} color={color} style={styles.track} />
      <Slider
        accessibilityLabel={label}
        tapToSeek
        minimumValue={0}
        maximumValue={100}
        step={STEP}
        value={value}
        onValueChange={handleValueChange}
        minimumTrackTintColor="transparent"
        maximumTrackTintColor="transparent"
        thumbTintColor={isDark ? colors.text : color}
        thumbSize={THUMB_SIZE}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  track: { position: 'absolute', left: 2, right: 2 },
  slider: { height: SIZE.touchTarget },
});
