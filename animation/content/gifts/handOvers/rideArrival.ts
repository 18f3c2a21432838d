import type { ActorKeyframe, ArmSpec } from '../../../engine/clips/format/actorKeyframe';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { transformShapes } from '../../../engine/shapes/transforms';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { CALLING, createFarewell } from '../../pets/petPoses';
import { createApplauding } from '../../poses/partnerPoses';
import { POSES } from '../../poses/poses';
import { resolveEntry } from '../../resolveEntry';
import { LOOK_AT_RIDE, VEHICLES } from '../uses/vehicles';
import type { HandOver } from './handOver';
import { BOW } from './packaging';

const STOP_MS = 1200;
const PAT_MS = 1900;
const LEAVE_MS = 2600;

const GIVER: ActorKeyframe[] = [
  { atMs: 240, holdMs: 200, pose: CALLING, headTurn: -1 },
  { atMs: 1100, holdMs: 700, pose: POSES.present, lookAt: LOOK_AT_RIDE, advance: -96 },
  { atMs: 2200, holdMs: 900, pose: POSES.proud, expression: 'happy', advance: -70 },
];

const ONLOOKER: ActorKeyframe[] = [
  { atMs: 260, expression: 'confused', headTurn: -1, lookAt: LOOK_AT_RIDE },
  { atMs: 700, ease: 'decelerate', pose: POSES.startled, lift: 60, advance: -50 },
  { atMs: 1000, ease: 'accelerate', holdMs: 500, pose: POSES.gasp, advance: -90 },
  ...createApplauding({ fromMs: 1900, toMs: 2700, count: 3 }),
];

/** A ride with a bow rolls in, brakes in front of its owner, and parks on the owner's side. */
export const createRideArrival: HandOver = ({ id }, roles) => {
  const { isForFriend, side, targetOwner, targetOwnerSide, assignRoles } = roles;
  const vehicle = resolveEntry(VEHICLES, id, 'gift_scooter');
  const { parkedY, pettingPoint, bowPoint } = vehicle;
  const parkedX = 70 - pettingPoint.x;
  const ride = vehicle.createProp(
    [
      { atMs: 200, layer: 'behind', scaleX: side, at: targetOwnerSide(-500, parkedY) },
      {
        atMs: STOP_MS,
        ease: 'decelerate',
        degrees: side * 5,
        at: targetOwnerSide(parkedX, parkedY),
      },
      { atMs: 1500, ease: 'overshoot', holdMs: LEAVE_MS - 1500, degrees: 0 },
      { atMs: 3450, ease: 'accelerate', at: targetOwnerSide(520, parkedY) },
    ],
    [
      { atMs: 0, behavior: 'travel' },
      { atMs: STOP_MS, behavior: 'idle' },
      { atMs: PAT_MS, behavior: 'rejoice' },
      { atMs: LEAVE_MS, behavior: 'travel' },
    ],
  );
  const bow = transformShapes({ ...bowPoint, scale: 64 / ride.size }, BOW);
  const positionPat = (height: number): ArmSpec => ({
    reach: targetOwnerSide(70, pettingPoint.y - height),
    handShape: 'flat',
  });
  return {
    durationMs: 3500,
    keyMs: 2100,
    ...assignRoles({
      owner: [
        { atMs: 260, holdMs: 300, pose: isForFriend ? POSES.think : CALLING },
        {
          atMs: STOP_MS,
          pose: POSES.leanBack,
          expression: 'surprised',
          lookAt: LOOK_AT_RIDE,
          advance: -70,
        },
        { atMs: 1440, arc: 26, pose: POSES.gasp, expression: 'laughing' },
        {
          atMs: PAT_MS - 100,
          pose: pettingPoint.y > -90 ? POSES.kneel : POSES.offer,
          expression: 'loving',
          advance: -40,
          headDegrees: 4,
          leadArm: positionPat(0),
        },
        ...repeatKeyframes(
          { fromMs: PAT_MS, toMs: LEAVE_MS - 100, count: 2 },
          { leadArm: positionPat(16) },
          { leadArm: positionPat(0) },
        ),
        ...createFarewell(2960, 3280),
      ],
      other: isForFriend ? GIVER : ONLOOKER,
    }),
    props: [{ ...ride, parts: [...(ride.parts ?? []), { art: [bow] }] }],
    effects: [
      { ...EFFECTS.dust, atMs: STOP_MS - 160, at: targetOwnerSide(30, -10), distance: 70 },
      { ...EFFECTS.heart, atMs: PAT_MS, at: targetOwner('headTop', { x: 90, y: -10 }) },
    ],
    camera: createPushIn({ fromMs: PAT_MS, toMs: LEAVE_MS, x: 0, zoom: 1.1 }),
    ...createAccentTracks([
      { atMs: 300, sound: 'honk' },
      { atMs: STOP_MS, sound: 'squeak', impact: 'light' },
      { atMs: PAT_MS, sound: 'chime' },
    ]),
  };
};
