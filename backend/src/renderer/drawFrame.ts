import {
  createCanvas,
  loadImage,
  type Canvas,
  type Image,
  type SKRSContext2D,
} from '@napi-rs/canvas';
import { drawPlace } from '@poppet/animation/content/places/drawPlace';
import type { ComposedFrame } from '@poppet/animation/content/stills/createFrameComposer';
import type { Daylight } from '@poppet/animation/engine/clips/sampler/motion';
import { getVisibleBounds } from '@poppet/animation/engine/clips/sampler/sampleCamera';
import { WORLD_BOUNDS } from '@poppet/animation/engine/clips/world';
import { PLACE_BOUNDS } from '@poppet/animation/engine/places/placeArt';
import type { Bounds } from '@poppet/animation/engine/shapes/shape';
import type { StillLayer, StillSprite } from '@poppet/animation/engine/stills/composeStill';
import { getCachedValue } from '@poppet/core';
import { applyTransform, drawShapes } from './drawShapes';

/** Draws a place in world coordinates. `daylight` is how far a clip has changed the time of day. */
export type Backdrop = (context: SKRSContext2D, daylight?: Daylight) => void;

const imagesByAsset = new Map<StillSprite['image'], Promise<Image>>();

/** Returns a context on which `bounds` fill a canvas that is `width` pixels wide. */
export function createView(bounds: Bounds, width: number): SKRSContext2D {
  const context = createCanvas(
    width,
    Math.round((width * bounds.height) / bounds.width),
  ).getContext('2d');
  setViewBounds(context, bounds);
  return context;
}

function setViewBounds(context: SKRSContext2D, { x, y, width, height }: Bounds): void {
  const scaleX = context.canvas.width / width;
  const scaleY = context.canvas.height / height;
  context.setTransform(scaleX, 0, 0, scaleY, -x * scaleX, -y * scaleY);
}

/** Rasterizes each time of day once, `width` pixels wide, however many frames show it. */
export function createBackdrop(placeId: string, isNight: boolean, width: number): Backdrop {
  const canvasesByNight = new Map<boolean, Canvas>();

  function drawVariant(context: SKRSContext2D, isNightVariant: boolean, opacity: number) {
    const canvas = getCachedValue(canvasesByNight, isNightVariant, () => {
      const placeContext = createView(PLACE_BOUNDS, width);
      drawShapes(placeContext, drawPlace(placeId, isNightVariant));
      return placeContext.canvas;
    });
    context.globalAlpha = opacity;
    context.drawImage(
      canvas,
      WORLD_BOUNDS.x,
      WORLD_BOUNDS.y,
      WORLD_BOUNDS.width,
      WORLD_BOUNDS.height,
    );
    context.globalAlpha = 1;
  }

  return (context, daylight = { day: 0, night: 0 }) => {
    const otherOpacity = isNight ? daylight.day : daylight.night;
    if (otherOpacity < 1) drawVariant(context, isNight, 1);
    if (otherOpacity > 0) drawVariant(context, !isNight, otherOpacity);
  };
}

/** The bundler replaces an imported image with its data URI. */
async function drawSprite(context: SKRSContext2D, { image, size, frame }: StillSprite) {
  const bitmap = await getCachedValue(imagesByAsset, image, () => loadImage(String(image)));
  const { x, y, degrees, scaleX, scaleY, opacity } = frame;
  context.save();
  applyTransform(context, { x, y, rotate: degrees, scaleX, scaleY });
  context.globalAlpha = opacity;
  context.imageSmoothingQuality = 'medium';
  context.drawImage(bitmap, -size / 2, -size / 2, size, size);
  context.restore();
}

export async function drawLayers(context: SKRSContext2D, layers: StillLayer[]): Promise<void> {
  for (const layer of layers) {
    if (layer.type === 'image') await drawSprite(context, layer);
    else drawShapes(context, layer.shapes);
  }
}

/** Replaces the content of the canvas. Over a `backdrop`, the camera chooses a part of `bounds`. */
export async function drawFrame(
  context: SKRSContext2D,
  { camera, daylight, layers }: ComposedFrame,
  bounds: Bounds,
  backdrop?: Backdrop,
): Promise<void> {
  context.reset();
  setViewBounds(context, backdrop ? getVisibleBounds(camera, bounds) : bounds);
  backdrop?.(context, daylight);
  await drawLayers(context, layers);
}

/** Returns RGBA bytes, row by row. */
export function getPixels(context: SKRSContext2D): Uint8ClampedArray {
  return context.getImageData(0, 0, context.canvas.width, context.canvas.height).data;
}
