import { renderPlacePhoto } from '@poppet/dev/seed/renderPlacePhoto';
import { getButton } from './controls';

const PLACE_IDS = ['place_beach', 'place_paris', 'place_park'];

/** Picks `files` from the photo library, and stops at their preview. */
export async function pickFiles(page, files) {
  await getButton(page, 'Add a photo').click();
  await getButton(page, 'Choose from library').click();
  await page.getByLabel('Choose a file').setInputFiles(files);
}

/** Picks pictures of places, which are 1200 pixels wide. */
export async function pickPhotos(page, count = 1) {
  const files = Array.from({ length: count }, async (_, index) => ({
    name: `photo-${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await renderPlacePhoto(PLACE_IDS[index % PLACE_IDS.length], index >= PLACE_IDS.length),
  }));
  await pickFiles(page, await Promise.all(files));
}

/** Presses the record button for `seconds`, and returns a function that slides from it. */
export async function holdRecordButton(page, seconds) {
  const recordButton = getButton(page, 'Record a voice message');
  // `hover` waits until the button accepts pointer events.
  await recordButton.hover();
  const { x, y, width, height } = await recordButton.boundingBox();
  const slideBy = (offsetX, offsetY) =>
    page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 4 });
  await page.mouse.down();
  await page.waitForFunction(
    minSeconds => document.querySelector('[role="timer"]')?.ariaLabel.match(/\d+/)[0] >= minSeconds,
    seconds,
  );
  return slideBy;
}

export async function sendVoice(page, seconds) {
  await holdRecordButton(page, seconds);
  await page.mouse.up();
}

export async function swipeLeft(page) {
  await page.mouse.move(330, 400);
  await page.mouse.down();
  await page.mouse.move(60, 400, { steps: 8 });
  await page.mouse.up();
}

export function getSearchResult(page, text) {
  return getButton(page, new RegExp(`^Message, .*${text}`));
}
