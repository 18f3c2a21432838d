import { memo, useId } from 'react';
import { SvgXml } from 'react-native-svg';
import { renderSvg } from '../../art/renderSvg';
import type { Bounds, Shape } from '../../art/shape';

interface StaticDrawingProps {
  shapes: Shape[];
  bounds: Bounds;
}

export const StaticDrawing = memo(function StaticDrawing({ shapes, bounds }: StaticDrawingProps) {
  return <SvgXml xml={renderSvg(shapes, bounds, useId())} width="100%" height="100%" />;
});
