import type { ActorKeyframe } from '../../../engine/clips/format/actorKeyframe';
import { repeatKeyframes } from '../../../engine/clips/format/timing';
import { createAccentTracks, createPushIn } from '../../effects/accents';
import { EFFECTS } from '../../effects/effects';
import { LOOK_AT_PET, createPetProp } from '../../pets/pet';
import {
  CALLING,
  CRADLING,
  INVITING,
  IN_ARMS,
  OFFERING_PERCH,
  ON_PERCH,
  createFarewell,
} from '../../pets/petPoses';
import { PETS_BY_GIFT } from '../../pets/petsByGift';
import { POSES } from '../../poses/poses';
import { resolveEntry } from '../../resolveEntry';
import type { HandOver } from './handOver';

const ARRIVAL_MS = 1000;
const LEAP_MS = 1200;
const CATCH_MS = 1540;
const RELEASE_MS = 2500;
const FLIGHT_HEIGHT = 300;

const GIVER: ActorKeyframe[] = [
  { atMs: 240, holdMs: 240, pose: CALLING, headTurn: -1 },
  {
    atMs: 860,
    holdMs: 500,
    pose: POSES.present,
    lookAt: LOOK_AT_PET,
    advance: -30,
    headDegrees: 4,
  },
  { atMs: 1760, holdMs: 500, pose: POSES.adore, expression: 'happy', advance: 0 },
  { atMs: 2600, holdMs: 500, pose: POSES.giggle },
];

const ONLOOKER: ActorKeyframe[] = [
  { atMs: 260, expression: 'confused', headTurn: -1, lookAt: LOOK_AT_PET },
  { atMs: 560, ease: 'decelerate', pose: POSES.startled, lift: 40 },
  { atMs: 820, ease: 'accelerate', holdMs: 500, pose: POSES.pleased },
  { atMs: 1860, holdMs: 1200, pose: POSES.adore, expression: 'happy', advance: 20 },
];

/** A pet is called, and runs or flies over to its new owner. */
export const createPetArrival: HandOver = ({ id }, roles) => {
  const { isForFriend, side, targetOwner, targetOwnerSide, assignRoles } = roles;
  const pet = resolveEntry(PETS_BY_GIFT, id, 'gift_puppy')();
  const y = pet.canFly ? -FLIGHT_HEIGHT : 6;
  const holding = pet.canFly ? OFFERING_PERCH : CRADLING;
  const held = pet.canFly ? targetOwner('leadHand', ON_PERCH) : targetOwner('chest', IN_ARMS);
  return {
    durationMs: 3500,
    keyMs: 2000,
    ...assignRoles({
      owner: [
        { atMs: 260, holdMs: 240, pose: isForFriend ? POSES.think : CALLING },
        { atMs: 760, ease: 'overshoot', holdMs: 100, pose: POSES.gasp, lookAt: LOOK_AT_PET },
        { atMs: LEAP_MS, holdMs: 140, pose: pet.canFly ? holding : INVITING, expression: 'happy' },
        { atMs: CATCH_MS, pose: holding, expression: 'laughing', squash: 0.05 },
        ...repeatKeyframes(
          { fromMs: 1760, toMs: RELEASE_MS, count: 2 },
          { expression: 'content', squash: 0, headDegrees: 12 },
          { headDegrees: 5 },
        ),
        ...createFarewell(2900, 3250),
      ],
      other: isForFriend ? GIVER : ONLOOKER,
    }),
    props: [
      createPetProp(pet, {
        acts: [
          { atMs: 0, behavior: 'travel' },
          { atMs: ARRIVAL_MS, behavior: pet.canFly ? 'travel' : 'lookUp' },
          { atMs: LEAP_MS, behavior: 'leap' },
          { atMs: CATCH_MS, behavior: 'nuzzle' },
          { atMs: RELEASE_MS, behavior: 'travel' },
        ],
        keyframes: [
          { atMs: 160, layer: 'front', scaleX: side, at: targetOwnerSide(-430, y) },
          { atMs: 580, arc: 22, at: targetOwnerSide(-200, y) },
          { atMs: ARRIVAL_MS, arc: 22, at: targetOwnerSide(-30, y) },
          { atMs: LEAP_MS, scaleY: 0.88 },
          {
            atMs: CATCH_MS,
            arc: 50,
            holdMs: RELEASE_MS - CATCH_MS,
            scaleY: 1,
            layer: 'held',
            at: held,
          },
          { atMs: 2840, arc: 40, layer: 'front', at: targetOwnerSide(150, y) },
          { atMs: 3440, ease: 'linear', at: targetOwnerSide(440, y) },
        ],
      }),
    ],
    effects: [
      {
        ...EFFECTS.risingHearts,
        atMs: CATCH_MS,
        durationMs: 700,
        at: targetOwnerSide(10, -270),
        spread: 50,
        layer: 'behind',
      },
    ],
    camera: createPushIn({ fromMs: 1700, toMs: RELEASE_MS, x: 0 }),
    ...createAccentTracks([
      { atMs: 240, sound: 'slideUp' },
      { atMs: CATCH_MS, sound: 'squeak', impact: 'tap' },
    ]),
  };
};
