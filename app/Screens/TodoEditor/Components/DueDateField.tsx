import { Chip } from '@Components/Chip';
import { DateField } from '@Components/DateField';
import { useToday } from '@Hooks/useToday';
import type { IsoDate } from '@Types/dates';
import { addDays, getWeekday } from '@Utils/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface DueDateFieldProps {
  value: IsoDate | null;
  onChange: (date: IsoDate | null) => void;
}

export function DueDateField({ value, onChange }: DueDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const nextMonday = addDays(today, 8 - getWeekday(today));
  const suggestions = [
    { label: t('common.today'), date: today },
    { label: t('todos.dueDate.tomorrow'), date: addDays(today, 1) },
    { label: t('todos.dueDate.nextWeek'), date: nextMonday },
    { label: t('common.none'), date: null },
  ];
  return (
    <View>
      <DateField label={t('todos.dueDate.label')} value={value} onChange={onChange} />
      <View style={styles.suggestions}>
        {suggestions.map(({ label, date }) => (
          <Chip
            key={label}
            label={label}
            isSelected={date === value}
            onPress={() => onChange(date)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginTop: 4 },
});
