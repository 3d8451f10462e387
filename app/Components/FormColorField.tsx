import { ACCENTS, SIZE } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useContext } from 'react';
import { type FieldValues, useController, type UseControllerProps } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from './Field';
import { IsInDialogContext } from './IsInDialogContext';
import { Touchable } from './Touchable';

/** A choice of one of the accents, bound to react-hook-form. */
export function FormColorField<Values extends FieldValues>(
  props: UseControllerProps<Values>,
): ReactElement {
  const { value, onChange } = useController(props).field;
  const { t } = useTranslation();
  const { colors, getAccent } = useTheme();
  const isInDialog = useContext(IsInDialogContext);
  const isOneRow = useWindowLayout().isWide && !isInDialog;
  return (
    <Field label={t('common.color')}>
      <View role="radiogroup" aria-label={t('common.color')} style={styles.grid}>
        {ACCENTS.map(({ name, light: color }) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`common.colors.${name}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.cell, isOneRow && styles.oneRowCell]}
          >
            <View style={[styles.swatch, { backgroundColor: getAccent(color) }]}>
              {color === value && (
                <Check size={SIZE.icon} strokeWidth={3} color={colors.background} />
              )}
            </View>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  cell: { width: '16.66%', padding: 4 },
  oneRowCell: { width: '8.33%' },
  swatch: { height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: 13 },
});
