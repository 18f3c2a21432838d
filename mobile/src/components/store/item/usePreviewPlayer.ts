import {
  findRequestedClip,
  type PlaybackRequest,
} from '@poppet/animation/content/playback/playbackRequest';
import type { ScenePlayer } from '@poppet/animation/content/playback/scenePlayer';
import type { CatalogItem } from '@poppet/core';
import { useEffect } from 'react';
import { useScenePlayer } from '../../scene/useScenePlayer';

/** Lets the sheet finish opening. */
const START_DELAY_MS = 300;
const REPEAT_DELAY_MS = 700;

function listPreviewRequests({ kind, id: itemId }: CatalogItem): PlaybackRequest[] {
  // A sentence would be announced again on every repetition.
  const request = { from: 'user', sentence: '', itemId } as const;
  if (kind === 'action') return [{ ...request, type: 'action' }];
  if (kind !== 'gift') return [];
  return [
    { ...request, type: 'giftUse' },
    { ...request, type: 'gift', to: 'partner' },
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
    const requests = listPreviewRequests(item);
    let timer = setTimeout(() => enqueueRequest(0), isCelebrating ? 0 : START_DELAY_MS);

    function enqueueRequest(index: number) {
      const request = requests[index];
      const clip = request && findRequestedClip(request);
      if (!clip) return;
      player.playNow(request);
      timer = setTimeout(
        () => enqueueRequest((index + 1) % requests.length),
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
