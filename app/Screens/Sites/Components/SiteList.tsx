import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { ListSearchField } from '@Components/ListSearch';
import { ProjectMenu } from '@Components/ProjectMenu/ProjectMenu';
import { TAB_BAR_CLEARANCE } from '@Components/TabScreen';
import { SPACING } from '@Constants/theme';
import { useLanguage } from '@Hooks/useLanguage';
import { usePlanGate } from '@Hooks/usePlanGate';
import { useTabListProps } from '@Hooks/useTabListProps';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import { FlashList } from '@shopify/flash-list';
import { useOpenInstructions } from '@Stores/hooks/useInstructionDelivery';
import {
  filterSites,
  type Site,
  type SiteFilter,
  type SiteSortKey,
  sortSites,
} from '@Stores/siteOverview';
import type { IsoDate } from '@Types/dates';
import { matchesQuery } from '@Utils/text';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { PlanExpiryBanner } from './PlanExpiryBanner';
import { SiteCard } from './SiteCard';
import { SiteListControls } from './SiteListControls';

interface SiteListProps {
  /** Oldest first. */
  sites: readonly Site[];
  today: IsoDate;
  /** Null while the search field is closed. */
  searchText: string | null;
  onSearchTextChange: (searchText: string | null) => void;
}

export function SiteList({
  sites,
  today,
  searchText,
  onSearchTextChange,
}: SiteListProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { cardColumnCount } = useWindowLayout();
  const { isPaid } = usePlanGate();
  const listProps = useTabListProps<Site>();
  const openInstructions = useOpenInstructions();
  const [filter, setFilter] = useState<SiteFilter>('all');
  const [sortKey, setSortKey] = useState<SiteSortKey>('delay');
  const [menuProjectId, setMenuProjectId] = useState<string | null>(null);

  const foundSites = sites.filter(({ project }) => matchesQuery(project.name, searchText ?? ''));
  const hasControls = sites.length > 1;
  const listedSites =
    isPaid && hasControls
      ? sortSites(filterSites(foundSites, filter), sortKey, language)
      : foundSites;
  const menuProject = sites.find(({ project }) => project.id === menuProjectId)?.project;

  function showAllSites(): void {
    setFilter('all');
    onSearchTextChange(null);
  }

  function openMenu(projectId: string): void {
    Keyboard.dismiss();
    setMenuProjectId(projectId);
  }

  return (
    <>
      <ListSearchField
        label={t('sites.search.label')}
        searchText={searchText}
        onChange={onSearchTextChange}
      />
      {hasControls && (
        <SiteListControls
          sites={foundSites}
          filter={isPaid ? filter : 'all'}
          sortKey={sortKey}
          onFilterChange={setFilter}
          onSortKeyChange={setSortKey}
        />
      )}
      <FlashList
        // A new order starts at the top, with its cards in that order for the Tab key.
        key={`${filter}:${sortKey}`}
        {...listProps}
        data={listedSites}
        numColumns={cardColumnCount}
        keyExtractor={({ project }) => project.id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({ item: site }) => (
          <View style={styles.cell}>
            <SiteCard
              site={site}
              today={today}
              openInstructions={openInstructions.get(site.project.id) ?? []}
              onOpenMenu={() => openMenu(site.project.id)}
            />
          </View>
        )}
        ListHeaderComponent={<PlanExpiryBanner today={today} />}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('sites.noMatch.title')}
            message={t('sites.noMatch.message')}
          >
            <Button variant="secondary" label={t('sites.noMatch.action')} onPress={showAllSites} />
          </EmptyState>
        }
      />
      {menuProject && <ProjectMenu project={menuProject} onClose={() => setMenuProjectId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.page - SPACING.gap / 2, paddingBottom: TAB_BAR_CLEARANCE },
  cell: { flexGrow: 1, padding: SPACING.gap / 2 },
});
