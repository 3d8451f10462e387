import { AppText } from '@Components/AppText';
import { PRESET_ICONS } from '@Components/presetIcons';
import { StatusChip } from '@Components/StatusChip';
import { Touchable } from '@Components/Touchable';
import { SIZE, SPACING } from '@Constants/theme';
import { useDateFormatter } from '@Hooks/useDateFormatter';
import { useDelayLabel } from '@Hooks/useDelayLabel';
import { useTheme } from '@Hooks/useTheme';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import { useNavigation } from '@react-navigation/native';
import { useProjectAccess } from '@Stores/hooks/useWorkspaceState';
import { isSiteFinished, type Site } from '@Stores/siteOverview';
import type { IsoDate } from '@Types/dates';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface SiteCardHeaderProps {
  site: Site;
  today: IsoDate;
  accent: string;
  onPress: () => void;
}

export function SiteCardHeader({
  site,
  today,
  accent,
  onPress,
}: SiteCardHeaderProps): ReactElement {
  const { project, summary, lateFinish } = site;
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { colors } = useTheme();
  const { isNarrow } = useWindowLayout();
  const { readOnlyReason } = useProjectAccess(project);
  const [statusWidth, setStatusWidth] = useState(0);
  const Icon = PRESET_ICONS[project.industryPreset];
  const formatDay = (date: IsoDate): string =>
    formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'dayMonthYear');
  const dateCaption = t(summary.span ? 'sites.card.ends' : 'sites.card.starts', {
    date: formatDay(summary.span?.end ?? project.startDate),
  });
  return (
    <View>
      <Touchable onPress={onPress} style={styles.main}>
        <View style={[styles.tile, { backgroundColor: accent }]}>
          <Icon size={24} color={colors.background} />
        </View>
        <View style={styles.titles}>
          <AppText variant="heading" numberOfLines={3}>
            {project.name}
          </AppText>
          <View style={[styles.captions, !isNarrow && { paddingRight: statusWidth }]}>
            <AppText variant="caption" tone="secondaryText">
              {dateCaption}
            </AppText>
            {lateFinish && (
              <AppText variant="caption" tone="danger">
                {t('status.cardForecast', { date: formatDay(lateFinish) })}
              </AppText>
            )}
            {readOnlyReason && (
              <AppText variant="caption" weight="semibold">
                {t(`sites.card.readOnly.${readOnlyReason}`)}
              </AppText>
            )}
          </View>
        </View>
      </Touchable>
      {/* A button cannot contain another, so this one lies over the end of the captions. */}
      <Touchable
        accessibilityHint={t('status.title')}
        onPress={() => navigation.navigate('ProjectStatus', { projectId: project.id })}
        onLayout={({ nativeEvent }) => setStatusWidth(nativeEvent.layout.width)}
        style={[styles.status, isNarrow ? styles.stackedStatus : styles.overlaidStatus]}
      >
        <SiteStatusChip site={site} />
      </Touchable>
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
  main: { flexDirection: 'row', gap: SPACING.gap, paddingHorizontal: 14, paddingTop: 14 },
  tile: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center', borderRadius: 14 },
  titles: { flex: 1 },
  captions: { minHeight: 28, marginTop: 2, justifyContent: 'center' },
  status: { minHeight: SIZE.touchTarget, justifyContent: 'center' },
  overlaidStatus: { position: 'absolute', right: 14, bottom: -8, maxWidth: '55%', paddingLeft: 6 },
  stackedStatus: { alignSelf: 'flex-start', paddingHorizontal: 14 },
});
