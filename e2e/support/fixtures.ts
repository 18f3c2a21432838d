import { test as baseTest, expect } from '@playwright/test';
import { signIn } from './controls';

function presetPermissions(permissions) {
  for (const [name, status] of Object.entries(permissions)) {
    localStorage[`preview.permission.${name}`] ??= status;
  }
}

export const test = baseTest.extend({
  /** Opens the app with empty storage and signs `account` in, if given. An uncaught error fails the test. */
  openApp: async ({ browser }, runTest) => {
    const contexts = [];
    const uncaughtErrors = [];

    await runTest(async (account, { permissions } = {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      await context.addInitScript(presetPermissions, { notifications: 'denied', ...permissions });
      const page = await context.newPage();
      page.on('pageerror', error => uncaughtErrors.push(error));
      await page.goto('/');
      if (account) await signIn(page, account);
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
