import { targetWorld } from '../../engine/clips/format/targets';
import { EFFECTS } from '../effects/effects';
import { appendReaction, getGiftKeyframes } from './reaction';

const ORIGIN = targetWorld(0, 0);
const USE = { durationMs: 1000, keyMs: 400, sender: [{ atMs: 400 }] };
const REACTION = { durationMs: 800, sender: [{ atMs: 200 }] };

describe('appendReaction', () => {
  it('adds the durations of the use and the reaction', () => {
    expect(appendReaction(REACTION, USE).durationMs).toBe(1800);
  });

  it('delays every track of the reaction by the duration of the use', () => {
    const reaction = {
      ...REACTION,
      props: [{ art: [], size: 50, keyframes: [{ atMs: 100, at: ORIGIN }, { atMs: 300 }] }],
      effects: [{ ...EFFECTS.heart, atMs: 150, at: ORIGIN }],
      haptics: [{ atMs: 250, type: 'light' }],
      shakes: [{ atMs: 350, strength: 4 }],
    };

    const clip = appendReaction(reaction, USE);

    expect(clip).toMatchObject({
      sender: [{ atMs: 400 }, { atMs: 1200 }],
      props: [{ keyframes: [{ atMs: 1100 }, { atMs: 1300 }] }],
      effects: [{ atMs: 1150 }],
      haptics: [{ atMs: 1250 }],
      shakes: [{ atMs: 1350 }],
    });
  });

  it('starts an effect without atMs at the start of the reaction', () => {
    const reaction = { ...REACTION, effects: [{ ...EFFECTS.heart, at: ORIGIN }] };

    expect(appendReaction(reaction, USE).effects).toMatchObject([{ atMs: 1000 }]);
  });
});

describe('getGiftKeyframes', () => {
  it('keeps the gift until the return to rest by default', () => {
    expect(getGiftKeyframes(REACTION, 1000)).toEqual([{ atMs: 1480 }]);
  });

  it('delays the gift keyframes of the reaction by startMs', () => {
    const reaction = { ...REACTION, gift: [{ atMs: 100, degrees: 90 }] };

    expect(getGiftKeyframes(reaction, 1000)).toEqual([{ atMs: 1100, degrees: 90 }]);
  });
});
