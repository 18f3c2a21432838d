import {
  wearItem,
  ITEMS_BY_KIND,
  listSlotItemIds,
  REQUIRED_SLOTS,
  type Avatar,
  type AvatarSlot,
} from '@poppet/core';
import { memo, useDeferredValue, useMemo } from 'react';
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
    ...(REQUIRED_SLOTS.some(requiredSlot => requiredSlot === slot) ? [] : [NO_ITEM]),
    ...options.filter(({ isLocked }) => !isLocked),
    ...options.filter(({ isLocked }) => isLocked),
  ];
}

export const ClosetGrid = memo(function ClosetGrid({ avatar, slot, onEdit }: ClosetGridProps) {
  const ownedItemIds = useAppSelector(selectOwnedItemIds);
  const options = useMemo(() => listOptions(slot, ownedItemIds), [slot, ownedItemIds]);
  // A new color redraws every tile, which must not delay the preview.
  const tileAvatar = useDeferredValue(avatar);
  const artSize = useTileArtSize(COLUMN_COUNT).height;
  const paddingBottom = useBottomPadding() + LOCKED_ITEM_BAR_HEIGHT;
  const wornIds = listSlotItemIds(avatar, slot);
  const selectedIds = wornIds.length > 0 ? wornIds : [NO_ITEM.id];
  const wornIndex = options.findIndex(({ id }) => selectedIds.includes(id));
  const wornRowIndex = Math.floor(wornIndex / COLUMN_COUNT);
  const { gridProps, firstDrawnRowIndex } = useInitialRow<typeof NO_ITEM>(
    wornRowIndex,
    paddingBottom,
  );

  return (
    <TileGrid
      initialNumToRender={DEFERRED_INITIAL_ROW_COUNT}
      {...gridProps}
      items={options}
      columnCount={COLUMN_COUNT}
      paddingBottom={paddingBottom}
      renderTile={({ id, name, price, isLocked }, index) => {
        const itemId = id === NO_ITEM.id ? null : id;
        return (
          <ClosetTile
            avatar={wearItem(tileAvatar, slot, itemId)}
            slot={slot}
            name={name}
            price={price}
            artSize={artSize}
            hasArt={index >= firstDrawnRowIndex * COLUMN_COUNT}
            isLocked={isLocked}
            isSelected={selectedIds.includes(id)}
            onEdit={onEdit}
          />
        );
      }}
    />
  );
});
