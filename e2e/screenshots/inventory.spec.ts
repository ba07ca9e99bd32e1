import { expect, test } from '../support';

for (const login of ['owner', 'stress'] as const) {
  test(`Inventory check as ${login}`, async ({ page, t, demo, signIn, captureScreen }) => {
    await signIn(demo[login]);
    await page.getByRole('button', { name: t('home.inventory'), exact: true }).click();
    await expect(page.getByTestId('tile-counted')).toBeVisible();
    await captureScreen(`inventory-${login}`);

    await page.getByRole('tab', { name: t('inventory.monthsTab') }).click();
    await captureScreen(`inventory-months-${login}`);

    await page.getByRole('tab', { name: t('inventory.countsTab') }).click();
    await page.getByTestId(/^bar-/).first().click();
    await captureScreen(`inventory-group-${login}`, { fullContent: false });
  });
}

test('Inventory check without data', async ({ page, t, demo, signIn, captureScreen }) => {
  await signIn(demo.empty);
  await page.getByRole('tab', { name: t('screens.more') }).click();
  await page.getByRole('button', { name: t('screens.inventory') }).click();
  await expect(page.getByText(t('inventory.noCounts'))).toBeVisible();
  await captureScreen('inventory-empty');
});
