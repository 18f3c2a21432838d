import type { Shape } from '../../shapes/shape';
import type { Role } from '../world';
import type { ActorKeyframe } from './actorKeyframe';
import type { CameraKeyframe, HitStop, Shake, TimeOfDayKeyframe } from './camera';
import type { SoundKeyframe } from './sounds';
import type { Target } from './targets';
import type { Timing } from './timing';

/** An imported image. */
export type ImageAsset = number;

/** An image, or shapes inside a 100 × 100 square that is centered on the origin. */
export type SpriteArt = ImageAsset | Shape[];

/**
 * From back to front: `behind` both bodies, `between` them, `embraced` by arms whose layer is
 * `front`, `held` behind only the hands of those arms and gripping hands, and in `front` of all.
 */
export type SpriteLayer = 'behind' | 'between' | 'embraced' | 'held' | 'front';

/** A keyframe takes every value that it omits from the previous keyframe. */
export interface PropKeyframe extends Timing {
  at?: Target;
  degrees?: number;
  scale?: number;
  scaleX?: number;
  scaleY?: number;
  opacity?: number;
  layer?: SpriteLayer;
  /** Declares that the prop touches this target at `atMs`. It is not inherited. */
  contact?: Target;
}

/** Values are relative to the parent, and inherited from the previous keyframe. */
interface PartKeyframe extends Timing {
  degrees?: number;
  /** Moves the joint, in rig units. */
  x?: number;
  y?: number;
  scaleX?: number;
  scaleY?: number;
  opacity?: number;
}

/** Drawn in the same square as its prop, so that at rest the parts form one picture. */
export interface PropPart {
  art: SpriteArt;
  /** The point around which the part rotates and scales, in the units of `Prop.pivot`. */
  joint?: { x: number; y: number };
  /** Draws the part behind its parent. */
  isBehind?: boolean;
  /** How much the part trails the prop's travel: 1 for a hanging ear, and -1 for an upright one. */
  swing?: number;
  /** The part keeps the values of its last keyframe. A keyframe at 0 sets its initial values. */
  keyframes?: PartKeyframe[];
  parts?: PropPart[];
}

export type PropTransition = 'pop' | 'fade' | 'cut';

/** A prop enters just before its first keyframe and exits just after its last. */
export interface Prop {
  art: SpriteArt;
  /** Lets an avatar `lookAt` the prop. */
  name?: string;
  parts?: PropPart[];
  /** The width and height in rig units. */
  size: number;
  /** The point that sits on the target, as an offset from the center in fractions of `size`. */
  pivot?: { x: number; y: number };
  /** The circle that makes a `contact`, in the units of `pivot`. The default fits a round image. */
  contactArea?: { x: number; y: number; radius: number };
  /** Adds the rotation of the bone under the target, for a hat or a bat. */
  rotatesWithBone?: boolean;
  /** Marks a prop that sits on a head, and scales it to that head. Religious headwear can omit it. */
  worn?: { by: Role; suitsReligiousHeadwear?: boolean };
  /** Keeps letters readable when the clip is mirrored. */
  hasText?: boolean;
  /** Tints the whole place, so tiles leave it out. */
  isLighting?: boolean;
  entrance?: PropTransition;
  exit?: PropTransition;
  keyframes: [PropKeyframe & { at: Target }, ...PropKeyframe[]];
}

interface EffectOptions {
  at: Target;
  /** The particles take their art from this list in turn. */
  particles: SpriteArt[];
  atMs?: number;
  /** How long particles are emitted. By default they are emitted until the clip ends. */
  durationMs?: number;
  /** The number of particles that are visible at once. */
  count?: number;
  size?: number;
  /** The radius of a burst or an orbit, the length of a rise or a fall, or the arc of a stream. */
  distance?: number;
  /** The width over which the particles of a rise, a fall or a stream scatter. */
  spread?: number;
  lifetimeMs?: number;
  spinDegrees?: number;
  layer?: SpriteLayer;
}

/** `pop` and `burst` emit once. The other types emit continuously. */
export type Effect = EffectOptions &
  (
    | { type: 'pop' | 'burst' | 'rise' | 'fall' | 'orbit' | 'twinkle' }
    | { type: 'stream'; to: Target }
  );

export type HapticType = 'selection' | 'light' | 'heavy' | 'success' | 'error';

export interface HapticKeyframe {
  atMs: number;
  type: HapticType;
}

/** Both avatars are at rest at 0 and at `durationMs`, so neither time has a keyframe. */
export interface Clip {
  durationMs: number;
  /** The moment that the tile and Reduce Motion show. */
  keyMs: number;
  sender: ActorKeyframe[];
  /** Without keyframes the receiver stays in its mood, and watches the sender or a moving prop. */
  receiver?: ActorKeyframe[];
  /** Which body is drawn in front from each time on. The sender is in front at first. */
  inFront?: { atMs: number; role: Role }[];
  props?: Prop[];
  /** Replaces `props` that strike the receiver's head if the receiver wears religious headwear. */
  shieldedProps?: Prop[];
  effects?: Effect[];
  haptics?: HapticKeyframe[];
  sounds?: SoundKeyframe[];
  /** The camera shows the whole scene at both ends. Reduce Motion omits it, as it does shakes. */
  camera?: CameraKeyframe[];
  shakes?: Shake[];
  hitStops?: HitStop[];
  /** Fades to the place's own night or day. A place without a night darkens instead. */
  timeOfDay?: TimeOfDayKeyframe[];
}

/** A loop has its first keyframes at 0 and returns to them at `durationMs`. */
export interface Loop extends Pick<Clip, 'durationMs' | 'keyMs' | 'sender' | 'props' | 'effects'> {
  isLoop: true;
}
