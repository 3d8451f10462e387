import { SIZE } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Field, FieldBox, type FieldProps } from './Field';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  valueLabel: string;
  /** Shows `valueLabel` as a placeholder. */
  isEmpty?: boolean;
  icon?: LucideIcon;
  leading?: ReactNode;
  onPress: () => void;
}

/** A field that opens a picker. */
export function SelectField(props: SelectFieldProps): ReactElement {
  const { valueLabel, isEmpty, icon: Icon = ChevronDown, leading, onPress, ...fieldProps } = props;
  const { colors } = useTheme();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${valueLabel}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        <FieldBox hasError={Boolean(fieldProps.error)}>
          {leading}
          <AppText tone={isEmpty ? 'secondaryText' : 'text'} numberOfLines={3} style={styles.value}>
            {valueLabel}
          </AppText>
          <Icon size={SIZE.icon} color={colors.secondaryText} />
        </FieldBox>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
