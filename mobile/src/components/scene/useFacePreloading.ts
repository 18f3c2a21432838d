import { getFigure } from '@poppet/animation/content/closet/getFigure';
import { listCommonFaces } from '@poppet/animation/engine/clips/listFaces';
import type { Avatar } from '@poppet/core';
import { useEffect } from 'react';

/** Fills the cache of the avatar's faces while the thread is idle, so that a clip starts sooner. */
export function useFacePreloading(avatar: Avatar | null, isEnabled: boolean): void {
  const faceLayer = getFigure(avatar).layers.find(layer => layer.kind === 'face');

  useEffect(() => {
    if (!isEnabled) return;
    const pendingFaces = listCommonFaces();
    let callbackId = requestIdleCallback(function drawNextFace() {
      const face = pendingFaces.shift();
      if (!face) return;
      faceLayer?.draw(face);
      callbackId = requestIdleCallback(drawNextFace);
    });
    return () => cancelIdleCallback(callbackId);
  }, [faceLayer, isEnabled]);
}
