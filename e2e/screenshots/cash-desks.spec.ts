import type { Route } from '@playwright/test';

import { expect, test } from '../support';

const DESK_REQUEST = /\/stats\/cash-desks\?.*desk=/;

for (const login of ['owner', 'stress'] as const) {
  test(`Cash desks as ${login}`, async ({ page, t, demo, signIn, captureScreen }) => {
    await signIn(demo[login]);
    await page.getByRole('tab', { name: t('screens.cashDesks') }).click();
    await page.getByRole('img', { name: t('cashDesks.timeSlots.receipt_count') }).tap();
    await captureScreen(`cash-desks-today-${login}`);

    const weekTab = page.getByRole('tab', { name: t('period.presets.sevenDays') });
    await weekTab.click();
    await page.getByTestId('heat-map').tap();
    await weekTab.scrollIntoViewIfNeeded();
    await captureScreen(`cash-desks-week-${login}`);

    // The many shops of this company start collapsed.
    if (login === 'stress')
      await page
        .getByRole('button', { name: `; ${t('cashDesks.figures.receipt_count')}` })
        .first()
        .click();
    await page
      .getByRole('button', { name: new RegExp(`^${t('cashDesks.desks.label')} .*;`) })
      .first()
      .click();
    await expect(page.getByRole('heading', { name: t('cashDesks.operators.title') })).toBeVisible();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: t('cashDesks.timeSlots.showTable') })
      .click();
    await page.getByRole('dialog').getByTestId('intraday-comparison').scrollIntoViewIfNeeded();
    await captureScreen(`cash-desks-sheet-${login}`);
  });
}

test('the states of the desk sheet', async ({ page, t, demo, signIn, captureScreen }) => {
  await signIn(demo.manager);
  await page.getByRole('tab', { name: t('screens.cashDesks') }).click();

  const pendingRoute = new Promise<Route>((resolve) => page.route(DESK_REQUEST, resolve, { times: 1 }));
  await page.getByRole('button', { name: t('cashDesks.desks.name', { code: '1' }) }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('cash-desks-sheet-loading', { fullContent: false });

  await (await pendingRoute).abort();
  await expect(page.getByText(t('states.offlineTitle'))).toBeVisible();
  await captureScreen('cash-desks-sheet-offline', { fullContent: false });

  const headers = { 'access-control-allow-origin': '*' };
  await page.route(DESK_REQUEST, (route) =>
    route.fulfill({ status: 503, headers, json: { code: 'SERVICE_UNAVAILABLE' } })
  );
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('errors.SERVICE_UNAVAILABLE'))).toBeVisible();
  await captureScreen('cash-desks-sheet-error', { fullContent: false });
});

test('Cash desks without data', async ({ page, t, demo, signIn, captureScreen }) => {
  await signIn(demo.empty);
  await page.getByRole('tab', { name: t('screens.cashDesks') }).click();
  await expect(page.getByText(t('cashDesks.empty'))).toBeVisible();
  await captureScreen('cash-desks-empty');
});
