import type { Gaze } from '../../rig/pose';
import type { Point } from '../../shapes/shape';
import type { Target } from '../format/targets';
import type { ByRole, Direction, Role } from '../world';
import type { ActorFrame, Attention, ClipFrame, SpriteFrame } from './frame';
import { getGazeToward } from './gaze';
import { clampNumber, mixNumbers } from './interpolation';
import { locateTarget } from './locateTarget';
import type { LookValue, Motion } from './motion';
import { sampleActors } from './sampleActors';
import { applyHitStops, sampleCamera, sampleDaylight } from './sampleCamera';
import { sampleEmitter } from './sampleEmitter';
import { samplePropBody, sampleProp } from './sampleProp';
import { seekTrack } from './seekTrack';

const ATTENTION_FADE_MS = 300;
const SENDER_EYES: Target = { owner: 'sender', anchor: 'eyes', x: 0, y: 0 };

function getFrontRole(motion: Motion, timeMs: number): Role {
  'worklet';
  let frontRole: Role = 'sender';
  for (const { atMs, role } of motion.inFront) {
    if (timeMs >= atMs) frontRole = role;
  }
  return frontRole;
}

/** Returns what a bystander watches: the prop that travels most while it shows, or the sender. */
function getFocus(motion: Motion, actors: ByRole<ActorFrame>, timeMs: number): Attention {
  'worklet';
  const eyes = locateTarget(SENDER_EYES, actors);
  const prop = motion.props[motion.focusPropIndex];
  const body = prop && samplePropBody(prop, actors, timeMs);
  const visibility = body ? clampNumber(body.opacity * Math.abs(body.scaleY) * 2, 0, 1) : 0;
  return {
    x: mixNumbers(eyes.x, body?.x ?? 0, visibility),
    y: mixNumbers(eyes.y, body?.y ?? 0, visibility),
    weight: clampNumber(Math.min(timeMs, motion.durationMs - timeMs) / ATTENTION_FADE_MS, 0, 1),
  };
}

function locateLookTarget(
  lookAt: Exclude<LookValue, string>,
  motion: Motion,
  actors: ByRole<ActorFrame>,
  timeMs: number,
): Point | undefined {
  'worklet';
  if (!('prop' in lookAt)) return locateTarget(lookAt, actors);
  const prop = motion.props.find(({ name }) => name === lookAt.prop);
  return prop && samplePropBody(prop, actors, timeMs);
}

function sampleGaze(
  motion: Motion,
  actors: ByRole<ActorFrame>,
  role: Role,
  timeMs: number,
  attention: Attention | undefined,
): Gaze {
  'worklet';
  if (attention && attention.weight > 0.5) return getGazeToward(actors[role], attention);
  const { lookAt } = seekTrack(motion.actors[role], timeMs).nearest;
  if (typeof lookAt === 'string') return lookAt;
  const point = locateLookTarget(lookAt, motion, actors, timeMs);
  return point ? getGazeToward(actors[role], point) : 'natural';
}

function finishActor(actor: ActorFrame, gaze: Gaze, direction: Direction): ActorFrame {
  'worklet';
  return {
    ...actor,
    state: { ...actor.state, pose: { ...actor.state.pose, gaze } },
    x: actor.x * direction,
    scaleX: actor.scaleX * direction,
  };
}

/**
 * Returns the world at `timeMs`. With `direction` -1 the sender stands on the right. Past
 * `durationMs` the keyframes repeat, while particles continue without a seam. With `watched`, the
 * sender looks at that point, as a mood does during the partner's clip.
 */
export function sampleClip(
  motion: Motion,
  timeMs: number,
  direction: Direction,
  watched?: Attention,
): ClipFrame {
  'worklet';
  const clipTimeMs = timeMs > motion.durationMs ? timeMs % motion.durationMs : timeMs;
  const trackTimeMs = applyHitStops(motion.hitStops, clipTimeMs);
  const senderAttention = watched && { ...watched, x: watched.x * direction };
  const actors = sampleActors(motion.actors, trackTimeMs, senderAttention);
  const sprites: SpriteFrame[] = [];
  for (const prop of motion.props) {
    for (const sprite of sampleProp(prop, actors, trackTimeMs, direction)) sprites.push(sprite);
  }
  for (const emitter of motion.emitters) {
    for (const particle of sampleEmitter(emitter, actors, timeMs, direction))
      sprites.push(particle);
  }
  const focus = getFocus(motion, actors, trackTimeMs);
  const receiverAttention = motion.hasReceiver ? undefined : focus;
  const senderGaze = sampleGaze(motion, actors, 'sender', trackTimeMs, senderAttention);
  const receiverGaze = sampleGaze(motion, actors, 'receiver', trackTimeMs, receiverAttention);
  return {
    actors: {
      sender: finishActor(actors.sender, senderGaze, direction),
      receiver: finishActor(actors.receiver, receiverGaze, direction),
    },
    frontRole: getFrontRole(motion, trackTimeMs),
    sprites,
    focus: { ...focus, x: focus.x * direction },
    camera: sampleCamera(motion, clipTimeMs, direction),
    daylight: sampleDaylight(motion, clipTimeMs),
  };
}
