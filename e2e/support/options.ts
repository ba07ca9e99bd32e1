import type { Page } from '@playwright/test';

/** Opens the select whose label starts with `title`, and chooses `option` in its sheet. */
export async function chooseOption(page: Page, title: string, option: string | RegExp): Promise<void> {
  await page.getByRole('button', { name: title }).click();
  await page.getByRole('radio', { name: option }).click();
}
