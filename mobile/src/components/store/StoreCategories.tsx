import type { Avatar, CatalogItem, ItemKind } from '@poppet/core';
import { useIsFocused } from '@react-navigation/native';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ChipTabs } from '../common/controls/ChipTabs';
import { TabPanels } from '../common/layout/TabPanels';
import { OwnershipBoundary } from '../common/states/OwnershipBoundary';
import { EarnCoinsCard } from './coins/EarnCoinsCard';
import { DailyFreeCards } from './DailyFreeCards';
import { StoreGrid, type TileLayout } from './StoreGrid';
import { CATEGORY_TABS, listItemsForSale } from './storeItems';

const TILE_LAYOUTS: Partial<Record<ItemKind, TileLayout>> = { place: 'landscape', pack: 'large' };

/** In a shorter window, the Earn coins card scrolls with the grid. */
const MIN_HEIGHT_FOR_FIXED_CARD = 750;

interface StoreCategoriesProps {
  kind: ItemKind;
  avatar: Avatar;
  onSelectKind: (kind: ItemKind) => void;
  onSelectItem: (item: CatalogItem) => void;
  onEarnCoins: () => void;
}

interface CategoryGridProps extends Omit<StoreCategoriesProps, 'onSelectKind'> {
  hasEarnCoinsCard: boolean;
}

const CategoryGrid = memo(function CategoryGrid({
  kind,
  avatar,
  hasEarnCoinsCard,
  onSelectItem,
  onEarnCoins,
}: CategoryGridProps) {
  const hasFreeCards = kind === 'action' || kind === 'place';
  const header = (
    <>
      {hasEarnCoinsCard && <EarnCoinsCard onPress={onEarnCoins} />}
      {hasFreeCards && <DailyFreeCards avatar={avatar} onSelect={onSelectItem} />}
    </>
  );

  return (
    <StoreGrid
      items={listItemsForSale(kind)}
      avatar={avatar}
      tileLayout={TILE_LAYOUTS[kind]}
      header={hasEarnCoinsCard || hasFreeCards ? header : undefined}
      onSelect={onSelectItem}
    />
  );
});

/** The Store tab mounts at the start of the app, and draws no tile until it is visited. */
function AfterFirstFocus({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused && !wasFocused) setWasFocused(true);
  return wasFocused && children;
}

export function StoreCategories({ onSelectKind, ...gridProps }: StoreCategoriesProps) {
  const { kind, onEarnCoins } = gridProps;
  const isCardFixed = useWindowDimensions().height >= MIN_HEIGHT_FOR_FIXED_CARD;

  return (
    <>
      {isCardFixed && <EarnCoinsCard onPress={onEarnCoins} />}
      <View style={styles.tabs}>
        <ChipTabs tabs={CATEGORY_TABS} selectedId={kind} onSelect={onSelectKind} />
      </View>
      <AfterFirstFocus>
        <OwnershipBoundary>
          <TabPanels selectedId={kind}>
            <CategoryGrid {...gridProps} hasEarnCoinsCard={!isCardFixed} />
          </TabPanels>
        </OwnershipBoundary>
      </AfterFirstFocus>
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingBottom: 6 },
});
