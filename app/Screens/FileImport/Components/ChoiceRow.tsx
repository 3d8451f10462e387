import { AppText } from '@Components/AppText';
import { type Option, OptionSheet } from '@Components/OptionSheet';
import { Touchable } from '@Components/Touchable';
import { SIZE } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

interface ChoiceRowProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A one-line row with its value at the end, so that a whole mapping can be read at a glance. */
export function ChoiceRow<Value extends string | number | null>(
  props: ChoiceRowProps<Value>,
): ReactElement {
  const { title, options, value, onChange } = props;
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Touchable
        aria-label={`${title}: ${valueLabel}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.row}
      >
        <AppText style={styles.title}>{title}</AppText>
        <AppText
          tone={value === null ? 'secondaryText' : 'primaryText'}
          numberOfLines={2}
          style={styles.value}
        >
          {valueLabel}
        </AppText>
        <ChevronDown size={SIZE.icon} color={colors.secondaryText} />
      </Touchable>
      {isSheetOpen && (
        <OptionSheet
          title={title}
          options={options}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { maxWidth: '50%' },
  value: { flex: 1, textAlign: 'right' },
});
