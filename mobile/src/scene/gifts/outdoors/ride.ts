import type { ActorKeyframe, PoseSpec } from '../../clips/actorKeyframe';
import type { SpriteArt } from '../../clips/clip';
import { targetSender, targetStage, type Target } from '../../clips/targets';
import { POSES } from '../../poses/poses';
import type { GiftArt, GiftProp } from '../giftArt';
import { appendReaction, getGiftKeyframes, type Reaction } from '../reaction';

const MOUNT_MS = 520;
const TURN_MS = 1500;
const TURNING_MS = 150;
const USE_MS = 2500;
const FAR_ADVANCE = 330;

interface RideOptions {
  /** The pivot is the point that carries the rider. */
  vehicle: GiftProp;
  /** Makes the image level and points it to the right. */
  orientation: { degrees: number; scaleX: number };
  ridingPose: PoseSpec;
  /** The height of the pivot before the rider mounts. */
  parkedHeight: number;
  /** Where the pivot is during the ride. */
  riddenAt: Target;
  /** The two poses that alternate during the ride. */
  stride: { first: PoseSpec; second: PoseSpec };
  trailParticle: SpriteArt;
  reaction: Reaction;
}

/** Fractions of one crossing at equal intervals, so that it accelerates and then brakes. */
const CROSSING_FRACTIONS = [0.14, 0.5, 0.86, 1];

function createCrossing(
  startMs: number,
  facing: 'partner' | 'away',
  stride: RideOptions['stride'],
): ActorKeyframe[] {
  const intervalMs = (TURN_MS - MOUNT_MS) / CROSSING_FRACTIONS.length;
  return CROSSING_FRACTIONS.map((fraction, index) => ({
    atMs: startMs + (index + 1) * intervalMs,
    ease: 'linear',
    travel: 'slide',
    facing,
    advance: FAR_ADVANCE * (facing === 'partner' ? fraction : 1 - fraction),
    ...(index % 2 === 0 ? stride.first : stride.second),
  }));
}

export function createRiddenGift(options: RideOptions): GiftArt {
  const {
    vehicle,
    orientation,
    ridingPose,
    parkedHeight,
    riddenAt,
    stride,
    trailParticle,
    reaction,
  } = options;
  const use = appendReaction(reaction, {
    durationMs: USE_MS,
    keyMs: MOUNT_MS + 40,
    sender: [
      { atMs: 220, pose: POSES.crouch, expression: 'happy' },
      { atMs: MOUNT_MS, arc: 26, pose: ridingPose },
      ...createCrossing(MOUNT_MS, 'partner', stride),
      ...createCrossing(TURN_MS, 'away', stride),
    ],
    props: [
      {
        ...vehicle,
        rotatesWithBone: true,
        keyframes: [
          { atMs: 200, ...orientation, layer: 'behind', at: targetStage(-125, -parkedHeight) },
          { atMs: MOUNT_MS, moveMs: 80, layer: 'held', at: riddenAt },
          {
            atMs: TURN_MS + TURNING_MS,
            moveMs: TURNING_MS,
            degrees: -orientation.degrees,
            scaleX: -orientation.scaleX,
          },
          ...getGiftKeyframes(reaction, USE_MS),
        ],
      },
    ],
    effects: [
      {
        type: 'stream',
        particles: [trailParticle],
        atMs: MOUNT_MS,
        durationMs: 1700,
        at: targetSender('ground', { x: -80, y: -24 }),
        to: targetSender('ground', { x: -200, y: -44 }),
        count: 5,
        distance: 0,
        lifetimeMs: 400,
        layer: 'behind',
      },
    ],
    haptics: [{ atMs: MOUNT_MS, type: 'light' }],
  });
  return { image: vehicle.art, use };
}
