import type { Bounds } from '../shapes/shape';

/** Returns the style of a view that covers `bounds`, at `scale` points per rig unit. */
export function getBoundsStyle({ x, y, width, height }: Bounds, scale: number) {
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  } as const;
}
