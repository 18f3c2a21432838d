import {
  listClipFaces,
  listLoopFaces,
  listVoiceFaces,
  listWatchingFaces,
  NEUTRAL_FACES,
} from '@poppet/animation/engine/clips/listFaces';
import type { Motion } from '@poppet/animation/engine/clips/sampler/motion';
import type { Role } from '@poppet/animation/engine/clips/world';
import type { FaceVariant } from '@poppet/animation/engine/rig/faceCells';
import { useMemo } from 'react';
import type { OrientedClip } from './useSceneRuntime';

/** Returns the faces that an avatar can show, with a list for each source that changes separately. */
export function useFaceLists(
  loop: Motion,
  clip: OrientedClip | null,
  role: Role | null,
  hasVoice: boolean,
): FaceVariant[][] {
  const loopFaces = useMemo(() => listLoopFaces(loop), [loop]);
  const voiceFaces = useMemo(() => (hasVoice ? listVoiceFaces(loop) : []), [hasVoice, loop]);
  const clipFaces = useMemo(() => {
    if (clip === null) return [];
    return role === null ? listWatchingFaces(loop) : listClipFaces(clip.motion, role);
  }, [clip, role, loop]);

  return useMemo(
    () => [NEUTRAL_FACES, loopFaces, voiceFaces, clipFaces],
    [loopFaces, voiceFaces, clipFaces],
  );
}
