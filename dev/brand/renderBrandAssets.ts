import { renderSvg } from '@poppet/animation/engine/shapes/renderSvg';
import type { Shape } from '@poppet/animation/engine/shapes/shape';
import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { GLYPH, ICON_BACKGROUND, ICON_SIDE, LOGO, ROUND_ICON_BACKGROUND } from './brandArt';

const ANDROID_RESOURCES = 'mobile/android/app/src/main/res';
const IOS_ASSETS = 'mobile/ios/Poppet/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

interface Drawing {
  shapes: Shape[];
  /** The side of the canvas as a multiple of ICON_SIDE. */
  canvasScale: number;
  isOpaque?: boolean;
}

// The App Store rejects an icon that has an alpha channel.
const APP_ICON: Drawing = { shapes: [ICON_BACKGROUND, ...LOGO], canvasScale: 1, isOpaque: true };
const LAUNCH_LOGO: Drawing = { shapes: [ROUND_ICON_BACKGROUND, ...LOGO], canvasScale: 1.25 };

// A launcher shows the central 72 dp of an adaptive icon's 108 dp, and can mask all but a 66 dp circle.
const ANDROID_IMAGES = [
  { type: 'mipmap', name: 'ic_launcher', sideDp: 48, drawing: LAUNCH_LOGO },
  {
    type: 'mipmap',
    name: 'ic_launcher_background',
    sideDp: 108,
    drawing: { shapes: [ICON_BACKGROUND], canvasScale: 1.5 },
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    sideDp: 108,
    drawing: { shapes: LOGO, canvasScale: 1.85 },
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    sideDp: 108,
    drawing: { shapes: GLYPH, canvasScale: 2.2 },
  },
  {
    type: 'drawable',
    name: 'ic_notification',
    sideDp: 24,
    drawing: { shapes: GLYPH, canvasScale: 0.92 },
  },
  { type: 'drawable', name: 'launch_logo', sideDp: 160, drawing: LAUNCH_LOGO },
];

async function saveImage(path: string, sidePixels: number, drawing: Drawing): Promise<void> {
  const side = ICON_SIDE * drawing.canvasScale;
  const svg = renderSvg(drawing.shapes, { x: -side / 2, y: -side / 2, width: side, height: side });
  const image = sharp(Buffer.from(svg)).resize(sidePixels).png({ compressionLevel: 9 });
  await mkdir(dirname(path), { recursive: true });
  await (drawing.isOpaque ? image.removeAlpha() : image).toFile(path);
}

async function saveBrandAssets(): Promise<void> {
  await saveImage('dev/public/favicon.png', 120, APP_ICON);
  await saveImage(`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, 1024, APP_ICON);
  await saveImage(`${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@2x.png`, 320, LAUNCH_LOGO);
  await saveImage(`${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@3x.png`, 480, LAUNCH_LOGO);

  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const { type, name, sideDp, drawing } of ANDROID_IMAGES) {
      const path = `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`;
      await saveImage(path, sideDp * scale, drawing);
    }
  }
}

void saveBrandAssets();
