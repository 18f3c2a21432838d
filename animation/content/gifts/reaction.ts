import type { Clip, Prop, PropKeyframe } from '../../engine/clips/format/clip';
import { delayKeyframes } from '../../engine/clips/format/timing';

const RETURN_MS = 320;

/** The ending that is particular to one gift. Its times count from the end of the shared use. */
export interface Reaction extends Omit<Clip, 'keyMs' | 'receiver' | 'inFront'> {
  /** The keyframes of a gift that outlasts its use. By default the gift stays on its target. */
  gift?: PropKeyframe[];
}

function delayProp(delayMs: number, prop: Prop): Prop {
  const [first, ...later] = prop.keyframes;
  return {
    ...prop,
    keyframes: [{ ...first, atMs: first.atMs + delayMs }, ...delayKeyframes(delayMs, later)],
  };
}

/** Returns the keyframes of the gift for a `reaction` that starts at `startMs`. */
export function getGiftKeyframes(reaction: Reaction, startMs: number): PropKeyframe[] {
  return delayKeyframes(startMs, reaction.gift ?? [{ atMs: reaction.durationMs - RETURN_MS }]);
}

/** Returns a clip in which `reaction` starts at `use.durationMs`. */
export function appendReaction(reaction: Reaction, use: Clip): Clip {
  const startMs = use.durationMs;
  const { props = [], effects = [], haptics = [], shakes = [] } = reaction;
  return {
    durationMs: startMs + reaction.durationMs,
    keyMs: use.keyMs,
    sender: [...use.sender, ...delayKeyframes(startMs, reaction.sender)],
    props: [...(use.props ?? []), ...props.map(prop => delayProp(startMs, prop))],
    effects: [
      ...(use.effects ?? []),
      ...effects.map(effect => ({ ...effect, atMs: startMs + (effect.atMs ?? 0) })),
    ],
    haptics: [...(use.haptics ?? []), ...delayKeyframes(startMs, haptics)],
    shakes: [...(use.shakes ?? []), ...delayKeyframes(startMs, shakes)],
  };
}
