import { AppError } from '@poppet/core';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { composerModeChanged } from '../../../state/composer/composerModesSlice';
import { selectVoiceDraft } from '../../../state/composer/voiceDraftsSlice';
import { buildEvent, CONVERSATION_ID } from '../../../state/testing/documents';
import { flushPromises } from '../../../state/testing/flushPromises';
import { holdNextCall } from '../../../state/testing/holdNextCall';
import { getButton, pressButton, queryButton } from '../../../testing/controls';
import { advanceTime, installFakeTimers } from '../../../testing/fakeTimers';
import { DOUBLE_TAP_INTERVAL_MS } from '../../../theme/tokens';
import { Scene } from '../../scene/Scene';
import { renderChat, typeMessage } from '../testing/renderChat';

beforeEach(installFakeTimers);

const VOICE_URL = 'https://functions.example.com/media/voice';
const RECORDING = { url: VOICE_URL, durationMs: 20_000, loudness: '9'.repeat(200) };
const THEO_VOICE = buildEvent({ clientId: 'theo-voice', type: 'voice', voice: RECORDING });
const OWN_VOICE = { ...THEO_VOICE, clientId: 'own-voice', senderId: 'ann', createdAt: 1 };
const PLAY_LABEL = 'Play voice message from Theo';

let session, audioService;

async function renderVoiceChat(options?) {
  session = await renderChat(options);
  ({ audioService } = session.services);
}

async function touchRecordButton(eventName, { x = 0, y = 0 } = {}) {
  const nativeEvent = { pageX: 350 + x, pageY: 800 + y, timestamp: Date.now() };
  await fireEventAsync(getButton('Record a voice message'), eventName, { nativeEvent });
  await act(flushPromises);
}

async function holdRecordButton(durationMs) {
  await touchRecordButton('responderGrant');
  await advanceTime(durationMs);
}

async function recordHandsFree(durationMs) {
  await holdRecordButton(0);
  await touchRecordButton('responderRelease');
  await advanceTime(durationMs);
  await act(flushPromises);
}

function moveAppToBackground() {
  const listeners = AppState.addEventListener.mock.calls.filter(([name]) => name === 'change');
  return act(async () => listeners.forEach(([, listener]) => listener('background')));
}

const getDraft = () => session.select(selectVoiceDraft, CONVERSATION_ID);
const getPlaybacks = () => [...audioService.playbacks];

describe('recording', () => {
  beforeEach(() => renderVoiceChat());

  it('sends the recording and its loudness on release', async () => {
    await holdRecordButton(1200);

    await touchRecordButton('responderRelease');

    const voice = { url: expect.any(String), durationMs: 1200, loudness: '999999999999' };
    expect(session.backend.data.events).toMatchObject([{ type: 'voice', voice }]);
  });

  it('sends the recording as the reply that the composer has open', async () => {
    const mode = { type: 'reply', clientId: 'question' };
    await act(() =>
      session.dispatch(composerModeChanged({ conversationId: CONVERSATION_ID, mode })),
    );
    await holdRecordButton(1200);

    await touchRecordButton('responderRelease');

    expect(session.backend.data.events).toMatchObject([{ type: 'voice', replyToId: 'question' }]);
  });

  it.each([
    [0, 'none'],
    [DOUBLE_TAP_INTERVAL_MS, 'auto'],
  ])('%i ms after it replaces Send, the button has pointerEvents %s', async (delayMs, expected) => {
    await typeMessage('hello');
    await pressButton('Send');

    await advanceTime(delayMs);

    expect(getButton('Record a voice message')).toHaveStyle({ pointerEvents: expected });
  });

  it('keeps nothing after a slide to the left', async () => {
    await holdRecordButton(1200);

    await touchRecordButton('responderMove', { x: -120 });
    await touchRecordButton('responderRelease');

    expect(audioService.recorders.size).toBe(0);
    expect(session.services.fileStore.saveFile).not.toHaveBeenCalled();
  });

  it('continues hands-free after a slide up', async () => {
    await holdRecordButton(1000);
    await touchRecordButton('responderMove', { y: -80 });
    await advanceTime(2000);

    await pressButton('Send voice message');

    expect(session.backend.data.events).toMatchObject([{ voice: { durationMs: 3000 } }]);
  });

  it('sends nothing shorter than half a second', async () => {
    await holdRecordButton(400);

    await touchRecordButton('responderRelease');

    expect(session.backend.data.events).toEqual([]);
    expect(screen.getByText('Hold to record, or tap for hands-free')).toBeOnTheScreen();
  });

  it('stops at two minutes, and offers the recording', async () => {
    await recordHandsFree(121_000);

    expect(getDraft().durationMs).toBe(120_000);
    expect(getButton('Play recording')).toBeOnTheScreen();
  });

  it('stops and keeps a draft when a call interrupts', async () => {
    await recordHandsFree(2000);
    const [recorder] = audioService.recorders;

    recorder.getStatus = () => ({ isRecording: false, durationMs: 2000, decibels: -160 });
    await advanceTime(100);

    expect(audioService.recorders.size).toBe(0);
    expect(getDraft().durationMs).toBe(2000);
  });

  it.each([
    ['goes back', () => pressButton('Back')],
    ['opens another screen', () => pressButton('Search this chat')],
    ['leaves the app', moveAppToBackground],
  ])('stops and keeps a draft when the user %s', async (_name, leaveChat) => {
    await recordHandsFree(2000);

    await leaveChat();

    expect(audioService.recorders.size).toBe(0);
    expect(getDraft().durationMs).toBe(2000);
  });

  it('stops if the user leaves while the microphone is starting', async () => {
    const start = holdNextCall(audioService.startRecording);
    await holdRecordButton(0);
    await pressButton('Back');

    await act(start.release);

    expect(audioService.startRecording).toHaveBeenCalledTimes(1);
    expect(audioService.recorders.size).toBe(0);
  });

  it('deletes the file of a discarded draft', async () => {
    await recordHandsFree(2000);
    await pressButton('Stop recording');
    const { fileName } = getDraft();

    await pressButton('Delete recording');

    expect(session.services.fileStore.deleteFile).toHaveBeenCalledWith(fileName);
  });

  it('offers Settings when the permission is denied', async () => {
    audioService.getPermission.mockResolvedValue('denied');
    audioService.requestPermission.mockResolvedValue('denied');

    await holdRecordButton(0);

    expect(screen.getByText('Allow access to your microphone')).toBeOnTheScreen();
  });

  it('explains a microphone that is in use', async () => {
    audioService.startRecording.mockRejectedValue(new AppError('microphone_unavailable', 'busy'));

    await holdRecordButton(0);

    expect(screen.getByText(/another app may be using the microphone/)).toBeOnTheScreen();
  });
});

describe('playback', () => {
  beforeEach(() => renderVoiceChat({ events: [OWN_VOICE, THEO_VOICE] }));

  it("plays the downloaded file, and makes the sender's avatar speak", async () => {
    await pressButton(PLAY_LABEL);

    expect(getPlaybacks()).toMatchObject([{ uri: 'file:///caches/ann_theo_theo-voice.m4a' }]);
    expect(screen.UNSAFE_getByType(Scene.type).props.voice.side).toBe('partner');
  });

  it('reacts with a heart on a double tap of the waveform', async () => {
    const [theoDoubleTap] = screen
      .UNSAFE_getAllByType(GestureDetector)
      .flatMap(({ props }) => props.gesture.toGestureArray())
      .filter(({ config }) => config.numberOfTaps === 2);

    await act(async () => fireGestureHandler(theoDoubleTap));
    await act(flushPromises);

    expect(session.backend.data.events).toContainEqual(
      expect.objectContaining({ clientId: 'theo-voice', reactions: { ann: '❤️' } }),
    );
  });

  it('plays only the second of two messages', async () => {
    await pressButton(PLAY_LABEL);

    await pressButton('Play voice message from you');

    expect(getPlaybacks()).toMatchObject([{ uri: expect.stringContaining('own-voice') }]);
  });

  it('does not start a message whose download ends after another has started', async () => {
    const download = holdNextCall(session.services.downloadCache.loadFile);
    await pressButton(PLAY_LABEL);
    await pressButton('Play voice message from you');

    await act(download.release);

    expect(getPlaybacks()).toMatchObject([{ uri: expect.stringContaining('own-voice') }]);
  });

  it('seeks, and keeps the position at 1.5× speed', async () => {
    await pressButton(PLAY_LABEL);
    const nativeEvent = { actionName: 'increment' };
    await fireEventAsync(screen.getAllByRole('slider')[0], 'accessibilityAction', { nativeEvent });

    await pressButton('Speed 1×');

    expect(getPlaybacks()).toMatchObject([{ startMs: 5000, rate: 1.5 }]);
  });

  it.each([
    ['the user leaves', () => pressButton('Back')],
    ['a recording starts', () => holdRecordButton(0)],
  ])('stops when %s', async (_name, interrupt) => {
    await pressButton(PLAY_LABEL);

    await interrupt();

    expect(getPlaybacks()).toEqual([]);
  });

  it('stops and deletes the download when the message is unsent', async () => {
    await pressButton(PLAY_LABEL);

    const unsentEvent = { ...THEO_VOICE, voice: null, deletedAt: 5000, updatedAt: 5000 };
    await act(async () => session.backend.update({ events: [unsentEvent] }));

    expect(getPlaybacks()).toEqual([]);
    expect(session.services.downloadCache.deleteFile).toHaveBeenCalledWith(
      'ann_theo_theo-voice.m4a',
    );
  });

  it('plays on a second tap after a failed download', async () => {
    session.services.downloadCache.loadFile.mockRejectedValueOnce(new AppError('offline', 'cut'));
    await pressButton(PLAY_LABEL);

    await pressButton(PLAY_LABEL);

    expect(getPlaybacks()).toHaveLength(1);
  });
});

it('covers the voice message of a match', async () => {
  await renderVoiceChat({ conversation: { isMatch: true }, events: [THEO_VOICE] });

  expect(getButton('Show covered voice message')).toBeOnTheScreen();
  expect(queryButton(PLAY_LABEL)).toBeNull();
});

it('plays no recording from another host', async () => {
  const voice = { ...RECORDING, url: 'https://other.example.com/voice' };

  await renderVoiceChat({ events: [{ ...THEO_VOICE, voice }] });

  expect(screen.getByText("This voice message isn't available")).toBeOnTheScreen();
});
