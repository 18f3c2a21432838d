import type { LiveActorFrame } from '@poppet/animation/engine/clips/sampler/sampleLiveActor';
import {
  getFaceCell,
  getFaceKey,
  selectLoadedFace,
  type FaceVariant,
} from '@poppet/animation/engine/rig/faceCells';
import { getFaceOffset } from '@poppet/animation/engine/rig/rig';
import type { Shape } from '@poppet/animation/engine/shapes/shape';
import { useCallback, useRef } from 'react';
import { useDerivedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { CellStrip, type CellBox } from './CellStrip';
import { FaceCell } from './FaceCell';

interface LiveFaceProps {
  draw: (variant: FaceVariant) => Shape[];
  /** The faces that `frame` can show. */
  variants: FaceVariant[];
  /** Receives the keys of the faces whose images have loaded. */
  loadedKeys: SharedValue<string[]>;
  frame: DerivedValue<LiveActorFrame>;
  box: CellBox;
  scale: number;
}

/** Each face is one image, because as react-native-svg elements it would take dozens of views. */
export function LiveFace({ draw, variants, loadedKeys, frame, box, scale }: LiveFaceProps) {
  const { width, height } = box;
  const loadedKeySet = useRef(new Set<string>());
  const offset = useDerivedValue(() => {
    const { actor, isBlinking } = frame.get();
    const { pose } = actor.state;
    const { column, row } = getFaceCell(selectLoadedFace(pose, isBlinking, loadedKeys.get()));
    const slide = getFaceOffset(pose);
    return { x: column * width - slide.x * scale, y: row * height - slide.y * scale };
  });

  const handleLoadedChange = useCallback(
    (faceKey: string, isLoaded: boolean) => {
      if (isLoaded) loadedKeySet.current.add(faceKey);
      else loadedKeySet.current.delete(faceKey);
      loadedKeys.set([...loadedKeySet.current]);
    },
    [loadedKeys],
  );

  return (
    <CellStrip box={box} offset={offset}>
      {variants.map(variant => (
        <FaceCell
          key={getFaceKey(variant)}
          {...variant}
          draw={draw}
          width={width}
          height={height}
          onLoadedChange={handleLoadedChange}
        />
      ))}
    </CellStrip>
  );
}
