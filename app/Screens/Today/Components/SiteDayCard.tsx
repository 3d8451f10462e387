import { SPACING } from '@Constants/theme';
import { FlashList } from '@shopify/flash-list';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ListItem } from '../listItems';

interface SiteDayCardProps {
  items: readonly ListItem[];
  renderItem: (info: { item: ListItem }) => ReactElement;
}

const MAX_MOUNTED_ROW_COUNT = 40;

/** One cell of the grid in a wide window. With very many rows it scrolls, to stay virtualized. */
export function SiteDayCard({ items, renderItem }: SiteDayCardProps): ReactElement {
  if (items.length > MAX_MOUNTED_ROW_COUNT) {
    return (
      <View style={[styles.cell, styles.scrollingCell]}>
        <FlashList
          nestedScrollEnabled
          data={items}
          keyExtractor={(item) => item.key}
          renderItem={renderItem}
        />
      </View>
    );
  }
  return (
    <View style={styles.cell}>
      {items.map((item) => (
        <Fragment key={item.key}>{renderItem({ item })}</Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: SPACING.gap / 2 },
  scrollingCell: { height: 600, marginBottom: SPACING.gap },
});
