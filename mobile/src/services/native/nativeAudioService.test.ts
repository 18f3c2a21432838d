import {
  AudioModule,
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createNativeAudioService } from './nativeAudioService';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./testing/fakeFileSystem'));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: { HIGH_QUALITY: { ios: { outputFormat: 'aac ' }, android: {} } },
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.useFakeTimers();

const EFFECT_MODE = { playsInSilentMode: false, interruptionMode: 'mixWithOthers' };
const createMethods = names => Object.fromEntries(names.map(name => [name, jest.fn()]));
const getAppliedMode = () => setAudioModeAsync.mock.lastCall[0];
const errorReporter = { reportError: jest.fn() };
let audioService, player, recorder;

async function emitStatus(status) {
  player.addListener.mock.lastCall[1]({ isLoaded: true, currentTime: 0, ...status });
  await jest.advanceTimersByTimeAsync(0);
}

async function startPlayback() {
  const callbacks = createMethods(['onProgress', 'onStop', 'onError']);
  const stop = audioService.playVoice({ uri: 'a.m4a', startMs: 2000, rate: 1.5, ...callbacks });
  await emitStatus({});
  return { stop, ...callbacks };
}

beforeEach(() => {
  jest.clearAllMocks();
  player = {
    ...createMethods(['play', 'pause', 'seekTo', 'setPlaybackRate', 'remove', 'release']),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  };
  recorder = createMethods(['prepareToRecordAsync', 'record', 'stop', 'release']);
  createAudioPlayer.mockReturnValue(player);
  AudioModule.AudioRecorder.mockReturnValue(recorder);
  audioService = createNativeAudioService(errorReporter);
});

describe('effects', () => {
  it('obey the silent switch and mix with music', async () => {
    await audioService.playEffect(1);

    expect(getAppliedMode()).toMatchObject(EFFECT_MODE);
    expect(player.play).toHaveBeenCalledTimes(1);
  });

  it('are skipped during a recording', async () => {
    await audioService.startRecording();

    await audioService.playEffect(1);

    expect(player.play).not.toHaveBeenCalled();
  });

  it('release their player', async () => {
    await audioService.playEffect(1);

    jest.advanceTimersByTime(3000);

    expect(player.release).toHaveBeenCalledTimes(1);
  });
});

describe('voice playback', () => {
  it('starts at the position and the rate, also in silent mode', async () => {
    await startPlayback();

    expect(player.seekTo).toHaveBeenCalledWith(2, 0, 0);
    expect(player.setPlaybackRate).toHaveBeenCalledWith(1.5, 'high');
    expect(getAppliedMode()).toMatchObject({ playsInSilentMode: true });
    expect(player.play).toHaveBeenCalledTimes(1);
  });

  it('stops for good when the system pauses it', async () => {
    const { onStop } = await startPlayback();
    await emitStatus({ playing: true, currentTime: 2.5 });

    await emitStatus({ playing: false, currentTime: 3 });

    expect(onStop).toHaveBeenCalledWith(3000);
    expect(player.release).toHaveBeenCalledTimes(1);
  });

  it('lets music resume when it ends', async () => {
    await startPlayback();

    await emitStatus({ didJustFinish: true });

    expect(setIsAudioActiveAsync).toHaveBeenCalledWith(false);
    expect(getAppliedMode()).toMatchObject(EFFECT_MODE);
  });

  it('keeps music paused when it restarts at once, as for a seek', async () => {
    const { stop } = await startPlayback();

    stop();
    await startPlayback();

    expect(setIsAudioActiveAsync).not.toHaveBeenCalledWith(false);
  });

  it('reports a file that cannot be decoded', async () => {
    const { onError } = await startPlayback();

    await emitStatus({ error: 'Source error' });

    expect(onError.mock.lastCall[0]).toMatchObject({ code: 'voice_unreadable' });
  });
});

describe('recording', () => {
  it('records mono AAC with metering', async () => {
    await audioService.startRecording();

    expect(AudioModule.AudioRecorder.mock.lastCall[0]).toMatchObject({
      outputFormat: 'aac ',
      numberOfChannels: 1,
      isMeteringEnabled: true,
    });
  });

  it('keeps the screen on until it stops', async () => {
    const recording = await audioService.startRecording();
    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);

    await recording.stop();
    await jest.advanceTimersByTimeAsync(0);

    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });

  it('releases the recorder when it stops', async () => {
    await (await audioService.startRecording()).stop();

    expect(recorder.release).toHaveBeenCalledTimes(1);
  });

  it('reports a microphone that is in use, and returns to the effect mode', async () => {
    recorder.prepareToRecordAsync.mockRejectedValue(new Error('session is busy'));

    const result = audioService.startRecording();

    await expect(result).rejects.toMatchObject({ code: 'microphone_unavailable' });
    await jest.advanceTimersByTimeAsync(0);
    expect(getAppliedMode()).toMatchObject(EFFECT_MODE);
  });
});

it('reports a failure to leave the playback mode', async () => {
  const { stop } = await startPlayback();
  const error = new Error('the audio session is in use');
  setIsAudioActiveAsync.mockRejectedValueOnce(error);

  stop();
  await jest.advanceTimersByTimeAsync(0);

  expect(errorReporter.reportError).toHaveBeenCalledWith('leaveAudioMode', error);
});
