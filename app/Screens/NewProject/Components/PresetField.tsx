import { AppText } from '@Components/AppText';
import { Field } from '@Components/Field';
import { PRESET_ICONS } from '@Components/presetIcons';
import { Touchable } from '@Components/Touchable';
import { RADIUS } from '@Constants/theme';
import { createStyles, useTheme } from '@Hooks/useTheme';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import { INDUSTRY_PRESETS, type IndustryPreset } from '@Types/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface PresetFieldProps {
  value: IndustryPreset;
  onChange: (preset: IndustryPreset) => void;
}

export function PresetField({ value, onChange }: PresetFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow } = useWindowLayout();
  const styles = useStyles();
  return (
    <Field label={t('presets.label')}>
      <View role="radiogroup" aria-label={t('presets.label')} style={styles.grid}>
        {INDUSTRY_PRESETS.map((preset) => {
          const Icon = PRESET_ICONS[preset];
          const isSelected = preset === value;
          const color = isSelected ? colors.onPrimary : colors.text;
          return (
            <Touchable
              key={preset}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(preset)}
              style={[
                styles.tile,
                isNarrow && styles.halfWidthTile,
                isSelected && styles.selectedTile,
              ]}
            >
              <Icon size={24} color={color} />
              <AppText variant="caption" color={color} style={styles.label}>
                {t(`presets.names.${preset}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <AppText variant="caption" tone="secondaryText" style={styles.description}>
        {t(`presets.descriptions.${value}`)}
      </AppText>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 4,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  halfWidthTile: { flexBasis: '45%' },
  selectedTile: { backgroundColor: colors.primary },
  label: { textAlign: 'center' },
  // Two lines, so that choosing a preset does not move the fields below.
  description: { minHeight: 36 },
}));
