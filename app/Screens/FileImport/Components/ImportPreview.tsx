import { Button } from '@Components/Button';
import { IconButton } from '@Components/IconButton';
import { Screen } from '@Components/Screen';
import { SegmentedControl } from '@Components/SegmentedControl';
import { SPACING } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import type { ImportedSchedule, ImportOptions, TableLayout } from '@Import/types';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { type ReactElement, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type AppendTarget, useDestination } from '../hooks/useDestination';
import { useImportResult } from '../hooks/useImportResult';
import type { ImportSource, SourceActions } from '../hooks/useImportSource';
import { useImportSubmit } from '../hooks/useImportSubmit';
import { ColumnSettings } from './ColumnSettings';
import { DateQuestion } from './DateQuestion';
import { DestinationFields } from './DestinationFields';
import { ImportFailure } from './ImportFailure';
import { Overview } from './Overview';
import { ReadingProgress } from './ReadingProgress';
import { SourceButtons } from './SourceButtons';
import { TaskList } from './TaskList';
import { WarningList } from './WarningList';
import { YearRow } from './YearRow';

interface ImportPreviewProps {
  source: ImportSource;
  target: AppendTarget | undefined;
  actions: SourceActions;
}

type Tab = 'overview' | 'tasks' | 'warnings' | 'columns';

function listTabs(schedule: ImportedSchedule | undefined, layout: TableLayout | null): Tab[] {
  const tabs: Tab[] = ['overview'];
  if (schedule) tabs.push('tasks');
  if (schedule?.warnings.length) tabs.push('warnings');
  if (layout) tabs.push('columns');
  return tabs;
}

export function ImportPreview({ source, target, actions }: ImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { getAccent } = useTheme();
  const [selectedTab, setSelectedTab] = useState<Tab>('overview');
  const [chosenOptions, setChosenOptions] = useState<ImportOptions>({});
  const destination = useDestination(target);
  const { project, calendar } = destination.data ?? {};
  const options = useMemo(() => ({ ...chosenOptions, calendar }), [calendar, chosenOptions]);
  const layout = useMemo(() => source.getLayout(options), [options, source]);
  const { schedule, error, isPending, progress } = useImportResult(source, options);
  const { control, isSubmitting, submitImport } = useImportSubmit(schedule, project?.id, () =>
    setSelectedTab('overview'),
  );
  const chosenColor = useWatch({ control, name: 'color' });

  const { fileName } = source;
  if (!schedule && !error) {
    return (
      <ReadingProgress
        fileName={fileName}
        stage="interpreting"
        progress={progress}
        onCancel={actions.clearSource}
      />
    );
  }

  function changeOptions(changedOptions: ImportOptions): void {
    setChosenOptions({ ...chosenOptions, ...changedOptions });
  }

  const tabs = listTabs(schedule, layout);
  const tab = tabs.includes(selectedTab) ? selectedTab : 'overview';
  const color = getAccent(project?.color ?? chosenColor);
  const isQuestion = error?.details.readings !== undefined;
  const hasSeveralSheets = layout && layout.sheetNames.length > 1;
  const submitButton = schedule && (
    <Button
      label={t(project ? 'fileImport.append' : 'fileImport.submit', {
        count: schedule.tasks.length,
      })}
      isBusy={isPending || isSubmitting}
      onPress={submitImport}
    />
  );
  return (
    <Screen
      title={t('fileImport.title')}
      subtitle={hasSeveralSheets ? `${layout.sheetName} · ${fileName}` : fileName}
      actions={
        <IconButton
          isFilled
          icon={FolderOpen}
          label={t('fileImport.chooseAnotherFile')}
          onPress={actions.chooseFile}
        />
      }
      footer={
        submitButton ?? (!isQuestion && tab === 'overview' && <SourceButtons actions={actions} />)
      }
    >
      {tabs.length > 1 && (
        <SegmentedControl
          label={t('fileImport.title')}
          options={tabs.map((value) => ({ value, label: t(`fileImport.tabs.${value}`) }))}
          value={tab}
          onChange={setSelectedTab}
          style={styles.tabs}
        />
      )}
      {tab === 'overview' && isQuestion && <DateQuestion error={error} onAnswer={changeOptions} />}
      {tab === 'overview' && error && !isQuestion && (
        <ImportFailure error={error}>
          {layout && (
            <Button
              variant="text"
              label={t('fileImport.columns.check')}
              onPress={() => setSelectedTab('columns')}
            />
          )}
        </ImportFailure>
      )}
      {tab === 'overview' && schedule && (
        <Overview
          schedule={schedule}
          color={color}
          editableRowCount={destination.editableRowCount}
          role={destination.role}
          onShowWarnings={() => setSelectedTab('warnings')}
        >
          {schedule.assumedYear !== undefined && (
            <YearRow year={schedule.assumedYear} onChange={(year) => changeOptions({ year })} />
          )}
          <DestinationFields
            destination={destination}
            control={control}
            schedule={schedule}
            options={options}
            onChange={changeOptions}
          />
        </Overview>
      )}
      {tab === 'tasks' && schedule && (
        <TaskList
          schedule={schedule}
          color={color}
          editableRowCount={destination.editableRowCount}
        />
      )}
      {tab === 'warnings' && schedule && <WarningList warnings={schedule.warnings} />}
      {tab === 'columns' && layout && (
        <ColumnSettings layout={layout} options={options} onChange={changeOptions} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ tabs: { marginHorizontal: SPACING.page, marginBottom: 8 } });
