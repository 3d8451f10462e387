import { EmptyState } from '@Components/EmptyState';
import { ListRow } from '@Components/ListRow';
import { RowGroup } from '@Components/RowGroup';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import type { ImportError } from '@Import/ImportError';
import type { ImportOptions } from '@Import/types';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

interface DateQuestionProps {
  /** An error with `details.readings`. */
  error: ImportError;
  onAnswer: (options: ImportOptions) => void;
}

export function DateQuestion({ error, onAnswer }: DateQuestionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { value, rowNumber, readings } = error.details;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon={CalendarSearch}
        title={t('fileImport.dateOrder.question', { value })}
        message={
          error.code === 'ambiguousYear'
            ? t('fileImport.yearRule.explanation', { rowNumber })
            : t('fileImport.dateOrder.explanation')
        }
      >
        <RowGroup>
          {readings?.map((reading, index) => (
            <ListRow
              key={index}
              title={formatDate(reading.date, 'weekdayDayMonthYear')}
              subtitle={
                'order' in reading
                  ? t(`fileImport.dateOrder.${reading.order}`)
                  : t(`fileImport.yearRule.${reading.yearRule}`)
              }
              onPress={() =>
                onAnswer(
                  'order' in reading
                    ? { dateOrder: reading.order }
                    : { yearRule: reading.yearRule },
                )
              }
            />
          ))}
        </RowGroup>
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
