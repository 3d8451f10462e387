import { type NumberRules, useValidators } from '@Hooks/useValidators';
import { parseNumber } from '@Utils/parseNumber';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type KeyboardTypeOptions, Platform, StyleSheet } from 'react-native';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface FormNumberFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  /** The form holds the text as typed; read it with `parseNumber`. */
  name: FieldPath<Values>;
  rules: NumberRules;
  /** The value that a step button puts into an empty field. */
  suggestedValue?: number;
}

function getKeyboardType({ min, isInteger }: NumberRules): KeyboardTypeOptions {
  // The number pads of iOS have no minus key.
  if (min < 0) return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  return isInteger ? 'number-pad' : 'decimal-pad';
}

/** A number that can be typed, or stepped with one thumb. */
export function FormNumberField<Values extends FieldValues>(
  props: FormNumberFieldProps<Values>,
): ReactElement {
  const { control, name, rules, suggestedValue, ...fieldProps } = props;
  const { t } = useTranslation();
  const { validateNumber } = useValidators();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({
    control,
    name,
    rules: { validate: (text: string) => validateNumber(text, rules) },
  });
  const label = fieldProps['aria-label'] ?? fieldProps.label;

  function stepValue(step: number): void {
    const current = parseNumber(value);
    const next = current === null ? (suggestedValue ?? step) : Number((current + step).toFixed(2));
    onChange(String(Math.min(rules.max, Math.max(rules.min, next))));
  }

  return (
    <TextField
      selectTextOnFocus
      keyboardType={getKeyboardType(rules)}
      {...fieldProps}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      boxStyle={styles.box}
      style={styles.input}
      leading={
        <IconButton
          icon={Minus}
          label={t('common.decrease', { label })}
          onPress={() => stepValue(-1)}
        />
      }
      trailing={
        <IconButton
          icon={Plus}
          label={t('common.increase', { label })}
          onPress={() => stepValue(1)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  box: { gap: 0, paddingHorizontal: 0 },
  input: { fontSize: 18, textAlign: 'center' },
});
