import { expect, test } from '../support';

for (const login of ['owner', 'stress'] as const) {
  test(`Flyers as ${login}`, async ({ page, t, demo, signIn, captureScreen }) => {
    await signIn(demo[login]);
    await page.getByRole('button', { name: t('screens.flyers'), exact: true }).click();
    await expect(page.getByTestId('flyer-ranking')).toBeVisible();
    await captureScreen(`flyers-${login}`);

    await page.getByTestId('flyer-ranking').getByRole('button').last().click();
    await expect(page.getByTestId('flyer-revenue')).toBeVisible();
    await captureScreen(`flyer-groups-${login}`);

    await page.getByRole('tab', { name: t('flyers.byDay') }).click();
    await page.getByRole('img', { name: t('measures.margin') }).tap();
    await captureScreen(`flyer-days-${login}`);
  });
}

test('Flyers without data', async ({ page, t, demo, signIn, captureScreen }) => {
  await signIn(demo.empty);
  await page.getByRole('tab', { name: t('screens.more') }).click();
  await page.getByRole('button', { name: t('screens.flyers') }).click();
  await expect(page.getByText(t('flyers.noFlyers'))).toBeVisible();
  await captureScreen('flyers-empty');
});
