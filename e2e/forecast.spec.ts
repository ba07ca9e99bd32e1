import { createCompany, expect, getDateDaysAgo, test, TODAY, YESTERDAY } from './support';

function buildReceipt(date: string, revenue: number, posCode = 'A') {
  return { pos_code: posCode, date, doc_type: 'receipt', hour: 10, count: 1, revenue, cost: 0 } as const;
}

// Without its Sundays, November 2026 has 25 open days, and 16 of them have elapsed on the 19th.
test.describe('with 16,000 so far against a month of 20,500', () => {
  test.beforeEach(async ({ page, company, signIn }) => {
    await company.uploadFeed({
      sale_docs: [
        buildReceipt('2026-11-02', 10_000),
        buildReceipt(TODAY, 6000),
        buildReceipt('2025-11-10', 10_000),
        buildReceipt('2025-11-25', 10_500),
      ],
    });
    await signIn(company.admin);
    await page.getByTestId('forecast-card').click();
  });

  test('the forecast is shown with its formula', async ({ page }) => {
    await expect(page.getByTestId('forecast-projection')).toContainText('€25,000+22.0 %vs €20,500 in November 2025');
    await expect(page.getByTestId('open-days')).toContainText('€16,000 so far ÷ 16 × 25 open days = €25,000');
  });

  test('the month so far is compared with the same days last year', async ({ page }) => {
    await expect(page.getByTestId('tile-so-far')).toContainText('€16,000vs €10,000+60.0 %');
  });

  test('the revenue needed to match last year is divided by the open days left', async ({ page }) => {
    await expect(page.getByTestId('tile-required')).toContainText('€4,500');
    await expect(page.getByTestId('tile-required-daily')).toContainText('€500on 9 open days left');
  });

  test('tapping a future day of the chart shows its projection', async ({ page }) => {
    const chart = page.getByRole('img', { name: 'Cumulative revenue' });

    await chart.tap({ position: { x: 327, y: 120 } });

    await expect(page.getByTestId('chart-tooltip')).toHaveText(
      'Mon 30 Nov · Projected €25,000Last year €20,500 · +22.0 %'
    );
  });
});

test("the seasonal estimate scales last year's remaining days by the trend", async ({ page, company, signIn }) => {
  await company.uploadFeed({
    sale_docs: [
      buildReceipt(getDateDaysAgo(420), 1000),
      buildReceipt(YESTERDAY, 1100),
      buildReceipt('2025-11-25', 2000),
    ],
  });
  await signIn(company.admin);

  await page.getByTestId('forecast-card').click();

  // 1,100 + 2,000 × 1,100 ÷ 1,000
  await expect(page.getByTestId('seasonal-estimate')).toContainText('€3,300+65.0 %');
});

test('each shop is projected over its own open days', async ({ page, signIn }) => {
  const company = await createCompany({ shops: { A: 'Shop A', B: 'Shop B' } });
  const dates = Array.from({ length: 30 }, (_item, index) => `2026-11-${String(index + 1).padStart(2, '0')}`);
  await company.uploadFeed({
    sale_docs: [buildReceipt(TODAY, 1600, 'A'), buildReceipt(TODAY, 1900, 'B')],
    working_days: dates.map((date) => ({ pos_code: 'B', date, open: true })),
  });
  await signIn(company.admin);

  await page.getByTestId('forecast-card').click();

  await expect(page.getByTestId('table-forecast-shops').getByTestId(/^row-/)).toHaveText([
    'Total3,5005,500—',
    'Shop B19 of 30 days1,9003,000—',
    'Shop A16 of 25 days1,6002,500—',
  ]);
  await expect(page.getByTestId('open-days')).toContainText('The forecast is their sum');
});
