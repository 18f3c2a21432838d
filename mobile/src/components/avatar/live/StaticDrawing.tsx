import { renderSvg, renderSvgDataUri } from '@poppet/animation/engine/shapes/renderSvg';
import type { Bounds, Shape } from '@poppet/animation/engine/shapes/shape';
import { memo, useId } from 'react';
import { SvgXml } from 'react-native-svg';
import { DrawingImage } from '../DrawingImage';

interface StaticDrawingProps {
  shapes: Shape[];
  bounds: Bounds;
  /** An image takes one native view, but it appears a moment after it mounts. */
  isImage: boolean;
  /** In points. By default the drawing fills its parent. */
  left?: number;
  width?: number | '100%';
  height?: number | '100%';
}

export const StaticDrawing = memo(function StaticDrawing({
  shapes,
  bounds,
  isImage,
  left = 0,
  width = '100%',
  height = '100%',
}: StaticDrawingProps) {
  const idPrefix = useId();
  const style = { position: 'absolute', top: 0, left, width, height } as const;
  if (isImage) return <DrawingImage source={renderSvgDataUri(shapes, bounds)} style={style} />;
  return (
    <SvgXml xml={renderSvg(shapes, bounds, idPrefix)} width={width} height={height} style={style} />
  );
});
