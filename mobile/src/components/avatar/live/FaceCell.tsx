import type { AvatarLayer } from '@poppet/animation/engine/rig/avatarLayer';
import { getFaceCellIndex, type FaceVariant } from '@poppet/animation/engine/rig/faceCells';
import { FACE_BOUNDS } from '@poppet/animation/engine/rig/layerBounds';
import { renderSvgDataUri } from '@poppet/animation/engine/shapes/renderSvg';
import { memo, useEffect, useMemo } from 'react';
import { DrawingImage } from '../DrawingImage';

interface FaceCellProps extends FaceVariant {
  layers: AvatarLayer[];
  /** In points. */
  cellWidth: number;
  onLoadedChange: (cellIndex: number, isLoaded: boolean) => void;
}

export const FaceCell = memo(function FaceCell({
  layers,
  expression,
  isBlinking,
  cellWidth,
  onLoadedChange,
}: FaceCellProps) {
  const cellIndex = getFaceCellIndex(expression, isBlinking);
  const uri = useMemo(() => {
    const shapes = layers.flatMap(layer =>
      layer.kind === 'face' || (layer.kind === 'blink' && isBlinking) ? layer.draw(expression) : [],
    );
    return renderSvgDataUri(shapes, FACE_BOUNDS);
  }, [layers, expression, isBlinking]);

  useEffect(() => () => onLoadedChange(cellIndex, false), [cellIndex, onLoadedChange]);

  return (
    <DrawingImage
      source={uri}
      style={{
        position: 'absolute',
        left: cellIndex * cellWidth,
        width: cellWidth,
        height: '100%',
      }}
      onLoad={() => onLoadedChange(cellIndex, true)}
    />
  );
});
