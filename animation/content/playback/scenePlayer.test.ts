import { createHandOver } from '../gifts/handOvers/handOverRegistry';
import { createSpeechRequest, HUG_REQUEST, POKE_REQUEST } from '../testing/playbackRequests';
import { createScenePlayer } from './scenePlayer';

jest.useFakeTimers();

let player;

beforeEach(() => {
  player = createScenePlayer();
});

function getCurrentSentence() {
  return player.getState().playback?.request.sentence;
}

function playUntilIdle() {
  const playbacks = new Set([player.getState().playback]);
  player.subscribe(() => playbacks.add(player.getState().playback));
  jest.runAllTimers();
  return [...playbacks].filter(Boolean).map(playback => playback.request.sentence);
}

it('plays enqueued requests in order', () => {
  [POKE_REQUEST, createSpeechRequest('ouch'), POKE_REQUEST].forEach(player.enqueue);

  expect(playUntilIdle()).toEqual(['Theo poked you', 'Theo: ouch', 'Theo poked you']);
});

it('is idle after the last request and its bubble', () => {
  player.enqueue(createSpeechRequest('bye'));

  jest.runAllTimers();

  expect(player.getState()).toEqual({ playback: null, speech: { partner: null, user: null } });
});

it('keeps only the five newest waiting requests of a burst', () => {
  for (let number = 1; number <= 50; number++)
    player.enqueue({ ...POKE_REQUEST, sentence: `${number}` });

  expect(playUntilIdle()).toEqual(['1', '46', '47', '48', '49', '50']);
});

it('drops waiting speech before a waiting action', () => {
  [POKE_REQUEST, HUG_REQUEST, ...[...'abcdefgh'].map(text => createSpeechRequest(text))].forEach(
    player.enqueue,
  );

  expect(playUntilIdle()).toContain('You hugged Theo');
});

it('starts a playNow request at once and resumes the queue afterwards', () => {
  [POKE_REQUEST, createSpeechRequest('later')].forEach(player.enqueue);

  player.playNow(HUG_REQUEST);

  expect(playUntilIdle()).toEqual(['You hugged Theo', 'Theo: later']);
});

it('shows playNow speech without interrupting an action', () => {
  player.enqueue(POKE_REQUEST);

  player.playNow(createSpeechRequest('stop', 'user'));

  expect(getCurrentSentence()).toBe('Theo poked you');
  expect(player.getState().speech.user.text).toBe('stop');
});

it('starts the next request on skip', () => {
  [POKE_REQUEST, HUG_REQUEST].forEach(player.enqueue);

  player.skip();

  expect(getCurrentSentence()).toBe('You hugged Theo');
});

it('plays nothing after clear', () => {
  [POKE_REQUEST, HUG_REQUEST].forEach(player.enqueue);

  player.clear();

  expect(playUntilIdle()).toEqual([]);
});

it.each(['action', 'gift', 'giftUse'])('ignores a %s request with an unknown item id', type => {
  player.enqueue(POKE_REQUEST);

  player.playNow({
    type,
    itemId: 'item_from_the_future',
    from: 'user',
    to: 'partner',
    sentence: '',
  });

  expect(playUntilIdle()).toEqual(['Theo poked you']);
});

it('plays the hand-over to oneself when the sender of a gift is its recipient', () => {
  player.playNow({ type: 'gift', itemId: 'gift_kitten', from: 'user', to: 'user', sentence: '' });

  expect(player.getState().playback.clip).toEqual(createHandOver('gift_kitten', 'self'));
});

it('collapses the line breaks of a message in its bubble', () => {
  player.enqueue(createSpeechRequest('\n\nsee\n\n\nyou  soon '));

  expect(player.getState().speech.partner.text).toBe('see you soon');
});

it('shows the note of a gift in a bubble until the request is canceled', () => {
  player.playNow({
    id: 'gift-1',
    type: 'gift',
    itemId: 'gift_candy',
    from: 'user',
    to: 'partner',
    note: 'enjoy',
  });
  expect(player.getState().speech.user.text).toBe('enjoy');

  player.cancel('gift-1');

  expect(player.getState().speech.user).toBeNull();
});

it.each(['enqueue', 'playNow'])('ends the reaction to a tap when %s adds speech', method => {
  player.playNow({ type: 'avatarTap', reactionName: 'wave', from: 'user', sentence: '' });

  player[method](createSpeechRequest('hello'));

  expect(player.getState().playback.request.type).toBe('speech');
});
