import type { Prop, PropKeyframe, PropPart } from '../../engine/clips/format/clip';
import type { Point, Shape } from '../../engine/shapes/shape';
import type { Behavior, BehaviorName, JointName } from './behaviors';

/** The time that a joint takes to enter a behavior. */
const BLEND_MS = 90;

interface PetPart {
  art: Shape[];
  /** In the coordinates of `art`. */
  joint: Point;
  isInFront?: boolean;
  /** The part rotates around the horizontal axis, like the wing of a butterfly. */
  folds?: boolean;
}

/** A pet faces right in the square of a sprite, with its feet at y = 46. */
export interface Pet {
  /** The width and height of the square in rig units. */
  size: number;
  canFly?: boolean;
  body: Shape[];
  head: PetPart;
  /** Covers the face while a behavior has `isSmiling`. */
  smile: Shape[];
  ears?: PetPart & Pick<PropPart, 'swing'>;
  tail?: PetPart;
  foreLimbs: PetPart;
  hindLimbs: PetPart;
  behaviors: Record<BehaviorName, Behavior>;
}

/** A behavior lasts until the next act, or until the last keyframe of the prop. */
export interface PetAct {
  atMs: number;
  behavior: BehaviorName;
}

interface Span extends Behavior {
  fromMs: number;
  toMs: number;
}

export const PET_FEET = { x: 0, y: 0.46 };
export const LOOK_AT_PET = { prop: 'pet' };

function listJointAngles(name: JointName, { fromMs, toMs, joints }: Span) {
  const { degrees = 0, amplitude = 0, stepMs = Infinity } = joints[name] ?? {};
  const startMs = Math.min(fromMs + BLEND_MS, toMs);
  const stepCount = Math.max(1, Math.round((toMs - startMs) / stepMs));
  return Array.from({ length: stepCount + 1 }, (_, index) => ({
    atMs: Math.round(startMs + ((toMs - startMs) * index) / stepCount),
    degrees: degrees + (index % 2 === 0 ? amplitude : -amplitude),
  }));
}

function animatePart(pet: Pet, name: JointName, spans: Span[]): PropPart[] {
  const part = pet[name];
  if (!part) return [];
  const angles = spans.flatMap(span => listJointAngles(name, span));
  return [
    {
      art: part.art,
      joint: { x: part.joint.x / 100, y: part.joint.y / 100 },
      isBehind: !part.isInFront,
      swing: 'swing' in part ? part.swing : 0,
      keyframes: part.folds
        ? angles.map(({ atMs, degrees }) => ({ atMs, scaleY: Math.cos((degrees * Math.PI) / 180) }))
        : angles,
    },
  ];
}

interface PetOptions extends Partial<Omit<Prop, 'art' | 'parts' | 'keyframes'>> {
  acts: PetAct[];
  keyframes: Prop['keyframes'];
}

/** Returns `pet` as a prop named `pet`, whose targets are under its feet. */
export function createPetProp(pet: Pet, { acts, ...options }: PetOptions): Prop {
  const endMs = Math.max(...options.keyframes.map(({ atMs, holdMs = 0 }) => atMs + holdMs));
  const spans = acts.map(({ atMs, behavior }, index) => ({
    ...pet.behaviors[behavior],
    fromMs: atMs,
    toMs: acts[index + 1]?.atMs ?? endMs,
  }));
  const smile: PropPart = {
    art: pet.smile,
    keyframes: spans.map(({ fromMs, isSmiling }, index) => ({
      atMs: index === 0 ? 0 : fromMs,
      moveMs: 1,
      opacity: isSmiling ? 1 : 0,
    })),
  };
  const heads = animatePart(pet, 'head', spans);
  return {
    name: LOOK_AT_PET.prop,
    art: pet.body,
    size: pet.size,
    pivot: PET_FEET,
    entrance: 'cut',
    exit: 'cut',
    parts: [
      ...animatePart(pet, 'tail', spans),
      ...animatePart(pet, 'hindLimbs', spans),
      ...animatePart(pet, 'foreLimbs', spans),
      ...heads.map(head => ({ ...head, parts: [smile, ...animatePart(pet, 'ears', spans)] })),
    ],
    ...options,
  };
}

/** Mirrors a prop in one frame, because a gradual change of `scaleX` would flatten it. */
export function createTurn(atMs: number, side: 'left' | 'right'): PropKeyframe {
  return { atMs, moveMs: 1, scaleX: side === 'left' ? -1 : 1 };
}
