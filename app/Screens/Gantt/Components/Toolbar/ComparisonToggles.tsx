import { Chip } from '@Components/Chip';
import type { GanttView } from '@Stores/ganttView';
import type { UpdateGanttView } from '@Stores/hooks/useGanttView';
import Flag from 'lucide-react-native/icons/flag';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface ComparisonTogglesProps {
  hasBaseline: boolean;
  view: GanttView;
  updateView: UpdateGanttView;
}

/** Switches the layers that compare the plan with the site. */
export function ComparisonToggles({
  hasBaseline,
  view,
  updateView,
}: ComparisonTogglesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.toggles}>
      <Chip
        icon={Zap}
        label={t('status.progressLine')}
        isSelected={view.showsProgressLine}
        onPress={() => updateView({ showsProgressLine: !view.showsProgressLine })}
      />
      {hasBaseline && (
        <Chip
          icon={Flag}
          label={t('status.baseline.title')}
          isSelected={view.showsBaseline}
          onPress={() => updateView({ showsBaseline: !view.showsBaseline })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggles: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -4 },
});
