const LONG_SIDE = 208;
const MIN_ASPECT_RATIO = 0.6;
const MAX_ASPECT_RATIO = 1.9;

/** Returns the size of a photo in the timeline. A panorama or a tall screenshot is cropped. */
export function getPhotoSize(aspectRatio: number | null): { width: number; height: number } {
  const ratio = Math.min(Math.max(aspectRatio ?? 1, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
  return {
    width: Math.round(LONG_SIDE * Math.min(ratio, 1)),
    height: Math.round(LONG_SIDE / Math.max(ratio, 1)),
  };
}
