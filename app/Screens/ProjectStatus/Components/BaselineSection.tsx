import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { ListRow } from '@Components/ListRow';
import { RowGroup } from '@Components/RowGroup';
import { Section } from '@Components/Section';
import { SlipText } from '@Components/SlipText';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import {
  type Baseline,
  countSlipDays,
  getBaseline,
  getSchedule,
  getTaskSlip,
  type ScheduleRow,
} from '@Scheduling/index';
import type { ProjectData } from '@Types/projectData';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveBaseline } from '../hooks/useSaveBaseline';
import { TaskGroup } from './TaskGroup';

export function BaselineSection({
  data,
  canEdit,
}: {
  data: ProjectData;
  canEdit: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const baseline = getBaseline(data);
  const { isSaving, requestSave } = useSaveBaseline(data.project.id, baseline);

  if (!baseline) {
    return (
      <Section title={t('status.baseline.title')}>
        <AppText variant="caption" tone="secondaryText">
          {t(canEdit ? 'status.baseline.none' : 'status.baseline.noneReadOnly')}
        </AppText>
        {canEdit && (
          <Button
            variant="secondary"
            icon={Flag}
            label={t('status.baseline.save')}
            isBusy={isSaving}
            onPress={requestSave}
          />
        )}
      </Section>
    );
  }

  return (
    <Section
      title={t('status.baseline.title')}
      action={
        canEdit && (
          <Button
            variant="text"
            label={t('status.baseline.replace')}
            isBusy={isSaving}
            onPress={requestSave}
          />
        )
      }
    >
      <BaselineComparison data={data} baseline={baseline} />
    </Section>
  );
}

function BaselineComparison({
  data,
  baseline,
}: {
  data: ProjectData;
  baseline: Baseline;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { rows, span, workingCalendar } = getSchedule(data);
  const getSlip = (row: ScheduleRow): number => getTaskSlip(baseline, row, workingCalendar) ?? 0;
  const slippedRows = rows.filter((row) => !row.isSummary && getSlip(row) !== 0);
  const keptCount = rows.filter(({ taskId }) => baseline.tasksByTaskId.has(taskId)).length;
  const addedCount = rows.length - keptCount;
  const deletedCount = baseline.tasksByTaskId.size - keptCount;
  const notes = [
    t('status.baseline.savedOn', { date: formatDate(baseline.savedOn, 'dayMonthYear') }),
    addedCount > 0 && t('status.baseline.added', { count: addedCount }),
    deletedCount > 0 && t('status.baseline.deleted', { count: deletedCount }),
  ];

  function formatEnds({ taskId, end }: ScheduleRow): string {
    const baselineEnd = baseline.tasksByTaskId.get(taskId)?.end ?? end;
    return t('status.endChange', { before: formatDate(baselineEnd), after: formatDate(end) });
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon={Flag}
          title={t('status.finish.scheduled')}
          subtitle={notes.filter(Boolean).join('\n')}
          trailing={
            span && <SlipText slipDays={countSlipDays(workingCalendar, baseline.end, span.end)} />
          }
        />
      </RowGroup>
      {slippedRows.length > 0 && (
        <TaskGroup
          data={data}
          rows={slippedRows}
          describeRow={(row) => ({ subtitle: formatEnds(row), slipDays: getSlip(row) })}
        />
      )}
    </>
  );
}
