import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { DatePickerButton } from '@Components/DatePickerButton';
import { EmptyState } from '@Components/EmptyState';
import { QueryView } from '@Components/QueryView';
import { ReadOnlyBanner } from '@Components/ReadOnlyBanner';
import { Screen } from '@Components/Screen';
import { SPACING } from '@Constants/theme';
import { useRouteProject } from '@Contexts/RouteProjectContext';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { useToday } from '@Hooks/useToday';
import { FlashList } from '@shopify/flash-list';
import type { ReportDay } from '@Stores/dailyReports/list';
import { useReportDays } from '@Stores/hooks/useDailyReports';
import { useUnfinishedReports } from '@Stores/hooks/useUnfinishedReports';
import { useProjectAccess } from '@Stores/hooks/useWorkspaceState';
import type { IsoDate } from '@Types/dates';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ReportDayRow } from './ReportDayRow';

interface ReportListProps {
  /** The report that is open beside the list. */
  selectedDate?: IsoDate;
  onOpen: (date: IsoDate) => void;
}

function isFirstOfMonth(days: readonly ReportDay[], index: number): boolean {
  return index === 0 || days[index].date.slice(0, 7) !== days[index - 1].date.slice(0, 7);
}

export function ReportList({ selectedDate, onOpen }: ReportListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const project = useRouteProject();
  const access = useProjectAccess(project);
  const today = useToday();
  const { days, loadNextPage } = useReportDays(project, today);
  const overwrittenDates = useUnfinishedReports()
    .filter(({ projectId, cause }) => projectId === project.id && cause === 'overwrittenNotes')
    .map(({ date }) => date);
  const isTodayReported = days.status === 'ready' && days.data.at(0)?.report?.date === today;

  return (
    <Screen
      title={t('common.features.dailyReports')}
      subtitle={project.name}
      actions={
        !selectedDate && <DatePickerButton value={today} maximumDate={today} onPick={onOpen} />
      }
      footer={
        access.canEdit &&
        selectedDate !== today && (
          <Button
            variant={selectedDate ? 'secondary' : 'primary'}
            label={t(`dailyReports.list.${isTodayReported ? 'editToday' : 'writeToday'}`)}
            onPress={() => onOpen(today)}
          />
        )
      }
    >
      <QueryView query={days}>
        {(data) => (
          <FlashList
            data={data}
            keyExtractor={(day) => day.date}
            onEndReached={loadNextPage}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
            ListHeaderComponent={<ReadOnlyBanner access={access} />}
            ListEmptyComponent={
              <EmptyState
                icon={ClipboardPen}
                title={t('dailyReports.list.emptyTitle')}
                message={t(
                  `dailyReports.list.${access.canEdit ? 'emptyMessage' : 'emptyReadOnly'}`,
                )}
              />
            }
            renderItem={({ item, index }) => (
              <>
                {isFirstOfMonth(data, index) && (
                  <AppText role="heading" variant="heading" style={styles.month}>
                    {formatDate(item.date, 'monthYear')}
                  </AppText>
                )}
                <ReportDayRow
                  day={item}
                  isToday={item.date === today}
                  isSelected={item.date === selectedDate}
                  hasOverwrittenNotes={overwrittenDates.includes(item.date)}
                  canEdit={access.canEdit}
                  onPress={() => onOpen(item.date)}
                />
              </>
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.page },
  month: { paddingVertical: 10 },
});
