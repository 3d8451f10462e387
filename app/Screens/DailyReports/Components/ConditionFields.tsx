import { Button } from '@Components/Button';
import { FormNumberField } from '@Components/FormNumberField';
import { Section } from '@Components/Section';
import { SPACING } from '@Constants/theme';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import { toFormValues } from '@Stores/dailyReports/drafts';
import type { ReportFormValues } from '@Types/dailyReports';
import type { DailyReport } from '@Types/records';
import History from 'lucide-react-native/icons/history';
import { memo, type ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatReportNumbers } from '../formatReportNumbers';
import { useFieldRules } from '../hooks/useFieldRules';
import { WeatherField } from './WeatherField';

interface ConditionFieldsProps {
  form: UseFormReturn<ReportFormValues>;
  previousReport: DailyReport | null;
}

const TEMPERATURE_RULES = { min: -60, max: 60 };
const HEADCOUNT_RULES = { min: 0, max: 9999, isInteger: true };
/** Where the temperature stepper starts in a project's first report. */
const DEFAULT_TEMPERATURE = 15;

/** Weather, temperature and headcount. The previous report's numbers are offered, never assumed. */
export const ConditionFields = memo(function ConditionFields({
  form: { control, setValue },
  previousReport,
}: ConditionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { isNarrow } = useWindowLayout();
  const weather = useFieldRules('weather');
  const temperature = useFieldRules('tempC');
  const headcount = useFieldRules('headcount');
  const numberTexts = useWatch({ control, name: ['tempC', 'headcount'] });
  const previousNumbers = previousReport ? formatReportNumbers(previousReport, t) : [];
  const canCopy = previousNumbers.length > 0 && numberTexts.every((text) => text === '');

  function copyPreviousNumbers(): void {
    const values = toFormValues(previousReport);
    setValue('tempC', values.tempC, { shouldValidate: true });
    setValue('headcount', values.headcount, { shouldValidate: true });
  }

  return (
    <Section title={weather.label}>
      <WeatherField control={control} isRequired={weather.isRequired} />
      <View style={[styles.numbers, !isNarrow && styles.row]}>
        <FormNumberField
          control={control}
          name="tempC"
          label={temperature.label}
          placeholder="°C"
          rules={{ ...TEMPERATURE_RULES, isRequired: temperature.isRequired }}
          suggestedValue={previousReport?.tempC ?? DEFAULT_TEMPERATURE}
          containerStyle={!isNarrow && styles.number}
        />
        <FormNumberField
          control={control}
          name="headcount"
          label={headcount.label}
          placeholder={t('dailyReports.headcountUnit')}
          rules={{ ...HEADCOUNT_RULES, isRequired: headcount.isRequired }}
          suggestedValue={previousReport?.headcount ?? undefined}
          containerStyle={!isNarrow && styles.number}
        />
      </View>
      {previousReport && canCopy && (
        <Button
          variant="text"
          icon={History}
          label={t('dailyReports.copyPrevious', {
            date: formatDate(previousReport.date),
            values: previousNumbers.join(' · '),
          })}
          onPress={copyPreviousNumbers}
          style={styles.copyButton}
        />
      )}
    </Section>
  );
});

const styles = StyleSheet.create({
  numbers: { gap: SPACING.gap, marginTop: 4 },
  row: { flexDirection: 'row' },
  number: { flex: 1 },
  copyButton: { alignSelf: 'flex-start', marginVertical: -6, paddingHorizontal: 0 },
});
