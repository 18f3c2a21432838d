import { memo, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import { selectRecentItemIds } from '../../../state/composer/recentsSlice';
import { useAppSelector } from '../../../state/hooks';
import { selectFreeTodayItemIds } from '../../../state/ownership/dailyFreeSelectors';
import { colors, radii } from '../../../theme/tokens';
import type { InputPanel } from '../useInputPanel';
import { DrawerContent, type DrawerContentProps } from './DrawerContent';
import { useDrawerLayout } from './useDrawerLayout';
import { useDrawerPosition } from './useDrawerPosition';

const SPRING = { mass: 1, stiffness: 600, damping: 46, overshootClamping: true };

export interface ItemDrawerProps extends Pick<
  DrawerContentProps,
  'chat' | 'placeId' | 'moodId' | 'requestedFilter' | 'onSendItem'
> {
  inputPanel: InputPanel;
  isDrawerOpen: boolean;
}

export const ItemDrawer = memo(function ItemDrawer({
  inputPanel: { show },
  isDrawerOpen: isOpen,
  ...contentProps
}: ItemDrawerProps) {
  const { sheetHeight, parentStyle, paddingBottom } = useDrawerLayout();
  const closeDrawer = useCallback(() => show('none'), [show]);
  const { sheetProps, dragGesture } = useDrawerPosition(isOpen, sheetHeight, closeDrawer);
  const [isExpanded, setIsExpanded] = useState(false);
  const { partnerId } = contentProps.chat;
  const [giftTo, setGiftTo] = useState(partnerId);
  // A gift to oneself cannot be undone, so that choice ends with the drawer.
  if (!isOpen && giftTo !== partnerId) setGiftTo(partnerId);
  // The order is constant while the drawer is open, so that no tile moves under the user's finger.
  const isOpenOrEqual = (previous: unknown, next: unknown) => isOpen || previous === next;
  const recentItemIds = useAppSelector(selectRecentItemIds, isOpenOrEqual);
  const freeItemIds = useAppSelector(selectFreeTodayItemIds, isOpenOrEqual);

  return (
    <View
      role="region"
      aria-label="Drawer"
      aria-hidden={!isOpen}
      onAccessibilityEscape={closeDrawer}
      style={[styles.clip, !isOpen && styles.closed]}
    >
      <View style={parentStyle}>
        <ActionSheet
          {...sheetProps}
          isModal={false}
          backgroundInteractionEnabled
          closable={false}
          overdrawEnabled={false}
          keyboardHandlerEnabled={false}
          useBottomSafeAreaPadding={false}
          disableElevation
          onChange={visiblePercent => setIsExpanded(visiblePercent === 100)}
          openAnimationConfig={SPRING}
          containerStyle={{ ...styles.sheet, height: sheetHeight }}
        >
          <DrawerContent
            {...contentProps}
            recentItemIds={recentItemIds}
            freeItemIds={freeItemIds}
            paddingBottom={paddingBottom}
            giftTo={giftTo}
            isExpanded={isExpanded}
            dragGesture={dragGesture}
            onChangeGiftTo={setGiftTo}
            onClose={closeDrawer}
          />
        </ActionSheet>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  clip: { position: 'absolute', inset: 0, overflow: 'hidden' },
  closed: { pointerEvents: 'none' },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheetBackground,
  },
});
