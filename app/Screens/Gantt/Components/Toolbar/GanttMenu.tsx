import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Chip } from '@Components/Chip';
import { ProjectMenu } from '@Components/ProjectMenu/ProjectMenu';
import { useOpenRainDay } from '@Components/RainDay/RainDayProvider';
import { SegmentedControl } from '@Components/SegmentedControl';
import { SPACING } from '@Constants/theme';
import { createStyles } from '@Hooks/useTheme';
import type { GanttView } from '@Stores/ganttView';
import type { UpdateGanttView } from '@Stores/hooks/useGanttView';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Flag from 'lucide-react-native/icons/flag';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useChart } from '../../ChartContext';
import { Legend } from '../Legend';

interface GanttMenuProps {
  view: GanttView;
  updateView: UpdateGanttView;
  onClose: () => void;
}

const COLOR_SOURCES = ['workType', 'group'] as const;

/** The project menu, with the view options and the rain day. */
export function GanttMenu({ view, updateView, onClose }: GanttMenuProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { model, hasMouse } = useChart();
  const { canEdit } = model.access;
  const openRainDay = useOpenRainDay();

  function handleRainDay(): void {
    onClose();
    openRainDay({
      date: model.schedule.workingCalendar.addWorkingDays(model.today, 0),
      weather: 'rain',
    });
  }

  return (
    <ProjectMenu project={model.data.project} onClose={onClose}>
      <View style={styles.options}>
        <View style={styles.option}>
          <AppText>{t('gantt.colorBy.label')}</AppText>
          <SegmentedControl
            label={t('gantt.colorBy.label')}
            options={COLOR_SOURCES.map((value) => ({ value, label: t(`gantt.colorBy.${value}`) }))}
            value={view.colorBy}
            onChange={(colorBy) => updateView({ colorBy })}
            style={styles.control}
          />
        </View>
        <View style={styles.chips}>
          <Chip
            icon={Zap}
            label={t('status.progressLine')}
            isSelected={view.showsProgressLine}
            onPress={() => updateView({ showsProgressLine: !view.showsProgressLine })}
          />
          {model.data.baselineTasks.length > 0 && (
            <Chip
              icon={Flag}
              label={t('status.baseline.title')}
              isSelected={view.showsBaseline}
              onPress={() => updateView({ showsBaseline: !view.showsBaseline })}
            />
          )}
          {canEdit && (
            <View style={styles.action}>
              <Button
                isCompact
                variant="secondary"
                icon={CloudRain}
                label={t('status.rainDay.title')}
                onPress={handleRainDay}
              />
            </View>
          )}
        </View>
        <Legend model={model} />
        {canEdit && !hasMouse && (
          <AppText variant="caption" tone="secondaryText">
            {t('gantt.selectionHint')}
          </AppText>
        )}
      </View>
    </ProjectMenu>
  );
}

const useStyles = createStyles(({ colors }) => ({
  options: {
    gap: 10,
    marginTop: 10,
    paddingTop: 10,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -4 },
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACING.page },
  action: { marginLeft: 'auto' },
  control: { flex: 1 },
}));
