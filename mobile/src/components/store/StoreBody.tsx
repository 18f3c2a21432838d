import { DEFAULT_AVATAR, findItem, type Avatar, type ItemKind } from '@poppet/core';
import { useCallback, useState } from 'react';
import { useOwnAvatar } from '../../hooks/useOwnAvatar';
import { Screen } from '../common/layout/Screen';
import { ConnectionPill } from '../common/states/ConnectionPill';
import { EarnCoinsSheet } from './coins/EarnCoinsSheet';
import { ItemSheet } from './item/ItemSheet';
import { StoreCategories } from './StoreCategories';
import { StoreHeader } from './StoreHeader';
import { StoreSearch } from './StoreSearch';
import type { StoreOrigin } from './useStoreOrigin';

interface StoreBodyProps {
  origin: StoreOrigin;
  initialKind: ItemKind;
  /** Opens the sheet of this item at once. */
  initialItemId?: string;
  /** Replaces the saved avatar in tiles and previews. */
  unsavedAvatar?: Avatar;
}

export function StoreBody({ origin, initialKind, initialItemId, unsavedAvatar }: StoreBodyProps) {
  const savedAvatar = useOwnAvatar();
  const avatar = unsavedAvatar ?? savedAvatar ?? DEFAULT_AVATAR;
  const [kind, setKind] = useState(initialKind);
  const [selectedItem, setSelectedItem] = useState(findItem(initialItemId ?? null));
  const [isSearching, setIsSearching] = useState(false);
  const [isEarnSheetOpen, setIsEarnSheetOpen] = useState(false);
  const startSearch = useCallback(() => setIsSearching(true), []);
  const openEarnSheet = useCallback(() => setIsEarnSheetOpen(true), []);

  return (
    <Screen>
      {isSearching ? (
        <StoreSearch
          avatar={avatar}
          onSelectItem={setSelectedItem}
          onCancel={() => setIsSearching(false)}
        />
      ) : (
        <>
          <StoreHeader origin={origin} onEarnCoins={openEarnSheet} onSearch={startSearch} />
          <ConnectionPill />
          <StoreCategories
            kind={kind}
            avatar={avatar}
            onSelectKind={setKind}
            onSelectItem={setSelectedItem}
            onEarnCoins={openEarnSheet}
          />
        </>
      )}
      <ItemSheet
        item={selectedItem}
        avatar={avatar}
        origin={origin}
        onClose={() => setSelectedItem(undefined)}
      />
      <EarnCoinsSheet isOpen={isEarnSheetOpen} onClose={() => setIsEarnSheetOpen(false)} />
    </Screen>
  );
}
