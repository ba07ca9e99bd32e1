import { expect, test, TODAY, YESTERDAY } from './support';

const FLYERS = [
  { flyer_id: '2026/44', name: 'Autumn offers', start: '2026-10-28', end: '2026-11-25' },
  { flyer_id: '2026/45', name: 'Wine week', start: '2026-11-02', end: '2026-11-08' },
];

function buildSale(flyerId: string, date: string, group: string, revenue: number, cost: number) {
  const groupColumns = { group_code: group.toUpperCase(), group_name: group };
  return { flyer_id: flyerId, pos_code: 'A', date, ...groupColumns, revenue, cost, qty: 10 };
}

const SALES = [
  buildSale('2026/44', '2026-10-30', 'Pasta', 1000, 500),
  buildSale('2026/44', YESTERDAY, 'Pasta', 200, 150),
  buildSale('2026/44', TODAY, 'Wine', 100, 190),
  buildSale('2026/45', '2026-11-03', 'Wine', 400, 300),
];

test.beforeEach(async ({ company, signIn }) => {
  await company.uploadFeed({ flyers: FLYERS, flyer_sales: SALES });
  await signIn(company.admin);
});

test('a flyer counts only its sales inside the period', async ({ page }) => {
  await page.getByRole('button', { name: 'Flyers', exact: true }).click();

  await expect(page.getByTestId('tile-revenue')).toContainText('€700.00');
  await expect(page.getByTestId('row-flyer-2026/44')).toHaveAccessibleName(
    'Autumn offers; 28 Oct – 25 Nov 2026 · Running now; Revenue € 300; Cost € 340; Margin € −40; Margin % −13.3 %; Qty 20'
  );
});

test('the group filter narrows the list and stays set in the detail', async ({ page }) => {
  await page.getByRole('button', { name: 'Flyers', exact: true }).click();
  await page.getByRole('button', { name: 'Group: All groups' }).click();
  await page.getByRole('radio', { name: 'Wine' }).click();
  await expect(page.getByTestId('tile-revenue')).toContainText('€500.00');

  await page.getByTestId('row-flyer-2026/44').click();

  await expect(page.getByTestId('flyer-revenue')).toContainText('€100.00');
  await expect(page.getByRole('button', { name: 'Group: Wine' })).toBeVisible();
});

test("Home's attention item opens the flyer's last 7 days", async ({ page }) => {
  await page.getByRole('button', { name: 'Flyer “Autumn offers” is losing money' }).click();

  await expect(page.getByRole('button', { name: '13 – 19 Nov 2026' })).toBeVisible();
  await expect(page.getByTestId('flyer-margin')).toContainText('−€40.00');
  await expect(page.getByTestId('row-group-WINE')).toHaveAccessibleName(/Margin\s€ −90/);
});

test('the detail widens to the whole flyer and lists its days', async ({ page }) => {
  await page.getByRole('button', { name: 'Flyers', exact: true }).click();
  await page.getByTestId('row-flyer-2026/44').click();

  await page.getByRole('button', { name: 'Show all' }).click();
  await page.getByRole('tab', { name: 'By day' }).click();

  await expect(page.getByTestId('flyer-revenue')).toContainText('€1,300.00in 23 days');
  await expect(page.getByTestId('row-2026-10-30')).toHaveAccessibleName(/^Fri 30 Oct; Revenue\s€ 1,000/);
});
