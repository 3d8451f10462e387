import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { Chip } from '@Components/Chip';
import { EmptyState } from '@Components/EmptyState';
import { SPACING } from '@Constants/theme';
import { useRouteProject } from '@Contexts/RouteProjectContext';
import { useFormatDay } from '@Hooks/useFormatDay';
import { useNavigation } from '@react-navigation/native';
import type { IsoDate } from '@Types/dates';
import type { ProjectData } from '@Types/projectData';
import { addDays, countDaysBetween } from '@Utils/dates';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useWorkload } from '../hooks/useWorkload';
import { BookingSheet } from './BookingSheet';
import { PeriodBar } from './PeriodBar';
import { WorkloadGrid } from './WorkloadGrid';

interface WorkloadContentProps {
  dataList: readonly ProjectData[];
  /** A date in the first week to show. */
  date: IsoDate;
  onDateChange: (date: IsoDate) => void;
}

export function WorkloadContent({
  dataList,
  date,
  onDateChange,
}: WorkloadContentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const project = useRouteProject();
  const formatDay = useFormatDay();
  const workload = useWorkload(dataList, date);
  const { period, rows, nextOverloadDate, nearestBookedDate } = workload;
  const [isOverloadsOnly, setIsOverloadsOnly] = useState(false);
  const [cell, setCell] = useState<{ personKey: string; date: IsoDate } | null>(null);
  const overloadedRows = rows.filter((row) => row.isOverloaded);
  const cellPerson = rows.find(({ person }) => person.key === cell?.personKey)?.person;

  function shiftPeriod(direction: number): void {
    const dayCount = countDaysBetween(period.start, period.end) + 1;
    onDateChange(addDays(date, direction * dayCount));
  }

  function showOverloads(overloadDate: IsoDate): void {
    setIsOverloadsOnly(true);
    onDateChange(overloadDate);
  }

  function openGantt(projectId: string, taskId?: string): void {
    setCell(null);
    navigation.navigate('Gantt', { projectId, taskId });
  }

  if (rows.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <EmptyState
          icon={Users}
          title={t('workload.empty.title')}
          message={t('workload.empty.message')}
        >
          <Button label={t('workload.empty.action')} onPress={() => openGantt(project.id)} />
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <>
      <View style={styles.controls}>
        <PeriodBar period={period} onShift={shiftPeriod} onDatePick={onDateChange} />
        <Chip
          icon={TriangleAlert}
          label={`${t('workload.overloaded')} · ${overloadedRows.length}`}
          isSelected={isOverloadsOnly}
          onPress={() => setIsOverloadsOnly(!isOverloadsOnly)}
        />
      </View>
      <WorkloadGrid
        dates={workload.dates}
        rows={isOverloadsOnly ? overloadedRows : rows}
        nameWidth={workload.nameWidth}
        onSwipe={shiftPeriod}
        onCellPress={(personKey, cellDate) => setCell({ personKey, date: cellDate })}
      />
      <View style={styles.footer}>
        {nearestBookedDate && (
          <Banner
            icon={CalendarSearch}
            tone="primaryText"
            message={t('workload.noWork', { date: formatDay(nearestBookedDate) })}
            onPress={() => onDateChange(nearestBookedDate)}
          />
        )}
        {nextOverloadDate && !nearestBookedDate && (
          <Banner
            icon={TriangleAlert}
            tone="warning"
            message={t('workload.nextOverload', { date: formatDay(nextOverloadDate) })}
            onPress={() => showOverloads(nextOverloadDate)}
          />
        )}
      </View>
      {cell && cellPerson && (
        <BookingSheet
          person={cellPerson}
          date={cell.date}
          onTaskPress={openGantt}
          onClose={() => setCell(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  controls: {
    maxWidth: 480,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    paddingHorizontal: SPACING.page,
    paddingVertical: 4,
  },
  footer: { maxWidth: 480, gap: 8, paddingHorizontal: SPACING.page, paddingVertical: 8 },
});
