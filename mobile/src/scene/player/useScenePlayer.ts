import { useEffect, useState, useSyncExternalStore } from 'react';
import type { SceneCue } from './sceneCue';
import { createScenePlayer, type ScenePlayer } from './scenePlayer';

/** Returns a stable player. Its changes do not render the caller. */
export function useScenePlayer(): ScenePlayer {
  const [player] = useState(createScenePlayer);
  useEffect(() => player.clear, [player]);
  return player;
}

export function useCurrentCue(player: ScenePlayer): SceneCue | null {
  return useSyncExternalStore(player.subscribe, () => player.getState().playback?.cue ?? null);
}
