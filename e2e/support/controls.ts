import { expect } from '@playwright/test';

/** A string `name` must match the whole label. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

export function getChatRow(page, partner) {
  return page.getByRole('button', { name: `Chat with ${partner.displayName},` });
}

export async function submitSignIn(page, { email, password }) {
  await getButton(page, 'Sign in').click();
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

export async function signIn(page, account) {
  await submitSignIn(page, account);
  await expect(page.getByRole('heading', { name: 'Welcome back' })).toBeHidden();
}
