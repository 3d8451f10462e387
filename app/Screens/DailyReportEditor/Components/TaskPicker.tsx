import { AppText } from '@Components/AppText';
import { IconButton } from '@Components/IconButton';
import { ListRow } from '@Components/ListRow';
import { SearchField } from '@Components/SearchField';
import { Section } from '@Components/Section';
import { RADIUS, SIZE, SPACING } from '@Constants/theme';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { createStyles } from '@Hooks/useTheme';
import { getSchedule } from '@Scheduling/index';
import { FlashList } from '@shopify/flash-list';
import type { ProjectData } from '@Types/projectData';
import { indexById } from '@Utils/collections';
import { matchesQuery } from '@Utils/text';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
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
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  const options = useMemo(() => {
    const tasksById = indexById(data.tasks);
    return getSchedule(data)
      .rows.filter((row) => !row.isSummary && !excludedTaskIds.has(row.taskId))
      .map((row) => ({ row, name: tasksById.get(row.taskId)?.name || t('common.untitledTask') }));
  }, [data, excludedTaskIds, t]);
  const matches = useMemo(
    () => options.filter(({ row, name }) => matchesQuery(`${row.wbs} ${name}`, deferredQuery)),
    [options, deferredQuery],
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('dailyReports.addTask')}
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View style={[styles.panel, { marginTop: insets.top + SIZE.touchTarget }]}>
          <Section
            title={t('dailyReports.addTask')}
            action={<IconButton icon={X} label={t('common.close')} onPress={onClose} />}
          >
            <SearchField
              label={t('dailyReports.picker.search')}
              value={query}
              onChange={setQuery}
            />
          </Section>
          <FlashList
            data={matches}
            keyExtractor={({ row }) => row.taskId}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.page }}
            ListEmptyComponent={
              <AppText tone="secondaryText" style={styles.empty}>
                {t(`dailyReports.picker.${options.length === 0 ? 'empty' : 'noMatch'}`)}
              </AppText>
            }
            renderItem={({ item: { row, name } }) => (
              <ListRow
                title={name}
                subtitle={formatRange(row.start, row.end)}
                leading={
                  <AppText variant="caption" tone="secondaryText" style={styles.wbs}>
                    {row.wbs}
                  </AppText>
                }
                trailing={<AppText tone="secondaryText">{`${row.progress}%`}</AppText>}
                onPress={() => onPick(row.taskId)}
              />
            )}
          />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { flex: 1, alignItems: 'center', backgroundColor: colors.backdrop },
  panel: {
    flex: 1,
    width: '100%',
    maxWidth: SIZE.contentMaxWidth,
    gap: 8,
    paddingTop: 8,
    paddingHorizontal: SPACING.page,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  wbs: { minWidth: 28, maxWidth: '30%' },
  empty: { padding: 24, textAlign: 'center' },
}));
