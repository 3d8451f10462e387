import { AppText } from '@Components/AppText';
import { RowGroup } from '@Components/RowGroup';
import { SIZE } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import { FREE_PROJECT_LIMIT, FREE_ROW_LIMIT, type PlanReason } from '@Stores/access';
import type { TFunction } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

/** A limit, or whether the plan includes the feature. */
type Allowance = number | boolean;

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
    <AppText variant="caption" weight="semibold" tone={tone} style={styles.textCell}>
      {children}
    </AppText>
  );
}

function describeAllowance(t: TFunction, allowance: Allowance): string {
  if (allowance === Infinity) return t('plan.comparison.unlimited');
  if (typeof allowance === 'number') return String(allowance);
  return t(allowance ? 'plan.comparison.included' : 'plan.comparison.excluded');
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

interface FeatureRowProps {
  row: (typeof ROWS)[number];
  isEmphasized: boolean;
}

/** With large text, and for a screen reader, the row names the plans instead of using columns. */
function FeatureRow({ row: { feature, free, paid }, isEmphasized }: FeatureRowProps): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useWindowLayout();
  const title = t(`plan.features.${feature}`);
  const descriptions = [
    `${t('account.plan.free')}: ${describeAllowance(t, free)}`,
    `${t('account.plan.paid')}: ${describeAllowance(t, paid)}`,
  ];
  return (
    <View accessible aria-label={[title, ...descriptions].join(', ')} style={styles.row}>
      <View style={styles.feature}>
        <AppText
          weight={isEmphasized ? 'semibold' : 'medium'}
          tone={isEmphasized ? 'primaryText' : 'text'}
        >
          {title}
        </AppText>
        {isNarrow && (
          <AppText variant="caption" tone="secondaryText">
            {descriptions.join('\n')}
          </AppText>
        )}
      </View>
      {!isNarrow && <AllowanceCell allowance={free} tone="secondaryText" />}
      {!isNarrow && <AllowanceCell allowance={paid} tone="primaryText" />}
    </View>
  );
}

/** The row of `reason` is emphasized. */
export function ComparisonTable({ reason }: { reason?: PlanReason }): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useWindowLayout();
  return (
    <RowGroup>
      <View style={styles.row}>
        <AppText role="heading" variant="heading" style={styles.feature}>
          {t('plan.comparison.title')}
        </AppText>
        {!isNarrow && <TextCell tone="secondaryText">{t('account.plan.free')}</TextCell>}
        {!isNarrow && <TextCell tone="primaryText">{t('account.plan.paid')}</TextCell>}
      </View>
      {ROWS.map((row) => (
        <FeatureRow key={row.feature} row={row} isEmphasized={row.feature === reason} />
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
