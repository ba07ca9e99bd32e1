import type { Route } from '@playwright/test';

import { expect, test, YESTERDAY } from '../support';

const STATISTICS = '**/stats/**';
const VIEWPORT = { fullContent: false };

function replyWithError(route: Route, status: number, code: string): Promise<void> {
  return route.fulfill({ status, json: { code, message: code }, headers: { 'Access-Control-Allow-Origin': '*' } });
}

test('States without a response', async ({ page, t, company, signIn, captureScreen }) => {
  await signIn(company.admin);
  const pendingRoute = new Promise<Route>((resolve) => page.route(STATISTICS, resolve));
  await page.getByRole('tab', { name: t('screens.cashDesks') }).click();
  await captureScreen('state-loading', VIEWPORT);

  await replyWithError(await pendingRoute, 503, 'SERVICE_UNAVAILABLE');
  await expect(page.getByText(t('errors.SERVICE_UNAVAILABLE'))).toBeVisible();
  await captureScreen('state-retry', VIEWPORT);

  await page.route(STATISTICS, (route) => route.abort());
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('states.offlineTitle'))).toBeVisible();
  await captureScreen('state-offline');

  await page.route(STATISTICS, (route) => replyWithError(route, 403, 'FORBIDDEN'));
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('states.refusedTitle'))).toBeVisible();
  await captureScreen('state-refused');

  await company.setLicence(YESTERDAY);
  await page.reload();
  await expect(page.getByRole('heading', { name: t('errors.LICENCE_EXPIRED') })).toBeVisible();
  await captureScreen('state-licence');
});

test('Offline with saved data', async ({ page, context, t, demo, signIn, captureScreen }) => {
  await signIn(demo.owner);
  await expect(page.getByTestId('today-card')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await captureScreen('state-offline-saved', VIEWPORT);
});
