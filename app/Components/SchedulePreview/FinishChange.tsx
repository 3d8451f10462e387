import { AppText } from '@Components/AppText';
import { StatusChip } from '@Components/StatusChip';
import { SPACING } from '@Constants/theme';
import { useAnnouncement } from '@Hooks/useAnnouncement';
import { useFormatDay } from '@Hooks/useFormatDay';
import { useSlipLabel } from '@Hooks/useSlipLabel';
import { createStyles } from '@Hooks/useTheme';
import type { FinishMove } from '@Stores/schedulePreview';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function FinishChange({ before, after, slipDays }: FinishMove): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatDay = useFormatDay();
  const describeSlip = useSlipLabel();
  const dates = before === after ? formatDay(after) : `${formatDay(before)} → ${formatDay(after)}`;
  useAnnouncement(`${t('status.finish.scheduled')}: ${formatDay(after)}`);
  return (
    <View accessible role="status" style={styles.finish}>
      <View style={styles.dates}>
        <AppText variant="caption" tone="secondaryText">
          {t('status.finish.scheduled')}
        </AppText>
        <AppText variant="heading">{dates}</AppText>
      </View>
      <StatusChip {...describeSlip(slipDays)} />
    </View>
  );
}

const useStyles = createStyles(({ colors, getTint }) => ({
  finish: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
    paddingHorizontal: SPACING.page,
    paddingVertical: 8,
    backgroundColor: getTint(colors.primaryText),
  },
  dates: { flexShrink: 1 },
}));
