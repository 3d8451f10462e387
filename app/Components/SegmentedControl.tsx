import { MAX_HEADER_FONT_SCALE, RADIUS, SIZE } from '@Constants/theme';
import { createStyles } from '@Hooks/useTheme';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppText, MAX_FONT_SCALE } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>(
  props: SegmentedControlProps<Value>,
): ReactElement {
  const { label, options, value, onChange, style } = props;
  const { isNarrow, isShort } = useWindowLayout();
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isNarrow && styles.wrapped, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="caption"
                weight="semibold"
                tone={isSelected ? 'text' : 'secondaryText'}
                // In landscape the control shares its row, and cannot wrap.
                maxFontSizeMultiplier={isShort ? MAX_HEADER_FONT_SCALE : MAX_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.card, backgroundColor: colors.surface },
  wrapped: { flexWrap: 'wrap' },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
    padding: 3,
  },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 9, borderRadius: 12 },
  selected: { backgroundColor: colors.background },
  label: { textAlign: 'center' },
}));
