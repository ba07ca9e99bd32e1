import { expect, test } from '../support';
import { openMenuEntry } from '../support/navigation';

for (const login of ['owner', 'manager', 'stress'] as const) {
  test(`Forecast as ${login}`, async ({ page, demo, signIn, captureScreen }) => {
    await signIn(demo[login]);
    await page.getByTestId('forecast-card').click();
    const chart = page.getByTestId('forecast-projection').getByTestId('chart');
    await expect(chart).toBeVisible();
    if (login === 'manager') await chart.tap();
    await captureScreen(`forecast-${login}`);
  });
}

test("Forecast before the month's first sale", async ({ page, t, demo, signIn, captureScreen }) => {
  await signIn(demo.empty);
  await openMenuEntry(page, t('screens.forecast'), t('screens.more'));
  await expect(page.getByText(t('forecast.emptyTitle'))).toBeVisible();
  await captureScreen('forecast-empty');
});
