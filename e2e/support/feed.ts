import { expect } from '@playwright/test';
import Papa from 'papaparse';

import { requestJson } from './http';
import { getServerUrl } from './servers';

type Amount = number | string;
type ShopDay = { pos_code: string; date: string };
type Group = { group_code: string; group_name?: string };
type Sale = { revenue: Amount; cost: Amount };

/** The rows of each dataset, under the column names of the feed. */
export interface FeedRows {
  sale_docs?: (ShopDay &
    Sale & {
      doc_type: 'receipt' | 'invoice' | 'invoice_with_receipt' | 'delivery_note';
      desk_code?: string;
      hour: number;
      operator_code?: string;
      count: number;
    })[];
  level_sales?: (ShopDay &
    Sale & { level1_code: string; level1_name: string; level2_code?: string; level2_name?: string; qty: Amount })[];
  flyers?: { flyer_id: string; name: string; start: string; end: string }[];
  flyer_sales?: (ShopDay & Group & Sale & { flyer_id: string; qty: Amount })[];
  stock_months?: (Group & {
    pos_code: string;
    month: string;
    brand_code: string;
    brand_name?: string;
    stock_value: Amount;
    stock_qty: Amount;
    avg_stock_value: Amount;
    purchased_value: Amount;
    sold_value: Amount;
  })[];
  inventory_counts?: (ShopDay & Group & { counted_qty: Amount; book_qty: Amount })[];
  guarantees?: (ShopDay & { guarantee_id: string; operator_code: string; operator_name: string; value: Amount })[];
  working_days?: (ShopDay & { open: boolean })[];
}

export interface UploadOptions {
  /** An ISO time; the default is the server's fixed clock. */
  extractedAt?: string;
  expectedStatus?: 'succeeded' | 'failed';
}

interface FeedImport {
  id: string;
  status: string;
  errors: unknown[];
}

function buildForm(feedRows: FeedRows, extractedAt?: string): FormData {
  const form = new FormData();
  for (const [dataset, rows] of Object.entries(feedRows) as [string, object[]][]) {
    const columns = [...new Set(rows.flatMap(Object.keys))];
    form.append(dataset, new Blob([Papa.unparse(rows, { columns })]), `${dataset}.csv`);
  }
  if (extractedAt) {
    form.append('extracted_at', extractedAt);
  }
  return form;
}

/** Uploads `feedRows` over HTTP and waits until the worker has finished the import. */
export async function uploadFeed(feedKey: string, feedRows: FeedRows, options: UploadOptions = {}): Promise<void> {
  const importsUrl = `${getServerUrl('E2E_API_URL')}/feed/imports`;
  const body = buildForm(feedRows, options.extractedAt);
  const { id } = await requestJson<FeedImport>(importsUrl, { token: feedKey, body });
  const getImport = () => requestJson<FeedImport>(`${importsUrl}/${id}`, { token: feedKey });

  await expect.poll(getImport, { timeout: 45_000, intervals: [100] }).not.toMatchObject({ status: 'pending' });
  const { status, errors } = await getImport();
  expect(status, `import errors: ${JSON.stringify(errors)}`).toBe(options.expectedStatus ?? 'succeeded');
}
