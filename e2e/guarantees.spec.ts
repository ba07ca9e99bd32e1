import { createCompany, expect, test, TODAY } from './support';
import { exportTable, joinCsvLines } from './support/exports';

const LAST_NOVEMBER = '2025-11-10';

function buildGuarantee(id: string, operatorCode: string, name: string, value: number, date = TODAY, posCode = 'A') {
  return { guarantee_id: id, pos_code: posCode, date, operator_code: operatorCode, operator_name: name, value };
}

test('acceptance check 9: CSV export', async ({ page, company, signIn }) => {
  await company.uploadFeed({
    guarantees: [
      buildGuarantee('W1', '1', 'Niccolò', 20),
      buildGuarantee('W2', '1', 'Niccolò', 10.5),
      buildGuarantee('W3', '2', '=1+1', -12.5),
      buildGuarantee('W4', '1', 'Niccolò', 20, LAST_NOVEMBER),
    ],
  });
  await signIn(company.admin);
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'CSV decimal separator' }).click();
  await page.getByRole('radio', { name: 'Comma' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Guarantees' }).click();
  await expect(page.getByTestId('operator-ranking')).toBeVisible();

  const { fileName, text } = await exportTable(page);

  expect(fileName).toBe('guarantees_company_2026-11-01_2026-11-19.csv');
  expect(text).toBe(
    joinCsvLines([
      'Operator;Operator code;Shop;Sold;Sold last year;Sold change %;Value;Value last year;Value change %;' +
        'Average;Average last year;Average change %;Cancelled;Rank',
      'Niccolò;1;Shop A;2;1;100;30,5;20;52,5;15,25;20;-23,75;0;1',
      "'=1+1;2;Shop A;-1;0;;-12,5;0;;;;;1;2",
    ])
  );
});

test('a cancellation reduces the count and the value against last year', async ({ page, company, signIn }) => {
  await company.uploadFeed({
    guarantees: [
      buildGuarantee('W1', '1', 'Anna', 30, '2026-11-02'),
      buildGuarantee('W2', '1', 'Anna', 50, '2026-11-02'),
      buildGuarantee('W1', '1', 'Anna', -30),
      buildGuarantee('W3', '1', 'Anna', 40, LAST_NOVEMBER),
    ],
  });
  await signIn(company.admin);

  await page.getByRole('button', { name: 'Guarantees' }).click();

  await expect(page.getByTestId('tile-count')).toContainText('Sold1vs 1');
  await expect(page.getByTestId('tile-value')).toContainText('€50.00vs €40.00+25.0 %');
  await expect(page.getByTestId('tile-cancellations')).toContainText('Cancelled1vs 0');
});

test('the ranking follows its measure, and keeps one operator code of two shops apart', async ({ page, signIn }) => {
  const company = await createCompany({ shops: { A: 'Shop A', B: 'Shop B' } });
  await company.uploadFeed({
    guarantees: [
      buildGuarantee('W1', '1', 'Anna', 90),
      buildGuarantee('W2', '1', 'Bruno', 10, TODAY, 'B'),
      buildGuarantee('W3', '1', 'Bruno', 15, TODAY, 'B'),
    ],
  });
  await signIn(company.admin);
  await page.getByRole('button', { name: 'Guarantees' }).click();
  const ranking = page.getByTestId('operator-ranking');
  await expect(ranking).toContainText('Anna€90.00Bruno€25.00');

  await page.getByRole('button', { name: 'Chart measure' }).click();
  await page.getByRole('radio', { name: 'Top by number sold' }).click();

  await expect(ranking).toContainText('Bruno2Anna1');
});

test("tapping an operator's bar scrolls to the operator's row", async ({ page, company, signIn }) => {
  await company.uploadFeed({
    guarantees: [1, 2, 3, 4, 5].map((number) =>
      buildGuarantee(`W${number}`, `${number}`, `Operator ${number}`, number)
    ),
  });
  await signIn(company.admin);
  await page.getByRole('button', { name: 'Guarantees' }).click();

  await page.getByRole('button', { name: 'Operator 1, €1.00' }).click();

  await expect(page.getByLabel('Operator 1; No. 5 by value')).toBeInViewport();
});
