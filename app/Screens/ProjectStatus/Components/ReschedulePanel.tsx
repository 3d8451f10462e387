import { AppText } from '@Components/AppText';
import { Banner } from '@Components/Banner';
import { PreviewPanel } from '@Components/SchedulePreview/PreviewPanel';
import { SPACING } from '@Constants/theme';
import { useToday } from '@Hooks/useToday';
import { rescheduleToForecast } from '@Scheduling/index';
import { commitForecast } from '@Stores/replanning';
import { previewScheduleEdit } from '@Stores/schedulePreview';
import type { ProjectData } from '@Types/projectData';
import Link from 'lucide-react-native/icons/link';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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
  const overlapCount = preview.changes.filter(({ type }) => type === 'dependency').length;

  return (
    <PreviewPanel
      data={data}
      preview={preview}
      title={t('status.reschedule.title')}
      confirmLabel={t('status.reschedule.confirm')}
      successMessage={t('gantt.toast.moved', { count: preview.moves.length })}
      commitEdit={(workspace) => commitForecast(workspace, data.project.id, today)}
      onClose={onClose}
      header={
        <View style={styles.header}>
          <AppText tone="secondaryText">{t('status.reschedule.explanation')}</AppText>
          {overlapCount > 0 && (
            <Banner
              icon={Link}
              tone="warning"
              message={t('status.reschedule.overlaps', { count: overlapCount })}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.gap } });
