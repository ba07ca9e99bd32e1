import { createCompany, expect, test } from './support';

function buildCount(posCode: string, date: string, counted: number, book: number) {
  return { pos_code: posCode, date, group_code: 'W', group_name: 'Wine', counted_qty: counted, book_qty: book };
}

function buildMovement(posCode: string, groupCode: string, purchased: number, sold: number) {
  const key = { pos_code: posCode, month: '2026-10-01', group_code: groupCode, brand_code: 'B' };
  return { ...key, stock_value: 1, stock_qty: 1, avg_stock_value: 1, purchased_value: purchased, sold_value: sold };
}

test.beforeEach(async ({ signIn }) => {
  const company = await createCompany({ shops: { A: 'Shop A', B: 'Shop B' } });
  await company.uploadFeed({
    inventory_counts: [buildCount('A', '2026-11-10', 90, 100), buildCount('B', '2026-11-12', 104, 100)],
    stock_months: [buildMovement('A', 'W', 500, 400), buildMovement('B', 'W', 70, 60), buildMovement('A', 'P', 8, 9)],
  });
  await signIn(company.admin);
});

test("one shop's surplus does not offset another's shortage", async ({ page }) => {
  await page.getByRole('button', { name: 'Inventory', exact: true }).click();

  await expect(page.getByTestId('tile-shortage')).toContainText('Shortage105.0 % of book stock');
  await expect(page.getByTestId('row-group-W')).toHaveAccessibleName(
    'Wine; Counted 10 – 12 Nov 2026 · 2 shops; Counted 194; Book 200; Shortage 10; Surplus 4'
  );
});

test('the months cover all groups', async ({ page }) => {
  await page.getByRole('button', { name: 'Inventory', exact: true }).click();

  await page.getByRole('tab', { name: 'Month by month' }).click();

  await expect(page.getByLabel('Oct 2026; Purchased € 578; Sold € 469')).toBeVisible();
});

test('a tapped group shows its own months', async ({ page }) => {
  await page.getByRole('button', { name: 'Inventory', exact: true }).click();

  await page.getByTestId('row-group-W').click();

  await expect(page.getByLabel('Oct 2026; Purchased € 570; Sold € 460')).toBeVisible();
});

test("Home's attention item opens the group's months in its shop", async ({ page }) => {
  await page.getByRole('button', { name: 'Wine: 10 short' }).click();

  await expect(page.getByRole('heading', { name: 'Wine' })).toBeVisible();
  await expect(page.getByLabel('Oct 2026; Purchased € 500; Sold € 400')).toBeVisible();
});
