import { renderSvg, renderSvgDataUri } from '@poppet/animation/engine/shapes/renderSvg';
import type { Bounds, Shape } from '@poppet/animation/engine/shapes/shape';
import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { DrawingImage } from '../DrawingImage';

interface StaticDrawingProps {
  shapes: Shape[];
  bounds: Bounds;
  /** An image takes one native view, but it appears a moment after it mounts. */
  isImage: boolean;
}

export const StaticDrawing = memo(function StaticDrawing({
  shapes,
  bounds,
  isImage,
}: StaticDrawingProps) {
  const idPrefix = useId();
  if (isImage)
    return (
      <DrawingImage source={renderSvgDataUri(shapes, bounds)} style={StyleSheet.absoluteFill} />
    );
  return <SvgXml xml={renderSvg(shapes, bounds, idPrefix)} width="100%" height="100%" />;
});
