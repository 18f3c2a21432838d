import { LOUDNESS_INTERVAL_MS, MAX_VOICE_DURATION_MS } from '@poppet/core';
import type { AudioService } from '../../../services/deviceServices';
import { encodeLoudness } from './loudness';

interface RecordingListeners {
  /** Receives the loudness so far, which has one digit for each LOUDNESS_INTERVAL_MS. */
  onLoudness: (loudness: string) => void;
  /** The system interrupted the recording, or it reached the maximum duration. */
  onEnd: () => void;
}

export type VoiceRecording = Awaited<ReturnType<typeof startVoiceRecording>>;

/** Records, and samples the microphone's level until `stop` is called. */
export async function startVoiceRecording(
  audioService: AudioService,
  { onLoudness, onEnd }: RecordingListeners,
) {
  const recorder = await audioService.startRecording();
  const levels: number[] = [];

  const timer = setInterval(() => {
    const { isRecording, durationMs, decibels } = recorder.getStatus();
    // A late timer fills the intervals that it missed, so that the levels stay aligned with the audio.
    while (levels.length < Math.round(durationMs / LOUDNESS_INTERVAL_MS)) levels.push(decibels);
    onLoudness(encodeLoudness(levels));
    if (!isRecording || durationMs >= MAX_VOICE_DURATION_MS) onEnd();
  }, LOUDNESS_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(timer);
      const loudness = encodeLoudness(levels);
      const durationMs = loudness.length * LOUDNESS_INTERVAL_MS;
      return { uri: await recorder.stop(), durationMs, loudness };
    },
    deleteFile: recorder.deleteFile,
  };
}
