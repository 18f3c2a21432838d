import { createAvatarArt } from '@poppet/animation/content/closet/avatarArt';
import { EFFECTS } from '@poppet/animation/content/effects/effects';
import { createScenePlayer } from '@poppet/animation/content/playback/scenePlayer';
import { POKE_REQUEST } from '@poppet/animation/content/testing/playbackRequests';
import { targetWorld } from '@poppet/animation/engine/clips/format/targets';
import { MAX_CLIP_SPRITES } from '@poppet/animation/engine/clips/world';
import { EXPRESSIONS } from '@poppet/animation/engine/rig/pose';
import { DEFAULT_AVATAR, ITEMS_BY_KIND, wearItem } from '@poppet/core';
import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { DrawingImage } from '../avatar/DrawingImage';
import { FaceSheet } from '../avatar/live/FaceSheet';
import { LiveBone } from './live/LiveBone';
import { TestScene } from './testing/sceneFixtures';

jest.unmock('react-native-svg');
jest.useFakeTimers();

const BONES_PER_AVATAR = 15;
const KEYFRAMES = EXPRESSIONS.slice(1, 9).map((expression, index) => ({
  atMs: 20 * (index + 1),
  expression,
  advance: 10 * index,
  view: index % 2 === 0 ? 'front' : 'threeQuarter',
  leadArm: { layer: index % 2 === 0 ? 'front' : 'wrap' },
}));
const LARGEST_CLIP = {
  durationMs: 2000,
  keyMs: 0,
  sender: KEYFRAMES,
  receiver: KEYFRAMES,
  inFront: [{ atMs: 80, role: 'receiver' }],
  camera: [{ atMs: 100, zoom: 1.3 }],
  timeOfDay: [{ atMs: 100, value: 'night' }],
  effects: [{ ...EFFECTS.confettiFall, at: targetWorld(0, -400), count: MAX_CLIP_SPRITES }],
};

function countShapes(avatar) {
  return JSON.stringify(createAvatarArt(avatar)).split('"type"').length;
}

function createMostDetailedAvatar() {
  let best = { avatar: DEFAULT_AVATAR, shapeCount: 0 };
  for (const item of ITEMS_BY_KIND.closet) {
    const avatar = wearItem(best.avatar, item.slot, item.id);
    const shapeCount = countShapes(avatar);
    if (shapeCount > best.shapeCount) best = { avatar, shapeCount };
  }
  return best.avatar;
}

// Costume ears add an animated view.
const member = {
  avatar: wearItem(createMostDetailedAvatar(), 'headwear', 'headwear_bunny_ears'),
  moodId: 'mood_unhappy',
  companionId: 'gift_puppy',
};

async function renderBusiestScene(onRender = () => {}, clip = LARGEST_CLIP) {
  const speech = { sequenceNumber: 1, text: 'hello', displayMs: 5000 };
  const state = {
    playback: { sequenceNumber: 1, request: POKE_REQUEST, clip },
    speech: { partner: speech, user: speech },
  };
  const player = { subscribe: () => () => {}, getState: () => state };
  render(
    <Profiler id="scene" onRender={onRender}>
      <TestScene player={player} partner={member} user={member} />
    </Profiler>,
  );
  // An avatar moves only after its faces have loaded.
  act(() => screen.UNSAFE_getAllByType(DrawingImage).forEach(image => image.props.onLoad?.()));
  await act(() => jest.advanceTimersByTimeAsync(0));
  return screen.root.findAll(node => typeof node.type === 'string');
}

it('has at most 400 native views', async () => {
  const views = await renderBusiestScene();

  expect(views.map(view => view.type)).toContain('RNSVGPath');
  expect(views.length).toBeLessThanOrEqual(400);
});

it('has at most 80 animated views', async () => {
  const views = await renderBusiestScene();
  const animatedViews = views.filter(view => view.props.jestAnimatedStyle);

  expect(animatedViews.length).toBeGreaterThan(2 * BONES_PER_AVATAR + MAX_CLIP_SPRITES);
  expect(animatedViews.length).toBeLessThanOrEqual(80);
});

it('has at most 80 animated views during a clip that leaves the companions in motion', async () => {
  const effects = [{ ...LARGEST_CLIP.effects[0], count: 4 }];
  const views = await renderBusiestScene(undefined, { ...LARGEST_CLIP, effects });

  expect(views.filter(view => view.props.jestAnimatedStyle).length).toBeLessThanOrEqual(80);
});

it('animates poses, views, depths, the camera and particles without a React commit', async () => {
  const onRender = jest.fn();
  const views = await renderBusiestScene(onRender);
  const getAnimatedStyles = () => JSON.stringify(views.map(view => view.props.jestAnimatedStyle));
  const earlierStyles = getAnimatedStyles();
  onRender.mockClear();

  await act(() => jest.advanceTimersByTimeAsync(200));

  expect(getAnimatedStyles()).not.toBe(earlierStyles);
  expect(onRender).not.toHaveBeenCalled();
});

function startPoke() {
  const player = createScenePlayer();
  render(<TestScene player={player} />);
  const listProps = type => screen.UNSAFE_getAllByType(type).map(({ props }) => props);
  const atRest = { bones: listProps(LiveBone), sheets: listProps(FaceSheet.type) };
  act(() => player.playNow(POKE_REQUEST));
  return { atRest, playing: { bones: listProps(LiveBone), sheets: listProps(FaceSheet.type) } };
}

it('renders no bone when a clip starts', () => {
  const { atRest, playing } = startPoke();

  expect(playing.bones.filter(props => !atRest.bones.includes(props))).toHaveLength(0);
});

it('draws one image of faces for each avatar when a clip starts', () => {
  const { atRest, playing } = startPoke();

  expect(playing.sheets.filter(props => !atRest.sheets.includes(props))).toHaveLength(2);
});
