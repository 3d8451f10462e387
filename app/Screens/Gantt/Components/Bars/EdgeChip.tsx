import { ChartText } from '@Components/ChartText';
import { Touchable } from '@Components/Touchable';
import { RADIUS } from '@Constants/theme';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { createStyles, useTheme } from '@Hooks/useTheme';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useChart } from '../../ChartContext';
import { usePreviewExtent } from '../../hooks/usePreviewExtent';
import { SCROLLBAR_SIZE } from '../../model/metrics';
import type { RowProps } from '../Rows/NameRow';

type Side = 'left' | 'right';

/** Points to a bar that is off screen, with its nearest date, and scrolls to it. */
export const EdgeChip = memo(function EdgeChip(props: RowProps): ReactElement | null {
  const { viewport, bounds } = useChart();
  const { scrollX, dayWidth } = viewport;
  const safeWidth = bounds.timelineWidth - useSafeAreaInsets().right;
  const { startDay, endDay } = usePreviewExtent(props.row);
  const [side, setSide] = useState<Side | null>(null);

  useAnimatedReaction(
    (): Side | null => {
      if (endDay * dayWidth.get() <= scrollX.get()) return 'left';
      return startDay * dayWidth.get() >= scrollX.get() + safeWidth ? 'right' : null;
    },
    (next, previous) => {
      if (next !== previous) scheduleOnRN(setSide, next);
    },
  );
  return side && <EdgeChipButton {...props} side={side} />;
});

function EdgeChipButton({ row, position, side }: RowProps & { side: Side }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useDateFormatter();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { model, bounds, rowActions, hasMouse } = useChart();
  const isLeft = side === 'left';
  const rowBox = { top: position * bounds.rowHeight, height: bounds.rowHeight };
  return (
    <Touchable
      aria-label={t('gantt.bar.scrollTo', { name: model.getName(row.taskId) })}
      tabIndex={hasMouse ? -1 : undefined}
      onPress={() => rowActions.revealBar(row)}
      style={[
        styles.target,
        rowBox,
        isLeft ? { left: 0 } : { right: hasMouse ? SCROLLBAR_SIZE : insets.right },
      ]}
    >
      <View style={styles.chip}>
        {isLeft && <ChevronLeft size={13} color={colors.secondaryText} />}
        <ChartText variant="small" tone="secondaryText" style={styles.date}>
          {formatDate(isLeft ? row.end : row.start)}
        </ChartText>
        {!isLeft && <ChevronRight size={13} color={colors.secondaryText} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { position: 'absolute', justifyContent: 'center', paddingHorizontal: 6 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  date: { paddingHorizontal: 3 },
}));
