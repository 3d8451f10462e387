import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { ProjectMenu } from '@Components/ProjectMenu/ProjectMenu';
import { SearchField } from '@Components/SearchField';
import { TAB_BAR_CLEARANCE } from '@Components/TabScreen';
import { SPACING } from '@Constants/theme';
import { useLanguage } from '@Hooks/useLanguage';
import { usePlanGate } from '@Hooks/usePlanGate';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import { FlashList } from '@shopify/flash-list';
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

/** FlashList would otherwise follow the first card to its new position after a sort. */
const KEEP_SCROLL_OFFSET = { disabled: true };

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
  const [filter, setFilter] = useState<SiteFilter>('all');
  const [sortKey, setSortKey] = useState<SiteSortKey>('delay');
  const [menuProjectId, setMenuProjectId] = useState<string | null>(null);

  const foundSites = sites.filter(({ project }) => matchesQuery(project.name, searchText ?? ''));
  const listedSites = isPaid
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
      {searchText !== null && (
        <View style={styles.search}>
          <SearchField
            autoFocus
            label={t('sites.search.label')}
            value={searchText}
            onChange={onSearchTextChange}
          />
        </View>
      )}
      <SiteListControls
        sites={foundSites}
        filter={isPaid ? filter : 'all'}
        sortKey={sortKey}
        onFilterChange={setFilter}
        onSortKeyChange={setSortKey}
      />
      <FlashList
        data={listedSites}
        numColumns={cardColumnCount}
        keyExtractor={({ project }) => project.id}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({ item: site }) => (
          <View style={styles.cell}>
            <SiteCard site={site} today={today} onOpenMenu={() => openMenu(site.project.id)} />
          </View>
        )}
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
  search: { paddingHorizontal: SPACING.page, paddingVertical: 4 },
  list: { paddingHorizontal: SPACING.page - SPACING.gap / 2, paddingBottom: TAB_BAR_CLEARANCE },
  cell: { padding: SPACING.gap / 2 },
});
