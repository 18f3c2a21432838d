import { expect } from '@playwright/test';
import { EMPTY_EVENT_CONTENT } from '@poppet/core';
import { FieldValue } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { getButton, getChatRow, getField, openLongPressMenu } from './controls';
import { adminFirestore } from './emulators';

export async function openChat(page, partner) {
  await getChatRow(page, partner).click();
  await getButton(page, 'Share a screenshot').waitFor();
}

export async function openChatOnBothPhones(openApp, { ruby, theo }) {
  const [rubyPage, theoPage] = await Promise.all([openApp(ruby), openApp(theo)]);
  await Promise.all([openChat(rubyPage, theo), openChat(theoPage, ruby)]);
  return { rubyPage, theoPage };
}

/** The scene's label is "You and NAME: PLACE" at rest, and a request's sentence while the request plays. */
export function getScene(page, label = /^You and /) {
  return page.getByRole('img', { name: label });
}

/**
 * Records every label that the scene has from now on, and returns a function that lists them. A
 * locator polls, so it can miss a label that lasts only while a clip plays.
 */
export async function recordSceneLabels(page) {
  const labelsHandle = await page.evaluateHandle(() => {
    const labels = new Set();
    new MutationObserver(() => {
      for (const image of document.querySelectorAll('[role="img"][aria-label]')) {
        if (image.checkVisibility()) labels.add(image.ariaLabel);
      }
    }).observe(document.body, { subtree: true, childList: true, attributeFilter: ['aria-label'] });
    return labels;
  });
  return () => labelsHandle.evaluate(labels => [...labels]);
}

export function getQueuedIcon(page) {
  return page.getByRole('img', { name: 'Waiting to send' });
}

export function getTimeline(page) {
  return page.getByRole('log', { name: 'Messages' });
}

export function getDrawer(page) {
  return page.getByRole('region', { name: 'Drawer' });
}

export async function sendText(page, text) {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
}

export async function openDrawer(page, tabName = 'Actions') {
  await getButton(page, 'Actions, gifts, moods and places').click();
  const tab = getDrawer(page).getByRole('tab', { name: tabName });
  // A click on a tab that is still off screen would scroll the drawer's clipping parent.
  await expect(tab).toBeInViewport({ ratio: 0.8 });
  await tab.click();
}

export async function closeDrawer(page) {
  await getButton(page, 'Close drawer').click();
}

/** Leaves the drawer open. */
export async function sendItem(page, tabName, itemName) {
  await openDrawer(page, tabName);
  await getButton(getDrawer(page), new RegExp(`^${itemName}(,|$)`)).click();
}

function getEventCollection(conversationId) {
  return adminFirestore.collection(`conversations/${conversationId}/events`);
}

/** Stores an event without the app, and returns its id. `fields` default to those of a text event. */
export async function addEvent(conversationId, sender, fields) {
  const clientId = randomUUID();
  await getEventCollection(conversationId)
    .doc(clientId)
    .set({
      ...EMPTY_EVENT_CONTENT,
      conversationId,
      clientId,
      senderId: sender.userId,
      type: 'text',
      night: false,
      createdAt: FieldValue.serverTimestamp(),
      ...fields,
    });
  return clientId;
}

/** Stores one text a minute up to now, oldest first, and returns their ids. */
export function addHistory(conversationId, messages) {
  const now = Date.now();
  return Promise.all(
    messages.map(([sender, body], index) => {
      const createdAt = new Date(now - (messages.length - index) * 60_000);
      return addEvent(conversationId, sender, { body, createdAt });
    }),
  );
}

/** Holds the press until the menu opens, and presses again if the row has moved meanwhile. */
export async function openEventMenu(page, label) {
  const menu = page.getByRole('dialog');
  await expect(async () => {
    if (await menu.isVisible()) return;
    await openLongPressMenu(getButton(getTimeline(page), label), 5000);
  }).toPass({ timeout: 30_000 });
}

export async function chooseEventOption(page, label, option) {
  await openEventMenu(page, label);
  await getButton(page.getByRole('dialog'), option).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Presses the center of `locator` and moves by the given distance, without releasing. */
export async function startDrag(locator, { x = 0, y = 0 }) {
  const { mouse } = locator.page();
  const box = await locator.boundingBox();
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await mouse.move(start.x, start.y);
  await mouse.down();
  await mouse.move(start.x + x, start.y + y, { steps: 12 });
}

/** Oldest first. */
export async function getStoredEvents(conversationId) {
  const snapshot = await getEventCollection(conversationId).orderBy('createdAt').get();
  return snapshot.docs.map(document => document.data());
}
