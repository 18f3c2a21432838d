import type { Avatar } from '@poppet/core';
import { compileClip } from '../../engine/clips/compiler/compileClip';
import type { Clip } from '../../engine/clips/format/clip';
import type { ClipFrame } from '../../engine/clips/sampler/frame';
import { sampleClip } from '../../engine/clips/sampler/sampleClip';
import type { Direction } from '../../engine/clips/world';
import type { Bounds } from '../../engine/shapes/shape';
import { composeStill, type StillLayer } from '../../engine/stills/composeStill';
import { measureStill } from '../../engine/stills/measureStill';
import { prepareStill } from './prepareStill';

export interface ComposedFrame extends Pick<ClipFrame, 'camera' | 'daylight'> {
  layers: StillLayer[];
  /** The part of the world that holds the avatars and the props. */
  contentBounds: Bounds;
}

/** Returns a function that composes any moment of `clip`. Without a `receiver`, the sender is alone. */
export function createFrameComposer(
  clip: Clip,
  avatars: { sender: Avatar | null; receiver?: Avatar | null },
  direction: Direction,
): (timeMs: number) => ComposedFrame {
  const { fittedClip, figures } = prepareStill(clip, { receiver: null, ...avatars });
  const { sender, receiver } = figures;
  const { motion, sprites } = compileClip(fittedClip, {
    sender: sender.rig,
    receiver: receiver.rig,
  });
  const layersByRole = {
    sender: sender.layers,
    ...('receiver' in avatars && { receiver: receiver.layers }),
  };

  return timeMs => {
    const frame = sampleClip(motion, timeMs, direction);
    return {
      camera: frame.camera,
      daylight: frame.daylight,
      layers: composeStill(frame, sprites, layersByRole),
      contentBounds: measureStill(frame, sprites, layersByRole),
    };
  };
}
