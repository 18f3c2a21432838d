import { expect, type Locator, type Page } from '@playwright/test';

interface Credentials {
  email: string;
  password: string;
}

/** A string `name` must match the whole label. */
export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('textbox', { name, exact: true });
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

export function getToggle(page: Page, name: string) {
  return page.getByRole('switch', { name, exact: true });
}

/** Taps the backdrop between the status bar and the tallest sheet. */
export async function closeSheet(page: Page) {
  await getButton(page, 'Close').click({ position: { x: 4, y: 52 } });
}

/** Holds the press until a menu opens, because a busy page can run its long-press timer late. */
export async function openLongPressMenu(control: Locator, timeoutMs?: number) {
  const page = control.page();
  await control.hover();
  await page.mouse.down();
  await page
    .getByRole('dialog')
    .or(page.getByRole('menu'))
    .first()
    .waitFor({ timeout: timeoutMs })
    .finally(() => page.mouse.up());
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export function getChatRow(page: Page, partner: { displayName: string }) {
  return page.getByRole('button', { name: `Chat with ${partner.displayName},` });
}

export async function submitSignIn(page: Page, { email, password }: Credentials) {
  await getButton(page, 'Sign in').click();
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

export async function signIn(page: Page, account: Credentials) {
  await submitSignIn(page, account);
  await expect(getHeading(page, 'Welcome back')).toBeHidden();
}
