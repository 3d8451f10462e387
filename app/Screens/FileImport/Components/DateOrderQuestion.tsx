import { EmptyState } from '@Components/EmptyState';
import { ListRow } from '@Components/ListRow';
import { RowGroup } from '@Components/RowGroup';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import type { ImportErrorDetails } from '@Import/ImportError';
import type { DateOrder } from '@Import/types';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

interface DateOrderQuestionProps {
  details: ImportErrorDetails;
  onAnswer: (order: DateOrder) => void;
}

export function DateOrderQuestion({ details, onAnswer }: DateOrderQuestionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon={CalendarSearch}
        title={t('fileImport.dateOrder.question', { value: details.value })}
        message={t('fileImport.dateOrder.explanation')}
      >
        <RowGroup>
          {details.readings?.map(({ order, date }) => (
            <ListRow
              key={order}
              title={formatDate(date, 'weekdayDayMonthYear')}
              subtitle={t(`fileImport.dateOrder.${order}`)}
              onPress={() => onAnswer(order)}
            />
          ))}
        </RowGroup>
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
