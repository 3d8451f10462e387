import { Columns } from '@Components/Columns';
import { IconTile } from '@Components/IconTile';
import { ListRow } from '@Components/ListRow';
import { PlanRow } from '@Components/PlanRow';
import { PRESET_ICONS } from '@Components/presetIcons';
import { RowGroup } from '@Components/RowGroup';
import { Section } from '@Components/Section';
import { SyncRow } from '@Components/SyncRow';
import { TAB_BAR_CLEARANCE, TabScreen } from '@Components/TabScreen';
import { SIZE, SPACING } from '@Constants/theme';
import { useNavigation } from '@react-navigation/native';
import { getRole } from '@Stores/access';
import { useProjects, useUser, useWorkspaceState } from '@Stores/hooks/useWorkspaceState';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AccountCard } from './Components/AccountCard';
import { GuestNameRow } from './Components/GuestNameRow';
import { LanguageRow } from './Components/LanguageRow';
import { ThemeRow } from './Components/ThemeRow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const allProjects = useProjects();
  const projects = useWorkspaceState((state) =>
    allProjects.filter((project) => getRole(state, project) !== 'viewer'),
  );
  return (
    <TabScreen title={t('navigation.tabs.Settings')} caption={t('settings.about.appName')}>
      <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        <Columns gap={SPACING.gap}>
          <Section title={t('settings.account')}>
            {' '}
            <AccountCard />
            <RowGroup>
              {user ? <SyncRow /> : <GuestNameRow />}
              <PlanRow />
            </RowGroup>
          </Section>
          <>
            <Section title={t('settings.app')}>
              <RowGroup>
                <LanguageRow />
                <ThemeRow />
                <ListRow
                  icon={Info}
                  title={t('settings.about.title')}
                  onPress={() => navigation.navigate('About')}
                />
              </RowGroup>
            </Section>
            {projects.length > 0 && (
              <Section title={t('projectSettings.title')}>
                <RowGroup>
                  {projects.map(({ id, name, color, industryPreset }) => (
                    <ListRow
                      key={id}
                      title={name}
                      leading={<IconTile icon={PRESET_ICONS[industryPreset]} color={color} />}
                      onPress={() => navigation.navigate('ProjectSettings', { projectId: id })}
                    />
                  ))}
                </RowGroup>
              </Section>
            )}
          </>
        </Columns>
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    maxWidth: 2 * SIZE.contentMaxWidth,
    gap: SPACING.gap,
    paddingHorizontal: SPACING.page,
    paddingTop: 6,
    paddingBottom: TAB_BAR_CLEARANCE,
  },
});
