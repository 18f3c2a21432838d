import {
  getExpressionKey,
  getFaceKey,
  type Cell,
  type FaceVariant,
} from '@poppet/animation/engine/rig/faceCells';
import { FACE_BOUNDS } from '@poppet/animation/engine/rig/layerBounds';
import { renderSvgDataUri } from '@poppet/animation/engine/shapes/renderSvg';
import type { Shape } from '@poppet/animation/engine/shapes/shape';
import { transformShapes } from '@poppet/animation/engine/shapes/transforms';
import { memo, useLayoutEffect } from 'react';
import { DrawingImage } from '../DrawingImage';

/** Keeps the image of a full-screen avatar within the texture size of a phone. */
const COLUMN_COUNT = 3;

interface FaceSheetProps {
  draw: (variant: FaceVariant) => Shape[];
  faces: FaceVariant[];
  /** The sheets of an avatar lie side by side in one grid. */
  sheetIndex: number;
  /** The size of one cell in points. */
  width: number;
  height: number;
  /** Receives the cells by key once the image has loaded, and no cells when it unmounts. */
  onCellsChange: (sheetIndex: number, cells: Record<string, Cell>) => void;
}

function getCell(index: number, firstColumn = 0): Cell {
  return { column: firstColumn + (index % COLUMN_COUNT), row: Math.floor(index / COLUMN_COUNT) };
}

/** Draws `faces` into one image, which mounts and loads much faster than an image for each. */
export const FaceSheet = memo(function FaceSheet({
  draw,
  faces,
  sheetIndex,
  width,
  height,
  onCellsChange,
}: FaceSheetProps) {
  const firstColumn = sheetIndex * COLUMN_COUNT;
  const columnCount = Math.min(faces.length, COLUMN_COUNT);
  const rowCount = Math.ceil(faces.length / COLUMN_COUNT);
  const shapes = faces.map((face, index) => {
    const { column, row } = getCell(index);
    const position = { x: column * FACE_BOUNDS.width, y: row * FACE_BOUNDS.height };
    return transformShapes(position, draw(face));
  });
  const bounds = {
    ...FACE_BOUNDS,
    width: columnCount * FACE_BOUNDS.width,
    height: rowCount * FACE_BOUNDS.height,
  };

  useLayoutEffect(() => () => onCellsChange(sheetIndex, {}), [sheetIndex, onCellsChange]);

  function reportCells() {
    const cells: Record<string, Cell> = {};
    faces.forEach((face, index) => {
      const cell = getCell(index, firstColumn);
      cells[getFaceKey(face)] = cell;
      if (!face.isBlinking) cells[getExpressionKey(face)] ??= cell;
    });
    onCellsChange(sheetIndex, cells);
  }

  return (
    <DrawingImage
      source={renderSvgDataUri(shapes, bounds)}
      style={{
        position: 'absolute',
        left: firstColumn * width,
        top: 0,
        width: columnCount * width,
        height: rowCount * height,
      }}
      onLoad={reportCells}
    />
  );
});
