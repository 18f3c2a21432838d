import { useCallback, useEffect, useMemo, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useKeyboardHandler, useKeyboardState } from 'react-native-keyboard-controller';
import {
  clamp,
  Extrapolation,
  interpolate,
  useDerivedValue,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';

// The emoji picker is about as tall as the phone's keyboard.
const MIN_PICKER_HEIGHT = 250;
const MAX_PICKER_HEIGHT = 346;
const PICKER_HEIGHT_RATIO = 0.4;

/** The smallest on-screen keyboard, which collapses the scene completely. */
const MIN_KEYBOARD_HEIGHT = 216;
const TRANSITION = { duration: 250 };

type PanelType = 'none' | 'keyboard' | 'emoji' | 'drawer';

/** `useReanimatedKeyboardAnimation` skips the intermediate heights on iOS. */
function useKeyboardHeight() {
  const height = useSharedValue(0);
  const saveHeight = (event: { height: number }) => {
    'worklet';
    height.set(event.height);
  };
  useKeyboardHandler({ onMove: saveHeight, onInteractive: saveHeight, onEnd: saveHeight }, []);
  return height;
}

/**
 * Tracks which input is open under the scene, its height, and whether the scene is collapsed.
 * `inputPanel` does not change when the drawer opens, so the scene and the composer do not render.
 */
export function useInputPanel() {
  const [panelType, setPanelType] = useState<PanelType>('none');
  const isDrawerOpen = panelType === 'drawer';
  const type = isDrawerOpen ? 'none' : panelType;
  const bottomInset = useSafeAreaInsets().bottom;
  const windowHeight = useWindowDimensions().height;
  const pickerHeight = clamp(
    Math.round(windowHeight * PICKER_HEIGHT_RATIO),
    MIN_PICKER_HEIGHT,
    MAX_PICKER_HEIGHT,
  );
  const isTyping = useKeyboardState(state => state.isVisible) || type === 'emoji';
  // True after the user has dragged the scene up or scrolled to older events.
  const [isReading, setIsReading] = useState(false);
  const readingProgress = useSharedValue(0);
  const isSceneCollapsed = isTyping || isReading;

  const keyboardHeight = useKeyboardHeight();
  const visiblePickerHeight = useSharedValue(0);
  const height = useDerivedValue(() =>
    Math.max(keyboardHeight.get(), visiblePickerHeight.get(), bottomInset),
  );
  const collapseProgress = useDerivedValue(() =>
    Math.max(
      readingProgress.get(),
      interpolate(height.get(), [bottomInset, MIN_KEYBOARD_HEIGHT], [0, 1], Extrapolation.CLAMP),
    ),
  );

  // The picker takes over the keyboard's height during a switch between the two, so that the
  // composer does not move.
  useEffect(() => {
    if (type === 'emoji') {
      visiblePickerHeight.set(height.get());
      visiblePickerHeight.set(withTiming(pickerHeight, TRANSITION));
    } else {
      const delayMs = type === 'keyboard' ? TRANSITION.duration : 0;
      visiblePickerHeight.set(withDelay(delayMs, withTiming(0, TRANSITION)));
    }
  }, [type, height, pickerHeight, visiblePickerHeight]);

  const setSceneCollapsed = useCallback(
    (isCollapsed: boolean) => {
      setIsReading(isCollapsed);
      readingProgress.set(withTiming(Number(isCollapsed), TRANSITION));
    },
    [readingProgress],
  );

  const show = useCallback(
    (nextType: PanelType) => {
      setPanelType(nextType);
      if (nextType !== 'keyboard') Keyboard.dismiss();
      if (nextType === 'drawer') setSceneCollapsed(false);
    },
    [setSceneCollapsed],
  );

  // The previous screen can leave the keyboard open, and no event would report its height.
  useEffect(() => Keyboard.dismiss(), []);

  const isDismissible = type === 'emoji' || isDrawerOpen;
  useBackButton(useIsScreenActive() && isDismissible, () => show('none'));

  const inputPanel = useMemo(
    () => ({
      type,
      show,
      height,
      pickerHeight,
      collapseProgress,
      readingProgress,
      isTyping,
      isSceneCollapsed,
      setSceneCollapsed,
    }),
    [
      type,
      show,
      height,
      pickerHeight,
      collapseProgress,
      readingProgress,
      isTyping,
      isSceneCollapsed,
      setSceneCollapsed,
    ],
  );
  return { inputPanel, isDrawerOpen };
}

export type InputPanel = ReturnType<typeof useInputPanel>['inputPanel'];
