import type { Expression } from '../../../engine/rig/pose';
import type { CHEEKS, FACE_EFFECTS } from './faceEffects';
import type { BrowState, ClosedEye, EyeState } from './faceFormats';
import type { MOUTH_SHAPES } from './mouthShapes';

export interface FaceState {
  eyes: EyeState;
  /** Replaces `eyes` on the lead side. */
  wink?: ClosedEye;
  brows: BrowState;
  /** Replaces `brows` on the lead side. */
  leadBrow?: BrowState;
  mouth: keyof typeof MOUTH_SHAPES;
  cheeks?: keyof typeof CHEEKS;
  effect?: keyof typeof FACE_EFFECTS;
}

const EYES = {
  open: { kind: 'open' },
  smiling: { kind: 'open', lowerLid: 0.08, glintScale: 1.1 },
  wide: { kind: 'open', scale: 1.13, irisScale: 0.8 },
  terrified: { kind: 'open', scale: 1.1, irisScale: 0.64, upperLid: 0.06, lidSlope: -0.3 },
  downcast: { kind: 'open', upperLid: 0.14, lidSlope: -0.4, glintScale: 1.2, gaze: { x: 0, y: 1 } },
  glaring: { kind: 'open', upperLid: 0.28, lidSlope: 0.46, irisScale: 0.84 },
  focused: { kind: 'open', upperLid: 0.2, lidSlope: 0.3, lowerLid: 0.14 },
  heavy: { kind: 'open', upperLid: 0.62, lidSlope: -0.12, gaze: { x: 0, y: 3 } },
  unimpressed: { kind: 'open', upperLid: 0.46, gaze: { x: -4, y: 0 } },
  knowing: { kind: 'open', upperLid: 0.38, lowerLid: 0.12, gaze: { x: 4, y: 0 } },
  upward: { kind: 'open', irisScale: 0.86, gaze: { x: -3, y: -3 } },
  averted: { kind: 'open', upperLid: 0.14, lidSlope: -0.15, gaze: { x: -4, y: 3 } },
  queasy: { kind: 'open', upperLid: 0.4, lidSlope: -0.3, lowerLid: 0.14, irisScale: 0.8 },
  glossy: { kind: 'open', scale: 1.12, irisScale: 1.22, glintScale: 1.3, gaze: { x: 0, y: -1 } },
  arched: { kind: 'closed', curve: 'arched' },
  relaxed: { kind: 'closed', curve: 'relaxed' },
  squeezed: { kind: 'closed', curve: 'squeezed' },
  weeping: { kind: 'closed', curve: 'weeping' },
  spiral: { kind: 'closed', curve: 'spiral' },
  hearts: { kind: 'symbol', symbol: 'heart' },
  stars: { kind: 'symbol', symbol: 'star' },
} satisfies Record<string, EyeState>;

const BROWS = {
  level: { lift: 0, degrees: 0 },
  lifted: { lift: 2, degrees: -4 },
  high: { lift: 5, degrees: -8 },
  low: { lift: -4, degrees: 0 },
  worried: { lift: 1, degrees: -22 },
  alarmed: { lift: 4, degrees: -24 },
  firm: { lift: -4, degrees: 15 },
  furious: { lift: -6, degrees: 26 },
} satisfies Record<string, BrowState>;

export const FACE_STATES: Record<Expression, FaceState> = {
  neutral: { eyes: EYES.open, brows: BROWS.level, mouth: 'resting' },
  happy: { eyes: EYES.smiling, brows: BROWS.lifted, mouth: 'grin' },
  laughing: { eyes: EYES.arched, brows: BROWS.lifted, mouth: 'laugh' },
  content: { eyes: EYES.relaxed, brows: BROWS.lifted, mouth: 'smile' },
  surprised: { eyes: EYES.wide, brows: BROWS.high, mouth: 'gasp' },
  sad: { eyes: EYES.downcast, brows: BROWS.worried, mouth: 'frown' },
  angry: {
    eyes: EYES.glaring,
    brows: BROWS.furious,
    mouth: 'grimace',
    cheeks: 'flushed',
    effect: 'furrow',
  },
  hurt: { eyes: EYES.squeezed, brows: BROWS.worried, mouth: 'grimace', effect: 'tear' },
  loving: { eyes: EYES.hearts, brows: BROWS.lifted, mouth: 'grin', cheeks: 'flushed' },
  crying: { eyes: EYES.weeping, brows: BROWS.worried, mouth: 'wail', effect: 'tearStreams' },
  scared: {
    eyes: EYES.terrified,
    brows: BROWS.alarmed,
    mouth: 'wail',
    cheeks: 'pale',
    effect: 'sweat',
  },
  sleepy: { eyes: EYES.heavy, brows: BROWS.lifted, mouth: 'yawn' },
  asleep: { eyes: EYES.relaxed, brows: BROWS.low, mouth: 'snore', effect: 'drool' },
  bored: { eyes: EYES.unimpressed, brows: BROWS.low, mouth: 'flat' },
  confused: { eyes: EYES.upward, brows: BROWS.alarmed, leadBrow: BROWS.firm, mouth: 'slanted' },
  smug: { eyes: EYES.knowing, brows: BROWS.firm, leadBrow: BROWS.lifted, mouth: 'smirk' },
  shy: {
    eyes: EYES.averted,
    brows: BROWS.worried,
    mouth: 'timid',
    cheeks: 'flushed',
    effect: 'blushLines',
  },
  winking: {
    eyes: EYES.open,
    wink: EYES.arched,
    brows: BROWS.high,
    leadBrow: BROWS.low,
    mouth: 'grin',
  },
  kissing: { eyes: EYES.relaxed, brows: BROWS.high, mouth: 'pucker', cheeks: 'flushed' },
  teasing: {
    eyes: EYES.open,
    wink: EYES.squeezed,
    brows: BROWS.lifted,
    leadBrow: BROWS.firm,
    mouth: 'tongueOut',
  },
  shouting: { eyes: EYES.squeezed, brows: BROWS.furious, mouth: 'shout', effect: 'furrow' },
  talking: { eyes: EYES.open, brows: BROWS.lifted, mouth: 'talk' },
  chewing: { eyes: EYES.arched, brows: BROWS.level, mouth: 'munch', effect: 'fullCheeks' },
  dizzy: { eyes: EYES.spiral, brows: BROWS.alarmed, leadBrow: BROWS.level, mouth: 'wavy' },
  sick: {
    eyes: EYES.queasy,
    brows: BROWS.worried,
    mouth: 'wavy',
    cheeks: 'nauseous',
    effect: 'sweat',
  },
  starstruck: { eyes: EYES.stars, brows: BROWS.high, mouth: 'laugh' },
  determined: { eyes: EYES.focused, brows: BROWS.firm, mouth: 'smirk' },
  pleading: { eyes: EYES.glossy, brows: BROWS.alarmed, mouth: 'pout', effect: 'wellingTears' },
};
