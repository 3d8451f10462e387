import { AppText } from '@Components/AppText';
import { FieldError } from '@Components/Field';
import { Touchable } from '@Components/Touchable';
import { WEATHER_ICONS } from '@Components/weatherIcons';
import { RADIUS } from '@Constants/theme';
import { createStyles, useTheme } from '@Hooks/useTheme';
import type { ReportFormValues } from '@Types/dailyReports';
import { WEATHER_TYPES } from '@Types/records';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface WeatherFieldProps {
  control: Control<ReportFormValues>;
  isRequired: boolean;
}

/** Pressing the selected icon clears an optional field. */
export function WeatherField({ control, isRequired }: WeatherFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: 'weather',
    rules: { required: isRequired && t('dailyReports.weatherRequired') },
  });
  return (
    <>
      <View role="radiogroup" aria-label={t('dailyReports.fields.weather')} style={styles.row}>
        {WEATHER_TYPES.map((weather) => {
          const Icon = WEATHER_ICONS[weather];
          const isSelected = weather === value;
          const color = isSelected ? colors.onPrimary : colors.text;
          return (
            <Touchable
              key={weather}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(isSelected && !isRequired ? null : weather)}
              style={[styles.tile, error && styles.invalid, isSelected && styles.selected]}
            >
              <Icon size={24} strokeWidth={1.8} color={color} />
              <AppText variant="caption" color={color} maxFontSizeMultiplier={1.25}>
                {t(`dailyReports.weather.${weather}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <FieldError message={error?.message} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 6 },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 3,
    paddingVertical: 9,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
