import { AppText } from '@Components/AppText';
import { RowGroup } from '@Components/RowGroup';
import { SIZE } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import { FREE_PROJECT_LIMIT, FREE_ROW_LIMIT, type PlanReason } from '@Stores/access';
import type { TFunction } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

/** A limit, or whether the plan includes the feature. */
type Allowance = number | boolean;

/** The plan columns are narrow on a small phone. */
const MAX_CELL_FONT_SCALE = 1.2;

const ROWS = [
  { feature: 'projectLimit', free: FREE_PROJECT_LIMIT, paid: Infinity },
  { feature: 'rowLimit', free: FREE_ROW_LIMIT, paid: Infinity },
  { feature: 'criticalPath', free: false, paid: true },
  { feature: 'pdf', free: false, paid: true },
  { feature: 'overviewSort', free: false, paid: true },
  { feature: 'basics', free: true, paid: true },
] as const;

interface CellProps {
  tone: 'secondaryText' | 'primaryText';
}

interface AllowanceCellProps extends CellProps {
  allowance: Allowance;
}

function TextCell({ tone, children }: PropsWithChildren<CellProps>): ReactElement {
  return (
    <AppText
      variant="caption"
      weight="semibold"
      tone={tone}
      maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      style={styles.textCell}
    >
      {children}
    </AppText>
  );
}

function describeAllowance(t: TFunction, allowance: Allowance): string {
  if (allowance === Infinity) return t('plan.comparison.unlimited');
  if (typeof allowance === 'number') return String(allowance);
  return t(allowance ? 'plan.comparison.included' : 'plan.comparison.excluded');
}

/** A screen reader has no columns, so each row names the plans itself. */
function describeRow(t: TFunction, { feature, free, paid }: (typeof ROWS)[number]): string {
  return [
    t(`plan.features.${feature}`),
    `${t('account.plan.free')}: ${describeAllowance(t, free)}`,
    `${t('account.plan.paid')}: ${describeAllowance(t, paid)}`,
  ].join(', ');
}

function AllowanceCell({ allowance, tone }: AllowanceCellProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (typeof allowance === 'number') {
    return <TextCell tone={tone}>{describeAllowance(t, allowance)}</TextCell>;
  }
  const Icon = allowance ? Check : Minus;
  return (
    <View role="img" aria-label={describeAllowance(t, allowance)} style={styles.iconCell}>
      <Icon size={SIZE.icon} color={colors[tone]} />
    </View>
  );
}

/** The row of `reason` is emphasized. */
export function ComparisonTable({ reason }: { reason?: PlanReason }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <View style={styles.row}>
        <AppText role="heading" variant="heading" style={styles.feature}>
          {t('plan.comparison.title')}
        </AppText>
        <TextCell tone="secondaryText">{t('account.plan.free')}</TextCell>
        <TextCell tone="primaryText">{t('account.plan.paid')}</TextCell>
      </View>
      {ROWS.map(({ feature, free, paid }, index) => (
        <View key={feature} accessible aria-label={describeRow(t, ROWS[index])} style={styles.row}>
          <AppText
            weight={feature === reason ? 'semibold' : 'medium'}
            tone={feature === reason ? 'primaryText' : 'text'}
            style={styles.feature}
          >
            {t(`plan.features.${feature}`)}
          </AppText>
          <AllowanceCell allowance={free} tone="secondaryText" />
          <AllowanceCell allowance={paid} tone="primaryText" />
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 42, flexDirection: 'row', alignItems: 'center', paddingVertical: 7 },
  feature: { flex: 5 },
  textCell: { flex: 2, textAlign: 'center' },
  iconCell: { flex: 2, alignItems: 'center' },
});
