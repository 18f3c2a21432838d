import { getButton, getChatRow } from './controls';

const LONG_PRESS_MS = 600;
/** Exceeds the double tap interval, during which a newly mounted control ignores presses. */
const SLOW_TAP_MS = 450;

export async function openChatMenu(page, partner) {
  await getChatRow(page, partner).click({ delay: LONG_PRESS_MS });
  await getButton(page, 'Delete for me').waitFor();
}

/** Presses each button of `labels` in turn. */
export async function chooseFromChatMenu(page, partner, ...labels) {
  await openChatMenu(page, partner);
  for (const label of labels) await getButton(page, label).click({ delay: SLOW_TAP_MS });
  await getButton(page, 'Close').waitFor({ state: 'detached' });
}
