import { Button } from '@Components/Button';
import { TAB_BAR_CLEARANCE } from '@Components/TabScreen';
import { RADIUS, SPACING } from '@Constants/theme';
import { useTheme } from '@Hooks/useTheme';
import { FlashList } from '@shopify/flash-list';
import type { SiteDay } from '@Stores/siteDays';
import type { IsoDate } from '@Types/dates';
import { toggleItem } from '@Utils/toggleItem';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { buildListItems, countTasks, type ListItem } from '../listItems';
import { DayTaskRow } from './DayTaskRow';
import { EmptyDay } from './EmptyDay';
import { InstructionsBanner } from './InstructionsBanner';
import { SiteDayHeader } from './SiteDayHeader';

interface SiteDayListProps {
  sites: readonly SiteDay[];
  today: IsoDate;
}

export function SiteDayList({ sites, today }: SiteDayListProps): ReactElement {
  const { t } = useTranslation();
  const { getAccent, getTint } = useTheme();
  const [expandedIds, setExpandedIds] = useState<readonly string[]>([]);
  const items = useMemo(() => buildListItems(sites, expandedIds), [sites, expandedIds]);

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

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          <InstructionsBanner />
          {sites.every((site) => countTasks(site) === 0) && <EmptyDay sites={sites} />}
        </>
      }
      renderItem={({ item }) => (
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
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.page, paddingTop: 4, paddingBottom: TAB_BAR_CLEARANCE },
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
