import type { CatalogItem } from '@poppet/core';
import { useEffect } from 'react';
import { findCueClip, type SceneCue } from '../../../scene/player/sceneCue';
import type { ScenePlayer } from '../../../scene/player/scenePlayer';
import { useScenePlayer } from '../../../scene/player/useScenePlayer';

/** Lets the sheet finish opening. */
const START_DELAY_MS = 300;
const REPEAT_DELAY_MS = 700;

function listPreviewCues({ kind, id: itemId }: CatalogItem): SceneCue[] {
  // A sentence would be announced again on every repetition.
  const cue = { from: 'user', sentence: '', itemId } as const;
  if (kind === 'action') return [{ ...cue, type: 'action' }];
  if (kind !== 'gift') return [];
  return [
    { ...cue, type: 'giftUse' },
    { ...cue, type: 'gift', to: 'partner' },
  ];
}

/** Returns a player that repeats the clips of `item` while `isActive`. A purchase restarts them. */
export function usePreviewPlayer(
  item: CatalogItem,
  isActive: boolean,
  isCelebrating: boolean,
): ScenePlayer {
  const player = useScenePlayer();

  useEffect(() => {
    if (!isActive) return;
    const cues = listPreviewCues(item);
    let timer = setTimeout(() => playCue(0), isCelebrating ? 0 : START_DELAY_MS);

    function playCue(index: number) {
      const cue = cues[index];
      const clip = cue && findCueClip(cue);
      if (!clip) return;
      player.playNow(cue);
      timer = setTimeout(
        () => playCue((index + 1) % cues.length),
        clip.durationMs + REPEAT_DELAY_MS,
      );
    }

    return () => {
      clearTimeout(timer);
      player.clear();
    };
  }, [isActive, isCelebrating, item, player]);

  return player;
}
