import { defineConfig } from '@playwright/test';
import which from 'which';

const PREVIEW_URL = 'http://localhost:8081';
const NOON_HOUR = 12;

const DISABLED_FEATURES = [
  // Chromium would render its address bar's popup for each context, in about 2 s of CPU time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // The flag replaces Playwright's own, which has these.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

/** No test crosses midnight in this zone, where a daily reward would change its balance. */
function getNoonTimeZone() {
  const hoursBehindUtc = new Date().getUTCHours() - NOON_HOUR;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

export default defineConfig({
  outputDir: '../output/playwright',
  reporter: 'list',
  fullyParallel: true,
  // A flow often waits for the emulators, so two also fit on a two-core machine.
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  projects: [
    {
      name: 'flows',
      testDir: 'flows',
      // Without a GPU, each animating page occupies a processor core.
      use: { timezoneId: getNoonTimeZone(), contextOptions: { reducedMotion: 'reduce' } },
    },
    { name: 'screenshots', testDir: 'screenshots', timeout: 240_000 },
  ],
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--disable-gpu', `--disable-features=${DISABLED_FEATURES.join()}`],
    },
  },
  webServer: [
    {
      command: 'npm run serve:production -w dev',
      cwd: '..',
      url: PREVIEW_URL,
      reuseExistingServer: true,
      timeout: 300_000,
    },
    { command: 'npm run mail -w dev', cwd: '..', wait: { stdout: /SMTP server/ } },
    { command: 'npm run push -w dev', cwd: '..', wait: { stdout: /Push server/ } },
  ],
});
