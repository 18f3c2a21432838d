import { isTapRequest } from '@poppet/animation/content/playback/playbackRequest';
import type { ScenePlayer } from '@poppet/animation/content/playback/scenePlayer';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useMemo, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, radii } from '../../../theme/tokens';
import { COLLAPSED_SCENE_HEIGHT, getSceneHeight } from '../../scene/sceneLayout';
import { useCurrentPlayback } from '../../scene/useScenePlayer';
import type { InputPanel } from '../useInputPanel';
import { SceneLabel } from './SceneLabel';

const DRAG_START_DISTANCE = 10;
/** The drag distance is extrapolated by its final velocity over this duration. */
const FLING_SECONDS = 0.2;

interface SceneTapTargetProps {
  player: ScenePlayer;
  inputPanel: InputPanel;
  /** Touch targets that are mounted only while the scene is expanded and no event plays. */
  children: ReactNode;
}

function useCollapseGesture({ readingProgress, setSceneCollapsed, isTyping }: InputPanel) {
  const distance = getSceneHeight(useWindowDimensions().width) - COLLAPSED_SCENE_HEIGHT;

  return useMemo(
    () =>
      Gesture.Pan()
        .enabled(!isTyping)
        .activeOffsetY([-DRAG_START_DISTANCE, DRAG_START_DISTANCE])
        .onChange(({ changeY }) => {
          readingProgress.set(clamp(readingProgress.get() - changeY / distance, 0, 1));
        })
        .onEnd(({ velocityY }) => {
          const finalProgress = readingProgress.get() - (velocityY * FLING_SECONDS) / distance;
          scheduleOnRN(setSceneCollapsed, finalProgress > 0.5);
        }),
    [distance, isTyping, readingProgress, setSceneCollapsed],
  );
}

/** A drag collapses or expands the scene. A tap skips the animation or, without one, expands it. */
export function SceneTapTarget({ player, inputPanel, children }: SceneTapTargetProps) {
  const { isSceneCollapsed, isTyping } = inputPanel;
  const currentRequest = useCurrentPlayback(player);
  const request = currentRequest && !isTapRequest(currentRequest) ? currentRequest : null;
  const hasSkipHint = request?.from === 'partner' && request.type !== 'speech' && !isSceneCollapsed;

  function expandScene() {
    inputPanel.show('none');
    inputPanel.setSceneCollapsed(false);
  }
  const idleProps = isSceneCollapsed
    ? ({ role: 'button', 'aria-label': 'Expand the scene' } as const)
    : ({ accessible: false, tabIndex: -1 } as const);

  return (
    <GestureDetector gesture={useCollapseGesture(inputPanel)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {!isTyping && <View style={styles.handle} />}
        {request === null ? (
          <Pressable {...idleProps} onPress={expandScene} style={StyleSheet.absoluteFill} />
        ) : (
          <Pressable
            role="button"
            aria-label="Skip animation"
            onPress={player.skip}
            style={StyleSheet.absoluteFill}
          >
            {hasSkipHint && <SceneLabel icon={SkipForward} text="Skip" style={styles.hint} />}
          </Pressable>
        )}
        {request === null && !isSceneCollapsed && children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  hint: { left: 10, bottom: 10 },
  handle: {
    position: 'absolute',
    alignSelf: 'center',
    bottom: 5,
    width: 36,
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.overlayBackground,
    opacity: 0.6,
  },
});
