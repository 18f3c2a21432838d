import { AppError } from '@poppet/core';
import {
  AudioModule,
  createAudioPlayer,
  RecordingPresets,
  type AudioPlayer,
  type AudioStatus,
} from 'expo-audio';
import { Platform } from 'react-native';
import { check, PERMISSIONS, request } from 'react-native-permissions';
import type { AudioService, PlaybackOptions, Recorder } from '../deviceServices';
import type { ErrorReporter } from '../errorReporter';
import { createAudioModeSwitch } from './audioMode';
import { deleteIfExists } from './fileOperations';
import { createPermissionMethods } from './permissionMethods';

type AudioModeSwitch = ReturnType<typeof createAudioModeSwitch>;

const SILENCE_DECIBELS = -160;
const PROGRESS_INTERVAL_MS = 250;
const MAX_EFFECT_DURATION_MS = 3000;

/** Mono AAC, about 6 KB a second. The native constructor takes the platform's options flattened. */
function getRecordingOptions() {
  const { android, ios } = RecordingPresets.HIGH_QUALITY;
  return {
    ...(Platform.OS === 'ios' ? ios : android),
    extension: '.m4a',
    sampleRate: 44_100,
    numberOfChannels: 1,
    bitRate: 48_000,
    isMeteringEnabled: true,
  };
}

async function startRecording(modeSwitch: AudioModeSwitch): Promise<Recorder> {
  await modeSwitch.setMode('recording');
  const recorder = new AudioModule.AudioRecorder(getRecordingOptions());
  await recorder.prepareToRecordAsync();
  recorder.record();
  const uri = recorder.uri ?? '';

  return {
    getStatus() {
      const { isRecording, durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus();
      return { isRecording, durationMs: durationMillis, decibels: metering };
    },
    async stop() {
      try {
        await recorder.stop();
        return uri;
      } finally {
        // The library resumes every paused recorder when a call ends or the app returns.
        recorder.release();
        modeSwitch.leaveMode('recording');
      }
    },
    deleteFile: () => deleteIfExists(uri),
  };
}

/** Without the option, iOS deactivates the session when a player ends, even during a recording. */
function createPlayer(source: number | string): AudioPlayer {
  const options = { updateInterval: PROGRESS_INTERVAL_MS, keepAudioSessionActive: true };
  return createAudioPlayer(source, options);
}

function releasePlayer(player: AudioPlayer): void {
  player.pause();
  player.remove();
  player.release();
}

function playVoice(modeSwitch: AudioModeSwitch, options: PlaybackOptions): () => void {
  const { uri, startMs, rate, onProgress, onStop, onError } = options;
  let phase: 'loading' | 'starting' | 'playing' | 'stopped' = 'loading';
  const modeChange = modeSwitch.setMode('playback');
  const player = createPlayer(uri);
  const subscription = player.addListener('playbackStatusUpdate', handleStatus);
  modeChange.catch(handleError);

  function stopPlayback() {
    if (phase === 'stopped') return;
    phase = 'stopped';
    subscription.remove();
    // The library resumes a player that it paused when a call ends or the app returns.
    releasePlayer(player);
    modeSwitch.leaveMode('playback');
  }

  function handleError(error: unknown) {
    if (phase === 'stopped') return;
    stopPlayback();
    onError(new AppError('voice_unreadable', `playback failed: ${String(error)}`));
  }

  async function startPlayer() {
    phase = 'starting';
    // Without tolerances of 0 ms, iOS can seek to any position.
    await Promise.all([modeChange, player.seekTo(startMs / 1000, 0, 0)]);
    if (phase !== 'starting') return;
    player.setPlaybackRate(rate, 'high');
    player.play();
  }

  function handleStatus(status: AudioStatus) {
    const positionMs = status.currentTime * 1000;
    if (status.error) {
      handleError(status.error);
    } else if (phase === 'loading') {
      if (status.isLoaded) startPlayer().catch(handleError);
    } else if (status.playing) {
      phase = 'playing';
      onProgress(positionMs);
    } else if (status.didJustFinish || (phase === 'playing' && !status.isBuffering)) {
      stopPlayback();
      onStop(positionMs);
    }
  }

  return stopPlayback;
}

export function createNativeAudioService(errorReporter: ErrorReporter): AudioService {
  const modeSwitch = createAudioModeSwitch(errorReporter);
  const permission =
    Platform.OS === 'ios' ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO;

  return {
    ...createPermissionMethods({
      check: () => check(permission),
      request: () => request(permission),
    }),

    startRecording: () =>
      startRecording(modeSwitch).catch((error: unknown) => {
        modeSwitch.leaveMode('recording');
        throw new AppError('microphone_unavailable', `cannot record: ${String(error)}`);
      }),

    playVoice: options => playVoice(modeSwitch, options),

    async playEffect(asset) {
      if (modeSwitch.getMode() !== 'effects') return;
      await modeSwitch.setMode('effects');
      const player = createPlayer(asset);
      // A timer releases the player, because in silent mode Android neither plays nor ends it.
      setTimeout(() => releasePlayer(player), MAX_EFFECT_DURATION_MS);
      player.play();
    },
  };
}
