import type { Page } from '@playwright/test';

/** Fills the open date picker and confirms it. */
export async function pickDate(page: Page, date: string): Promise<void> {
  await page.getByTestId('date-input').fill(date);
  await page.getByRole('button', { name: 'Done' }).click();
}

/** Sets one end of the open range sheet. */
export async function pickRangeEnd(page: Page, end: 'From' | 'To', date: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: end }).click();
  await pickDate(page, date);
}

/** Applies a free range through the period picker of the visible screen. */
export async function chooseRange(page: Page, from: string, to: string): Promise<void> {
  await page.getByRole('button', { name: 'Choose dates' }).click();
  await pickRangeEnd(page, 'From', from);
  await pickRangeEnd(page, 'To', to);
  await page.getByRole('button', { name: 'Show these dates' }).click();
}
