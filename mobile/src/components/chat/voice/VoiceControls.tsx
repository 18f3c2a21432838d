import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '../../../theme/tokens';
import { Touchable } from '../../common/controls/Touchable';
import { AppText } from '../../common/typography/AppText';
import { formatDuration } from './formatDuration';
import { useVoicePlayerContext, type VoiceTrack } from './useVoicePlayer';
import { Waveform } from './Waveform';

const TRAILING_WIDTH = 50;

interface VoiceControlsProps {
  track: VoiceTrack;
  /** Completes the labels "Play …" and "Pause …". */
  description: string;
  width: number;
  onDoubleTap?: () => void;
  onLongPress?: () => void;
}

/** Renders once a second, and only for the current track. */
function usePositionSeconds(isCurrent: boolean): number {
  const { positionMs } = useVoicePlayerContext();
  const [positionSeconds, setPositionSeconds] = useState(0);
  useAnimatedReaction(
    () => (isCurrent ? Math.floor(positionMs.get() / 1000) : 0),
    (seconds, previousSeconds) => {
      if (seconds !== previousSeconds) scheduleOnRN(setPositionSeconds, seconds);
    },
  );
  return positionSeconds;
}

/** The play button, the waveform, the time and the speed of a voice message or a draft. */
export function VoiceControls({
  track,
  description,
  width,
  onDoubleTap,
  onLongPress,
}: VoiceControlsProps) {
  const { playback, rate, play, pause, toggleRate } = useVoicePlayerContext();
  const status = playback?.track.id === track.id ? playback.status : null;
  const isRunning = status === 'requested' || status === 'playing';
  const durationSeconds = Math.max(1, Math.round(track.durationMs / 1000));
  const positionSeconds = Math.min(usePositionSeconds(status !== null), durationSeconds);
  const Icon = isRunning ? Pause : Play;
  const timeText = (
    <AppText variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.time}>
      {formatDuration(status === null ? durationSeconds : positionSeconds)}
    </AppText>
  );

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityLabel={`${isRunning ? 'Pause' : 'Play'} ${description}`}
        aria-busy={status === 'requested'}
        onPress={() => (isRunning ? pause() : play(track))}
        onLongPress={onLongPress}
        style={styles.playButton}
      >
        {status === 'requested' ? (
          <ActivityIndicator color={colors.textPrimary} />
        ) : (
          <Icon size={20} color={colors.textPrimary} fill={colors.textPrimary} />
        )}
      </Touchable>
      <Waveform
        track={track}
        width={width - sizes.touchTarget - TRAILING_WIDTH}
        positionSeconds={positionSeconds}
        onDoubleTap={onDoubleTap}
      />
      {status === null ? (
        <View style={styles.trailing}>{timeText}</View>
      ) : (
        <Touchable
          accessibilityLabel={`Speed ${rate}×`}
          onPress={toggleRate}
          style={styles.trailing}
        >
          {timeText}
          <View style={styles.rate}>
            <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {rate}×
            </AppText>
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  playButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  trailing: {
    width: TRAILING_WIDTH,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingRight: spacing.xs,
  },
  time: { fontVariant: ['tabular-nums'] },
  rate: {
    width: 34,
    alignItems: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.overlayBackground,
  },
});
