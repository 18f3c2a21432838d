import { memo, useMemo } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { DrawingImage } from '../../art/DrawingImage';
import { renderSvgDataUri } from '../../art/renderSvg';
import type { Shape } from '../../art/shape';
import { transformShapes } from '../../art/transforms';
import { HAND_SHAPES, type HandShape } from '../pose';
import { CellStrip } from './CellStrip';
import { HAND_BOUNDS } from './layerBounds';
import type { LivePose } from './livePose';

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
