import { ChartText } from '@Components/ChartText';
import { createStyles } from '@Hooks/useTheme';
import { formatSigned } from '@Utils/formatSigned';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useChart } from '../../ChartContext';
import type { MountedRow } from '../../MountedRangeProvider';

interface BarCaptionProps extends MountedRow {
  barRight: number;
  showsProgress: boolean;
  slipDays: number;
}

/** Leaves room for an outside handle, and for the elbow of a dependency line. */
const CAPTION_GAP = 17;

/** Beside a bar: a percentage that does not fit in it, its slip, and a name that the pane hides. */
export function BarCaption(props: BarCaptionProps): ReactElement {
  const { row, position, barRight, showsProgress, slipDays } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { model, bounds, isPaneNarrow } = useChart();
  const box = {
    top: position * bounds.rowHeight,
    height: bounds.rowHeight,
    left: barRight + CAPTION_GAP,
  };
  const parts = [
    showsProgress && `${row.progress}%`,
    slipDays && t('status.slip.short', { days: formatSigned(slipDays) }),
    isPaneNarrow && model.getName(row.taskId),
  ];
  return (
    <View aria-hidden style={[box, styles.caption]}>
      <ChartText variant="small" weight="semibold" style={styles.text}>
        {parts.filter(Boolean).join(' · ')}
      </ChartText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  caption: {
    position: 'absolute',
    width: 240,
    alignItems: 'flex-start',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  text: {
    maxWidth: '100%',
    paddingHorizontal: 3,
    borderRadius: 4,
    backgroundColor: colors.background,
  },
}));
