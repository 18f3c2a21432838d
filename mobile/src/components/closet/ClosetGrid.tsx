import {
  wearItem,
  ITEMS_BY_KIND,
  OPTIONAL_SLOTS,
  type Avatar,
  type AvatarSlot,
} from '@poppet/core';
import { memo, useDeferredValue, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useAppSelector } from '../../state/hooks';
import { selectOwnedItemIds } from '../../state/ownership/ownershipSelectors';
import { DEFERRED_INITIAL_ROW_COUNT, TileGrid, useTileArtSize } from '../common/tiles/TileGrid';
import { ClosetTile } from './ClosetTile';
import type { EditorAction } from './editorState';
import { LOCKED_ITEM_BAR_HEIGHT } from './LockedItemBar';
import { useInitialRow } from './useInitialRow';

const NO_ITEM = { id: 'none', name: 'None', price: 0, isLocked: false };

const COLUMN_COUNT = 3;
/** Smaller tiles show more of the range of skin tones without scrolling. */
const SKIN_COLUMN_COUNT = 4;
const MIN_WIDTH_FOR_SKIN_COLUMNS = 375;

interface ClosetGridProps {
  avatar: Avatar;
  slot: AvatarSlot;
  onEdit: (action: EditorAction) => void;
}

/** Returns None if `slot` can be empty, then the owned items, then the locked ones. */
function listOptions(slot: AvatarSlot, ownedItemIds: ReadonlySet<string>) {
  const options = ITEMS_BY_KIND.closet
    .filter(item => item.slot === slot)
    .map(item => ({ ...item, isLocked: !ownedItemIds.has(item.id) }));

  return [
    ...(OPTIONAL_SLOTS.some(optionalSlot => optionalSlot === slot) ? [NO_ITEM] : []),
    ...options.filter(({ isLocked }) => !isLocked),
    ...options.filter(({ isLocked }) => isLocked),
  ];
}

export const ClosetGrid = memo(function ClosetGrid({ avatar, slot, onEdit }: ClosetGridProps) {
  const ownedItemIds = useAppSelector(selectOwnedItemIds);
  const options = useMemo(() => listOptions(slot, ownedItemIds), [slot, ownedItemIds]);
  // A new color redraws every tile, which must not delay the preview.
  const tileAvatar = useDeferredValue(avatar);
  const { width, fontScale } = useWindowDimensions();
  const isWindowWide = width / fontScale >= MIN_WIDTH_FOR_SKIN_COLUMNS;
  const columnCount = slot === 'skin' && isWindowWide ? SKIN_COLUMN_COUNT : COLUMN_COUNT;
  const artSize = useTileArtSize(columnCount).height;
  const paddingBottom = useBottomPadding() + LOCKED_ITEM_BAR_HEIGHT;
  const wornIndex = options.findIndex(({ id }) => id === (avatar.slots[slot] ?? NO_ITEM.id));
  const wornRowIndex = Math.floor(wornIndex / columnCount);
  const initialRowProps = useInitialRow<typeof NO_ITEM>(wornRowIndex, paddingBottom);

  return (
    <TileGrid
      initialNumToRender={DEFERRED_INITIAL_ROW_COUNT}
      {...initialRowProps}
      items={options}
      columnCount={columnCount}
      paddingBottom={paddingBottom}
      renderTile={({ id, name, price, isLocked }) => {
        const itemId = id === NO_ITEM.id ? null : id;
        return (
          <ClosetTile
            avatar={wearItem(tileAvatar, slot, itemId)}
            slot={slot}
            name={name}
            price={price}
            artSize={artSize}
            isLocked={isLocked}
            isSelected={itemId === avatar.slots[slot]}
            onEdit={onEdit}
          />
        );
      }}
    />
  );
});
