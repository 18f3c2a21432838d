import type { ActorKeyframe, PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { Clip, PropKeyframe, SpriteArt } from '../../../engine/clips/format/clip';
import { targetSender, targetWorld } from '../../../engine/clips/format/targets';
import { type Accent, createAccentTracks, createPushIn } from '../../effects/accents';
import { createTurn } from '../../pets/pet';
import { POSES } from '../../poses/poses';
import { LOOK_AT_RIDE, type Vehicle } from './vehicles';

const MOUNT_MS = 620;
const TURN_MS = 2200;
const DISMOUNT_MS = 2850;
const START_ADVANCE = -60;
const TRICK_ADVANCE = 80;

/** The sender turns through its front view, and is mirrored after this time. */
const HALF_TURN_MS = 90;

export const TRICK_START_MS = 1300;

interface RideOptions extends Pick<Clip, 'keyMs'> {
  vehicle: Vehicle;
  ridingPose: PoseSpec;
  /** The offset from the rider's seat to the pivot of the vehicle. */
  seatOffsetY: number;
  /** The rider alternates between these poses. */
  stride: { first: PoseSpec; second: PoseSpec };
  /** Its keyframes lie between TRICK_START_MS and TURN_MS. */
  trick: {
    rider: ActorKeyframe[];
    partner: ActorKeyframe[];
    vehicle?: PropKeyframe[];
    accent: Accent;
  };
  /** The poses after the vehicle has left. */
  ending: { rider: PoseSpec; partner: PoseSpec };
  trail: SpriteArt;
}

interface Run {
  fromMs: number;
  toMs: number;
  fromAdvance: number;
  toAdvance: number;
  facing: 'partner' | 'away';
}

function createRun(
  { fromMs, toMs, fromAdvance, toAdvance, facing }: Run,
  { first, second }: RideOptions['stride'],
): ActorKeyframe[] {
  return [first, second, first].map((pose, index, poses) => {
    const progress = (index + 1) / poses.length;
    return {
      ...pose,
      atMs: Math.round(fromMs + (toMs - fromMs) * progress),
      advance: fromAdvance + (toAdvance - fromAdvance) * progress,
      facing,
      ease: 'linear',
      travel: 'slide',
    };
  });
}

/** The sender jumps on, rides toward the partner, performs a trick, rides back and jumps off. */
export function createRide({
  keyMs,
  vehicle,
  ridingPose,
  seatOffsetY,
  stride,
  trick,
  ending,
  trail,
}: RideOptions): Clip {
  const seat = targetSender('seat', { y: seatOffsetY });
  return {
    durationMs: 3500,
    keyMs,
    sender: [
      { atMs: 220, pose: POSES.crouch, expression: 'happy', lookAt: LOOK_AT_RIDE, headTurn: -1 },
      { atMs: 440, ease: 'decelerate', pose: POSES.jump, advance: -30, lift: 72 },
      {
        atMs: MOUNT_MS,
        ease: 'accelerate',
        pose: ridingPose,
        lookAt: 'natural',
        advance: START_ADVANCE,
      },
      ...createRun(
        {
          fromMs: MOUNT_MS,
          toMs: TRICK_START_MS,
          fromAdvance: START_ADVANCE,
          toAdvance: TRICK_ADVANCE,
          facing: 'partner',
        },
        stride,
      ),
      ...trick.rider,
      { atMs: TURN_MS, pose: ridingPose },
      ...createRun(
        {
          fromMs: TURN_MS,
          toMs: DISMOUNT_MS,
          fromAdvance: TRICK_ADVANCE,
          toAdvance: START_ADVANCE,
          facing: 'away',
        },
        stride,
      ),
      {
        atMs: 3130,
        arc: 30,
        holdMs: 190,
        pose: ending.rider,
        facing: 'partner',
        advance: -10,
        lookAt: 'partner',
      },
    ],
    receiver: [
      { atMs: 500, holdMs: 200, expression: 'surprised', lookAt: 'partner' },
      { atMs: TRICK_START_MS, pose: POSES.leanBack, advance: -84 },
      ...trick.partner,
      { atMs: 2600, pose: POSES.pleased, advance: -50 },
      { atMs: 3050, holdMs: 250, pose: ending.partner, advance: -10 },
    ],
    props: [
      vehicle.createProp(
        [
          { atMs: 60, layer: 'behind', at: targetWorld(-520, vehicle.parkedY) },
          { atMs: MOUNT_MS - 80, ease: 'linear', at: targetWorld(-200, vehicle.parkedY) },
          { atMs: MOUNT_MS, ease: 'linear', at: seat },
          ...(trick.vehicle ?? []),
          createTurn(TURN_MS + HALF_TURN_MS, 'left'),
          { atMs: DISMOUNT_MS },
          { atMs: DISMOUNT_MS + 60, ease: 'linear', at: targetWorld(-210, vehicle.parkedY) },
          { atMs: 3400, ease: 'linear', at: targetWorld(-500, vehicle.parkedY) },
        ],
        [
          { atMs: 0, behavior: 'travel' },
          { atMs: TRICK_START_MS, behavior: 'greet' },
          { atMs: TURN_MS - 200, behavior: 'travel' },
        ],
      ),
    ],
    effects: [MOUNT_MS, TURN_MS].map(atMs => ({
      type: 'rise',
      particles: [trail],
      atMs,
      durationMs: 500,
      at: targetSender('ground', { x: -120, y: vehicle.parkedY / 2 }),
      distance: 30,
      spread: 50,
      lifetimeMs: 360,
      layer: 'behind',
    })),
    camera: createPushIn({ fromMs: TRICK_START_MS + 200, toMs: 2000, x: 30, y: -210, zoom: 1.08 }),
    ...createAccentTracks([{ atMs: MOUNT_MS, sound: 'whoosh', impact: 'tap' }, trick.accent]),
  };
}
