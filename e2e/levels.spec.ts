import type { Locator, Page } from '@playwright/test';

import { createCompany, expect, getServerUrl, test, TODAY, YESTERDAY } from './support';
import { exportTable, joinCsvLines } from './support/exports';
import { chooseOption } from './support/options';

const LAST_YEAR = '2025-11-10';
const LARGE_SHOP_COUNT = 50;
const LARGE_GROUP_COUNT = 200;
const MAX_RENDERED_ROW_COUNT = 150;

/** The names serve as codes too, so the key of a row is its path, such as `Fresh/Fresh/Dairy`. */
function buildSale(date: string, department: string, group: string, revenue: number, cost: number, posCode = 'A') {
  const levels = { level1_code: department, level1_name: department, level2_code: group, level2_name: group };
  return { pos_code: posCode, date, ...levels, revenue, cost, qty: 1 };
}

const SALES = [
  buildSale(TODAY, 'Fresh', 'Dairy', 1000, 700),
  buildSale(TODAY, 'Fresh', 'Fruit', 600, 450),
  buildSale(TODAY, 'Drinks', 'Caffè', 400.5, 500.625),
  buildSale(LAST_YEAR, 'Fresh', 'Dairy', 800, 560),
];

async function readCost(row: Locator): Promise<number> {
  const description = await row.getAttribute('aria-label');
  return Number(description?.match(/Cost\s€ ([\d,]+), /)?.[1]?.replaceAll(',', ''));
}

test.describe('with two departments', () => {
  test.beforeEach(async ({ page, company, signIn }) => {
    await company.uploadFeed({ level_sales: SALES });
    await signIn(company.admin);
    await page.getByRole('tab', { name: 'Margins' }).click();
  });

  test('acceptance check 4: Two-level expansion', async ({ page }) => {
    const department = page.getByTestId('row-Fresh');
    const groups = page.getByTestId(/^row-Fresh\//);
    await expect(department).toBeVisible();
    await expect(groups).toHaveCount(0);

    await department.click();

    await expect(groups).toHaveText([/Dairy/, /Fruit/]);
    expect(await Promise.all((await groups.all()).map(readCost))).toEqual([700, 450]);
    expect(await readCost(department)).toBe(700 + 450);
  });

  test('a two-level export has one line for each group, collapsed ones included', async ({ page }) => {
    await expect(page.getByTestId('row-Fresh')).toBeVisible();

    const { fileName, text } = await exportTable(page);

    expect(fileName).toBe('levels_company_2026-11-01_2026-11-19.csv');
    const expectedLines = [
      'Department,Group,Revenue,Revenue last year,Revenue change %,Cost,Cost last year,Cost change %,' +
        'Margin,Margin last year,Margin change %,Margin %,Margin % last year,Margin % change in points',
      'Fresh,Dairy,1000,800,25,700,560,25,300,240,25,30,30,0',
      'Fresh,Fruit,600,0,,450,0,,150,0,,25,,',
      'Drinks,Caffè,400.5,0,,500.625,0,,-100.125,0,,-25,,',
    ];
    expect(text).toBe(joinCsvLines(expectedLines));
  });

  test("the bars account for the margin's change", async ({ page }) => {
    await expect(page.getByTestId('margin-movers')).toContainText('What moved the margin+€110');
    await expect(page.getByTestId(/^bar-/)).toHaveText(['Fresh+€210', 'Drinks−€100']);
  });

  test('tapping a bar scrolls to its row and expands it', async ({ page }) => {
    await page.getByTestId('bar-Drinks').click();

    await expect(page.getByTestId(/^row-Drinks\//)).toBeInViewport();
  });

  test('a revealed row shows the change of its margin', async ({ page }) => {
    await page.getByTestId('bar-Fresh').click();

    // 450 against 240
    await expect(page.getByTestId('row-Fresh')).toContainText('+87.5 %');
  });

  test('another period opens at the top after a row was revealed', async ({ page }) => {
    await page.getByTestId('bar-Drinks').click();
    await expect(page.getByTestId(/^row-Drinks\//)).toBeInViewport();

    await page.getByRole('tab', { name: 'Year' }).click();

    await expect(page.getByRole('button', { name: '1 Jan – 19 Nov 2026' })).toBeVisible();
    // A scroll to the row would start 100 ms after the render.
    await page.waitForTimeout(1000);
    await expect(page.getByRole('tab', { name: 'Year' })).toBeInViewport();
  });

  test("Home's attention item reveals its group in the mounted tab", async ({ page }) => {
    await chooseOption(page, 'First level', 'Point of sale');
    await page.getByRole('tab', { name: 'Home' }).click();

    await page.getByRole('button', { name: 'Caffè sold below cost' }).click();

    await expect(page.getByTestId(/^row-Drinks\//)).toBeInViewport();
    await expect(page.getByRole('tab', { name: 'Rolling week' })).toHaveAttribute('aria-selected', 'true');
  });
});

test('tapping a bar scrolls to a group beyond the rendered rows', async ({ page, company, signIn }) => {
  const sales = listNumbers(LARGE_GROUP_COUNT).map((group) => buildSale(TODAY, 'D', `G${group}`, 100, 60));
  await company.uploadFeed({ level_sales: [...sales, buildSale(TODAY, 'D', 'Loss', 100, 900)] });
  await signIn(company.admin);
  await page.getByRole('tab', { name: 'Margins' }).click();
  await chooseOption(page, 'Chart measure', 'By group');

  await page.getByTestId('bar-D/D/Loss').click();

  await expect(page.getByTestId('row-D/D/Loss')).toBeInViewport();
});

/** The index of cached results is written after their rows, so it names only results that are stored completely. */
function readCacheIndex(page: Page): Promise<string> {
  return page.evaluate(
    () =>
      new Promise<string>((resolve) => {
        const openRequest = indexedDB.open('storage');
        openRequest.onsuccess = () => {
          const request = openRequest.result.transaction('entries').objectStore('entries').get('persist:results');
          request.onsuccess = () => resolve(request.result ?? '');
        };
      })
  );
}

function listNumbers(count: number): number[] {
  return Array.from({ length: count }, (_item, index) => index + 1);
}

/** Group g of shop s sells for 10 × (s + g) this year, and for 1,000 last year. Cost is 60 % of revenue. */
async function createLargeCompany() {
  const shopNumbers = listNumbers(LARGE_SHOP_COUNT);
  const company = await createCompany({
    shops: Object.fromEntries(shopNumbers.map((shop) => [`S${shop}`, `Shop ${shop}`])),
  });
  const sales = shopNumbers.flatMap((shop) =>
    listNumbers(LARGE_GROUP_COUNT).flatMap((group) => {
      const department = `D${Math.ceil(group / 10)}`;
      return [
        buildSale(YESTERDAY, department, `G${group}`, 10 * (shop + group), 6 * (shop + group), `S${shop}`),
        buildSale(LAST_YEAR, department, `G${group}`, 1000, 600, `S${shop}`),
      ];
    })
  );
  await company.uploadFeed({ level_sales: sales });
  return company;
}

test('the table of 50 shops and 200 groups works offline after a restart', async ({ page, signIn }) => {
  test.slow();
  const rows = page.getByTestId(/^row-/);
  async function runStep(title: string, action: () => Promise<void>) {
    await test.step(title, action);
    expect(await rows.count(), `rendered rows after "${title}"`).toBeLessThan(MAX_RENDERED_ROW_COUNT);
  }
  async function openShopsByGroup() {
    await page.getByRole('tab', { name: 'Margins' }).click();
    await chooseOption(page, 'First level', 'Point of sale');
    // 10 × (200 × 50 + 1 + 2 + … + 200)
    await expect(page.getByTestId('row-S50')).toContainText('301,000');
  }

  await signIn((await createLargeCompany()).admin);
  await runStep('open online', openShopsByGroup);
  await expect.poll(() => readCacheIndex(page)).toMatch(/level1\W+pos/);

  await page.route(`${getServerUrl('E2E_API_URL')}/**`, (route) => route.abort());
  await runStep('restart', async () => {
    await page.reload();
    await expect(page.getByRole('tab', { name: 'Margins' })).toBeVisible();
  });
  await runStep('open offline', openShopsByGroup);
  await expect(page.getByText('Offline · saved today at 15:40').filter({ visible: true })).toBeVisible();

  await runStep('sort', async () => {
    await page.getByRole('button', { name: /Revenue\s€, sorted descending/ }).click();
    await expect(rows.nth(1)).toHaveAttribute('data-testid', 'row-S1');
  });
  await runStep('expand', async () => {
    await page.getByTestId('row-S1').click();
    await expect(rows.nth(2)).toHaveAttribute('data-testid', 'row-S1/D1/G1');
  });
  await runStep('scroll past 200 groups', async () => {
    await expect(async () => {
      await page.mouse.wheel(0, 3000);
      await expect(page.getByTestId('row-S1/D20/G200')).toBeAttached({ timeout: 100 });
    }).toPass({ intervals: [0], timeout: 60_000 });
  });
  await runStep('search', async () => {
    await page.getByRole('textbox', { name: 'Search' }).fill('g137');
    await expect(page.getByTestId('row-S1/D14/G137')).toContainText('1,380');
    await expect(rows.nth(3)).toHaveAttribute('data-testid', 'row-S2/D14/G137');
  });
  await runStep('reveal', async () => {
    await page.getByTestId('bar-S47').click();
    await expect(page.getByTestId('row-S47')).toBeInViewport();
  });
});
