import { Button } from '@Components/Button';
import { TAB_BAR_CLEARANCE } from '@Components/TabScreen';
import { RADIUS, SPACING } from '@Constants/theme';
import { useTabListProps } from '@Hooks/useTabListProps';
import { useTheme } from '@Hooks/useTheme';
import { useWindowLayout } from '@Hooks/useWindowLayout';
import { FlashList } from '@shopify/flash-list';
import type { SiteDay } from '@Stores/siteDays';
import type { IsoDate } from '@Types/dates';
import { toggleItem } from '@Utils/toggleItem';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { buildCards, countTasks, type ListItem } from '../listItems';
import { DayTaskRow } from './DayTaskRow';
import { EmptyDay } from './EmptyDay';
import { InstructionsBanner } from './InstructionsBanner';
import { SiteDayCard } from './SiteDayCard';
import { SiteDayHeader } from './SiteDayHeader';
import { UnfinishedReportsBanner } from './UnfinishedReportsBanner';

interface SiteDayListProps {
  sites: readonly SiteDay[];
  today: IsoDate;
}

export function SiteDayList({ sites, today }: SiteDayListProps): ReactElement {
  const { t } = useTranslation();
  const { getAccent, getTint } = useTheme();
  const { isWide, cardColumnCount } = useWindowLayout();
  const [expandedIds, setExpandedIds] = useState<readonly string[]>([]);
  const gridProps = useTabListProps<ListItem[]>();
  const listProps = useTabListProps<ListItem>();
  const cards = useMemo(() => buildCards(sites, expandedIds), [sites, expandedIds]);

  function renderContent(item: ListItem): ReactElement {
    const { site } = item;
    switch (item.type) {
      case 'header':
        return <SiteDayHeader site={site} today={today} />;
      case 'task':
        return <DayTaskRow site={site} task={item.task} />;
      case 'toggle':
        return (
          <Button
            variant="text"
            label={
              expandedIds.includes(site.project.id)
                ? t('today.showFewer')
                : t('dailyReports.showAll', { total: countTasks(site) })
            }
            onPress={() => setExpandedIds(toggleItem(expandedIds, site.project.id))}
          />
        );
    }
  }

  function renderRow({ item }: { item: ListItem }): ReactElement {
    return (
      <View
        style={[
          styles.row,
          item.type === 'header' && styles.firstRow,
          item.isLast && styles.lastRow,
          { backgroundColor: getTint(getAccent(item.site.project.color)) },
        ]}
      >
        {renderContent(item)}
      </View>
    );
  }

  const header = (
    <>
      <InstructionsBanner />
      <UnfinishedReportsBanner today={today} />
      {sites.every((site) => countTasks(site) === 0) && <EmptyDay sites={sites} />}
    </>
  );

  if (isWide) {
    return (
      <FlashList
        key={cardColumnCount}
        {...gridProps}
        masonry
        data={cards}
        numColumns={cardColumnCount}
        keyExtractor={([firstItem]) => firstItem.key}

        contentContainerStyle={styles.grid}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.gridHeader}
        renderItem={({ item }) => <SiteDayCard items={item} renderItem={renderRow} />}
      />
    );
  }
  return (
    <FlashList
      {...listProps}
      data={cards.flat()}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}

      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      renderItem={renderRow}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.page, paddingTop: 4, paddingBottom: TAB_BAR_CLEARANCE },
  grid: { paddingHorizontal: SPACING.page - SPACING.gap / 2, paddingTop: 8 },
  gridHeader: { paddingHorizontal: SPACING.gap / 2 },
  // Rows overlap by a point, so that pixel rounding leaves no line across a card.
  row: { marginTop: -1, paddingTop: 1, paddingHorizontal: 14 },
  firstRow: { paddingTop: 6, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: {
    marginBottom: SPACING.gap,
    paddingBottom: 6,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
