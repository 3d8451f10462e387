import { ChartText } from '@Components/ChartText';
import { SPACING } from '@Constants/theme';
import { createStyles } from '@Hooks/useTheme';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useChart } from '../../ChartContext';
import { FOOTER_HEIGHT } from '../../model/metrics';
import { hasLegend, Legend } from '../Legend';

const MARGIN = 8;

/** Below the last row: the legend and, until the first dependency exists, the gestures. */
export const ChartFooter = memo(function ChartFooter(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const { model, bounds, isLocked, hasMouse } = useChart();
  const { data, access } = model;
  const hasHint =
    access.canEdit && !isLocked && data.tasks.length > 1 && data.dependencies.length === 0;
  if (!hasHint && !hasLegend(model)) return null;
  return (
    <View style={[styles.footer, { top: bounds.contentHeight - FOOTER_HEIGHT, left, right }]}>
      <View style={styles.card}>
        {hasHint && (
          <ChartText variant="caption" tone="secondaryText" numberOfLines={2}>
            {t(hasMouse ? 'gantt.mouseHint' : 'gantt.gestureHint')}
          </ChartText>
        )}
        <Legend model={model} />
      </View>
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  footer: {
    position: 'absolute',
    alignItems: 'flex-start',
    padding: MARGIN,
    pointerEvents: 'none',
  },
  card: {
    maxWidth: '100%',
    gap: 4,
    paddingHorizontal: SPACING.gap,
    paddingVertical: MARGIN,
    borderWidth: 1,
    borderRadius: 12,
    borderColor: colors.line,
    backgroundColor: colors.background,
  },
}));
