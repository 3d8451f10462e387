import { AppText } from '@Components/AppText';
import { PreviewPanel } from '@Components/SchedulePreview/PreviewPanel';
import { useToday } from '@Hooks/useToday';
import { rescheduleToForecast } from '@Scheduling/index';
import { commitForecast } from '@Stores/replanning';
import { previewScheduleEdit } from '@Stores/schedulePreview';
import type { ProjectData } from '@Types/projectData';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

interface ReschedulePanelProps {
  data: ProjectData;
  onClose: () => void;
}

export function ReschedulePanel({ data, onClose }: ReschedulePanelProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const preview = useMemo(
    () => previewScheduleEdit(data, () => rescheduleToForecast(data, today)),
    [data, today],
  );

  return (
    <PreviewPanel
      data={data}
      preview={preview}
      title={t('status.reschedule.title')}
      confirmLabel={t('status.reschedule.confirm')}
      successMessage={t('gantt.toast.moved', { count: preview.moves.length })}
      commitEdit={(workspace) => commitForecast(workspace, data.project.id, today)}
      onClose={onClose}
      header={<AppText tone="secondaryText">{t('status.reschedule.explanation')}</AppText>}
    />
  );
}
