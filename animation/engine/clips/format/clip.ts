import type { Shape } from '../../shapes/shape';
import type { Role } from '../world';
import type { ActorKeyframe } from './actorKeyframe';
import type { Target } from './targets';
import type { Timing } from './timing';

/** An imported image. */
export type ImageAsset = number;

/** An image, or shapes inside a 100 × 100 square that is centered on the origin. */
export type SpriteArt = ImageAsset | Shape[];

/** `held` is in front of both bodies and behind the hand of an arm whose layer is `front`. */
export type SpriteLayer = 'behind' | 'held' | 'front';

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

export type PropTransition = 'pop' | 'fade' | 'cut';

/** A prop enters just before its first keyframe and exits just after its last. */
export interface Prop {
  art: SpriteArt;
  /** The width and height in rig units. */
  size: number;
  /** The point that sits on the target, as an offset from the center in fractions of `size`. */
  pivot?: { x: number; y: number };
  /** The circle that makes a `contact`, in the units of `pivot`. The default fits a round image. */
  contactArea?: { x: number; y: number; radius: number };
  /** Adds the rotation of the bone under the target, for a hat or a bat. */
  rotatesWithBone?: boolean;
  /** Marks a prop that sits on a head. Religious headwear omits it unless it suits that headwear. */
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

export interface Shake {
  atMs: number;
  /** The amplitude in rig units. */
  strength: number;
}

/** Both avatars are at rest at 0 and at `durationMs`, so neither time has a keyframe. */
export interface Clip {
  durationMs: number;
  /** The moment that the tile and Reduce Motion show. */
  keyMs: number;
  sender: ActorKeyframe[];
  /** Without keyframes the receiver stays in its mood. */
  receiver?: ActorKeyframe[];
  /** Which body is drawn in front from each time on. The sender is in front at first. */
  inFront?: { atMs: number; role: Role }[];
  props?: Prop[];
  /** Replaces `props` that strike the receiver's head if the receiver wears religious headwear. */
  shieldedProps?: Prop[];
  effects?: Effect[];
  haptics?: HapticKeyframe[];
  shakes?: Shake[];
}

/** A loop has its first keyframes at 0 and returns to them at `durationMs`. */
export interface Loop extends Pick<Clip, 'durationMs' | 'keyMs' | 'sender' | 'props' | 'effects'> {
  isLoop: true;
}
