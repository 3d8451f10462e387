import { DateField } from '@Components/DateField';
import { Section } from '@Components/Section';
import { SegmentedControl } from '@Components/SegmentedControl';
import { SPACING } from '@Constants/theme';
import { useToday } from '@Hooks/useToday';
import { RANGE_PRESETS } from '@Reports/ranges';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReportForm } from '../hooks/useReportForm';

/** A date that passes the other end of the range moves that end too. */
export function PeriodFields({ form }: { form: ReportForm }): ReactElement {
  const { t } = useTranslation();
  const { period, setPeriod } = form;
  const { start, end } = form.options.range;
  const currentYear = useToday().slice(0, 4);
  const isInCurrentYear = start.startsWith(currentYear) && end.startsWith(currentYear);
  const dateStyle = isInCurrentYear ? 'weekdayDayMonth' : 'dayMonthYear';
  return (
    <Section title={t('report.period')}>
      <SegmentedControl
        label={t('report.period')}
        options={RANGE_PRESETS.map((value) => ({ value, label: t(`report.presets.${value}`) }))}
        value={typeof period === 'string' ? period : null}
        onChange={setPeriod}
      />
      <View style={styles.dates}>
        <View style={styles.date}>
          <DateField
            label={t('report.rangeStart')}
            value={start}
            dateStyle={dateStyle}
            onChange={(date) => setPeriod({ start: date, end: date > end ? date : end })}
          />
        </View>
        <View style={styles.date}>
          <DateField
            label={t('report.rangeEnd')}
            value={end}
            dateStyle={dateStyle}
            onChange={(date) => setPeriod({ start: date < start ? date : start, end: date })}
          />
        </View>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', gap: SPACING.gap },
  date: { flex: 1 },
});
