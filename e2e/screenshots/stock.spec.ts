import { expect, test } from '../support';

for (const login of ['owner', 'stress'] as const) {
  test(`Stock as ${login}`, async ({ page, t, demo, signIn, captureScreen }) => {
    await signIn(demo[login]);
    await page.getByRole('button', { name: t('screens.stock'), exact: true }).click();
    await expect(page.getByTestId('tile-stock-value')).toBeVisible();
    await captureScreen(`stock-${login}`);

    await page.getByRole('button', { name: t('filters.brand.all') }).click();
    await captureScreen(`stock-brands-${login}`, { fullContent: false });

    await page.getByRole('radio').nth(1).click();
    await page.getByRole('img', { name: t('stock.sold') }).tap();
    await captureScreen(`stock-filtered-${login}`, { fullContent: false });
  });
}

test('Stock carried forward', async ({ page, t, company, signIn, captureScreen }) => {
  await company.uploadFeed({
    stock_months: ['02', '03', '04', '07', '08', '09'].map((month, index) => ({
      pos_code: 'A',
      month: `2026-${month}-01`,
      group_code: 'G',
      brand_code: 'B',
      stock_value: 52_000 + index * 1900,
      stock_qty: 18_240,
      avg_stock_value: 55_000,
      purchased_value: 31_000 + index * 1200,
      sold_value: 34_000 - index * 700,
    })),
  });
  await signIn(company.admin);
  await page.getByRole('button', { name: t('screens.stock'), exact: true }).click();
  await expect(page.getByTestId('tile-stock-value')).toBeVisible();
  await captureScreen('stock-carried-forward');
});

test('Stock without data', async ({ page, t, demo, signIn, captureScreen }) => {
  await signIn(demo.empty);
  await page.getByRole('tab', { name: t('screens.more') }).click();
  await page.getByRole('button', { name: new RegExp(`^${t('screens.stock')}`) }).click();
  await expect(page.getByText(t('stock.noStock'))).toBeVisible();
  await captureScreen('stock-empty');
});
