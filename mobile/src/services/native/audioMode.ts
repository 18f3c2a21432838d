import { setAudioModeAsync, setIsAudioActiveAsync, type AudioMode } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { ErrorReporter } from '../errorReporter';

type AudioModeName = 'effects' | 'playback' | 'recording';

const KEEP_AWAKE_TAG = 'voice';

const AUDIO_MODES: Record<AudioModeName, Partial<AudioMode>> = {
  effects: { playsInSilentMode: false, interruptionMode: 'mixWithOthers', allowsRecording: false },
  playback: { playsInSilentMode: true, interruptionMode: 'doNotMix', allowsRecording: false },
  recording: { playsInSilentMode: true, interruptionMode: 'doNotMix', allowsRecording: true },
};

/** The audio mode is global, so this applies one change at a time, and only the newest request. */
export function createAudioModeSwitch(errorReporter: ErrorReporter) {
  let requestedMode: AudioModeName = 'effects';
  let appliedMode: AudioModeName | null = null;
  let isExclusive = false;
  let lastChange = Promise.resolve();

  async function applyRequestedMode(): Promise<void> {
    const mode = requestedMode;
    if (mode === appliedMode) return;

    appliedMode = null;
    if (mode !== 'effects') {
      isExclusive = true;
      // The screen's automatic lock would end a voice message.
      await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    } else if (isExclusive) {
      isExclusive = false;
      await deactivateKeepAwake(KEEP_AWAKE_TAG);
      // Deactivating tells the app that was interrupted to resume its music.
      await setIsAudioActiveAsync(false);
    }
    await setAudioModeAsync(AUDIO_MODES[mode]);
    await setIsAudioActiveAsync(true);
    appliedMode = mode;
  }

  function setMode(mode: AudioModeName): Promise<void> {
    requestedMode = mode;
    lastChange = lastChange.then(applyRequestedMode, applyRequestedMode);
    return lastChange;
  }

  return {
    setMode,
    getMode: () => requestedMode,
    /** Returns to `effects`, unless another mode has been requested since `mode`. */
    leaveMode(mode: AudioModeName): void {
      if (requestedMode !== mode) return;
      // iOS refuses the change during a call. The next `setMode` repeats it.
      setMode('effects').catch((error: unknown) =>
        errorReporter.reportError('leaveAudioMode', error),
      );
    },
  };
}
