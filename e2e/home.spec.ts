import { createCompany, expect, SAME_WEEKDAY_LAST_YEAR, test, TODAY, YESTERDAY } from './support';

function buildReceipt(date: string, revenue: number, cost = 0, posCode = 'A') {
  return { pos_code: posCode, date, doc_type: 'receipt', hour: 10, count: 1, revenue, cost } as const;
}

test('acceptance check 1: Licence block', async ({ page, company, submitSignIn }) => {
  await company.setLicence(YESTERDAY);
  const requestedPaths: string[] = [];
  page.on('request', (request) => requestedPaths.push(new URL(request.url()).pathname));

  await submitSignIn(company.admin);

  await expect(page.getByText('Licence not active – contact your software supplier')).toBeVisible();
  expect(requestedPaths.filter((path) => /^\/(home|stats)/.test(path))).toEqual([]);
});

test('acceptance check 2: Previous-year comparison', async ({ page, company, signIn }) => {
  await company.uploadFeed({ sale_docs: [buildReceipt(TODAY, 1000, 700), buildReceipt(SAME_WEEKDAY_LAST_YEAR, 800)] });

  await signIn(company.admin);

  const card = page.getByTestId('today-card');
  await expect(card).toContainText('Margin€300');
  await expect(card).toContainText('Margin %30.0 %');
  await expect(card).toContainText('vs whole day+25.0 %');
});

test('acceptance check 3: Month-end forecast', async ({ page, company, signIn }) => {
  // With Sundays closed, Thursday 12 November 2026 is the 10th of the month's 25 open days.
  await page.setExtraHTTPHeaders({ 'X-Fixed-Now': '2026-11-12T18:00:00+01:00' });
  await company.uploadFeed({ sale_docs: [buildReceipt('2026-11-02', 12_000), buildReceipt('2026-11-12', 8_000)] });

  await signIn(company.admin);

  await expect(page.getByTestId('forecast-card')).toContainText('10 of 25 open days€50,000');
});

test('acceptance check 8: Restricted company total', async ({ page, signIn }) => {
  const company = await createCompany({ shops: { A: 'Shop A', B: 'Shop B' } });
  await company.uploadFeed({ sale_docs: [buildReceipt(TODAY, 120, 0, 'A'), buildReceipt(TODAY, 900, 0, 'B')] });
  await signIn(await company.createUser({ shopCodes: ['A'] }));

  await page.getByTestId('pos-selector').click();
  await page.getByRole('radio', { name: 'Company total' }).click();

  await expect(page.getByTestId('today-card').getByText('€120').first()).toBeVisible();
  await expect(page.getByText('€1,020')).toHaveCount(0);
});

test('acceptance check 11: Empty company', async ({ page, company, signIn }) => {
  await signIn(company.admin);

  await expect(page.getByText('Waiting for first data sync')).toBeVisible();
});

test('Home says how many shops have reported today', async ({ page, signIn }) => {
  const company = await createCompany({ shops: { A: 'Shop A', B: 'Shop B' } });
  await company.uploadFeed({ sale_docs: [buildReceipt(TODAY, 120, 0, 'A'), buildReceipt(YESTERDAY, 900, 0, 'B')] });

  await signIn(company.admin);

  await expect(page.getByText('1 of 2 shops reported')).toBeVisible();
});

test('Profitability shows the month to a picked date against last year', async ({ page, company, signIn }) => {
  await company.uploadFeed({
    sale_docs: [
      buildReceipt('2026-03-05', 1200.5, 900),
      buildReceipt('2026-03-25', 7),
      buildReceipt('2025-03-10', 1000),
    ],
  });
  await signIn(company.admin);
  await page.getByRole('button', { name: 'Profitability' }).click();
  await page.getByRole('tab', { name: 'Month' }).click();

  await page.getByRole('button', { name: '1 – 19 Nov 2026' }).click();
  await page.getByTestId('date-input').fill('2026-03-20');
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('button', { name: '1 – 20 Mar 2026 vs 1 – 20 Mar 2025' })).toBeVisible();
  await expect(page.getByTestId('tile-revenue').last()).toContainText('€1,200.50vs €1,000+20.1 %');
});

test('tapping a bar of Profitability shows its tooltip', async ({ page, company, signIn }) => {
  await company.uploadFeed({ sale_docs: [buildReceipt(TODAY, 1000), buildReceipt(SAME_WEEKDAY_LAST_YEAR, 800)] });
  await signIn(company.admin);
  await page.getByRole('button', { name: 'Profitability' }).click();

  await page.getByRole('img', { name: 'Revenue for' }).tap();

  await expect(page.getByTestId('chart-tooltip')).toHaveText('10:00 – 11:00 · €1,000Last year €800 · +25.0 %');
});

test('before the first sync of the day, Home shows no figure instead of a total loss', async ({
  page,
  company,
  signIn,
}) => {
  await company.uploadFeed({ sale_docs: [buildReceipt(YESTERDAY, 900), buildReceipt(SAME_WEEKDAY_LAST_YEAR, 800)] });

  await signIn(company.admin);

  await expect(page.getByTestId('today-card')).toContainText('vs whole day—');
});
