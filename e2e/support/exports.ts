import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

const BYTE_ORDER_MARK = '\uFEFF';

/** Exports a table; `tableTitle` chooses among several. `text` is the whole file as UTF-8, byte order mark included. */
export async function exportTable(page: Page, tableTitle?: string): Promise<{ fileName: string; text: string }> {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export', exact: true }).click();
  if (tableTitle) await page.getByRole('dialog').getByRole('button', { name: tableTitle, exact: true }).click();
  const download = await downloadEvent;
  return { fileName: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}

/** Returns the text of a CSV file that has `lines`. */
export function joinCsvLines(lines: string[]): string {
  return BYTE_ORDER_MARK + lines.map((line) => `${line}\r\n`).join('');
}
