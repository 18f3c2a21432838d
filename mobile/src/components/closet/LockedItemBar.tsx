import type { Avatar } from '@poppet/core';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppSelector } from '../../state/hooks';
import { selectOwnedItemIds } from '../../state/ownership/ownershipSelectors';
import { colors, radii, spacing } from '../../theme/tokens';
import { Button } from '../common/controls/Button';
import { CoinAmount } from '../common/indicators/CoinAmount';
import { BottomFade } from '../common/layout/BottomFade';
import { AppText } from '../common/typography/AppText';
import { listUnownedItems } from './avatarEdits';
import type { PanelId } from './closetTabs';
import { useOpenStore } from './useOpenStore';

export const LOCKED_ITEM_BAR_HEIGHT = 60;

/** Appears while `avatar` wears an item of the open panel that the user does not own. */
export function LockedItemBar({ avatar, panelId }: { avatar: Avatar; panelId: PanelId }) {
  const openStore = useOpenStore(avatar);
  const ownedItemIds = useAppSelector(selectOwnedItemIds);
  const bottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const item = listUnownedItems(avatar, ownedItemIds).find(unowned => unowned.slot === panelId);
  if (!item) return null;

  return (
    <>
      <BottomFade height={bottom + LOCKED_ITEM_BAR_HEIGHT + spacing.lg} />
      <Animated.View entering={FadeIn} style={[styles.bar, { bottom }]}>
        <View style={styles.item}>
          <AppText variant="label" numberOfLines={1}>
            {item.name}
          </AppText>
          <CoinAmount amount={item.price} />
        </View>
        <Button
          label="Get in Store"
          icon={ShoppingBag}
          size="compact"
          onPress={() => openStore(item.id)}
        />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    minHeight: LOCKED_ITEM_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.raisedBackground,
    backgroundColor: colors.sheetBackground,
  },
  item: { flex: 1 },
});
