import { AppText } from '@Components/AppText';
import { Chip } from '@Components/Chip';
import { SegmentedControl } from '@Components/SegmentedControl';
import { usePlanGate } from '@Hooks/usePlanGate';
import { createStyles } from '@Hooks/useTheme';
import type { GanttView } from '@Stores/ganttView';
import type { UpdateGanttView } from '@Stores/hooks/useGanttView';
import Lock from 'lucide-react-native/icons/lock';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChartModel } from '../../hooks/useChartModel';
import { Legend } from '../Legend';

interface ViewOptionsProps {
  /** A prop, since a sheet renders outside `ChartContext`. */
  model: ChartModel;
  view: GanttView;
  updateView: UpdateGanttView;
  onClose: () => void;
}

const COLOR_SOURCES = ['workType', 'group'] as const;

/** The Gantt's part of the project menu. */
export function ViewOptions({ model, view, updateView, onClose }: ViewOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { requireFeature } = usePlanGate();
  const styles = useStyles();

  function toggleCriticalPath(): void {
    onClose();
    if (requireFeature('criticalPath')) updateView({ showsCriticalPath: !model.showsCriticalPath });
  }

  return (
    <View style={styles.options}>
      <View style={styles.controls}>
        <AppText variant="caption" tone="secondaryText">
          {t('gantt.colorBy.label')}
        </AppText>
        <SegmentedControl
          label={t('gantt.colorBy.label')}
          options={COLOR_SOURCES.map((value) => ({ value, label: t(`gantt.colorBy.${value}`) }))}
          value={view.colorBy}
          onChange={(colorBy) => updateView({ colorBy })}
          style={styles.colorSources}
        />
        <Chip
          icon={Route}
          label={t('gantt.criticalPath')}
          isSelected={model.showsCriticalPath}
          onPress={toggleCriticalPath}
        />
        {model.access.canEdit && (
          <Chip
            icon={Lock}
            label={t('gantt.lock')}
            isSelected={view.isLocked}
            onPress={() => updateView({ isLocked: !view.isLocked })}
          />
        )}
      </View>
      <Legend model={model} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  options: {
    gap: 10,
    marginBottom: 10,
    paddingBottom: 10,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  colorSources: { flexGrow: 1 },
}));
