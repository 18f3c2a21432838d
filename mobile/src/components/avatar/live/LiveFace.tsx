import type { AvatarLayer } from '@poppet/animation/engine/rig/avatarLayer';
import {
  getFaceCellIndex,
  selectFaceCell,
  type FaceVariant,
} from '@poppet/animation/engine/rig/faceCells';
import { FACE_BOUNDS } from '@poppet/animation/engine/rig/layerBounds';
import type { LivePose } from '@poppet/animation/engine/rig/livePose';
import { useCallback, useRef } from 'react';
import { PixelRatio } from 'react-native';
import { useDerivedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { CellStrip } from './CellStrip';
import { FaceCell } from './FaceCell';

interface LiveFaceProps {
  layers: AvatarLayer[];
  /** The faces that `livePose` can show. */
  variants: FaceVariant[];
  /** Receives the indexes of the cells whose images have loaded. */
  loadedIndexes: SharedValue<number[]>;
  livePose: DerivedValue<LivePose>;
  scale: number;
}

/** Each face is one image, because as react-native-svg elements it would take dozens of views. */
export function LiveFace({ layers, variants, loadedIndexes, livePose, scale }: LiveFaceProps) {
  const loadedIndexSet = useRef(new Set<number>());
  const cellIndex = useDerivedValue(() => selectFaceCell(livePose.get(), loadedIndexes.get()));
  // Layout snaps to pixels and a transform does not, so a fractional width would shift the face.
  const cellWidth = PixelRatio.roundToNearestPixel(FACE_BOUNDS.width * scale);

  const handleLoadedChange = useCallback(
    (index: number, isLoaded: boolean) => {
      if (isLoaded) loadedIndexSet.current.add(index);
      else loadedIndexSet.current.delete(index);
      loadedIndexes.set([...loadedIndexSet.current]);
    },
    [loadedIndexes],
  );

  return (
    <CellStrip cellIndex={cellIndex} cellWidth={cellWidth}>
      {variants.map(variant => (
        <FaceCell
          key={getFaceCellIndex(variant.expression, variant.isBlinking)}
          {...variant}
          layers={layers}
          cellWidth={cellWidth}
          onLoadedChange={handleLoadedChange}
        />
      ))}
    </CellStrip>
  );
}
