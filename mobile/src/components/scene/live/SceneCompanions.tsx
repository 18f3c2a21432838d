import { findCompanion } from '@poppet/animation/content/pets/companions';
import type { SceneSide } from '@poppet/animation/content/playback/playbackRequest';
import type { Playback } from '@poppet/animation/content/playback/scenePlayer';
import { compileClip } from '@poppet/animation/engine/clips/compiler/compileClip';
import { MAX_CLIP_SPRITES } from '@poppet/animation/engine/clips/world';
import { LiveCompanion } from './LiveCompanion';
import { DIRECTIONS, SIDES } from './useOrientedClip';
import type { SceneRuntime } from './useSceneRuntime';

interface SceneCompanionsProps {
  runtime: SceneRuntime;
  itemIds: Record<SceneSide, string | null | undefined>;
  playback: Playback | null;
  clipSpriteCount: number;
}

/** Companions share the sprite budget of the clip, and pause during a clip that needs it. */
export function SceneCompanions({
  runtime,
  itemIds,
  playback,
  clipSpriteCount,
}: SceneCompanionsProps) {
  const request = playback?.request;
  const members = SIDES.flatMap(side => {
    const itemId = itemIds[side];
    const companion = itemId ? findCompanion(itemId) : undefined;
    // The clip of its use shows the gift itself.
    const isInUse =
      request?.type === 'giftUse' && request.from === side && request.itemId === itemId;
    return companion && !isInUse ? { side, itemId, companion } : [];
  });
  const spriteCount = members.flatMap(
    ({ companion }) => compileClip(companion.idle).sprites,
  ).length;
  const tap = request?.type === 'companionTap' ? playback : null;

  return members.map(({ side, itemId, companion }) => (
    <LiveCompanion
      key={`${side} ${itemId}`}
      runtime={runtime}
      companion={companion}
      direction={DIRECTIONS[side]}
      tapNumber={tap?.request.from === side ? tap.sequenceNumber : null}
      isPaused={clipSpriteCount + spriteCount > MAX_CLIP_SPRITES}
    />
  ));
}
