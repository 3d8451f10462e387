import { Card } from '@Components/Card';
import { CountBadge } from '@Components/CountBadge';
import { IconButton } from '@Components/IconButton';
import { SyncBadge } from '@Components/SyncBadge';
import { Touchable } from '@Components/Touchable';
import { useProjectActions } from '@Hooks/useProjectActions';
import { useTheme } from '@Hooks/useTheme';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import { useNavigation } from '@react-navigation/native';
import type { OpenInstruction } from '@Stores/hooks/useInstructionDelivery';
import { useProjectAccess, useUser } from '@Stores/hooks/useWorkspaceState';
import type { Site } from '@Stores/siteOverview';
import type { IsoDate } from '@Types/dates';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SiteCardHeader } from './SiteCardHeader';
import { SiteProgress } from './SiteProgress';

interface SiteCardProps {
  site: Site;
  today: IsoDate;
  openInstructions: readonly OpenInstruction[];
  onOpenMenu: () => void;
}

export function SiteCard({
  site,
  today,
  openInstructions,
  onOpenMenu,
}: SiteCardProps): ReactElement {
  const { project } = site;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accent = useTheme().getAccent(project.color);
  const { shortcuts } = useProjectActions(project);
  const { isNarrow } = useWindowLayout();
  const { role } = useProjectAccess(project);
  const userId = useUser()?.id;
  const openCount = openInstructions.filter(
    ({ toId }) => role !== 'viewer' || toId === userId,
  ).length;
  const openGantt = (): void => navigation.navigate('Gantt', { projectId: project.id });
  return (
    <Card testID="site-card" tintColor={accent} style={styles.card}>
      <SiteCardHeader site={site} today={today} accent={accent} onPress={openGantt} />
      <Touchable onPress={openGantt} style={styles.progress}>
        <SiteProgress site={site} today={today} accent={accent} />
      </Touchable>
      <View style={styles.footer}>
        <View style={[styles.sync, isNarrow && styles.stackedSync]}>
          <SyncBadge projectId={project.id} />
        </View>
        {shortcuts.map(({ label, icon, hasBadge, onPress }) => (
          <View key={label}>
            <IconButton
              icon={icon}
              label={`${label}: ${project.name}`}
              color={accent}
              onPress={onPress}
            />
            {hasBadge && (
              <CountBadge
                count={openCount}
                label={t('sites.card.openInstructions', { count: openCount })}
                style={styles.count}
              />
            )}
          </View>
        ))}
        <IconButton
          icon={Ellipsis}
          label={`${t('sites.menu.open')}: ${project.name}`}
          color={accent}
          onPress={onOpenMenu}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0 },
  progress: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: 14, paddingTop: 8 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 14,
    paddingRight: 2,
    paddingBottom: 2,
  },
  count: { top: 2, right: 0 },
  sync: { flexGrow: 1, flexBasis: 0, flexDirection: 'row' },
  stackedSync: { flexBasis: '100%' },
});
