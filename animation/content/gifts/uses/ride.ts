import type { ActorKeyframe, PoseSpec } from '../../../engine/clips/format/actorKeyframe';
import type { PropKeyframe, SpriteArt } from '../../../engine/clips/format/clip';
import { targetSender, targetWorld, type Target } from '../../../engine/clips/format/targets';
import { REST_DISTANCE } from '../../../engine/clips/world';
import { POSES } from '../../poses/poses';
import type { GiftArt, GiftProp } from '../giftArt';
import { appendReaction, getGiftKeyframes, type Reaction } from '../reaction';

const MOUNT_MS = 540;
const LAP_MS = 560;
const PARKED_ADVANCE = -68;

/** The vehicle flips at once, halfway through the rider's turn, so it never narrows to a line. */
const FLIP_DELAY_MS = 75;

/** The laps stay on the rider's half of the world, so the rider never hides the partner. */
const LAPS = [
  { startMs: MOUNT_MS, facing: 'partner', advance: 36 },
  { startMs: MOUNT_MS + LAP_MS, facing: 'away', advance: PARKED_ADVANCE },
  { startMs: MOUNT_MS + 2 * LAP_MS, facing: 'partner', advance: 16 },
] as const;
const MIDWAY_ADVANCE = -20;
const USE_MS = MOUNT_MS + LAPS.length * LAP_MS;

interface RideOptions {
  /** The pivot is the point that carries the rider. */
  vehicle: GiftProp;
  /** Makes the image level and points it in each direction that the rider faces. */
  orientations: Record<'partner' | 'away', Pick<PropKeyframe, 'degrees' | 'scaleX'>>;
  ridingPose: PoseSpec;
  /** The height of the pivot before the rider mounts. */
  parkedHeight: number;
  /** Where the pivot is during the ride. */
  riddenAt: Target;
  /** The poses in the middle and at the end of each lap. */
  stride: { first: PoseSpec; second: PoseSpec };
  /** `offsetY` is the distance of the trail below the rider's seat. */
  trail: { particle: SpriteArt; offsetY: number };
  reaction: Reaction;
}

export function createRiddenGift(options: RideOptions): GiftArt {
  const { vehicle, orientations, ridingPose, parkedHeight, riddenAt, stride, trail, reaction } =
    options;
  const riderLaps = LAPS.flatMap(({ startMs, facing, advance }): ActorKeyframe[] => [
    {
      atMs: startMs + LAP_MS / 2,
      ease: 'accelerate',
      travel: 'slide',
      facing,
      advance: MIDWAY_ADVANCE,
      ...stride.first,
    },
    { atMs: startMs + LAP_MS, ease: 'decelerate', travel: 'slide', advance, ...stride.second },
  ]);
  const vehicleTurns = LAPS.map(({ startMs, facing }): PropKeyframe => ({
    atMs: startMs + FLIP_DELAY_MS,
    moveMs: 0,
    ...orientations[facing],
  }));
  const use = appendReaction(reaction, {
    durationMs: USE_MS,
    keyMs: MOUNT_MS + LAP_MS / 2,
    sender: [
      { atMs: 220, pose: POSES.crouch, expression: 'happy' },
      { atMs: MOUNT_MS, arc: 36, pose: ridingPose, advance: PARKED_ADVANCE },
      ...riderLaps,
    ],
    props: [
      {
        ...vehicle,
        rotatesWithBone: true,
        keyframes: [
          {
            atMs: 200,
            ...orientations.partner,
            layer: 'behind',
            at: targetWorld(PARKED_ADVANCE - REST_DISTANCE, -parkedHeight),
          },
          { atMs: MOUNT_MS, moveMs: 60, at: riddenAt },
          ...vehicleTurns,
          ...getGiftKeyframes(reaction, USE_MS),
        ],
      },
    ],
    effects: [
      {
        type: 'stream',
        particles: [trail.particle],
        atMs: MOUNT_MS,
        durationMs: 1460,
        at: targetSender('seat', { x: -70, y: trail.offsetY }),
        to: targetSender('seat', { x: -190, y: trail.offsetY - 20 }),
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
