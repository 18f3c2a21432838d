import { LOUDNESS_INTERVAL_MS, MAX_VOICE_DURATION_MS } from '@poppet/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Square from 'lucide-react-native/icons/square';
import { StyleSheet, View } from 'react-native';
import { colors, MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '../../../theme/tokens';
import { Touchable } from '../../common/controls/Touchable';
import { AppText } from '../../common/typography/AppText';
import { formatDuration } from './formatDuration';
import type { VoiceRecorder } from './useVoiceRecorder';
import { BAR_PITCH, WaveformBars } from './WaveformBars';

const COUNTDOWN_SECONDS = 10;
const TIME_WIDTH = 74;
const HINT_WIDTH = 140;

/** The content of the composer's field during a recording. */
export function RecordingPill({ recorder, width }: { recorder: VoiceRecorder; width: number }) {
  const { mode, loudness } = recorder;
  const seconds = Math.floor((loudness.length * LOUDNESS_INTERVAL_MS) / 1000);
  const remainingSeconds = MAX_VOICE_DURATION_MS / 1000 - seconds;
  const isEnding = remainingSeconds <= COUNTDOWN_SECONDS;
  const waveformWidth = width - TIME_WIDTH - (mode === 'held' ? HINT_WIDTH : sizes.touchTarget);
  const barCount = Math.floor(waveformWidth / BAR_PITCH);

  return (
    <View style={styles.row}>
      <View accessible role="timer" aria-label={`Recording, ${seconds} s`} style={styles.time}>
        <View style={styles.dot} />
        <AppText
          variant="label"
          color={isEnding ? 'errorColor' : 'textPrimary'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.digits}
        >
          {isEnding ? `−${formatDuration(remainingSeconds)}` : formatDuration(seconds)}
        </AppText>
      </View>
      <WaveformBars
        loudness={loudness.slice(-barCount).padStart(barCount, '0')}
        width={waveformWidth}
        color={colors.accentText}
      />
      {mode === 'held' ? (
        <View style={[styles.trailing, { width: HINT_WIDTH }]}>
          <ChevronLeft size={16} color={colors.textSecondary} />
          <AppText variant="secondary" color="textSecondary" maxFontSizeMultiplier={1}>
            Slide to cancel
          </AppText>
        </View>
      ) : (
        <Touchable
          accessibilityLabel="Stop recording"
          onPress={() => recorder.finish('keep')}
          style={[styles.trailing, { width: sizes.touchTarget }]}
        >
          <Square size={18} color={colors.errorColor} fill={colors.errorColor} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  time: { width: TIME_WIDTH, flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: 14 },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.errorColor,
  },
  digits: { fontVariant: ['tabular-nums'] },
  trailing: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
