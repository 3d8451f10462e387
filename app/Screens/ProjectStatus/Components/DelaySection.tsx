import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { Section } from '@Components/Section';
import { StatusChip } from '@Components/StatusChip';
import { SPACING } from '@Constants/theme';
import { useDelayLabel } from '@Hooks/useDelayLabel';
import { useToday } from '@Hooks/useToday';
import { computeProjectStatus, type Schedule, type Span } from '@Scheduling/index';
import { roundPercent } from '@Utils/roundPercent';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

/** Shows how the delay on the site card is worked out. */
export function DelaySection({ schedule, span }: { schedule: Schedule; span: Span }): ReactElement {
  const { t } = useTranslation();
  const { plannedPercent, actualPercent, delayDays } = computeProjectStatus(schedule, useToday());
  const delay = useDelayLabel(delayDays);
  const planned = `${roundPercent(plannedPercent)}%`;
  const actual = `${roundPercent(actualPercent)}%`;
  const totalDays = span.endIndex - span.startIndex;
  const terms = [
    { label: t('status.delay.planned'), value: planned },
    { label: t('status.delay.actual'), value: actual },
    { label: t('status.delay.workingDays'), value: totalDays },
  ];

  return (
    <Section title={t('status.delay.title')}>
      <Card style={styles.card}>
        <View style={styles.terms}>
          {terms.map(({ label, value }) => (
            <View key={label} accessible style={styles.term}>
              <AppText variant="figure">{value}</AppText>
              <AppText variant="caption" tone="secondaryText">
                {label}
              </AppText>
            </View>
          ))}
        </View>
        <View accessible style={styles.result}>
          <AppText weight="semibold">{`(${planned} − ${actual}) × ${totalDays} ≈`}</AppText>
          <StatusChip {...delay} />
        </View>
        <AppText variant="caption" tone="secondaryText">
          {t('status.delay.explanation')}
        </AppText>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  terms: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  term: { flexGrow: 1 },
  result: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
});
