import { ITEMS_BY_KIND } from '@poppet/core';
import { ACTION_ART } from './actions/actionRegistry';
import { findActionArt } from './clipLibrary';
import { GIFT_ART } from './gifts/giftRegistry';
import { MOOD_ART } from './moods/moodRegistry';
import { ALL_CLIPS } from './testing/allClips';
import { findClipProblems } from './testing/findClipProblems';
import { sampleTestClip } from './testing/sampleTestClip';

const ONE_SHOT_CLIPS = ALL_CLIPS.filter(([, clip]) => !clip.isLoop);

function findDuplicateIds(registry) {
  const idsByKeyframes = new Map();
  for (const [id, { sender }] of Object.entries(registry)) {
    const key = JSON.stringify(sender);
    idsByKeyframes.set(key, [...(idsByKeyframes.get(key) ?? []), id]);
  }
  return [...idsByKeyframes.values()].filter(ids => ids.length > 1);
}

it.each([
  ['action', ACTION_ART],
  ['gift', GIFT_ART],
  ['mood', MOOD_ART],
])('has art for exactly the catalog ids of kind %s', (kind, registry) => {
  const catalogIds = ITEMS_BY_KIND[kind].map(item => item.id);

  expect(Object.keys(registry).sort()).toEqual(catalogIds.sort());
});

it('finds no art for an id that names an inherited property', () => {
  expect(findActionArt('constructor')).toBeUndefined();
});

it('gives every action its own keyframes', () => {
  expect(findDuplicateIds(ACTION_ART)).toEqual([]);
});

it('gives every mood its own keyframes', () => {
  expect(findDuplicateIds(MOOD_ART)).toEqual([]);
});

describe.each(Object.entries(ACTION_ART))('%s', (_id, action) => {
  it('lasts 1.5 to 3.5 seconds', () => {
    expect(action.durationMs).toBeGreaterThanOrEqual(1500);
    expect(action.durationMs).toBeLessThanOrEqual(3500);
  });

  it('has keyframes for the receiver', () => {
    expect(action.receiver?.length).toBeGreaterThan(0);
  });
});

it.each(ALL_CLIPS)('%s meets its contacts, the scene bounds and the sprite budget', (_id, clip) => {
  expect(findClipProblems(clip)).toEqual([]);
});

it.each(ONE_SHOT_CLIPS)('%s starts and ends at rest', (_id, clip) => {
  const restingActors = sampleTestClip({}, 0).actors;

  expect(sampleTestClip(clip, 0).actors).toEqual(restingActors);
  expect(sampleTestClip(clip, clip.durationMs).actors).toEqual(restingActors);
});
