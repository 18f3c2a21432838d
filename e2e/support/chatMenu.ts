import { getButton, getChatRow, openLongPressMenu } from './controls';

/** Exceeds the double tap interval, during which a newly mounted control ignores presses. */
const SLOW_TAP_MS = 450;

export function openChatMenu(page, partner) {
  return openLongPressMenu(getChatRow(page, partner));
}

/** Presses each button of `labels` in turn. */
export async function chooseFromChatMenu(page, partner, ...labels) {
  await openChatMenu(page, partner);
  for (const label of labels) await getButton(page, label).click({ delay: SLOW_TAP_MS });
  await getButton(page, 'Close').waitFor({ state: 'detached' });
}
