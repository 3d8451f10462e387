import { ChartText } from '@Components/ChartText';
import { ColorDot } from '@Components/ColorDot';
import { useTheme } from '@Hooks/useTheme';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ChartModel } from '../hooks/useChartModel';
import { IGNORED_LINE_DASHES } from '../model/tilePaths';
import { BaselineMark } from './Bars/BaselineBar';

export function hasLegend({
  baseline,
  legendCategories,
  showsCriticalPath,
  schedule,
}: ChartModel): boolean {
  return (
    baseline !== null ||
    legendCategories.length > 0 ||
    showsCriticalPath ||
    schedule.ignoredDependencyIds.length > 0
  );
}

/** Names each colour and line style that the chart uses. */
export function Legend({ model }: { model: ChartModel }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { legendCategories, showsCriticalPath, schedule } = model;
  if (!hasLegend(model)) return null;
  return (
    <View role="list" aria-label={t('gantt.legend')} style={styles.legend}>
      {showsCriticalPath && (
        <LegendEntry name={t('gantt.criticalPath')}>
          <ColorDot color={colors.danger} />
        </LegendEntry>
      )}
      {schedule.ignoredDependencyIds.length > 0 && (
        <LegendEntry name={t('gantt.ignoredDependency')}>
          <Svg width={18} height={2}>
            <Path
              d="M0 1H18"
              stroke={colors.warning}
              strokeWidth={2}
              strokeDasharray={IGNORED_LINE_DASHES}
            />
          </Svg>
        </LegendEntry>
      )}
      {model.baseline && (
        <LegendEntry name={t('status.baseline.title')}>
          <BaselineMark style={styles.baseline} />
        </LegendEntry>
      )}
      {legendCategories.map(({ id, name, color }) => (
        <LegendEntry key={id} name={name}>
          <ColorDot color={color} />
        </LegendEntry>
      ))}
    </View>
  );
}

function LegendEntry({ name, children }: PropsWithChildren<{ name: string }>): ReactElement {
  return (
    <View role="listitem" style={styles.entry}>
      {children}
      <ChartText variant="caption" tone="secondaryText" style={styles.name}>
        {name}
      </ChartText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 4 },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  baseline: { width: 18 },
});
