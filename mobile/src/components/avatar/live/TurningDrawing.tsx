import type { LiveActorFrame } from '@poppet/animation/engine/clips/sampler/sampleLiveActor';
import type { AvatarLayer } from '@poppet/animation/engine/rig/avatarLayer';
import { getLayerView, listLayerViews } from '@poppet/animation/engine/rig/poseLayers';
import type { Bounds } from '@poppet/animation/engine/shapes/shape';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { CellStrip, type CellBox } from './CellStrip';
import { StaticDrawing } from './StaticDrawing';

interface TurningDrawingProps {
  layer: Extract<AvatarLayer, { kind: 'turning' }>;
  bounds: Bounds;
  /** Applies to the resting view. The others are always images. */
  isImage: boolean;
  frame: DerivedValue<LiveActorFrame>;
  box: CellBox;
}

/** Holds every view of a layer, so that a turn only moves the strip. */
export function TurningDrawing({ layer, bounds, isImage, frame, box }: TurningDrawingProps) {
  const { turnsWith, draw } = layer;
  const { width, height } = box;
  const views = listLayerViews(turnsWith);
  const offsetX = useDerivedValue(
    () => views.indexOf(getLayerView(turnsWith, frame.get().actor.state.pose)) * width,
  );
  return (
    <CellStrip box={box} offsetX={offsetX}>
      {views.map((view, index) => (
        <StaticDrawing
          key={view}
          shapes={draw(view)}
          bounds={bounds}
          isImage={isImage || view !== 'threeQuarter'}
          left={index * width}
          width={width}
          height={height}
        />
      ))}
    </CellStrip>
  );
}
