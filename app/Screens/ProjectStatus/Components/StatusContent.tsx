import { Button } from '@Components/Button';
import { CoverableView } from '@Components/CoverableView';
import { ReadOnlyBanner } from '@Components/ReadOnlyBanner';
import { Screen } from '@Components/Screen';
import { SPACING } from '@Constants/theme';
import { useToday } from '@Hooks/useToday';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import { computeForecast, getSchedule, type Span } from '@Scheduling/index';
import { useProjectAccess } from '@Stores/hooks/useWorkspaceState';
import type { ProjectData } from '@Types/projectData';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BaselineSection } from './BaselineSection';
import { ChainSection } from './ChainSection';
import { CurvesSection } from './CurvesSection';
import { DelaySection } from './DelaySection';
import { FinishCard } from './FinishCard';
import { OverdueSection } from './OverdueSection';
import { ReschedulePanel } from './ReschedulePanel';

export function StatusContent({ data, span }: { data: ProjectData; span: Span }): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();
  const access = useProjectAccess(data.project);
  const today = useToday();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const isPreviewShown = isPreviewOpen && access.canEdit;
  const forecast = useMemo(() => computeForecast(data, today), [data, today]);

  const rescheduleButton = access.canEdit && forecast.hasLateWork && (
    <Button
      icon={CalendarClock}
      isCompact={isWide}
      label={t('status.reschedule.title')}
      onPress={() => setIsPreviewOpen(true)}
    />
  );

  return (
    <>
      <CoverableView isCovered={isPreviewShown}>
        <Screen
          title={t('status.title')}
          subtitle={data.project.name}
          isFullWidth={isWide}
          actions={isWide && rescheduleButton}
          footer={!isWide && rescheduleButton}
        >
          <ScrollView contentContainerStyle={[styles.content, isWide && styles.wideContent]}>
            <View style={[styles.column, isWide && styles.mainColumn]}>
              <ReadOnlyBanner access={access} />
              <FinishCard data={data} scheduledFinish={span.end} forecastFinish={forecast.finish} />
              <CurvesSection data={data} forecast={forecast} />
              <DelaySection schedule={getSchedule(data)} span={span} />
            </View>
            <View style={[styles.column, isWide && styles.sideColumn]}>
              <OverdueSection data={data} />
              <ChainSection data={data} forecast={forecast} />
              <BaselineSection data={data} canEdit={access.canEdit} />
            </View>
          </ScrollView>
        </Screen>
      </CoverableView>
      {isPreviewShown && <ReschedulePanel data={data} onClose={() => setIsPreviewOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.page, padding: SPACING.page, paddingTop: 4 },
  wideContent: { flexDirection: 'row', gap: SPACING.gap * 2 },
  column: { gap: SPACING.page },
  mainColumn: { flex: 4 },
  sideColumn: { flex: 3, maxWidth: 560 },
});
