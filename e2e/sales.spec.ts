import type { Locator, Page } from '@playwright/test';

import { expect, getServerUrl, SAME_WEEKDAY_LAST_YEAR, test } from './support';
import { exportTable, joinCsvLines } from './support/exports';
import { buildSaleDoc } from './support/saleDocs';

const MONTH_SALE_DOCS = [
  buildSaleDoc({ date: '2026-11-03', count: 5, revenue: 550 }),
  buildSaleDoc({ date: '2026-11-03', doc_type: 'invoice_with_receipt', revenue: 50 }),
  buildSaleDoc({ date: '2026-11-10', doc_type: 'invoice', count: 2, revenue: 299.5 }),
  buildSaleDoc({ date: '2026-11-10', doc_type: 'delivery_note', revenue: 100.5 }),
  buildSaleDoc({ date: '2026-10-31', revenue: 9000 }),
  buildSaleDoc({ date: '2025-11-03', count: 4, revenue: 800 }),
];

const NEGATIVE_SALE_DOCS = [
  buildSaleDoc({ revenue: 300 }),
  buildSaleDoc({ doc_type: 'invoice', revenue: -100 }),
  buildSaleDoc({ doc_type: 'delivery_note', revenue: 50 }),
];

function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

function measureElement(locator: Locator): Promise<DOMRect> {
  return locator.evaluate((element) => element.getBoundingClientRect().toJSON());
}

/** Returns all that the preview's stand-in for AsyncStorage holds. */
async function readDeviceStorage(page: Page): Promise<string> {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

test('acceptance check 10: Offline cache', async ({ page, company, signIn }) => {
  await company.uploadFeed({ sale_docs: MONTH_SALE_DOCS });
  await signIn(company.admin);
  await openTab(page, 'Sales');
  await expect(page.getByTestId('sales-total')).toContainText('€1,000.00');
  // The cache is written after the render, and its index last.
  await expect.poll(() => readDeviceStorage(page)).toContain('/stats/sales');

  await page.route(`${getServerUrl('E2E_API_URL')}/**`, (route) => route.abort('internetdisconnected'));
  await page.reload();
  await openTab(page, 'Sales');

  await expect(page.getByRole('alert').filter({ hasText: 'Offline · saved today at 15:40' })).toBeVisible();
  await expect(page.getByTestId('sales-total')).toContainText('€1,000.00');
});

test('Sales opens on the month to date, split by document', async ({ page, company, signIn }) => {
  await company.uploadFeed({ sale_docs: MONTH_SALE_DOCS });
  await signIn(company.admin);

  await openTab(page, 'Sales');

  await expect(page.getByTestId('sales-total')).toContainText('€1,000.00+25.0 %vs €800');
  await expect(page.getByTestId('split-receipt')).toContainText('Receipts€600.00−25.0 %6 · 60.0 % of sales');
  await expect(page.getByTestId('split-invoice')).toContainText('Invoices€299.50—2 · 30.0 % of sales');
  await expect(page.getByTestId('split-delivery_note')).toContainText('Delivery notes€100.50—1 · 10.1 % of sales');
});

test('the bars are hours, days or months to suit the period', async ({ page, company, signIn }) => {
  await company.uploadFeed({ sale_docs: [buildSaleDoc()] });
  await signIn(company.admin);
  await openTab(page, 'Sales');

  for (const [preset, unit] of Object.entries({ Today: 'hour', '7 days': 'day', Year: 'month' })) {
    await openTab(page, preset);
    await expect(page.getByRole('img', { name: `Sales by ${unit}` })).toBeVisible();
  }
});

test('each document type is compared with last year up to the same hour', async ({ page, company, signIn }) => {
  await company.uploadFeed({
    sale_docs: [
      buildSaleDoc({ revenue: 300 }),
      buildSaleDoc({ revenue: 250, date: SAME_WEEKDAY_LAST_YEAR }),
      buildSaleDoc({ revenue: 750, date: SAME_WEEKDAY_LAST_YEAR, hour: 17 }),
    ],
  });
  await signIn(company.admin);
  await openTab(page, 'Sales');

  await openTab(page, 'Today');

  await expect(page.getByTestId('split-receipt')).toContainText('€300.00−70.0 %');
  await expect(page.getByTestId('split-receipt')).toContainText('+20.0 % by 15:00');
});

test('a negative part of the split lies left of the zero line, to scale', async ({ page, company, signIn }) => {
  await company.uploadFeed({ sale_docs: NEGATIVE_SALE_DOCS });
  await signIn(company.admin);

  await openTab(page, 'Sales');

  const invoices = await measureElement(page.getByTestId('split-segment-invoice'));
  const zeroLine = await measureElement(page.getByTestId('split-zero-line'));
  const receipts = await measureElement(page.getByTestId('split-segment-receipt'));
  expect(invoices.right).toBeLessThanOrEqual(zeroLine.left);
  expect(receipts.left).toBeGreaterThanOrEqual(zeroLine.right);
  expect(receipts.width / invoices.width).toBeCloseTo(3, 1);
});

test('a negative value is stacked below the axis, to scale', async ({ page, company, signIn }) => {
  await company.uploadFeed({ sale_docs: NEGATIVE_SALE_DOCS });
  await signIn(company.admin);

  await openTab(page, 'Sales');

  const receipts = await measureElement(page.getByTestId('bars-Receipts'));
  const invoices = await measureElement(page.getByTestId('bars-Invoices'));
  const deliveryNotes = await measureElement(page.getByTestId('bars-Delivery notes'));
  expect(invoices.top).toBeCloseTo(receipts.bottom, 0);
  expect(deliveryNotes.bottom).toBeCloseTo(receipts.top, 0);
  expect(receipts.height / invoices.height).toBeCloseTo(3, 1);
});

test('tapping a bar shows its three parts', async ({ page, company, signIn }) => {
  await company.uploadFeed({ sale_docs: NEGATIVE_SALE_DOCS });
  await signIn(company.admin);
  await openTab(page, 'Sales');
  await openTab(page, 'Today');

  await page.getByRole('img', { name: 'Sales by hour' }).tap();

  await expect(page.getByTestId('chart-tooltip')).toContainText(
    ['10:00 – 11:00 · €250', 'Receipts €300', 'Invoices −€100', 'Delivery notes €50'].join('')
  );
});

test('the split export has one row for each document type', async ({ page, company, signIn }) => {
  await company.uploadFeed({ sale_docs: MONTH_SALE_DOCS });
  await signIn(company.admin);
  await openTab(page, 'Sales');

  expect(await exportTable(page, 'Sales by document')).toEqual({
    fileName: 'sales_company_2026-11-01_2026-11-19.csv',
    text: joinCsvLines([
      'Document,Count,Count last year,Count change %,Value,Value last year,Value change %,Share %,Share % last year',
      'Receipts,6,4,50,600,800,-25,60,100',
      'Invoices,2,0,,299.5,0,,29.95,0',
      'Delivery notes,1,0,,100.5,0,,10.05,0',
    ]),
  });
});
