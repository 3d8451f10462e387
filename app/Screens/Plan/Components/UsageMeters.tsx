import { AppText } from '@Components/AppText';
import { ProgressBar } from '@Components/ProgressBar';
import { QueryView } from '@Components/QueryView';
import { SPACING } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import { FREE_PROJECT_LIMIT, FREE_ROW_LIMIT, listOwnedProjects } from '@Stores/access';
import { useProjectDataList } from '@Stores/hooks/useProjectDataList';
import { useWorkspaceState } from '@Stores/hooks/useWorkspaceState';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface MeterProps {
  label: string;
  usedCount: number;
  /** Null on a paid plan. */
  limit: number | null;
}

function Meter({ label, usedCount, limit }: MeterProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isAtLimit = limit !== null && usedCount >= limit;
  return (
    <View accessible style={styles.meter}>
      <View style={styles.labels}>
        <AppText numberOfLines={2} style={styles.label}>
          {label}
        </AppText>
        <AppText weight="semibold" tone={isAtLimit ? 'warning' : 'text'}>
          {limit === null
            ? t('plan.usage.unlimited', { usedCount })
            : t('plan.usage.limited', { usedCount, limit })}
        </AppText>
      </View>
      {limit !== null && (
        <ProgressBar
          percent={Math.min(usedCount / limit, 1) * 100}
          color={isAtLimit ? colors.warning : colors.primaryText}
        />
      )}
      {limit !== null && usedCount > limit && (
        <AppText variant="caption" tone="secondaryText">
          {t('plan.usage.readOnly', { count: usedCount - limit })}
        </AppText>
      )}
    </View>
  );
}

/** The number of projects that the user owns, and the rows of the largest. */
export function UsageMeters({ isPaid }: { isPaid: boolean }): ReactElement {
  const { t } = useTranslation();
  const projects = useWorkspaceState(listOwnedProjects);
  const query = useProjectDataList(projects);
  return (
    <>
      <Meter
        label={t('plan.features.projectLimit')}
        usedCount={projects.length}
        limit={isPaid ? null : FREE_PROJECT_LIMIT}
      />
      <QueryView query={query}>
        {(dataList) => {
          const [largest] = [...dataList].sort(
            (left, right) => right.tasks.length - left.tasks.length,
          );
          return (
            largest && (
              <Meter
                label={t('plan.usage.rows', { name: largest.project.name })}
                usedCount={largest.tasks.length}
                limit={isPaid ? null : FREE_ROW_LIMIT}
              />
            )
          );
        }}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  meter: { gap: 6 },
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.gap },
  label: { flex: 1 },
});
