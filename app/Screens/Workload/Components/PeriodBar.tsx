import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { IconButton } from '@Components/IconButton';
import { Touchable } from '@Components/Touchable';
import { SIZE } from '@Constants/theme';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { useDatePicker } from '@Hooks/useDatePicker';
import { useToday } from '@Hooks/useToday';
import type { DateRange, IsoDate } from '@Types/dates';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

interface PeriodBarProps {
  period: DateRange;
  /** `direction` is -1 for the previous period and 1 for the next. */
  onShift: (direction: number) => void;
  onDatePick: (date: IsoDate) => void;
}

export function PeriodBar({ period, onShift, onDatePick }: PeriodBarProps): ReactElement {
  const { start, end } = period;
  const { t } = useTranslation();
  const { formatRange } = useDateFormatter();
  const today = useToday();
  const year = start.slice(0, 4);
  // `formatRange` names the years itself when the period spans two.
  const hasYearLine = !today.startsWith(year) && end.startsWith(year);
  const { datePicker, openDatePicker } = useDatePicker({
    title: t('workload.goToDate'),
    value: start,
    onPick: onDatePick,
  });
  return (
    <Card style={styles.bar}>
      <IconButton icon={ChevronLeft} label={t('workload.earlier')} onPress={() => onShift(-1)} />
      <Touchable
        accessibilityHint={t('workload.goToDate')}
        onPress={openDatePicker}
        style={styles.period}
      >
        <AppText variant="caption" weight="semibold" style={styles.label}>
          {formatRange(start, end)}
        </AppText>
        {hasYearLine && (
          <AppText variant="small" tone="secondaryText" style={styles.label}>
            {year}
          </AppText>
        )}
      </Touchable>
      <IconButton icon={ChevronRight} label={t('workload.later')} onPress={() => onShift(1)} />
      {datePicker}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1, flexBasis: 180, flexDirection: 'row', alignItems: 'center', padding: 0 },
  period: { flex: 1, minHeight: SIZE.touchTarget, justifyContent: 'center' },
  label: { textAlign: 'center' },
});
