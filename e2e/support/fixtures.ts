import { test as base, type ConsoleMessage, expect } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n } from '../../app/lang/createI18n';
import { findLanguage, type Language } from '../../app/lang/languages';
import demoLogins from '../../dev/demo/logins.json';
import { type CaptureOptions, captureVariants } from './capture';
import { createCompany, type Login, type TestCompany } from './company';
import { loadDemoData } from './control';
import { getServerUrl } from './servers';

const FAILED_REQUEST_MESSAGE = /^(Failed to load resource: |WebSocket connection to '.*' failed)/;

type DemoLoginName = keyof typeof demoLogins.emails;

interface TestFixtures {
  /** The language that the preview takes from the browser's locale. */
  language: Language;
  /** The app's translation function in `language`. */
  t: TFunction;
  /** A new licensed company with one shop, code `A`, and no data. */
  company: TestCompany;
  /** Opens the preview and submits the sign-in form. It does not wait for the result. */
  submitSignIn(login: Login): Promise<void>;
  /** Signs in through the form and waits until the form has gone. */
  signIn(login: Login): Promise<void>;
  captureScreen(name: string, options?: CaptureOptions): Promise<void>;
  /** The console's warnings and errors and the uncaught exceptions so far. The test fails unless it ends empty. */
  consoleProblems: string[];
}

interface WorkerFixtures {
  /** The demo logins. The demo data is loaded when a test first asks for them; tests must not change it. */
  demo: Record<DemoLoginName, Login>;
}

function isProblem(message: ConsoleMessage): boolean {
  return ['warning', 'error'].includes(message.type()) && !FAILED_REQUEST_MESSAGE.test(message.text());
}

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern. */
export const test = base.extend<TestFixtures, WorkerFixtures>({
  baseURL: ({}, use) => use(getServerUrl('E2E_PREVIEW_URL')),

  language: ({ locale }, use) => use(findLanguage(locale ? [locale] : [])),

  t: ({ language }, use) => use(createI18n(language).t),

  company: async ({}, use) => use(await createCompany()),

  submitSignIn: ({ page, t }, use) =>
    use(async ({ email, password }) => {
      await page.goto('/');
      await page.getByRole('textbox', { name: t('auth.email'), exact: true }).fill(email);
      await page.getByLabel(t('auth.password'), { exact: true }).fill(password);
      await page.getByRole('button', { name: t('auth.signIn'), exact: true }).click();
    }),

  signIn: ({ page, t, submitSignIn }, use) =>
    use(async (login) => {
      await submitSignIn(login);
      await expect(page.getByLabel(t('auth.password'), { exact: true })).toBeHidden();
    }),

  captureScreen: ({ page, language }, use) => use((name, options) => captureVariants(page, name, language, options)),

  consoleProblems: [
    async ({ context }, use) => {
      const problems: string[] = [];
      context.on('console', (message) => {
        if (isProblem(message)) {
          problems.push(message.text());
        }
      });
      context.on('weberror', (webError) => problems.push(webError.error().stack ?? webError.error().message));
      await use(problems);
      expect(problems, 'console warnings and errors').toEqual([]);
    },
    { auto: true },
  ],

  demo: [
    async ({}, use) => {
      await loadDemoData();
      const { emails, password } = demoLogins;
      const logins = Object.entries(emails).map(([name, email]) => [name, { email, password }]);
      await use(Object.fromEntries(logins));
    },
    { scope: 'worker', timeout: 240_000 },
  ],
});
