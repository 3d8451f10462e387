import { Button } from '@Components/Button';
import { Chip, ChipRow } from '@Components/Chip';
import { EmptyState } from '@Components/EmptyState';
import { QueryView } from '@Components/QueryView';
import { ReadOnlyBanner } from '@Components/ReadOnlyBanner';
import { Screen } from '@Components/Screen';
import { SPACING } from '@Constants/theme';
import { useRouteProject } from '@Contexts/RouteProjectContext';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useProjectAccess } from '@Stores/hooks/useWorkspaceState';
import type { Instruction } from '@Types/records';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FILTERS, type InstructionListState } from '../hooks/useInstructionList';
import { InstructionCard } from './InstructionCard';

interface InstructionListProps {
  list: InstructionListState;
  /** The instruction that is open beside the list. */
  selectedId?: string;
  onOpen: (instructionId: string) => void;
}

export function InstructionList({ list, selectedId, onOpen }: InstructionListProps): ReactElement {
  const { query, matches, filter, setFilter } = list;
  const { t } = useTranslation();
  const project = useRouteProject();
  const access = useProjectAccess(project);
  const navigation = useNavigation();

  function openForm(): void {
    // The new instruction would be hidden under "To me".
    if (filter === 'toMe') setFilter('all');
    navigation.navigate('NewInstruction', { projectId: project.id });
  }

  function renderList(all: Instruction[]): ReactElement {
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
          renderItem={({ item }) => (
            <InstructionCard
              instruction={item}
              isSelected={item.id === selectedId}
              onPress={() => onOpen(item.id)}
            />
          )}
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
