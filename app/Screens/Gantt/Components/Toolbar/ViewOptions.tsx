import { AppText } from '@Components/AppText';
import { Chip } from '@Components/Chip';
import { SegmentedControl } from '@Components/SegmentedControl';
import { SPACING } from '@Constants/theme';
import { createStyles } from '@Hooks/useTheme';
import type { GanttView } from '@Stores/ganttView';
import type { UpdateGanttView } from '@Stores/hooks/useGanttView';
import Flag from 'lucide-react-native/icons/flag';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChartModel } from '../../hooks/useChartModel';
import { Legend } from '../Legend';

interface ViewOptionsProps {
  /** A prop, since a sheet renders outside `ChartContext`. */
  model: ChartModel;
  showsSelectionHint: boolean;
  view: GanttView;
  updateView: UpdateGanttView;
}

const COLOR_SOURCES = ['workType', 'group'] as const;

/** The Gantt's part of the project menu. */
export function ViewOptions({
  model,
  showsSelectionHint,
  view,
  updateView,
}: ViewOptionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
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
      </View>
      <Legend model={model} />
      {showsSelectionHint && (
        <AppText variant="caption" tone="secondaryText">
          {t('gantt.selectionHint')}
        </AppText>
      )}
    </View>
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
  control: { flex: 1 },
}));
