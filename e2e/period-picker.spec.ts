import type { Page } from '@playwright/test';

import { expect, test, TODAY } from './support';
import { chooseRange, pickDate, pickRangeEnd } from './support/period';

/** Both ranges are printed only once the server has accepted and resolved the period. */
function expectDates(page: Page, dates: string, comparisonDates: string): Promise<void> {
  return expect(page.getByRole('button', { name: `${dates} vs ${comparisonDates}`, exact: true })).toBeVisible();
}

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

test.beforeEach(async ({ page, company, signIn }) => {
  await signIn(company.admin);
  await page.getByRole('tab', { name: 'Sales' }).click();
  await expectDates(page, '1 – 19 Nov 2026', '1 – 19 Nov 2025');
});

test('each preset shows its dates and its comparison dates', async ({ page }) => {
  const presets = [
    ['Today', 'Thu 19 Nov 2026', 'Thu 20 Nov 2025'],
    ['Yesterday', 'Wed 18 Nov 2026', 'Wed 19 Nov 2025'],
    ['7 days', '13 – 19 Nov 2026', '14 – 20 Nov 2025'],
    ['Year', '1 Jan – 19 Nov 2026', '1 Jan – 19 Nov 2025'],
  ] as const;
  for (const [name, dates, comparisonDates] of presets) {
    await page.getByRole('tab', { name }).click();
    await expectDates(page, dates, comparisonDates);
  }
});

test('the previous month is complete', async ({ page }) => {
  await pressButton(page, 'Previous period');

  await expectDates(page, '1 – 31 Oct 2026', '1 – 31 Oct 2025');
});

test('the next period stops at today', async ({ page }) => {
  await pressButton(page, 'Previous period');

  await pressButton(page, 'Next period');

  await expectDates(page, '1 – 19 Nov 2026', '1 – 19 Nov 2025');
  await expect(page.getByRole('button', { name: 'Next period' })).toBeDisabled();
});

test('the Month preset on 5 November compares with 1 to 5 November', async ({ page }) => {
  await page.getByRole('button', { name: '1 – 19 Nov 2026' }).click();

  await pickDate(page, '2026-11-05');

  await expectDates(page, '1 – 5 Nov 2026', '1 – 5 Nov 2025');
});

test('a free range steps back by its own length', async ({ page }) => {
  await chooseRange(page, '2026-11-09', '2026-11-11');
  await expectDates(page, '9 – 11 Nov 2026', '10 – 12 Nov 2025');

  await pressButton(page, 'Previous period');

  await expectDates(page, '6 – 8 Nov 2026', '7 – 9 Nov 2025');
});

test('a free range that steps forward ends today at the latest', async ({ page }) => {
  await chooseRange(page, '2026-11-08', '2026-11-17');

  await pressButton(page, 'Next period');

  await expectDates(page, '10 – 19 Nov 2026', '11 – 20 Nov 2025');
});

test('an early start moves the end, so that the range has 366 days', async ({ page }) => {
  await pressButton(page, 'Choose dates');

  await pickRangeEnd(page, 'From', '2025-03-01');

  await expect(page.getByText('366 days · at most 366')).toBeVisible();
  await pressButton(page, 'Show these dates');
  await expectDates(page, '1 Mar 2025 – 1 Mar 2026', '1 Mar 2024 – 1 Mar 2025');
});

test('a late end moves the start, so that the range has 366 days', async ({ page }) => {
  await chooseRange(page, '2025-03-01', TODAY);

  await expectDates(page, '19 Nov 2025 – 19 Nov 2026', '19 Nov 2024 – 19 Nov 2025');
});

test('an end before the start moves the start', async ({ page }) => {
  await chooseRange(page, '2026-11-10', '2026-11-03');

  await expectDates(page, 'Tue 3 Nov 2026', 'Tue 4 Nov 2025');
});

test('the date picker does not accept a day after today', async ({ page }) => {
  await pressButton(page, 'Choose dates');

  await pickRangeEnd(page, 'To', '2026-11-20');

  await expect(page.getByTestId('date-input')).toHaveAttribute('max', TODAY);
  await page.getByRole('button', { name: 'Close' }).last().click();
  await pressButton(page, 'Show these dates');
  await expectDates(page, '1 – 19 Nov 2026', '2 – 20 Nov 2025');
});
