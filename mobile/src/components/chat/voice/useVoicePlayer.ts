import { createContext, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useRequiredContext } from '../../../hooks/useRequiredContext';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';

const FAST_RATE = 1.5;
/** Playback that stops this close to the end has finished. */
const END_TOLERANCE_MS = 300;
/**
 * The duration exceeds the interval of progress reports, so that the position animates
 * continuously.
 */
const POSITION_TIMING = { duration: 400, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

export interface VoiceTrack {
  /** The event's `clientId`, or the file name of a draft. */
  id: string;
  senderId: string;
  durationMs: number;
  loudness: string;
  /** Returns the URI of a local file, after downloading it if necessary. */
  loadUri: () => Promise<string>;
}

interface Playback {
  track: VoiceTrack;
  /** `requested` includes the download. */
  status: 'requested' | 'playing' | 'paused';
}

export interface VoicePlayer {
  /** The only playback of the chat, so two voice messages never play at once. */
  playback: Playback | null;
  positionMs: SharedValue<number>;
  rate: number;
  /** Without `startMs`, a paused track resumes. */
  play: (track: VoiceTrack, startMs?: number) => void;
  pause: () => void;
  stop: () => void;
  toggleRate: () => void;
  /** Nothing plays while the player is suspended, as during a recording. */
  setIsSuspended: (isSuspended: boolean) => void;
}

export const VoicePlayerContext = createContext<VoicePlayer | null>(null);
VoicePlayerContext.displayName = 'VoicePlayerContext';

export function useVoicePlayerContext(): VoicePlayer {
  return useRequiredContext(VoicePlayerContext);
}

export function useVoicePlayer(): VoicePlayer {
  const { audioService } = useServices();
  const { showError } = useToast();
  const [playback, setPlayback] = useState<Playback | null>(null);
  const [rate, setRate] = useState(1);
  const [isSuspended, setIsSuspended] = useState(false);
  const positionMs = useSharedValue(0);
  const audio = useRef<AbortController>(null);

  const stop = useCallback(() => {
    audio.current?.abort();
    setPlayback(null);
  }, []);

  const pause = useCallback(() => {
    audio.current?.abort();
    // Assigning a value cancels its animation.
    positionMs.set(positionMs.get());
    setPlayback(current => current && { ...current, status: 'paused' });
  }, [positionMs]);

  const canPlay = useIsScreenActive() && !isSuspended;
  useEffect(() => (canPlay ? pause : undefined), [canPlay, pause]);

  return useMemo(() => {
    async function startAudio(track: VoiceTrack, startMs: number, audioRate: number) {
      const { signal } = (audio.current = new AbortController());
      const handleError = (error: unknown) => {
        if (signal.aborted) return;
        stop();
        showError(error);
      };
      const uri = await track.loadUri().catch(handleError);
      if (signal.aborted || !uri) return;

      const stopAudio = audioService.playVoice({
        uri,
        startMs,
        rate: audioRate,
        onProgress: ms =>
          positionMs.set(withTiming(ms + POSITION_TIMING.duration * audioRate, POSITION_TIMING)),
        onStop: ms => (ms > track.durationMs - END_TOLERANCE_MS ? stop() : pause()),
        onError: handleError,
      });
      signal.addEventListener('abort', stopAudio);
      setPlayback({ track, status: 'playing' });
    }

    function play(track: VoiceTrack, startMs?: number, audioRate = rate) {
      if (!canPlay) return;
      const isCurrent = playback?.track.id === track.id;
      const startPositionMs = Math.min(
        startMs ?? (isCurrent ? positionMs.get() : 0),
        track.durationMs,
      );
      audio.current?.abort();
      positionMs.set(startPositionMs);
      setPlayback(
        isCurrent && playback.status === 'playing' ? playback : { track, status: 'requested' },
      );
      void startAudio(track, startPositionMs, audioRate);
    }

    function toggleRate() {
      const nextRate = rate === 1 ? FAST_RATE : 1;
      setRate(nextRate);
      if (playback && playback.status !== 'paused') play(playback.track, undefined, nextRate);
    }

    return { playback, positionMs, rate, play, pause, stop, toggleRate, setIsSuspended };
  }, [audioService, canPlay, pause, playback, positionMs, rate, showError, stop]);
}
