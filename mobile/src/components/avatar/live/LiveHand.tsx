import { HAND_BOUNDS } from '@poppet/animation/engine/rig/layerBounds';
import type { LivePose } from '@poppet/animation/engine/rig/livePose';
import { HAND_SHAPES, type HandShape } from '@poppet/animation/engine/rig/pose';
import { renderSvgDataUri } from '@poppet/animation/engine/shapes/renderSvg';
import type { Shape } from '@poppet/animation/engine/shapes/shape';
import { transformShapes } from '@poppet/animation/engine/shapes/transforms';
import { memo, useMemo } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { DrawingImage } from '../DrawingImage';
import { CellStrip } from './CellStrip';

const STRIP_BOUNDS = { ...HAND_BOUNDS, width: HAND_BOUNDS.width * HAND_SHAPES.length };

interface LiveHandProps {
  arm: 'leadArm' | 'rearArm';
  draw: (handShape: HandShape) => Shape[];
  livePose: DerivedValue<LivePose>;
  scale: number;
}

export const LiveHand = memo(function LiveHand({ arm, draw, livePose, scale }: LiveHandProps) {
  const cellIndex = useDerivedValue(() => HAND_SHAPES.indexOf(livePose.get().pose[arm].handShape));
  const stripUri = useMemo(() => {
    const cells = HAND_SHAPES.map((handShape, index) =>
      transformShapes({ x: index * HAND_BOUNDS.width }, draw(handShape)),
    );
    return renderSvgDataUri(cells, STRIP_BOUNDS);
  }, [draw]);

  return (
    <CellStrip cellIndex={cellIndex} cellWidth={HAND_BOUNDS.width * scale}>
      <DrawingImage
        source={stripUri}
        style={{ width: STRIP_BOUNDS.width * scale, height: STRIP_BOUNDS.height * scale }}
      />
    </CellStrip>
  );
});
