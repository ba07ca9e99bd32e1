import type { Page } from '@playwright/test';

import { expect, test } from './support';

function buildStock(month: string, brand: string, value: number, group = 'Pasta') {
  return {
    pos_code: 'A',
    month,
    group_code: group.toUpperCase(),
    group_name: group,
    brand_code: brand.toUpperCase(),
    brand_name: brand,
    stock_value: value,
    stock_qty: value / 10,
    avg_stock_value: value,
    purchased_value: value / 2,
    sold_value: value / 4,
  };
}

async function chooseFilter(page: Page, title: string, option: string) {
  await page.getByRole('button', { name: `${title}: ` }).click();
  await page.getByRole('radio', { name: option }).click();
  await expect(page.getByRole('radio')).toHaveCount(0);
}

async function tapLastMonth(page: Page) {
  const chart = page.getByRole('img', { name: 'Month by month' });
  const width = await chart.evaluate((element) => element.clientWidth);
  await chart.tap({ position: { x: width - 5, y: 150 } });
}

test('acceptance check 7: Stock filters', async ({ page, company, signIn }) => {
  await company.uploadFeed({
    stock_months: [
      buildStock('2026-10-01', 'Valdora', 800),
      buildStock('2026-11-01', 'Valdora', 1200),
      buildStock('2026-10-01', 'Brionda', 6000),
      buildStock('2026-11-01', 'Brionda', 4000),
    ],
  });
  await signIn(company.admin);
  await page.getByRole('button', { name: 'Stock', exact: true }).click();
  await expect(page.getByTestId('tile-stock-value')).toContainText('€5,200520 units');

  await chooseFilter(page, 'Brand', 'Valdora');

  await expect(page.getByTestId('tile-stock-value')).toContainText('€1,200120 units');
  await expect(page.getByTestId('tile-average-stock')).toContainText('€1,000');
  // October's 200 sold are 2,400 a year against an average stock of 1,000, and 1,200 last for 186 days at 200 in 31.
  await expect(page.getByTestId('tile-turnover')).toContainText('2.4 ×');
  await expect(page.getByTestId('tile-days-of-cover')).toContainText('186');
  await expect(page.getByLabel('Oct 2026; Purchased € 400; Sold € 200; Stock € 800')).toBeVisible();
  await tapLastMonth(page);
  await expect(page.getByTestId('chart-tooltip')).toHaveText('Nov, to datePurchased €600Sold €300Stock €1,200');
});

test('an unreported month is marked as carried forward, without purchases or sales', async ({
  page,
  company,
  signIn,
}) => {
  await company.uploadFeed({ stock_months: [buildStock('2026-10-01', 'Valdora', 800)] });
  await signIn(company.admin);

  await page.getByRole('button', { name: 'Stock', exact: true }).click();

  await expect(page.getByText('1 shop has not reported this month.')).toBeVisible();
  await expect(page.getByLabel('Nov, to date; Carried forward; Purchased € —; Sold € —; Stock € 800')).toBeVisible();
});

test('filters that match nothing can be cleared from the empty state', async ({ page, company, signIn }) => {
  await company.uploadFeed({
    stock_months: [buildStock('2026-11-01', 'Valdora', 800, 'Pasta'), buildStock('2026-11-01', 'Brionda', 100, 'Wine')],
  });
  await signIn(company.admin);
  await page.getByRole('button', { name: 'Stock', exact: true }).click();
  await chooseFilter(page, 'Group', 'Wine');
  await chooseFilter(page, 'Brand', 'Valdora');
  await expect(page.getByText('No data for this selection')).toBeVisible();

  await page.getByRole('button', { name: 'Clear filters' }).click();

  await expect(page.getByTestId('tile-stock-value')).toContainText('€900');
});
