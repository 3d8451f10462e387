import { ColorDot } from '@Components/ColorDot';
import { useTheme } from '@Hooks/useTheme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChartModel } from '../hooks/useChartModel';
import { ChartText } from './ChartText';

/** Names each colour that the chart uses. */
export function Legend({ model }: { model: ChartModel }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const entries = model.legendCategories.map(({ id, name, color }) => ({ id, name, color }));
  if (model.showsCriticalPath) {
    entries.push({ id: 'critical', name: t('gantt.criticalPath'), color: colors.danger });
  }
  if (model.schedule.ignoredDependencyIds.length > 0) {
    entries.push({ id: 'ignored', name: t('gantt.ignoredDependency'), color: colors.warning });
  }
  if (entries.length === 0) return null;
  return (
    <View role="list" aria-label={t('gantt.legend')} style={styles.legend}>
      {entries.map(({ id, name, color }) => (
        <View key={id} role="listitem" style={styles.entry}>
          <ColorDot color={color} />
          <ChartText variant="caption" tone="secondaryText" style={styles.name}>
            {name}
          </ChartText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 6 },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});
