import type { Expression } from '../../rig/pose';
import type { Direction, Role } from '../world';
import { applyEasing } from './easing';
import type { ActorFrame, ActorState, ClipFrame, SpriteFrame } from './frame';
import { mixNumbers } from './interpolation';
import { mixActorStates } from './mixActorStates';
import type { Motion } from './motion';
import { positionActor } from './positionActor';
import { sampleClip } from './sampleClip';

const BLEND_MS = 260;
const BREATH_MS = 3400;
const BREATH_SQUASH = 0.008;
const BLINK_INTERVAL_MS = 3700;
const BLINK_MS = 130;

/** The avatar on the right runs ahead and faster, so that the two never move in step. */
const RIGHT_SIDE_OFFSET_MS = 1300;
const RIGHT_SIDE_SPEED = 1.07;

/** The mouths of a voice, from closed to wide open. */
export const VOICE_EXPRESSIONS: Expression[] = ['neutral', 'talking', 'happy'];
const VOICE_THRESHOLDS = [0.15, 0.7];
const VOICE_NOD_DEGREES = -3;

export interface LiveActorFrame {
  actor: ActorFrame;
  isInFront: boolean;
  isBlinking: boolean;
  loopSprites: SpriteFrame[];
  /** The sprites of the loop fade out while the avatar takes part in a clip. */
  loopOpacity: number;
}

export interface LiveActorSource {
  loop: Motion;
  direction: Direction;
  /** The avatar's role in the current clip. */
  role: Role | null;
  /** Shows the key moment of the loop instead of playing it. */
  isStill: boolean;
  /** The frame that was shown when the source last changed. */
  blend: { from: LiveActorFrame; startMs: number } | null;
}

function addBreath(state: ActorState, timeMs: number): ActorState {
  'worklet';
  const breath = Math.sin((timeMs / BREATH_MS) * 2 * Math.PI);
  return { ...state, squash: state.squash + breath * BREATH_SQUASH };
}

function addVoice(state: ActorState, loudness: number | null): ActorState {
  'worklet';
  if (loudness === null) return state;
  const level = VOICE_THRESHOLDS.filter(threshold => loudness >= threshold).length;
  const expression = VOICE_EXPRESSIONS[level] ?? 'neutral';
  const headDegrees = state.pose.headDegrees + loudness * VOICE_NOD_DEGREES;
  return { ...state, pose: { ...state.pose, expression, headDegrees } };
}

/**
 * Returns a live avatar, which follows `clipFrame` if it has a role. Otherwise it plays its loop,
 * watches `clipFrame`, and moves its mouth with a `loudness` from 0 to 1.
 */
export function sampleLiveActor(
  { loop, direction, role, isStill, blend }: LiveActorSource,
  clipFrame: ClipFrame | null,
  clockMs: number,
  loudness: number | null = null,
): LiveActorFrame {
  'worklet';
  const clipActor = role && clipFrame ? clipFrame.actors[role] : null;
  const isInFront = clipFrame ? clipFrame.frontRole === role : direction === -1;
  const weight = blend ? applyEasing('smooth', (clockMs - blend.startMs) / BLEND_MS) : 1;
  if (clipActor && weight === 1) {
    return { actor: clipActor, isInFront, isBlinking: false, loopSprites: [], loopOpacity: 0 };
  }

  const timeMs = direction === 1 ? clockMs : clockMs * RIGHT_SIDE_SPEED + RIGHT_SIDE_OFFSET_MS;
  const loopFrame = sampleClip(
    loop,
    isStill ? loop.keyMs : timeMs,
    direction,
    role ? undefined : clipFrame?.focus,
  );
  const state = clipActor
    ? clipActor.state
    : addVoice(addBreath(loopFrame.actors.sender.state, timeMs), loudness);
  const from = blend && weight < 1 ? blend.from : null;
  return {
    actor: positionActor(from ? mixActorStates(from.actor.state, state, weight) : state, direction),
    isInFront,
    isBlinking:
      !isStill && loudness === null && timeMs % BLINK_INTERVAL_MS > BLINK_INTERVAL_MS - BLINK_MS,
    loopSprites: loopFrame.sprites,
    loopOpacity: mixNumbers(from?.loopOpacity ?? 0, clipActor ? 0 : 1, weight),
  };
}
