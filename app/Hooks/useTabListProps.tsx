import { useScrollToTop } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef } from 'react';
import { RefreshControl } from 'react-native';

import { useSyncNow } from './useSyncNow';
import { useTheme } from './useTheme';

interface TabListProps<Item> extends Pick<
  FlashListProps<Item>,
  'refreshControl' | 'maintainVisibleContentPosition'
> {
  ref: RefObject<FlashListRef<Item> | null>;
}

/** FlashList would otherwise follow the first card to its new position after a sort. */
const KEEP_SCROLL_OFFSET = { disabled: true };

/** For a tab's `FlashList`: pulling it down syncs, and pressing the tab scrolls it to the top. */
export function useTabListProps<Item>(): TabListProps<Item> {
  const { colors } = useTheme();
  const sync = useSyncNow();
  const ref = useRef<FlashListRef<Item>>(null);
  useScrollToTop(ref);
  return {
    ref,
    maintainVisibleContentPosition: KEEP_SCROLL_OFFSET,
    refreshControl: sync ? (
      <RefreshControl
        refreshing={sync.isSyncing}
        tintColor={colors.secondaryText}
        colors={[colors.primary]}
        onRefresh={sync.syncNow}
      />
    ) : undefined,
  };
}
