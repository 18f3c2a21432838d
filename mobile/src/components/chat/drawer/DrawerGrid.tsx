import { memo } from 'react';
import type { ScrollViewProps } from 'react-native';
import { ScrollView } from 'react-native-actions-sheet';
import type { Chat } from '../../../state/chats/chat';
import { useAppSelector } from '../../../state/hooks';
import { selectGiftCounts, selectOwnedItemIds } from '../../../state/ownership/ownershipSelectors';
import { NoResults } from '../../common/states/NoResults';
import { DEFERRED_INITIAL_ROW_COUNT, TileGrid } from '../../common/tiles/TileGrid';
import { getDrawerItems, type DrawerFilter, type DrawerItem } from './drawerItems';
import { DrawerTile } from './DrawerTile';
import { NoGifts } from './NoGifts';
import { StoreLink } from './StoreLink';

export interface DrawerGridProps extends DrawerFilter {
  chat: Chat;
  placeId: string;
  moodId: string | null;
  recentItemIds: readonly string[];
  freeItemIds: readonly string[];
  paddingBottom: number;
  isExpanded: boolean;
  onSelectItem: (item: DrawerItem) => void;
}

/** On Android, ActionSheet's gesture handler cancels the scrolling of any other ScrollView. */
function renderSheetScrollView(props: ScrollViewProps) {
  return <ScrollView {...props} />;
}

export const DrawerGrid = memo(function DrawerGrid({
  chat,
  placeId,
  moodId,
  recentItemIds,
  freeItemIds,
  paddingBottom,
  isExpanded,
  onSelectItem,
  ...filter
}: DrawerGridProps) {
  const ownedItemIds = useAppSelector(selectOwnedItemIds);
  const giftCounts = useAppSelector(selectGiftCounts);
  const listedItemIds = new Set(
    filter.kind === 'gift' ? Object.keys(giftCounts) : [...freeItemIds, ...ownedItemIds],
  );
  const items = getDrawerItems(filter, listedItemIds, [...freeItemIds, ...recentItemIds]);
  // The actions mount in the closed drawer, row by row so that they do not block the composer.
  const isPreloading = filter.kind === 'action' && !isExpanded;

  return (
    <TileGrid
      key={`${filter.kind} ${filter.group}`}
      initialNumToRender={isPreloading ? 1 : DEFERRED_INITIAL_ROW_COUNT}
      items={items}
      renderTile={item => (
        <DrawerTile
          item={item}
          chat={chat}
          quantity={giftCounts[item.id]?.quantity}
          readyQuantity={giftCounts[item.id]?.readyQuantity}
          isFreeToday={freeItemIds.includes(item.id)}
          isSelected={item.id === moodId || item.id === placeId}
          onSelect={onSelectItem}
        />
      )}
      renderScrollComponent={renderSheetScrollView}
      ListEmptyComponent={
        listedItemIds.size === 0 ? (
          NoGifts
        ) : (
          <NoResults message={`None of your ${filter.kind}s match.`} />
        )
      }
      ListFooterComponent={<StoreLink kind={filter.kind} isPrimary={items.length === 0} />}
      paddingBottom={paddingBottom}
      isOffScreen={!isExpanded}
    />
  );
});
