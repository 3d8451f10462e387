import { PickerPage } from '@Components/PickerPage';
import { RADIUS, SIZE } from '@Constants/theme';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { useTaskLabel } from '@Hooks/useTaskLabel';
import { createStyles } from '@Hooks/useTheme';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import { getSchedule, type ScheduleRow } from '@Scheduling/index';
import type { ProjectData } from '@Types/projectData';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface TaskPickerProps {
  data: ProjectData;
  excludedTaskIds: ReadonlySet<string>;
  onPick: (taskId: string) => void;
  onClose: () => void;
}

/** A searchable list of the schedule's leaves, open while it is mounted. */
export function TaskPicker(props: TaskPickerProps): ReactElement {
  const { data, excludedTaskIds, onPick, onClose } = props;
  const { t } = useTranslation();
  const { formatRange } = useDateFormatter();
  const insets = useSafeAreaInsets();
  const { isWide } = useWindowLayout();
  const styles = useStyles();
  const getTaskLabel = useTaskLabel(data);
  const options = getSchedule(data)
    .rows.filter((row) => !row.isSummary && !excludedTaskIds.has(row.taskId))
    .map((row) => ({ value: row, label: getTaskLabel(row.taskId) }));

  function getDescription({ start, end, progress, parentId }: ScheduleRow): string {
    const description = `${formatRange(start, end)} · ${progress}%`;
    return parentId ? `${description} · ${getTaskLabel(parentId)}` : description;
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('dailyReports.addTask')}
      animationType="fade"
      onRequestClose={onClose}
    >
      <View style={[styles.screen, isWide && styles.backdrop, { paddingTop: insets.top }]}>
        <View style={[styles.column, isWide && styles.dialog]}>
          <PickerPage
            searchLabel={t('dailyReports.picker.search')}
            emptyMessage={t(`dailyReports.picker.${options.length === 0 ? 'empty' : 'noMatch'}`)}
            options={options}
            getDescription={getDescription}
            onSelect={(row) => onPick(row.taskId)}
            onClose={onClose}
          />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: SIZE.contentMaxWidth },
  backdrop: { backgroundColor: colors.backdrop },
  dialog: {
    maxWidth: 520,
    maxHeight: 680,
    overflow: 'hidden',
    marginVertical: 48,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
}));
