import { ITEMS_BY_KIND } from '@poppet/core';
import { LIMB_NAMES } from '../engine/clips/sampler/reachGoals';
import { sampleTestClip } from '../engine/clips/testing/sampleTestClip';
import { ACTION_ART } from './actions/actionRegistry';
import { findActionArt } from './clipLibrary';
import { GIFT_ART } from './gifts/giftRegistry';
import { MOOD_ART } from './moods/moodRegistry';
import { ALL_CLIPS } from './testing/allClips';
import { findProblemsOnEveryBuild } from './testing/extremeBuilds';
import { loadAllEntries } from './testing/loadAllEntries';

const actionsById = loadAllEntries(ACTION_ART);
const ONE_SHOT_CLIPS = ALL_CLIPS.filter(([, clip]) => !clip.isLoop);

function findDuplicateIds(registry) {
  const idsByKeyframes = new Map();
  for (const [id, { sender }] of Object.entries(registry)) {
    const key = JSON.stringify(sender);
    idsByKeyframes.set(key, [...(idsByKeyframes.get(key) ?? []), id]);
  }
  return [...idsByKeyframes.values()].filter(ids => ids.length > 1);
}

function hasContact({ sender, receiver, props = [] }) {
  const limbTargets = [...sender, ...receiver]
    .flatMap(keyframe => [keyframe, keyframe.pose])
    .flatMap(pose => LIMB_NAMES.map(limb => pose?.[limb]?.reach));
  return (
    limbTargets.some(target => target?.owner === 'partner') ||
    props.some(prop => prop.keyframes.some(keyframe => keyframe.contact))
  );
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
  expect(findDuplicateIds(actionsById)).toEqual([]);
});

it('gives every mood its own keyframes', () => {
  expect(findDuplicateIds(loadAllEntries(MOOD_ART))).toEqual([]);
});

it('has a contact with the partner or a passed prop in at least 35 actions', () => {
  expect(Object.values(actionsById).filter(hasContact).length).toBeGreaterThanOrEqual(35);
});

describe.each(Object.entries(actionsById))('%s', (_id, action) => {
  it('lasts 1.5 to 3.5 seconds', () => {
    expect(action.durationMs).toBeGreaterThanOrEqual(1500);
    expect(action.durationMs).toBeLessThanOrEqual(3500);
  });

  it('has keyframes for the receiver', () => {
    expect(action.receiver?.length).toBeGreaterThan(0);
  });
});

it.each(ALL_CLIPS)(
  '%s meets its contacts, the scene bounds and the sprite budget on every build',
  (_id, clip) => {
    expect(findProblemsOnEveryBuild(clip)).toEqual([]);
  },
);

it('ends every gift use, hand-over and gesture within 3.5 seconds', () => {
  const longClipIds = ONE_SHOT_CLIPS.filter(([, clip]) => clip.durationMs > 3500).map(([id]) => id);

  expect(longClipIds).toEqual([]);
});

it.each(ONE_SHOT_CLIPS)('%s starts and ends at rest', (_id, clip) => {
  const restingActors = sampleTestClip({}, 0).actors;

  expect(sampleTestClip(clip, 0).actors).toEqual(restingActors);
  expect(sampleTestClip(clip, clip.durationMs).actors).toEqual(restingActors);
});
