import { IconButton } from '@Components/IconButton';
import { Touchable } from '@Components/Touchable';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { useTheme } from '@Hooks/useTheme';
import { fromDayNumber } from '@Scheduling/index';
import type { IsoDate } from '@Types/dates';
import PanelLeftClose from 'lucide-react-native/icons/panel-left-close';
import PanelLeftOpen from 'lucide-react-native/icons/panel-left-open';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useChart } from '../../ChartContext';
import { BAR_MARGIN, HEADER_HEIGHT, PANE_PADDING } from '../../model/metrics';
import { ChartText } from '../ChartText';

const DAY_ZERO_MILLIS = Date.parse(fromDayNumber(0));
const DAY_MILLIS = 86_400_000;

/** Returns the first day of the month at the timeline's left edge. */
function useLeadingMonth(): IsoDate | null {
  const { scrollX, dayWidth } = useChart().viewport;
  const [monthStartDay, setMonthStartDay] = useState<number | null>(null);
  useAnimatedReaction(
    () => {
      const day = Math.floor((scrollX.get() + BAR_MARGIN / 2) / dayWidth.get());
      return day - new Date(DAY_ZERO_MILLIS + day * DAY_MILLIS).getUTCDate() + 1;
    },
    (next, previous) => {
      if (next !== previous) scheduleOnRN(setMonthStartDay, next);
    },
  );
  return monthStartDay === null ? null : fromDayNumber(monthStartDay);
}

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
            {month && formatDate(month, 'month')}
          </ChartText>
        </Touchable>
      ) : (
        <>
          <ChartText weight="semibold" style={styles.month}>
            {month && formatDate(month, 'monthYear')}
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
