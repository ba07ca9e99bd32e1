import { createCompany, expect, SAME_WEEKDAY_LAST_YEAR, test, TODAY } from './support';
import { exportTable } from './support/exports';
import { chooseOption } from './support/options';

function buildReceipt(posCode: string, date: string, hour: number, revenue: number, cost: number) {
  return { pos_code: posCode, date, doc_type: 'receipt', hour, count: 1, revenue, cost } as const;
}

// Porto is new, and Centro sold another 1,200 after the cutoff hour last year.
test.beforeEach(async ({ page, signIn }) => {
  const company = await createCompany({ shops: { C: 'Centro', M: 'Mare', P: 'Porto' } });
  await company.uploadFeed({
    sale_docs: [
      buildReceipt('C', TODAY, 10, 1000, 900),
      buildReceipt('M', TODAY, 10, 600, 360),
      buildReceipt('P', TODAY, 10, 400, 200),
      buildReceipt('C', SAME_WEEKDAY_LAST_YEAR, 10, 800, 700),
      buildReceipt('C', SAME_WEEKDAY_LAST_YEAR, 18, 1200, 1000),
      buildReceipt('M', SAME_WEEKDAY_LAST_YEAR, 10, 500, 300),
    ],
  });
  await signIn(company.admin);
  await page.getByRole('button', { name: 'Compare' }).click();
});

test('shops are ranked by revenue, with their share and same-hour change', async ({ page }) => {
  await expect(page.getByTestId('ranked-shop')).toHaveText([
    '1Centro€1,00050.0 % of total+25.0 %',
    '2Mare€60030.0 % of total+20.0 %',
    '3Porto€40020.0 % of total · Not like for like—',
  ]);
});

test('shops can be ranked by margin', async ({ page }) => {
  await chooseOption(page, 'Rank by', /^By margin$/);

  await expect(page.getByTestId('ranked-shop')).toHaveText([/^1Mare.*€240/, /^2Porto.*€200/, /^3Centro.*€100/]);
});

test('shops can be ranked by margin %', async ({ page }) => {
  await chooseOption(page, 'Rank by', 'By margin %');

  await expect(page.getByTestId('ranked-shop')).toHaveText([/^1Porto.*50\.0/, /^2Mare40\.0/, /^3Centro10\.0/]);
});

test('the ranking by change follows the chosen comparison', async ({ page }) => {
  await chooseOption(page, 'Rank by', 'By revenue change');
  await expect(page.getByTestId('ranked-shop')).toHaveText([/^1Centro/, /^2Mare/, /^—Porto/]);

  await chooseOption(page, 'Compare with', 'vs whole day');

  await expect(page.getByTestId('ranked-shop')).toHaveText([/^1Mare.*\+20\.0/, /^2Centro.*−50\.0/, /^—Porto/]);
});

test('the like-for-like total leaves a new shop out', async ({ page }) => {
  await expect(page.getByTestId('tile-all-shops')).toContainText('All shops (3)€2,000by 15:00+53.8 %');
  await expect(page.getByTestId('tile-like-for-like')).toContainText('Like for like (2)€1,600by 15:00+23.1 %');
});

test('tapping a shop selects it and opens its figures for the same period', async ({ page }) => {
  await page.getByRole('tab', { name: 'Month' }).click();

  await page.getByTestId('ranked-shop').filter({ hasText: 'Mare' }).click();

  await expect(page.getByRole('button', { name: 'Point of sale: Mare' })).toBeVisible();
  await expect(page.getByTestId('tile-revenue')).toContainText('€600.00');
  await expect(page.getByRole('button', { name: '1 – 19 Nov 2026' })).toBeVisible();
});

test('the ranking and its export cover all shops while one is selected', async ({ page }) => {
  await page.getByTestId('ranked-shop').filter({ hasText: 'Mare' }).click();
  await expect(page.getByTestId('tile-revenue')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByTestId('ranked-shop')).toHaveCount(3);
  expect((await exportTable(page)).fileName).toBe('shops_company_2026-11-19_2026-11-19.csv');
});
