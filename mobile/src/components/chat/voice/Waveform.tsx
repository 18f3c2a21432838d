import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, SECOND_TAP_TIMEOUT_MS, sizes } from '../../../theme/tokens';
import { formatDuration } from './formatDuration';
import { useVoicePlayerContext, type VoiceTrack } from './useVoicePlayer';
import { WaveformBars } from './WaveformBars';

const ACCESSIBILITY_STEP_MS = 5000;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** Below the activation distance of the reply swipe, so that a drag on the waveform seeks. */
const DRAG_DISTANCE = 4;

interface WaveformProps {
  track: VoiceTrack;
  width: number;
  positionSeconds: number;
  onDoubleTap?: () => void;
}

/** A tap plays from its position. The waveform of the current track can also be dragged. */
export function Waveform({ track, width, positionSeconds, onDoubleTap }: WaveformProps) {
  const { playback, positionMs, play } = useVoicePlayerContext();
  const { durationMs, loudness } = track;
  const isCurrent = playback?.track.id === track.id;
  const dragX = useSharedValue<number | null>(null);

  const seekTo = (ms: number) => play(track, clamp(ms, 0, durationMs));
  const seekToX = (x: number) => {
    seekTo((x / width) * durationMs);
    dragX.set(null);
  };
  const tap = Gesture.Tap().onEnd(({ x }) => scheduleOnRN(seekToX, x));
  const doubleTap =
    onDoubleTap &&
    Gesture.Tap().numberOfTaps(2).maxDelay(SECOND_TAP_TIMEOUT_MS).runOnJS(true).onEnd(onDoubleTap);
  const drag = Gesture.Pan()
    .enabled(isCurrent)
    .activeOffsetX([-DRAG_DISTANCE, DRAG_DISTANCE])
    .onUpdate(({ x }) => dragX.set(x))
    .onEnd(({ x }) => scheduleOnRN(seekToX, x));

  const unplayedWidth = useDerivedValue(() => {
    const playedWidth = dragX.get() ?? (positionMs.get() / durationMs) * width;
    return isCurrent ? width - clamp(playedWidth, 0, width) : 0;
  });
  // Two opposite translations clip the bars without a layout on each frame.
  const clipStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -unplayedWidth.get() }] }));
  const barsStyle = useAnimatedStyle(() => ({ transform: [{ translateX: unplayedWidth.get() }] }));
  const barProps = { loudness, width, color: colors.textPrimary };

  return (
    <GestureDetector
      gesture={Gesture.Race(drag, doubleTap ? Gesture.Exclusive(doubleTap, tap) : tap)}
    >
      <View
        accessible
        collapsable={false}
        role="slider"
        aria-label="Position"
        aria-valuetext={formatDuration(positionSeconds)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          seekTo(
            positionSeconds * 1000 + (actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_MS,
          )
        }
        style={[styles.container, { width }]}
      >
        <WaveformBars {...barProps} opacity={isCurrent ? 0.4 : 0.9} />
        {isCurrent && (
          <Animated.View style={[styles.clip, clipStyle]}>
            <Animated.View style={barsStyle}>
              <WaveformBars {...barProps} />
            </Animated.View>
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { height: sizes.touchTarget, justifyContent: 'center', overflow: 'hidden' },
  clip: { position: 'absolute', inset: 0, justifyContent: 'center', overflow: 'hidden' },
});
