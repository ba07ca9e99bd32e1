import type { Page } from '@playwright/test';

/** Opens an entry of the More tab. Pass the tab's name when the language is not English. */
export async function openMenuEntry(page: Page, entryName: string, tabName = 'More'): Promise<void> {
  await page.getByRole('tab', { name: tabName }).click();
  await page.getByRole('button', { name: new RegExp(`^${entryName}`) }).click();
}

/** Presses a button of the topmost sheet. */
export async function pressSheetButton(page: Page, name: string): Promise<void> {
  await page.getByRole('dialog').last().getByRole('button', { name, exact: true }).click();
}
