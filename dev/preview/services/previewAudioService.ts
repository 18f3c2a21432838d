import { createSilentAudio } from '@poppet/backend/src/testing/createSilentAudio';
import { AppError } from '@poppet/core';
import type { AudioService } from '@poppet/mobile/src/services/deviceServices';
import { BlobSource, Input, MP4 } from 'mediabunny';
import { getSimulatedDecibels } from '../../fakes/simulatedSpeech';
import { getPermission, requestPermission } from '../permissions';
import { getPhoneState, updatePhoneState } from '../phoneState';

const PROGRESS_INTERVAL_MS = 100;

async function readDurationMs(uri: string): Promise<number> {
  const source = new BlobSource(await (await fetch(uri)).blob());
  return (await new Input({ formats: [MP4], source }).computeDuration()) * 1000;
}

/**
 * Not every browser has an AAC codec, so the preview records silence with simulated levels and plays
 * without sound. The status bar shows what a phone would be doing.
 */
export const previewAudioService: AudioService = {
  getPermission: async () => getPermission('microphone'),
  requestPermission: () => requestPermission('microphone'),

  async startRecording() {
    if (getPhoneState().isInCall) throw new AppError('microphone_unavailable', 'a call is active');
    const startTime = performance.now();
    const getDurationMs = () => performance.now() - startTime;
    let uri = '';
    updatePhoneState({ audioActivity: 'Recording' });

    return {
      getStatus: () => ({
        isRecording: !getPhoneState().isInCall,
        durationMs: getDurationMs(),
        decibels: getSimulatedDecibels(getDurationMs()),
      }),
      async stop() {
        updatePhoneState({ audioActivity: null });
        uri = URL.createObjectURL(new Blob([await createSilentAudio(getDurationMs())]));
        return uri;
      },
      deleteFile: async () => URL.revokeObjectURL(uri),
    };
  },

  playVoice({ uri, startMs, rate, onProgress, onStop, onError }) {
    const startTime = performance.now();
    let durationMs = Infinity;
    let isStopped = false;

    function stopPlayback() {
      if (!isStopped) updatePhoneState({ audioActivity: null });
      isStopped = true;
      clearInterval(timer);
    }

    const timer = setInterval(() => {
      const positionMs = Math.min(startMs + (performance.now() - startTime) * rate, durationMs);
      if (positionMs < durationMs && !getPhoneState().isInCall) return onProgress(positionMs);
      stopPlayback();
      onStop(positionMs);
    }, PROGRESS_INTERVAL_MS);

    updatePhoneState({ audioActivity: 'Playing a voice message' });
    readDurationMs(uri).then(
      fileDurationMs => (durationMs = fileDurationMs),
      (error: unknown) => {
        if (!isStopped) onError(new AppError('voice_unreadable', String(error)));
        stopPlayback();
      },
    );
    return stopPlayback;
  },

  async playEffect(asset) {
    if (getPhoneState().audioActivity !== null) return;
    updatePhoneState({ lastEffect: { asset, playedAt: Date.now() } });
    // A browser refuses to play before the user's first gesture.
    if (navigator.userActivation.hasBeenActive) await new Audio(String(asset)).play();
  },
};
