import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { StatusChip } from '@Components/StatusChip';
import { useTheme } from '@Hooks/useTheme';
import type { ChangeSummary, RejectionReason } from '@Types/sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useChangeText } from '../hooks/useChangeText';

interface ChangeCardProps {
  summary: ChangeSummary;
  /** A rejected change shows its texts in full, for copying. */
  rejection?: { reason: RejectionReason; onDismiss: () => void };
}

export function ChangeCard({ summary, rejection }: ChangeCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { title, subtitle, fields } = useChangeText(summary);
  return (
    <Card tintColor={rejection && colors.warning} style={styles.card}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText
            weight="semibold"
            numberOfLines={fields.some(({ value }) => value === title) ? 1 : 2}
          >
            {title}
          </AppText>
          <AppText variant="caption" tone="secondaryText" numberOfLines={2}>
            {subtitle}
          </AppText>
        </View>
        <StatusChip
          label={t(`sync.actions.${summary.action}`)}
          tone={rejection ? 'warning' : 'primaryText'}
        />
      </View>
      {fields.map(({ label, value }) => (
        <View key={label} style={styles.field}>
          <AppText variant="caption" tone="secondaryText" style={styles.label}>
            {label}
          </AppText>
          <AppText
            selectable={Boolean(rejection)}
            numberOfLines={rejection ? undefined : 2}
            style={styles.text}
          >
            {value}
          </AppText>
        </View>
      ))}
      {rejection && (
        <View style={[styles.row, styles.footer]}>
          <AppText variant="caption" tone="warning" style={styles.text}>
            {t(`sync.reasons.${rejection.reason}`)}
          </AppText>
          <Button variant="text" label={t('sync.dismiss')} onPress={rejection.onDismiss} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  field: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  label: { width: '30%' },
  text: { flex: 1 },
  footer: { marginBottom: -8 },
});
