import { memo, useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { selectRecentItemIds } from '../../../state/composer/recentsSlice';
import { useAppSelector } from '../../../state/hooks';
import { colors, radii, spacing } from '../../../theme/tokens';
import type { InputPanel } from '../useInputPanel';
import { DrawerContent } from './DrawerContent';
import type { DrawerGridProps } from './DrawerGrid';
import { useDrawerLayout } from './useDrawerLayout';

// A hidden ActionSheet unmounts its tiles, so the closed drawer rests at a snap point of 0%.
const SNAP_POINTS = [0, 100];
const CLOSED_INDEX = 0;
const OPEN_INDEX = 1;
const SPRING = { mass: 1, stiffness: 600, damping: 46, overshootClamping: true };

/** The screen's transition and first page are done by then. */
const MOUNT_DELAY_MS = 700;

export interface ItemDrawerProps extends Pick<
  DrawerGridProps,
  'details' | 'placeId' | 'moodId' | 'onSendItem'
> {
  inputPanel: InputPanel;
}

export const ItemDrawer = memo(function ItemDrawer({
  inputPanel: { type, show },
  ...contentProps
}: ItemDrawerProps) {
  const sheet = useRef<ActionSheetRef>(null);
  const { sheetHeight, parentStyle, paddingBottom } = useDrawerLayout();
  const isOpen = type === 'drawer';
  const close = useCallback(() => show('none'), [show]);
  // The order is constant while the drawer is open, so that no tile moves under the user's finger.
  const recentItemIds = useAppSelector(
    selectRecentItemIds,
    (previous, next) => isOpen || previous === next,
  );

  // ActionSheet's drag handler keeps the callbacks of its first render, so they read a ref.
  const targetIndex = useRef(CLOSED_INDEX);
  function closeAfterDrag(snapIndex: number) {
    if (snapIndex === CLOSED_INDEX && targetIndex.current === OPEN_INDEX) close();
  }

  useEffect(() => {
    targetIndex.current = isOpen ? OPEN_INDEX : CLOSED_INDEX;
    const moveSheet = () => sheet.current?.snapToIndex(targetIndex.current);
    const isMounted = sheet.current?.isOpen();
    if (isOpen || isMounted) return moveSheet();
    const timer = setTimeout(moveSheet, MOUNT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  return (
    <View
      role="region"
      aria-label="Drawer"
      aria-hidden={!isOpen}
      onAccessibilityEscape={close}
      style={[styles.clip, !isOpen && styles.closed]}
    >
      <View style={parentStyle}>
        <ActionSheet
          ref={sheet}
          isModal={false}
          backgroundInteractionEnabled
          gestureEnabled
          closable={false}
          overdrawEnabled={false}
          keyboardHandlerEnabled={false}
          useBottomSafeAreaPadding={false}
          disableElevation
          snapPoints={SNAP_POINTS}
          openAnimationConfig={SPRING}
          onSnapIndexChange={closeAfterDrag}
          containerStyle={{ ...styles.sheet, height: sheetHeight }}
          indicatorStyle={styles.handle}
        >
          <DrawerContent
            {...contentProps}
            recentItemIds={recentItemIds}
            paddingBottom={paddingBottom}
            onClose={close}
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
  handle: {
    width: 38,
    height: 5,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    backgroundColor: colors.raisedBackground,
  },
});
