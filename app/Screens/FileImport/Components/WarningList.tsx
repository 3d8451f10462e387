import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { StatusChip } from '@Components/StatusChip';
import { SPACING } from '@Constants/theme';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { createStyles } from '@Hooks/useTheme';
import type { ImportWarning, RowReference, RowWarning } from '@Import/types';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isOmission, listWarningItems, type WarningCode, type WarningItem } from '../warningItems';

export function WarningList({ warnings }: { warnings: readonly ImportWarning[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [expandedCodes, setExpandedCodes] = useState<WarningCode[]>([]);
  const items = useMemo(() => listWarningItems(warnings, expandedCodes), [expandedCodes, warnings]);

  function renderItem({ item }: { item: WarningItem }): ReactElement {
    if (item.type === 'heading') return <WarningHeading code={item.code} count={item.count} />;
    if (item.type === 'row') return <WarningRow warning={item.warning} />;
    return (
      <Button
        variant="text"
        label={t('fileImport.showAll', { total: item.count })}
        onPress={() => setExpandedCodes([...expandedCodes, item.code])}
      />
    );
  }

  return (
    <FlashList
      data={items}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      contentContainerStyle={styles.list}
    />
  );
}

function WarningHeading({ code, count }: { code: WarningCode; count: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <View style={styles.title}>
        <AppText role="heading" variant="heading" style={styles.titleText}>
          {t(`fileImport.warnings.${code}.title`)}
        </AppText>
        <StatusChip label={String(count)} tone={isOmission(code) ? 'warning' : 'secondaryText'} />
      </View>
      <AppText variant="caption" tone="secondaryText">
        {t(`fileImport.warnings.${code}.explanation`)}
      </AppText>
    </View>
  );
}

function WarningRow({ warning }: { warning: RowReference & RowWarning }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatRange } = useDateFormatter();
  const styles = useStyles();
  const details = [
    t('fileImport.row', { rowNumber: warning.rowNumber }),
    'date' in warning && formatDate(warning.date, 'weekdayDayMonthYear'),
    'start' in warning && formatRange(warning.start, warning.end),
    'predecessor' in warning && t('fileImport.afterPredecessor', { name: warning.predecessor }),
    'days' in warning && `${warning.statedDays} → ${t('common.dayCount', { count: warning.days })}`,
    'value' in warning && warning.value,
  ].filter(Boolean);
  return (
    <View accessible style={styles.row}>
      <AppText numberOfLines={2}>{warning.name || t('common.untitledTask')}</AppText>
      <AppText variant="caption" tone="secondaryText" numberOfLines={4}>
        {details.join(' · ')}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.gap },
  heading: { gap: 2, paddingTop: SPACING.gap, paddingBottom: 8 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  titleText: { flexShrink: 1 },
  row: {
    marginBottom: 6,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 12,
    backgroundColor: colors.surface,
  },
}));
