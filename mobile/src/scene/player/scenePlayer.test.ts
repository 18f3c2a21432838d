import { createSpeechCue, HUG_CUE, POKE_CUE } from '../testing/sceneFixtures';
import { createScenePlayer } from './scenePlayer';

jest.useFakeTimers();

let player;

beforeEach(() => {
  player = createScenePlayer();
});

function getCurrentSentence() {
  return player.getState().playback?.cue.sentence;
}

function playUntilIdle() {
  const playbacks = new Set([player.getState().playback]);
  player.subscribe(() => playbacks.add(player.getState().playback));
  jest.runAllTimers();
  return [...playbacks].filter(Boolean).map(playback => playback.cue.sentence);
}

it('plays enqueued cues in order', () => {
  [POKE_CUE, createSpeechCue('ouch'), POKE_CUE].forEach(player.enqueue);

  expect(playUntilIdle()).toEqual(['Theo poked you', 'Theo: ouch', 'Theo poked you']);
});

it('is idle after the last cue and its bubble', () => {
  player.enqueue(createSpeechCue('bye'));

  jest.runAllTimers();

  expect(player.getState()).toEqual({ playback: null, speech: { partner: null, user: null } });
});

it('keeps only the five newest waiting cues of a burst', () => {
  for (let number = 1; number <= 50; number++)
    player.enqueue({ ...POKE_CUE, sentence: `${number}` });

  expect(playUntilIdle()).toEqual(['1', '46', '47', '48', '49', '50']);
});

it('drops waiting speech before a waiting action', () => {
  [POKE_CUE, HUG_CUE, ...[...'abcdefgh'].map(text => createSpeechCue(text))].forEach(
    player.enqueue,
  );

  expect(playUntilIdle()).toContain('You hugged Theo');
});

it('starts a playNow cue at once and resumes the queue afterwards', () => {
  [POKE_CUE, createSpeechCue('later')].forEach(player.enqueue);

  player.playNow(HUG_CUE);

  expect(playUntilIdle()).toEqual(['You hugged Theo', 'Theo: later']);
});

it('shows playNow speech without interrupting an action', () => {
  player.enqueue(POKE_CUE);

  player.playNow(createSpeechCue('stop', 'user'));

  expect(getCurrentSentence()).toBe('Theo poked you');
  expect(player.getState().speech.user.text).toBe('stop');
});

it('starts the next cue on skip', () => {
  [POKE_CUE, HUG_CUE].forEach(player.enqueue);

  player.skip();

  expect(getCurrentSentence()).toBe('You hugged Theo');
});

it('plays nothing after clear', () => {
  [POKE_CUE, HUG_CUE].forEach(player.enqueue);

  player.clear();

  expect(playUntilIdle()).toEqual([]);
});

it.each(['action', 'gift', 'giftUse'])('ignores a %s cue with an unknown item id', type => {
  player.enqueue(POKE_CUE);

  player.playNow({
    type,
    itemId: 'item_from_the_future',
    from: 'user',
    to: 'partner',
    sentence: '',
  });

  expect(playUntilIdle()).toEqual(['Theo poked you']);
});

it('leaves the partner out of a gift to oneself', () => {
  player.playNow({ type: 'gift', itemId: 'gift_kitten', from: 'user', to: 'user', sentence: '' });

  expect(player.getState().playback.clip.receiver).toBeUndefined();
});

it('collapses the line breaks of a message in its bubble', () => {
  player.enqueue(createSpeechCue('\n\nsee\n\n\nyou  soon '));

  expect(player.getState().speech.partner.text).toBe('see you soon');
});
