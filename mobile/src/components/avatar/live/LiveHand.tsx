import type { LiveActorFrame } from '@poppet/animation/engine/clips/sampler/sampleLiveActor';
import { HAND_BOUNDS } from '@poppet/animation/engine/rig/layerBounds';
import { HAND_SHAPES, type ArmName, type HandShape } from '@poppet/animation/engine/rig/pose';
import { renderSvgDataUri } from '@poppet/animation/engine/shapes/renderSvg';
import type { Shape } from '@poppet/animation/engine/shapes/shape';
import { transformShapes } from '@poppet/animation/engine/shapes/transforms';
import { useMemo } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { DrawingImage } from '../DrawingImage';
import { CellStrip, type CellBox } from './CellStrip';

const STRIP_BOUNDS = { ...HAND_BOUNDS, width: HAND_BOUNDS.width * HAND_SHAPES.length };

interface LiveHandProps {
  arm: ArmName;
  draw: (handShape: HandShape) => Shape[];
  frame: DerivedValue<LiveActorFrame>;
  box: CellBox;
}

export function LiveHand({ arm, draw, frame, box }: LiveHandProps) {
  const { width, height } = box;
  const offsetX = useDerivedValue(
    () => HAND_SHAPES.indexOf(frame.get().actor.state.pose[arm].handShape) * width,
  );
  const stripUri = useMemo(() => {
    const cells = HAND_SHAPES.map((handShape, index) =>
      transformShapes({ x: index * HAND_BOUNDS.width }, draw(handShape)),
    );
    return renderSvgDataUri(cells, STRIP_BOUNDS);
  }, [draw]);

  return (
    <CellStrip box={box} offsetX={offsetX}>
      <DrawingImage source={stripUri} style={{ width: width * HAND_SHAPES.length, height }} />
    </CellStrip>
  );
}
