import path from 'node:path';
import { scaleText } from './textScale';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../output/screenshots');
const TRANSITION_DELAY_MS = 700;
const LARGE_TEXT_SCALE = 1.3;
const OTHER_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
];

/** The preview fetches images that a phone has in its bundle. */
function waitForImages(page) {
  return page.locator('img[src*="/assets/"]').evaluateAll(async images => {
    for (const image of images) image.loading = 'eager';
    await Promise.allSettled(images.map(image => image.decode()));
  });
}

export async function saveScreenshot(
  page,
  name,
  { delayMs = TRANSITION_DELAY_MS, fullPage = false } = {},
) {
  await page.waitForTimeout(delayMs);
  await waitForImages(page);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), fullPage });
}

async function saveLargeTextScreenshot(page, name) {
  const restoreText = await scaleText(page, LARGE_TEXT_SCALE);
  await saveScreenshot(page, `${name}@large-text`);
  await restoreText();
}

/** Also captures 130% text, and the smallest and the largest supported phone. */
export async function saveScreenshotInAllSizes(page, name) {
  const defaultViewport = page.viewportSize();
  await saveScreenshot(page, name);
  await saveLargeTextScreenshot(page, name);
  for (const viewport of OTHER_VIEWPORTS) {
    await page.setViewportSize(viewport);
    await saveScreenshot(page, `${name}@${viewport.width}`);
  }
  await page.setViewportSize(defaultViewport);
}

/** Disconnects the app but keeps serving its images, which a phone has in its bundle. */
export async function enableAirplaneMode(page) {
  await page.route('**/assets/**', async route => route.fulfill({ response: await route.fetch() }));
  await page.context().setOffline(true);
}
