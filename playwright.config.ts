import { defineConfig } from '@playwright/test';
import which from 'which';

import { LANGUAGES } from './app/lang/languages';
import { selectVariants } from './e2e/support/variants';

const LOCALES = { en: 'en-GB', it: 'it-IT' };

function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : ['chromium', 'chromium-browser'];
  const executablePath = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`Chromium was not found as ${candidates.join(' or ')}. Install it, or set CHROMIUM_PATH.`);
  }
  return executablePath;
}

export default defineConfig({
  globalSetup: './e2e/support/global-setup.ts',
  // Playwright empties this directory at start, so concurrent runs need one each. Workers inherit the variable.
  outputDir: (process.env.E2E_OUTPUT_DIRECTORY ??= `build/e2e/${process.pid}/results`),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: LOCALES.en,
    timezoneId: 'Europe/Rome',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
        '--no-first-run',
      ],
    },
  },
  projects: [
    { name: 'phone', testDir: 'e2e', testIgnore: 'screenshots/**' },
    ...selectVariants('SCREENSHOT_LANGUAGES', LANGUAGES).map((language) => ({
      name: `screenshots-${language}`,
      testDir: 'e2e/screenshots',
      timeout: 300_000,
      use: { locale: LOCALES[language], deviceScaleFactor: 2 },
    })),
  ],
});
