import { LEGS } from '../../../content/poses/limbs';
import { targetPartner, targetReceiver, targetSender, targetWorld } from '../format/targets';
import { findClipProblems } from '../testing/findClipProblems';
import { createTestClip, sampleTestClip } from '../testing/sampleTestClip';
import { locateTarget } from './locateTarget';

function sampleSender(sender, timeMs) {
  return sampleTestClip({ sender }, timeMs).actors.sender.state;
}

describe('keyframes', () => {
  it('inherit the values that they omit', () => {
    const state = sampleSender(
      [
        { atMs: 200, headDegrees: 9 },
        { atMs: 400, advance: 10 },
      ],
      400,
    );

    expect(state.pose.headDegrees).toBe(9);
  });

  it('reset the joints but not the position with a pose', () => {
    const state = sampleSender(
      [
        { atMs: 200, headDegrees: 9, advance: 10 },
        { atMs: 400, pose: {} },
      ],
      400,
    );

    expect(state).toMatchObject({ advance: 10, pose: { headDegrees: 0 } });
  });

  it('wait until moveMs before their time', () => {
    expect(sampleSender([{ atMs: 1000, moveMs: 200, advance: 10 }], 800).advance).toBe(0);
  });

  it('stay for holdMs', () => {
    expect(sampleSender([{ atMs: 200, holdMs: 800, advance: 10 }], 1000).advance).toBe(10);
  });

  it('do not unwind a completed flip', () => {
    expect(sampleSender([{ atMs: 500, rootDegrees: -360 }], 1200).pose.rootDegrees).toBe(0);
  });

  it('are rejected out of order', () => {
    expect(() => sampleSender([{ atMs: 500 }, { atMs: 400 }], 0)).toThrow(
      'keyframe atMs 400 precedes',
    );
  });
});

describe('feet', () => {
  it('stay on the ground when the knees bend', () => {
    const { actors } = sampleTestClip({ sender: [{ atMs: 500, ...LEGS.squatting }] }, 500);

    expect(locateTarget(targetSender('leadFoot'), actors).y).toBeCloseTo(-6, -1);
  });

  it('step while the avatar advances', () => {
    expect(sampleSender([{ atMs: 400, advance: 84 }], 100).pose.leadLeg.hipDegrees).toBeCloseTo(
      -30,
    );
  });

  it('do not step while the avatar slides', () => {
    expect(
      sampleSender([{ atMs: 400, advance: 84, travel: 'slide' }], 100).pose.leadLeg.hipDegrees,
    ).toBeCloseTo(-3);
  });
});

describe('a reach', () => {
  it('follows a target that moves between keyframes', () => {
    const sender = [
      { atMs: 200, holdMs: 1000, advance: 110, leadArm: { reach: targetPartner('ribs') } },
    ];

    const { actors } = sampleTestClip({ sender, receiver: [{ atMs: 1000, lift: 50 }] }, 700);

    const hand = locateTarget(targetSender('leadHand'), actors);
    const ribs = locateTarget(targetReceiver('ribs'), actors);
    expect(Math.hypot(hand.x - ribs.x, hand.y - ribs.y)).toBeCloseTo(0);
  });

  it('meets a hand that is itself reaching', () => {
    const sender = [{ atMs: 500, advance: 30, leadArm: { reach: targetPartner('leadHand') } }];
    const receiver = [{ atMs: 500, advance: 30, leadArm: { reach: targetWorld(5, -150) } }];

    const { actors } = sampleTestClip({ sender, receiver }, 500);

    expect(locateTarget(targetSender('leadHand'), actors)).toMatchObject({
      x: expect.closeTo(5),
      y: expect.closeTo(-150),
    });
  });

  it('stops following its target after the last keyframe with the target', () => {
    const sender = [{ atMs: 500, advance: 110, leadArm: { reach: targetPartner('ribs') } }];
    const leavingReceiver = [{ atMs: 700, moveMs: 200, advance: 300 }];

    const { actors } = sampleTestClip({ sender, receiver: leavingReceiver }, 800);

    expect(actors.sender.state.pose.leadArm).toEqual(sampleSender(sender, 800).pose.leadArm);
  });

  it('is reported with its correction when it misses', () => {
    const clip = createTestClip({
      sender: [{ atMs: 500, leadArm: { reach: targetWorld(60, -160) } }],
    });

    expect(findClipProblems(clip)).toEqual([
      'sender leadArm misses its world point by 42 at 500 ms: add 42 to advance and -5 to lift',
    ]);
  });
});

it('puts a mirrored sender on the right, facing left', () => {
  expect(sampleTestClip({}, 0, -1).actors.sender).toMatchObject({ x: 125, scaleX: -1 });
});
