import { expect, test } from '../support';

for (const login of ['owner', 'stress'] as const) {
  test(`Shop comparison as ${login}`, async ({ page, t, demo, signIn, captureScreen }) => {
    await signIn(demo[login]);
    await page.getByRole('button', { name: t('home.compare') }).click();
    await expect(page.getByTestId('tile-all-shops')).toBeVisible();
    await captureScreen(`shops-today-${login}`);

    await page.getByRole('tab', { name: t('period.presets.month') }).click();
    await page.getByRole('button', { name: t('shops.rankBy') }).click();
    await page.getByRole('radio', { name: t('shops.rankings.margin'), exact: true }).click();
    await expect(page.getByRole('radio')).toHaveCount(0);
    await page.getByRole('button', { name: t('shops.compareWith') }).click();
    await captureScreen(`shops-comparison-sheet-${login}`, { fullContent: false });

    await page.getByRole('radio', { name: t('shops.wholeDay') }).click();
    await expect(page.getByRole('radio')).toHaveCount(0);
    await captureScreen(`shops-margin-${login}`);
  });
}
