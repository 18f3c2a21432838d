import { getFaceCell, getFaceKey, type FaceVariant } from '@poppet/animation/engine/rig/faceCells';
import { FACE_BOUNDS } from '@poppet/animation/engine/rig/layerBounds';
import { renderSvgDataUri } from '@poppet/animation/engine/shapes/renderSvg';
import type { Shape } from '@poppet/animation/engine/shapes/shape';
import { memo, useEffect } from 'react';
import { DrawingImage } from '../DrawingImage';

interface FaceCellProps extends FaceVariant {
  draw: (variant: FaceVariant) => Shape[];
  /** In points. */
  width: number;
  height: number;
  onLoadedChange: (faceKey: string, isLoaded: boolean) => void;
}

export const FaceCell = memo(function FaceCell({
  draw,
  width,
  height,
  onLoadedChange,
  ...variant
}: FaceCellProps) {
  const faceKey = getFaceKey(variant);
  const { column, row } = getFaceCell(variant);

  useEffect(() => () => onLoadedChange(faceKey, false), [faceKey, onLoadedChange]);

  return (
    <DrawingImage
      source={renderSvgDataUri(draw(variant), FACE_BOUNDS)}
      style={{ position: 'absolute', left: column * width, top: row * height, width, height }}
      onLoad={() => onLoadedChange(faceKey, true)}
    />
  );
});
