import { Button } from '@Components/Button';
import { Chip, ChipRow } from '@Components/Chip';
import { EmptyState } from '@Components/EmptyState';
import { QueryView } from '@Components/QueryView';
import { ReadOnlyBanner } from '@Components/ReadOnlyBanner';
import { Screen } from '@Components/Screen';
import { SPACING } from '@Constants/theme';
import { useRouteProject } from '@Contexts/RouteProjectContext';
import type { ScreenProps } from '@Routes/types';
import { FlashList } from '@shopify/flash-list';
import { useInstructions } from '@Stores/hooks/useInstructions';
import { useProjectAccess, useUser } from '@Stores/hooks/useWorkspaceState';
import type { Instruction } from '@Types/records';
import { getInstructionStatus } from '@Utils/instructionStatus';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { InstructionCard } from './Components/InstructionCard';

const FILTERS = ['all', 'unreceived', 'toMe'] as const;
type Filter = (typeof FILTERS)[number];

export function InstructionsScreen({
  navigation,
  route,
}: ScreenProps<'Instructions'>): ReactElement {
  const { t } = useTranslation();
  const project = useRouteProject();
  const access = useProjectAccess(project);
  const user = useUser();
  const query = useInstructions(project.id);
  const [filter, setFilter] = useState<Filter>(route.params.filter ?? 'all');

  function openForm(): void {
    // The new instruction would be hidden under "To me".
    if (filter === 'toMe') setFilter('all');
    navigation.navigate('NewInstruction', { projectId: project.id });
  }

  function renderList(all: Instruction[]): ReactElement {
    const matches: Record<Filter, Instruction[]> = {
      all,
      unreceived: all.filter((instruction) => getInstructionStatus(instruction) === 'issued'),
      toMe: all.filter(({ toId }) => toId === user?.id),
    };
    return (
      <>
        {all.length > 0 && (
          <ChipRow>
            {FILTERS.map((name) => (
              <Chip
                key={name}
                label={`${t(`instructions.filters.${name}`)} ${matches[name].length}`}
                isSelected={name === filter}
                onPress={() => setFilter(name)}
              />
            ))}
          </ChipRow>
        )}
        <FlashList
          key={filter}
          data={matches[filter]}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <InstructionCard instruction={item} />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          ListHeaderComponent={access.canEdit ? null : <ReadOnlyBanner access={access} />}
          ListHeaderComponentStyle={styles.banner}
          ListEmptyComponent={
            <EmptyState
              icon={Megaphone}
              title={t(`instructions.empty.${filter}.title`)}
              message={t(`instructions.empty.${filter}.message`)}
            />
          }
        />
      </>
    );
  }

  return (
    <Screen
      title={t('common.features.instructions')}
      subtitle={project.name}
      footer={access.canEdit && <Button label={t('instructions.new')} onPress={openForm} />}
    >
      <QueryView query={query}>{renderList}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.page, paddingTop: 6 },
  banner: { paddingBottom: SPACING.gap },
});
