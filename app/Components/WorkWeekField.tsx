import { SIZE } from '@Constants/theme';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { createStyles, useTheme } from '@Hooks/useTheme';
import type { IsoWeekday } from '@Types/dates';
import { toggleItem } from '@Utils/toggleItem';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Field } from './Field';
import { Touchable } from './Touchable';

interface WorkWeekFieldProps {
  value: readonly IsoWeekday[];
  /** `workWeek` is sorted and never empty. */
  onChange: (workWeek: IsoWeekday[], toggledWeekday: IsoWeekday) => void;
  isReadOnly?: boolean;
}

/** Seven toggles. Switching off the last working day shows a message instead. */
export function WorkWeekField({ value, onChange, isReadOnly }: WorkWeekFieldProps): ReactElement {
  const { t } = useTranslation();
  const { weekdays, formatWeekday } = useDateFormatter();
  const { colors } = useTheme();
  const styles = useStyles();
  const [isRefused, setIsRefused] = useState(false);

  function toggleWeekday(weekday: IsoWeekday): void {
    const workWeek = toggleItem(value, weekday).sort();
    setIsRefused(workWeek.length === 0);
    if (workWeek.length > 0) onChange(workWeek, weekday);
  }

  return (
    <Field
      label={t('projectSettings.calendar.workWeek')}
      error={isRefused ? t('common.editErrors.emptyWorkWeek') : undefined}
    >
      <View style={styles.row}>
        {weekdays.map((weekday) => {
          const isWorking = value.includes(weekday);
          const color = isWorking ? colors.onPrimary : colors.secondaryText;
          const Icon = isWorking ? Check : Minus;
          const cellProps = {
            role: 'checkbox',
            'aria-label': formatWeekday(weekday, 'long'),
            'aria-checked': isWorking,
            style: styles.target,
          } as const;
          const content = (
            <View style={[styles.day, isWorking && styles.workingDay]}>
              <AppText variant="caption" color={color} maxFontSizeMultiplier={1.3}>
                {formatWeekday(weekday)}
              </AppText>
              <Icon size={14} strokeWidth={2.5} color={color} />
            </View>
          );
          return isReadOnly ? (
            <View key={weekday} accessible aria-disabled {...cellProps}>
              {content}
            </View>
          ) : (
            <Touchable key={weekday} {...cellProps} onPress={() => toggleWeekday(weekday)}>
              {content}
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', marginHorizontal: -2 },
  target: { flex: 1, paddingHorizontal: 2 },
  day: {
    minHeight: SIZE.field + 4,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: 13,
    backgroundColor: colors.surface,
  },
  workingDay: { backgroundColor: colors.primary },
}));
