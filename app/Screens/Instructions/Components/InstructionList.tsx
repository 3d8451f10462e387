import { Button } from '@Components/Button';
import { Chip, ChipRow } from '@Components/Chip';
import { EmptyState } from '@Components/EmptyState';
import { ListSearchField, SearchButton } from '@Components/ListSearch';
import { QueryView } from '@Components/QueryView';
import { ReadOnlyBanner } from '@Components/ReadOnlyBanner';
import { Screen } from '@Components/Screen';
import { SPACING } from '@Constants/theme';
import { useRouteProject } from '@Contexts/RouteProjectContext';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { usePendingInstructionIds } from '@Stores/hooks/useInstructionDelivery';
import { useProjectAccess } from '@Stores/hooks/useWorkspaceState';
import Megaphone from 'lucide-react-native/icons/megaphone';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { InstructionListState } from '../hooks/useInstructionList';
import { InstructionCard } from './InstructionCard';

interface InstructionListProps {
  list: InstructionListState;
  /** The instruction that is open beside the list. */
  selectedId?: string;
  onOpen: (instructionId: string) => void;
}

export function InstructionList({ list, selectedId, onOpen }: InstructionListProps): ReactElement {
  const { query, matches, filters, filter, setFilter, searchText, setSearchText } = list;
  const { t } = useTranslation();
  const project = useRouteProject();
  const access = useProjectAccess(project);
  const navigation = useNavigation();
  const pendingIds = usePendingInstructionIds();
  const hasInstructions = query.status === 'ready' && query.data.length > 0;
  const emptyReason = searchText ? 'noMatch' : filter;

  function openForm(): void {
    // A search or "To me" would hide the new instruction.
    setSearchText(null);
    if (filter === 'toMe') setFilter('all');
    navigation.navigate('NewInstruction', { projectId: project.id });
  }

  function renderList(): ReactElement {
    return (
      <>
        <ListSearchField
          label={t('instructions.search')}
          searchText={searchText}
          onChange={setSearchText}
        />
        {hasInstructions && (
          <ChipRow>
            {filters.map((name) => (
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
              isPending={pendingIds.includes(item.id)}
              isSelected={item.id === selectedId}
              onPress={() => onOpen(item.id)}
            />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          ListHeaderComponent={access.canEdit ? null : <ReadOnlyBanner access={access} />}
          ListHeaderComponentStyle={styles.banner}
          ListEmptyComponent={
            <EmptyState
              icon={searchText ? SearchX : Megaphone}
              title={t(`instructions.empty.${emptyReason}.title`)}
              message={t(`instructions.empty.${emptyReason}.message`)}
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
      actions={hasInstructions && <SearchButton searchText={searchText} onChange={setSearchText} />}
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
