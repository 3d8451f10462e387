import { AppText } from '@Components/AppText';
import { Chip, ChipRow } from '@Components/Chip';
import { OptionSheet } from '@Components/OptionSheet';
import { Touchable } from '@Components/Touchable';
import { SIZE, SPACING } from '@Constants/theme';
import { usePlanGate } from '@Hooks/usePlanGate';
import { useTheme } from '@Hooks/useTheme';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import {
  filterSites,
  type Site,
  SITE_FILTERS,
  SITE_SORT_KEYS,
  type SiteFilter,
  type SiteSortKey,
} from '@Stores/siteOverview';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

interface SiteListControlsProps {
  /** The sites that the chips count. */
  sites: readonly Site[];
  filter: SiteFilter;
  sortKey: SiteSortKey;
  onFilterChange: (filter: SiteFilter) => void;
  onSortKeyChange: (sortKey: SiteSortKey) => void;
}

/** The filter chips and the sort button. On the free plan they open the Plan screen. */
export function SiteListControls(props: SiteListControlsProps): ReactElement {
  const { sites, filter: selectedFilter, sortKey, onFilterChange, onSortKeyChange } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow } = useWindowLayout();
  const { isPaid, requireFeature } = usePlanGate();
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const SortIcon = isPaid ? ArrowDownWideNarrow : Lock;
  const sortLabel = t(isPaid ? `sites.sort.${sortKey}` : 'sites.sort.creation');
  const chips = SITE_FILTERS.map((filter) => ({
    filter,
    siteCount: filterSites(sites, filter).length,
  })).filter(
    ({ filter, siteCount }) => filter !== 'finished' || siteCount > 0 || filter === selectedFilter,
  );

  function selectFilter(filter: SiteFilter): void {
    if (filter === 'all' || requireFeature('overviewSort')) onFilterChange(filter);
  }

  function openSortSheet(): void {
    Keyboard.dismiss();
    if (requireFeature('overviewSort')) setIsSortSheetOpen(true);
  }

  return (
    <View style={!isNarrow && styles.row}>
      <View style={!isNarrow && styles.chips}>
        <ChipRow>
          {chips.map(({ filter, siteCount }) => (
            <Chip
              key={filter}
              label={t(`sites.filters.${filter}`, { siteCount })}
              icon={isPaid || filter === 'all' ? undefined : Lock}
              isSelected={filter === selectedFilter}
              onPress={() => selectFilter(filter)}
            />
          ))}
        </ChipRow>
      </View>
      <Touchable
        aria-label={`${t('sites.sort.title')}: ${sortLabel}`}
        onPress={openSortSheet}
        style={[styles.sortButton, isNarrow && styles.stackedSortButton]}
      >
        <SortIcon size={15} color={colors.primaryText} />
        <AppText variant="caption" tone="primaryText" numberOfLines={1} style={styles.sortLabel}>
          {sortLabel}
        </AppText>
      </Touchable>
      {isSortSheetOpen && (
        <OptionSheet
          title={t('sites.sort.title')}
          options={SITE_SORT_KEYS.map((value) => ({ value, label: t(`sites.sort.${value}`) }))}
          selectedValue={sortKey}
          onSelect={onSortKeyChange}
          onClose={() => setIsSortSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingBottom: 2 },
  chips: { flex: 1 },
  sortButton: {
    minHeight: SIZE.touchTarget,
    maxWidth: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingLeft: 8,
    paddingRight: SPACING.page,
  },
  stackedSortButton: { maxWidth: '100%', alignSelf: 'flex-end' },
  sortLabel: { flexShrink: 1 },
});
