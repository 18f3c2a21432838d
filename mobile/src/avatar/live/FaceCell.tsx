import { memo, useEffect, useMemo } from 'react';
import { DrawingImage } from '../../art/DrawingImage';
import { renderSvgDataUri } from '../../art/renderSvg';
import type { AvatarLayer } from '../avatarLayers';
import { getFaceCellIndex, type FaceVariant } from './faceCells';
import { FACE_BOUNDS } from './layerBounds';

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
