import type { Rig } from '../../rig/rig';
import { locateExtremities } from '../../stills/measureStill';
import { compileClip } from '../compiler/compileClip';
import { MAX_ZOOM } from '../format/camera';
import type { Clip, Loop } from '../format/clip';
import type { Motion } from '../sampler/motion';
import { sampleActors } from '../sampler/sampleActors';
import { MAX_CLIP_SPRITES, WORLD_BOUNDS, type ByRole } from '../world';
import { findMissedContacts } from './findMissedContacts';
import { findMissedPropContacts } from './findMissedPropContacts';

const MAX_LOOP_SPRITES = 4;
const MIN_RETURN_MS = 150;
const SAMPLE_INTERVAL_MS = 40;

function findWorldOverflow(motion: Motion): string[] {
  let worst = { overflow: 0, description: '' };
  for (let timeMs = 0; timeMs <= motion.durationMs; timeMs += SAMPLE_INTERVAL_MS) {
    const actors = sampleActors(motion.actors, timeMs);
    for (const owner of ['sender', 'receiver'] as const) {
      for (const { anchor, x, y, radius } of locateExtremities(actors, owner)) {
        const overflow = Math.round(
          radius + Math.max(Math.abs(x) + WORLD_BOUNDS.x, WORLD_BOUNDS.y - y),
        );
        if (overflow <= worst.overflow) continue;
        worst = {
          overflow,
          description: `${owner} ${anchor} is ${overflow} outside the scene at ${timeMs} ms`,
        };
      }
    }
  }
  return worst.overflow > 0 ? [worst.description] : [];
}

function findAbruptEnding(clip: Clip): string[] {
  const endTimes = [...clip.sender, ...(clip.receiver ?? [])].map(
    ({ atMs, holdMs = 0 }) => atMs + holdMs,
  );
  const returnMs = clip.durationMs - Math.max(...endTimes);
  return returnMs < MIN_RETURN_MS
    ? [`the return to rest takes ${returnMs} ms, less than ${MIN_RETURN_MS}`]
    : [];
}

function findUnknownLookTargets({ actors, props }: Motion): string[] {
  const names = [...actors.sender.segments, ...actors.receiver.segments].flatMap(
    ({ value: { lookAt } }) => (typeof lookAt === 'object' && 'prop' in lookAt ? lookAt.prop : []),
  );
  return [...new Set(names)]
    .filter(name => !props.some(prop => prop.name === name))
    .map(name => `lookAt names the prop ${name}, which the clip does not have`);
}

function findExcessiveZooms({ camera = [] }: Clip): string[] {
  return camera
    .filter(({ zoom }) => zoom > MAX_ZOOM)
    .map(({ zoom, atMs }) => `the zoom of ${zoom} at ${atMs} ms exceeds ${MAX_ZOOM}`);
}

/** Returns one sentence for each rule of the clip format that `clip` breaks. */
export function findClipProblems(clip: Clip | Loop, rigs?: ByRole<Rig>): string[] {
  const { motion, sprites } = compileClip(clip, rigs);
  const isLoop = 'isLoop' in clip;
  const maxSprites = isLoop ? MAX_LOOP_SPRITES : MAX_CLIP_SPRITES;
  return [
    ...findMissedContacts(motion),
    ...findMissedPropContacts(clip, rigs),
    ...(!isLoop && clip.shieldedProps
      ? findMissedPropContacts({ ...clip, props: clip.shieldedProps }, rigs)
      : []),
    ...findWorldOverflow(motion),
    ...findUnknownLookTargets(motion),
    ...findExcessiveZooms(clip),
    ...(isLoop ? [] : findAbruptEnding(clip)),
    ...(sprites.length > maxSprites
      ? [`${sprites.length} props and particles exceed ${maxSprites}`]
      : []),
  ];
}
