import type { LiveActorFrame } from '@poppet/animation/engine/clips/sampler/sampleLiveActor';
import {
  findLoadedCell,
  getFaceKey,
  type Cell,
  type FaceVariant,
} from '@poppet/animation/engine/rig/faceCells';
import { getFaceOffset } from '@poppet/animation/engine/rig/rig';
import type { Shape } from '@poppet/animation/engine/shapes/shape';
import { createContext, use, useCallback, useRef } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { CellStrip, type CellBox } from './CellStrip';
import { FaceSheet } from './FaceSheet';

/**
 * The faces that the avatar can show. Each list is one image, which reloads when the list changes.
 * As a prop, the lists of a new clip would render every bone.
 */
export const FaceListsContext = createContext<FaceVariant[][]>([]);

interface LiveFaceProps {
  draw: (variant: FaceVariant) => Shape[];
  /** Is set when the image of the first list has loaded. */
  hasFace: SharedValue<boolean>;
  frame: DerivedValue<LiveActorFrame>;
  box: CellBox;
  scale: number;
}

/** Faces are images, because as react-native-svg elements each would take dozens of views. */
export function LiveFace({ draw, hasFace, frame, box, scale }: LiveFaceProps) {
  const { width, height } = box;
  const faceLists = use(FaceListsContext);
  const cellsBySheet = useRef<Record<string, Cell>[]>([]);
  const loadedCells = useSharedValue<Record<string, Cell>>({});
  const offset = useDerivedValue(() => {
    const { actor, isBlinking } = frame.get();
    const { pose } = actor.state;
    const { column = 0, row = 0 } = findLoadedCell(pose, isBlinking, loadedCells.get()) ?? {};
    const slide = getFaceOffset(pose);
    return { x: column * width - slide.x * scale, y: row * height - slide.y * scale };
  });
  // An equal number updates no view, unlike a new object.
  const offsetX = useDerivedValue(() => offset.get().x);
  const offsetY = useDerivedValue(() => offset.get().y);

  const saveCells = useCallback(
    (sheetIndex: number, cells: Record<string, Cell>) => {
      cellsBySheet.current[sheetIndex] = cells;
      loadedCells.set(Object.assign({}, ...cellsBySheet.current));
      if (sheetIndex === 0 && Object.keys(cells).length > 0) hasFace.set(true);
    },
    [hasFace, loadedCells],
  );

  return (
    <CellStrip box={box} offsetX={offsetX} offsetY={offsetY}>
      {faceLists.map(
        (faces, sheetIndex) =>
          faces.length > 0 && (
            <FaceSheet
              key={`${sheetIndex} ${faces.map(getFaceKey).join()}`}
              draw={draw}
              faces={faces}
              sheetIndex={sheetIndex}
              width={width}
              height={height}
              onCellsChange={saveCells}
            />
          ),
      )}
    </CellStrip>
  );
}
