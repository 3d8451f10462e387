import { AppText } from '@Components/AppText';
import { ProgressBar } from '@Components/ProgressBar';
import { LoadError, LoadingIndicator } from '@Components/QueryView';
import { SPACING } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import { useToday } from '@Hooks/useToday';
import { FREE_PROJECT_LIMIT, FREE_ROW_LIMIT, listOwnedProjects } from '@Stores/access';
import { useSites } from '@Stores/hooks/useSites';
import { useWorkspaceState } from '@Stores/hooks/useWorkspaceState';
import type { Project } from '@Types/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface MeterProps {
  label: string;
  usedCount: number;
  /** Null on a paid plan. */
  limit: number | null;
}

interface RowMeterProps extends Pick<MeterProps, 'limit'> {
  projects: readonly Project[];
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

/** The rows of the largest of `projects`. */
function RowMeter({ projects, limit }: RowMeterProps): ReactElement | null {
  const { t } = useTranslation();
  const query = useSites(useToday());
  if (query.status === 'error') return <LoadError onRetry={query.retry} />;
  if (query.status === 'loading') return <LoadingIndicator />;

  const [largestSite] = query.data
    .filter((site) => projects.some(({ id }) => id === site.project.id))
    .sort((left, right) => right.summary.taskCount - left.summary.taskCount);
  if (!largestSite) return null;
  const { project, summary } = largestSite;
  const label = t('plan.usage.rows', { name: project.name });
  return <Meter label={label} usedCount={summary.taskCount} limit={limit} />;
}

export function UsageMeters({ isPaid }: { isPaid: boolean }): ReactElement {
  const { t } = useTranslation();
  const projects = useWorkspaceState(listOwnedProjects);
  return (
    <>
      <Meter
        label={t('plan.features.projectLimit')}
        usedCount={projects.length}
        limit={isPaid ? null : FREE_PROJECT_LIMIT}
      />
      {projects.length > 0 && (
        <RowMeter projects={projects} limit={isPaid ? null : FREE_ROW_LIMIT} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  meter: { gap: 6 },
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.gap },
  label: { flex: 1 },
});
