import { ChartText } from '@Components/ChartText';
import { Touchable } from '@Components/Touchable';
import { RADIUS } from '@Constants/theme';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { createStyles, useTheme } from '@Hooks/useTheme';
import type { DayExtent } from '@Scheduling/index';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useChart } from '../../ChartContext';
import type { ChartRange } from '../../model/chartRange';
import { getPreviewExtent } from '../../model/dragState';
import { SCROLLBAR_SIZE } from '../../model/metrics';
import { type MountedRow, useMountedRows } from '../../MountedRangeProvider';

type Side = 'left' | 'right';

function findHiddenSide({ startDay, endDay }: DayExtent, range: ChartRange): Side | null {
  if (endDay <= range.firstDay) return 'left';
  return startDay > range.lastDay ? 'right' : null;
}

/** One chip for each mounted row whose bar is off screen. */
export function EdgeChips(): ReactNode {
  const { model, dragStore, rangeStore } = useChart();
  const rows = useMountedRows();
  const barDrag = useStore(dragStore, (state) => state.barDrag);
  const extents = rows.map(({ row }) =>
    getPreviewExtent(row, barDrag, model.schedule.workingCalendar),
  );
  const sides = useStore(
    rangeStore,
    useShallow((range) => extents.map((extent) => findHiddenSide(extent, range))),
  );
  return rows.map(({ row, position }, index) => {
    const side = sides[index];
    return side && <EdgeChip key={row.taskId} row={row} position={position} side={side} />;
  });
}

/** Points to a bar, with its nearest date, and scrolls to it. */
const EdgeChip = memo(function EdgeChip({
  row,
  position,
  side,
}: MountedRow & { side: Side }): ReactElement {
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
});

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
