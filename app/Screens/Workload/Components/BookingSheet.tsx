import { AppText } from '@Components/AppText';
import { ColorDot } from '@Components/ColorDot';
import { ListRow } from '@Components/ListRow';
import { RowGroup } from '@Components/RowGroup';
import { Sheet } from '@Components/Sheet';
import { StatusChip } from '@Components/StatusChip';
import { SIZE, SPACING } from '@Constants/theme';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { useTheme } from '@Hooks/useTheme';
import { isOverload, listBookingsOn, type Person, sumHours } from '@Scheduling/workload';
import type { IsoDate } from '@Types/dates';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHoursFormatter } from '../hooks/useHoursFormatter';

interface BookingSheetProps {
  person: Person;
  date: IsoDate;
  onTaskPress: (projectId: string, taskId: string) => void;
  onClose: () => void;
}

/** Lists the tasks behind one cell of the grid. */
export function BookingSheet({
  person,
  date,
  onTaskPress,
  onClose,
}: BookingSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatRange } = useDateFormatter();
  const formatHours = useHoursFormatter();
  const { colors } = useTheme();
  const bookings = listBookingsOn(person.bookings, date);
  const totalHours = sumHours(bookings);
  return (
    <Sheet title={person.name} onClose={onClose}>
      <View style={styles.summary}>
        <AppText tone="secondaryText" style={styles.date}>
          {formatDate(date, 'long')}
        </AppText>
        <StatusChip
          label={t('workload.totalHours', { hours: formatHours(totalHours) })}
          tone={isOverload(totalHours) ? 'warning' : 'primaryText'}
          icon={isOverload(totalHours) ? TriangleAlert : undefined}
        />
      </View>
      <RowGroup>
        {bookings.map(({ assignmentId, data: { project, tasks }, row, hoursPerDay }) => (
          <ListRow
            key={assignmentId}
            title={tasks.find(({ id }) => id === row.taskId)?.name || t('common.untitledTask')}
            subtitle={`${project.name}\n${formatRange(row.start, row.end)}`}
            leading={<ColorDot color={project.color} />}
            trailing={
              <>
                <AppText weight="semibold">
                  {t('workload.hours', { hours: formatHours(hoursPerDay) })}
                </AppText>
                <ChevronRight size={SIZE.icon} color={colors.secondaryText} />
              </>
            }
            onPress={() => onTaskPress(project.id, row.taskId)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: SPACING.gap },
  date: { flex: 1 },
});
