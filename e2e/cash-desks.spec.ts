import type { Page } from '@playwright/test';

import { createCompany, expect, SAME_WEEKDAY_LAST_YEAR, test, type TestCompany, YESTERDAY } from './support';
import { exportTable, joinCsvLines } from './support/exports';
import { chooseRange } from './support/period';
import { buildSaleDoc } from './support/saleDocs';

const DESK_REQUEST = /\/stats\/cash-desks\?.*desk=/;

function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** Both shops have a desk 1. */
async function createTwoShopCompany(): Promise<TestCompany> {
  const company = await createCompany({ shops: { A: 'Shop A', B: 'Shop B' } });
  await company.uploadFeed({
    sale_docs: [
      buildSaleDoc({ count: 4, revenue: 50, operator_code: '7' }),
      buildSaleDoc({ count: 1, revenue: 12.5, doc_type: 'invoice_with_receipt', hour: 11, operator_code: '007' }),
      buildSaleDoc({ count: 1, revenue: 100, doc_type: 'invoice', desk_code: '2' }),
      buildSaleDoc({ count: 2, revenue: 30, pos_code: 'B', operator_code: '9' }),
      buildSaleDoc({ count: 4, revenue: 50, date: SAME_WEEKDAY_LAST_YEAR, operator_code: '7' }),
    ],
  });
  return company;
}

test('acceptance check 5: Invoice with fiscal receipt', async ({ page, company, signIn }) => {
  await company.uploadFeed({
    sale_docs: [buildSaleDoc({ count: 3, revenue: 30 }), buildSaleDoc({ doc_type: 'invoice_with_receipt' })],
  });
  await signIn(company.admin);

  await openTab(page, 'Cash desks');

  await expect(page.getByRole('button', { name: 'Desk 1' })).toHaveAccessibleName(
    /^Desk 1; Receipts 4,.*; Invoices 0,.*; Total\s€ 40,.*; Avg\s€ 10\.00,/
  );
  await expect(page.getByTestId('tile-receipt_count').getByText('4', { exact: true })).toBeVisible();
  await expect(page.getByTestId('tile-receipt_count').getByText('1 with an invoice', { exact: true })).toBeVisible();
  await expect(page.getByTestId('tile-invoice_count').getByText('0', { exact: true })).toBeVisible();
  await expect(page.getByTestId('tile-total_revenue')).toContainText('€40.00');
  await expect(page.getByTestId('tile-average_receipt')).toContainText('€10.00');
});

test('acceptance check 6: Time slots over a period', async ({ page, company, signIn }) => {
  const dates = ['2026-11-09', '2026-11-10', '2026-11-11'];
  await company.uploadFeed({ sale_docs: dates.map((date) => buildSaleDoc({ date, count: 5 })) });
  await signIn(company.admin);
  await openTab(page, 'Cash desks');

  await chooseRange(page, '2026-11-09', '2026-11-11');
  await page.getByRole('img', { name: 'Receipts by time slot' }).tap();

  await expect(page.getByTestId('chart-tooltip')).toContainText('10:00 – 11:00 · 15 receipts');
});

test('the table of the time slots compares each hour with last year', async ({ page, company, signIn }) => {
  await company.uploadFeed({
    sale_docs: [buildSaleDoc({ count: 5 }), buildSaleDoc({ count: 4, date: SAME_WEEKDAY_LAST_YEAR })],
  });
  await signIn(company.admin);
  await openTab(page, 'Cash desks');

  await page.getByRole('button', { name: 'Show all hours' }).click();

  await expect(page.getByLabel('10:00; Last year 4; Receipts 5; Change +25.0')).toBeVisible();
});

test('an invoice adds to the total but not to the average receipt', async ({ page, company, signIn }) => {
  await company.uploadFeed({
    sale_docs: [buildSaleDoc({ count: 2, revenue: 20 }), buildSaleDoc({ doc_type: 'invoice', revenue: 100 })],
  });
  await signIn(company.admin);

  await openTab(page, 'Cash desks');

  await expect(page.getByTestId('tile-total_revenue')).toContainText('€120.00');
  await expect(page.getByTestId('tile-average_receipt')).toContainText('€10.00');
});

test('a day with delivery notes only is empty, and offers the month', async ({ page, company, signIn }) => {
  await company.uploadFeed({
    sale_docs: [buildSaleDoc({ doc_type: 'delivery_note', revenue: 500 }), buildSaleDoc({ date: YESTERDAY })],
  });
  await signIn(company.admin);
  await openTab(page, 'Cash desks');
  await expect(page.getByText('No data for this selection')).toBeVisible();

  await page.getByRole('button', { name: 'Show this month' }).click();

  await expect(page.getByTestId('tile-total_revenue')).toContainText('€10.00');
});

test('today is compared with last year up to the same hour', async ({ page, company, signIn }) => {
  const saleDocs = [
    buildSaleDoc({ revenue: 300 }),
    buildSaleDoc({ revenue: 250, date: SAME_WEEKDAY_LAST_YEAR }),
    buildSaleDoc({ revenue: 750, date: SAME_WEEKDAY_LAST_YEAR, hour: 17 }),
  ];
  await company.uploadFeed({ sale_docs: saleDocs }, { extractedAt: '2026-11-19T12:05:00+01:00' });
  await signIn(company.admin);

  await openTab(page, 'Cash desks');

  await expect(page.getByTestId('intraday-comparison')).toContainText('Total vs last year by 12:00+20.0 %');
  await expect(page.getByTestId('tile-total_revenue')).toContainText('vs €1,000−70.0 %');
});

test('switching the time slots to value moves the peak', async ({ page, company, signIn }) => {
  await company.uploadFeed({ sale_docs: [buildSaleDoc({ count: 9 }), buildSaleDoc({ hour: 12, revenue: 80 })] });
  await signIn(company.admin);
  await openTab(page, 'Cash desks');
  await expect(page.getByTestId('time-slot-peak')).toContainText('Peak 10:00 – 11:009 receipts');

  await page.getByRole('button', { name: 'Chart measure' }).click();
  await page.getByRole('radio', { name: 'Value by time slot' }).click();

  await expect(page.getByTestId('time-slot-peak')).toContainText('Peak 12:00 – 13:00€80');
});

test('a cell of the heat map shows the receipts per open day of its weekday', async ({ page, company, signIn }) => {
  await company.uploadFeed({
    sale_docs: [
      buildSaleDoc({ date: '2026-11-02', count: 9 }),
      buildSaleDoc({ date: '2026-11-03', count: 4, hour: 11 }),
      buildSaleDoc({ date: '2026-11-10', count: 7, hour: 11 }),
    ],
  });
  await signIn(company.admin);
  await openTab(page, 'Cash desks');
  await openTab(page, 'Month');

  await page.getByTestId('heat-map').tap({ position: { x: 300, y: 40 } });

  await expect(page.getByTestId('chart-tooltip')).toHaveText(
    ['Tue · 11:00 – 12:00', 'Average 5.5 per open day', '11 receipts over 2 days'].join('')
  );
});

test('the company total groups desks by shop', async ({ page, signIn }) => {
  await signIn((await createTwoShopCompany()).admin);

  await openTab(page, 'Cash desks');

  const rows = page.getByRole('button', { name: /; Receipts/ });
  const expectedNames = [
    /^Shop A; Receipts 5,.*Total\s€ 163,/,
    /^Desk 2; Receipts 0,.*Total\s€ 100,/,
    /^Desk 1; Receipts 5,.*Total\s€ 63,/,
    /^Shop B; Receipts 2,.*Total\s€ 30,/,
    /^Desk 1; Receipts 2,.*Total\s€ 30,/,
  ];
  await expect(rows).toHaveCount(expectedNames.length);
  for (const [index, name] of expectedNames.entries()) await expect(rows.nth(index)).toHaveAccessibleName(name);
});

test('a selected shop lists its desks without a group', async ({ page, signIn }) => {
  await signIn((await createTwoShopCompany()).admin);
  await page.getByTestId('pos-selector').click();
  await page.getByRole('radio', { name: 'Shop B' }).click();

  await openTab(page, 'Cash desks');

  await expect(page.getByRole('button', { name: /; Receipts/ })).toHaveAccessibleName(/^Desk 1; Receipts 2,/);
});

test('a desk opens its own hours and operators', async ({ page, signIn }) => {
  await signIn((await createTwoShopCompany()).admin);
  await openTab(page, 'Cash desks');

  await page.getByRole('button', { name: 'Desk 1; Receipts 5' }).click();

  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('heading', { name: 'Desk 1' })).toBeVisible();
  await expect(sheet.getByText('Shop A Thu 19 Nov 2026 vs Thu 20 Nov 2025')).toBeVisible();
  await expect(sheet.getByTestId('time-slot-peak')).toContainText('Peak 10:00 – 11:004 receipts');
  await expect(sheet.getByText(/^Operator \d+$/)).toHaveText(['Operator 7', 'Operator 007']);
});

test('sales without a desk code open as a desk of their own', async ({ page, company, signIn }) => {
  await company.uploadFeed({ sale_docs: [buildSaleDoc(), buildSaleDoc({ desk_code: '', revenue: 25 })] });
  await signIn(company.admin);
  await openTab(page, 'Cash desks');

  await page.getByRole('button', { name: 'No desk' }).click();

  await expect(page.getByRole('dialog').getByTestId('tile-total_revenue')).toContainText('€25.00');
});

test('a desk that is opened offline loads on retry', async ({ page, company, signIn }) => {
  await company.uploadFeed({ sale_docs: [buildSaleDoc()] });
  await signIn(company.admin);
  await openTab(page, 'Cash desks');
  await page.route(DESK_REQUEST, (route) => route.abort());
  await page.getByRole('button', { name: 'Desk 1' }).click();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByText('Offline – no saved data')).toBeVisible();

  await page.unroute(DESK_REQUEST);
  await sheet.getByRole('button', { name: 'Retry' }).click();

  await expect(sheet.getByTestId('tile-total_revenue')).toContainText('€10.00');
});

test('the desks export has one row for each desk of each shop', async ({ page, signIn }) => {
  await signIn((await createTwoShopCompany()).admin);
  await openTab(page, 'Cash desks');

  expect(await exportTable(page, 'Desks')).toEqual({
    fileName: 'cash-desks_company_2026-11-19_2026-11-19.csv',
    text: joinCsvLines([
      'Shop,Desk,Receipts,Receipts last year,Receipts change %,Invoices,Invoices last year,Invoices change %,' +
        'Total,Total last year,Total change %,Average receipt,Average receipt last year,Average receipt change %,' +
        'Receipts with an invoice,Receipt value,Invoice value',
      'Shop A,1,5,4,25,0,0,,62.5,50,25,12.5,12.5,0,1,62.5,0',
      'Shop A,2,0,0,,1,0,,100,0,,0,0,,0,0,100',
      'Shop B,1,2,0,,0,0,,30,0,,15,0,,0,30,0',
    ]),
  });
});

test('the time slots export has the receipts and the value of each hour', async ({ page, signIn }) => {
  await signIn((await createTwoShopCompany()).admin);
  await openTab(page, 'Cash desks');

  expect(await exportTable(page, 'Time slots')).toEqual({
    fileName: 'time-slots_company_2026-11-19_2026-11-19.csv',
    text: joinCsvLines([
      'Hour,Receipts,Receipts last year,Receipts change %,Receipt value,Receipt value last year,Receipt value change %',
      '10:00,6,4,50,80,50,60',
      '11:00,1,0,,12.5,0,',
    ]),
  });
});
