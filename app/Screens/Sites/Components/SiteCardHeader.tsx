import { AppText } from '@Components/AppText';
import { PRESET_ICONS } from '@Components/presetIcons';
import { StatusChip } from '@Components/StatusChip';
import { SPACING } from '@Constants/theme';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { useDelayLabel } from '@Hooks/useDelayLabel';
import { useTheme } from '@Hooks/useTheme';
import { useProjectAccess } from '@Stores/hooks/useWorkspaceState';
import { isSiteFinished, type Site } from '@Stores/siteOverview';
import type { IsoDate } from '@Types/dates';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface SiteCardHeaderProps {
  site: Site;
  today: IsoDate;
  accent: string;
}

export function SiteCardHeader({ site, today, accent }: SiteCardHeaderProps): ReactElement {
  const { project, summary } = site;
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { colors } = useTheme();
  const { readOnlyReason } = useProjectAccess(project);
  const Icon = PRESET_ICONS[project.industryPreset];
  const date = summary.span?.end ?? project.startDate;
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  const dateCaption = t(summary.span ? 'sites.card.ends' : 'sites.card.starts', {
    date: formatDate(date, isThisYear ? 'dayMonth' : 'dayMonthYear'),
  });
  return (
    <View style={styles.header}>
      <View style={[styles.tile, { backgroundColor: accent }]}>
        <Icon size={24} color={colors.background} />
      </View>
      <View style={styles.titles}>
        <AppText variant="heading" numberOfLines={3}>
          {project.name}
        </AppText>
        <AppText variant="caption" tone="secondaryText">
          {readOnlyReason
            ? `${dateCaption} · ${t(`sites.card.readOnly.${readOnlyReason}`)}`
            : dateCaption}
        </AppText>
      </View>
      <View style={styles.status}>
        <SiteStatusChip site={site} />
      </View>
    </View>
  );
}

function SiteStatusChip({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const delay = useDelayLabel(site.status.delayDays);
  if (site.summary.taskCount === 0)
    return <StatusChip tone="secondaryText" label={t('sites.card.noTasks')} />;
  if (isSiteFinished(site))
    return <StatusChip tone="success" icon={Check} label={t('sites.card.finished')} />;
  return <StatusChip {...delay} />;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  tile: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center', borderRadius: 14 },
  titles: { flex: 1, marginLeft: SPACING.gap, marginRight: 6 },
  status: { maxWidth: '42%' },
});
