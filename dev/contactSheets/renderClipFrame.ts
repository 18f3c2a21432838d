import { renderSvg } from '@poppet/animation/engine/shapes/renderSvg';
import type { Bounds, Shape } from '@poppet/animation/engine/shapes/shape';
import type { StillLayer, StillSprite } from '@poppet/animation/engine/stills/composeStill';
import sharp from 'sharp';

const pngUrisByWebpUri = new Map<string, Promise<string>>();

async function convertToPngUri(webpUri: string): Promise<string> {
  const webp = await (await fetch(webpUri)).arrayBuffer();
  const png = await sharp(webp).resize(192).png().toBuffer();
  return `data:image/png;base64,${png.toString('base64')}`;
}

/** The sheet's bundler imports an image as a WebP data URI, which librsvg cannot decode. */
async function renderImage({ image, size, frame }: StillSprite): Promise<string> {
  const webpUri = String(image);
  const pngUri = pngUrisByWebpUri.get(webpUri) ?? convertToPngUri(webpUri);
  pngUrisByWebpUri.set(webpUri, pngUri);
  const { x, y, degrees, scaleX, scaleY, opacity } = frame;
  const transform = `translate(${x} ${y}) rotate(${degrees}) scale(${scaleX} ${scaleY})`;
  return `<image href="${await pngUri}" x="${-size / 2}" y="${-size / 2}" width="${size}" height="${size}" opacity="${opacity}" transform="${transform}"/>`;
}

function renderDrawing(shapes: Shape[], bounds: Bounds, index: number): string {
  return `<g transform="translate(${bounds.x} ${bounds.y})">${renderSvg(shapes, bounds, `layer${index}`)}</g>`;
}

/** Returns one SVG document that shows `layers` inside `bounds`. */
export async function renderClipFrame(layers: StillLayer[], bounds: Bounds): Promise<string> {
  const elements = await Promise.all(
    layers.map(async (layer, index) =>
      layer.type === 'image' ? renderImage(layer) : renderDrawing(layer.shapes, bounds, index),
    ),
  );
  const { x, y, width, height } = bounds;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${x} ${y} ${width} ${height}" width="${width}" height="${height}">${elements.join('')}</svg>`;
}
