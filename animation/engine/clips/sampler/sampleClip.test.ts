import { BODY_SHAPES } from '../../../content/closet/body/builds';
import { POSES } from '../../../content/poses/poses';
import { getRig } from '../../rig/getRig';
import { DEFAULT_BUILD } from '../../rig/proportions';
import { compileClip } from '../compiler/compileClip';
import { targetPartner, targetReceiver, targetSender, targetWorld } from '../format/targets';
import { listClipFaces } from '../listFaces';
import { findClipProblems } from '../testing/findClipProblems';
import { createTestClip, sampleTestClip } from '../testing/sampleTestClip';
import { WORLD_BOUNDS } from '../world';
import { locateTarget } from './locateTarget';
import { getVisibleBounds } from './sampleCamera';
import { sampleClip } from './sampleClip';

const BALL = {
  art: 1,
  size: 50,
  name: 'ball',
  keyframes: [
    { atMs: 200, holdMs: 300, at: targetWorld(0, -30) },
    { atMs: 1000, holdMs: 300, at: targetWorld(0, -400) },
  ],
};

function samplePose(fields, timeMs, role = 'sender') {
  return sampleTestClip(fields, timeMs).actors[role].state.pose;
}

describe('a view', () => {
  it('is three-quarter at rest', () => {
    expect(samplePose({}, 0)).toMatchObject({ view: 'threeQuarter', headTurn: 1 });
  });

  it('is the front one midway through a turn, at nearly full width', () => {
    const { state } = sampleTestClip({ sender: [{ atMs: 500, facing: 'away' }] }, 90).actors.sender;

    expect(state).toMatchObject({ turn: 0.94, pose: { view: 'front', headTurn: 0 } });
  });

  it('turns the head with the body', () => {
    const sender = [{ atMs: 500, view: 'front' }];

    expect(samplePose({ sender }, 500)).toMatchObject({ view: 'front', headTurn: 0 });
  });
});

describe('the gaze', () => {
  it.each([1, -1])('follows a named prop in direction %i', direction => {
    const clip = { sender: [{ atMs: 100, holdMs: 1500, lookAt: { prop: 'ball' } }], props: [BALL] };

    const gazes = [400, 1200].map(
      timeMs => sampleTestClip(clip, timeMs, direction).actors.sender.state.pose.gaze,
    );

    expect(gazes).toEqual(['aheadDown', 'aheadUp']);
  });

  it('goes back to the partner of an avatar that faces away', () => {
    const sender = [{ atMs: 500, facing: 'away', lookAt: 'partner' }];

    expect(samplePose({ sender }, 500).gaze).toBe('back');
  });

  it('of a partner without keyframes follows the moving prop', () => {
    expect(samplePose({ props: [BALL] }, 1200, 'receiver').gaze).toBe('aheadUp');
  });

  it('is reported when it names no prop of the clip', () => {
    const clip = createTestClip({ sender: [{ atMs: 500, lookAt: { prop: 'ball' } }] });

    expect(findClipProblems(clip)).toEqual([
      'lookAt names the prop ball, which the clip does not have',
    ]);
  });

  it('has its faces listed before the clip plays', () => {
    const sender = [{ atMs: 100, holdMs: 1500, lookAt: { prop: 'ball' } }];
    const { motion } = compileClip(createTestClip({ sender, props: [BALL] }));

    const faces = listClipFaces(motion, 'sender');

    expect(faces.map(face => face.gaze)).toEqual(expect.arrayContaining(['aheadDown', 'aheadUp']));
  });
});

it('moves a contact with the shape of the body', () => {
  const sender = [{ atMs: 500, advance: 110, leadArm: { reach: targetPartner('ribs') } }];

  const handXs = [BODY_SHAPES.body_shape_slim, BODY_SHAPES.body_shape_heavy].map(body => {
    const rig = getRig({ ...DEFAULT_BUILD, body });
    const { motion } = compileClip(createTestClip({ sender }), { sender: rig, receiver: rig });
    return Math.round(locateTarget(targetSender('leadHand'), sampleClip(motion, 500, 1).actors).x);
  });

  expect(handXs).toEqual([101, 72]);
});

it('rests a kneeling avatar on its knee', () => {
  const { actors } = sampleTestClip({ sender: [{ atMs: 500, pose: POSES.plead }] }, 500);

  expect(locateTarget(targetSender('knee'), actors).y).toBeGreaterThan(-20);
});

describe('the camera', () => {
  const camera = [{ atMs: 500, zoom: 1.5, at: targetReceiver('head') }];

  it.each([0, 2000])('shows the whole scene at %d ms', timeMs => {
    const frame = sampleTestClip({ camera }, timeMs);

    expect(getVisibleBounds(frame.camera, WORLD_BOUNDS)).toEqual(WORLD_BOUNDS);
  });

  it('pushes in on the mirrored target of a mirrored clip', () => {
    expect(sampleTestClip({ camera }, 500, -1).camera).toMatchObject({ x: -125, zoom: 1.5 });
  });

  it('stays inside the scene when it shakes at an edge', () => {
    const frame = { x: 340, y: 0, zoom: 1.2, shake: { x: -9, y: 0 } };

    const { x, width } = getVisibleBounds(frame, WORLD_BOUNDS);

    expect(x + width).toBe(348);
  });
});

it('freezes the avatars during a hit stop, and then catches up', () => {
  const clip = {
    sender: [{ atMs: 1000, ease: 'linear', advance: 100 }],
    hitStops: [{ atMs: 500, durationMs: 100 }],
  };

  const advances = [500, 600, 800].map(
    timeMs => sampleTestClip(clip, timeMs).actors.sender.state.advance,
  );

  expect(advances).toEqual([50, 50, 80]);
});

it('fades to night and back to the current time of day', () => {
  const timeOfDay = [{ atMs: 400, holdMs: 1000, value: 'night' }];

  const weights = [0, 800, 2000].map(
    timeMs => sampleTestClip({ timeOfDay }, timeMs).daylight.night,
  );

  expect(weights).toEqual([0, 1, 0]);
});

describe('secondary motion', () => {
  const sender = [{ atMs: 400, holdMs: 1200, advance: 100 }];

  it('trails hair, a skirt and ears behind a run', () => {
    const { hairDegrees, skirtDegrees, earDegrees } = samplePose({ sender }, 250);

    expect([hairDegrees, skirtDegrees, earDegrees].map(Math.sign)).toEqual([1, 1, -1]);
  });

  it('overshoots after a stop', () => {
    expect(samplePose({ sender }, 540).hairDegrees).toBeLessThan(0);
  });

  it('settles', () => {
    expect(samplePose({ sender }, 900).hairDegrees).toBeCloseTo(0);
  });
});
