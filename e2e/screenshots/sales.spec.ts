import { expect, getDateDaysAgo, test } from '../support';

for (const login of ['owner', 'stress'] as const) {
  test(`Sales as ${login}`, async ({ page, t, demo, signIn, captureScreen }) => {
    await signIn(demo[login]);
    await page.getByRole('tab', { name: t('screens.sales') }).click();

    for (const [preset, granularity] of [
      ['month', 'day'],
      ['today', 'hour'],
      ['year', 'month'],
    ] as const) {
      await page.getByRole('tab', { name: t(`period.presets.${preset}`) }).click();
      const chart = page.getByRole('img', { name: t(`sales.bucketTitles.${granularity}`) });
      await expect(chart).toBeVisible();
      if (preset === 'year') await chart.tap();
      await captureScreen(`sales-${preset}-${login}`);
    }
  });
}

test('Sales with negative values', async ({ page, t, company, signIn, captureScreen }) => {
  const sale = { pos_code: 'A', hour: 10, count: 3, cost: 0 };
  await company.uploadFeed({
    sale_docs: [900, 1400, -350, 1100, 700].flatMap((revenue, index) => [
      { ...sale, date: getDateDaysAgo(index + 1), doc_type: 'receipt', revenue } as const,
      { ...sale, date: getDateDaysAgo(index + 1), doc_type: 'invoice', revenue: 100 - index * 150 } as const,
      { ...sale, date: getDateDaysAgo(index + 1), doc_type: 'delivery_note', revenue: 180 } as const,
    ]),
  });
  await signIn(company.admin);
  await page.getByRole('tab', { name: t('screens.sales') }).click();
  await page.getByRole('tab', { name: t('period.presets.sevenDays') }).click();
  await expect(page.getByTestId('split-zero-line')).toBeVisible();
  await captureScreen('sales-negative');
});

test('Sales without data, and the range sheet', async ({ page, t, demo, signIn, captureScreen }) => {
  await signIn(demo.empty);
  await page.getByRole('tab', { name: t('screens.sales') }).click();
  await expect(page.getByText(t('states.noSales'))).toBeVisible();
  await captureScreen('sales-empty');

  await page.getByRole('button', { name: t('period.chooseRange') }).click();
  await expect(page.getByRole('button', { name: t('period.showRange') })).toBeVisible();
  await captureScreen('period-range-sheet', { fullContent: false });
});
