import { PROGRESS_STEP } from '@Constants/limits';
import { SIZE } from '@Constants/theme';
import { useServices } from '@Contexts/RuntimeContext';
import { createStyles } from '@Hooks/useTheme';
import Slider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { type NativeSyntheticEvent, Platform, View, type ViewProps } from 'react-native';

import { ProgressBar } from './ProgressBar';

interface ProgressSliderProps {
  label: string;
  value: number;
  color: string;
  onChange: (value: number) => void;
}

const THUMB_SIZE = 28;
const KEY_DELTAS: Partial<Record<string, number>> = {
  ArrowLeft: -PROGRESS_STEP,
  ArrowDown: -PROGRESS_STEP,
  ArrowRight: PROGRESS_STEP,
  ArrowUp: PROGRESS_STEP,
  PageDown: -25,
  PageUp: 25,
  Home: -100,
  End: 100,
};

/** The library's slider takes the touches. It cannot be restyled, so it is transparent. */
export function ProgressSlider(props: ProgressSliderProps): ReactElement {
  const { label, value, color, onChange } = props;
  const { playHapticTick } = useServices();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  function handleValueChange(nextValue: number): void {
    if (nextValue === value) return;
    playHapticTick();
    onChange(nextValue);
  }

  function stepValue(delta: number): void {
    handleValueChange(Math.min(100, Math.max(0, value + delta)));
  }

  function handleKeyDown(event: NativeSyntheticEvent<{ key: string }>): void {
    const delta = KEY_DELTAS[event.nativeEvent.key];
    if (delta === undefined) return;
    event.preventDefault();
    stepValue(delta);
  }

  // The library passes these to its view, but its types omit `onKeyDown`.
  const keyboardProps = {
    tabIndex: 0,
    onKeyDown: handleKeyDown,
    onFocus: () => setIsFocused(true),
    onBlur: () => setIsFocused(false),
  } as const;

  // VoiceOver cannot adjust the library's slider, so the container does, under the slider's label.
  const voiceOverProps: ViewProps = {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityValue: { text: `${value}%` },
    onAccessibilityAction: ({ nativeEvent: { actionName } }) => {
      if (actionName === 'increment') stepValue(PROGRESS_STEP);
      if (actionName === 'decrement') stepValue(-PROGRESS_STEP);
    },
  };

  return (
    <View {...(Platform.OS === 'ios' && voiceOverProps)} style={styles.container}>
      <ProgressBar percent={value} color={color} style={styles.track} />
      <View style={styles.thumbRange}>
        <View style={[styles.thumb, isFocused && styles.focusedThumb, { left: `${value}%` }]} />
      </View>
      <Slider
        accessibilityLabel={label}
        aria-valuenow={value}
        {...keyboardProps}
        tapToSeek
        minimumValue={0}
        maximumValue={100}
        step={PROGRESS_STEP}
        value={value}
        onValueChange={handleValueChange}
        minimumTrackTintColor="transparent"
        maximumTrackTintColor="transparent"
        thumbTintColor="transparent"
        thumbSize={THUMB_SIZE}
        style={styles.slider}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { height: SIZE.touchTarget, justifyContent: 'center' },
  track: { position: 'absolute', left: 0, right: 0 },
  thumbRange: { position: 'absolute', left: 0, right: THUMB_SIZE },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.onPrimary,
    boxShadow: `0 1px 5px ${colors.backdrop}`,
  },
  focusedThumb: { borderWidth: 3, borderColor: colors.primary },
  // Except on iOS the control is about 20 points high and ignores `height`.
  slider: { transform: [{ scaleY: Platform.OS === 'ios' ? 1.1 : 2.3 }] },
}));
