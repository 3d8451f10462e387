import { ChartText } from '@Components/ChartText';
import { IconButton } from '@Components/IconButton';
import { Touchable } from '@Components/Touchable';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { useTheme } from '@Hooks/useTheme';
import PanelLeftClose from 'lucide-react-native/icons/panel-left-close';
import PanelLeftOpen from 'lucide-react-native/icons/panel-left-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useChart } from '../../ChartContext';
import { useLeadingMonth } from '../../hooks/useLeadingMonth';
import { HEADER_HEIGHT, PANE_PADDING } from '../../model/metrics';

export function HeaderCorner({ onTogglePane }: { onTogglePane: () => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useDateFormatter();
  const insets = useSafeAreaInsets();
  const { bounds, isPaneNarrow } = useChart();
  const month = useLeadingMonth();

  return (
    <View style={[styles.corner, { width: bounds.paneWidth, paddingLeft: insets.left }]}>
      {isPaneNarrow ? (
        <Touchable aria-label={t('gantt.pane.widen')} onPress={onTogglePane} style={styles.narrow}>
          <PanelLeftOpen size={18} color={colors.secondaryText} />
          <ChartText variant="caption" weight="semibold">
            {formatDate(month, 'month')}
          </ChartText>
        </Touchable>
      ) : (
        <>
          <ChartText weight="semibold" style={styles.month}>
            {formatDate(month, 'monthYear')}
          </ChartText>
          <IconButton
            icon={PanelLeftClose}
            label={t('gantt.pane.narrow')}
            color={colors.secondaryText}
            onPress={onTogglePane}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { height: HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1, paddingLeft: PANE_PADDING },
  narrow: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingLeft: PANE_PADDING },
});
