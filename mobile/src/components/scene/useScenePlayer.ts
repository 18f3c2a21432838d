import type { PlaybackRequest } from '@poppet/animation/content/playback/playbackRequest';
import {
  createScenePlayer,
  type ScenePlayer,
} from '@poppet/animation/content/playback/scenePlayer';
import { useEffect, useState, useSyncExternalStore } from 'react';

/** Returns a stable player. Its changes do not render the caller. */
export function useScenePlayer(): ScenePlayer {
  const [player] = useState(createScenePlayer);
  useEffect(() => player.clear, [player]);
  return player;
}

export function useCurrentPlayback(player: ScenePlayer): PlaybackRequest | null {
  return useSyncExternalStore(player.subscribe, () => player.getState().playback?.request ?? null);
}
