import { TODAY } from './dates';
import type { FeedRows } from './feed';

type SaleDoc = NonNullable<FeedRows['sale_docs']>[number];

/** One receipt of 10, today at 10:00 at desk 1 of shop A, unless `overrides` say otherwise. */
export function buildSaleDoc(overrides: Partial<SaleDoc> = {}): SaleDoc {
  return {
    pos_code: 'A',
    date: TODAY,
    doc_type: 'receipt',
    desk_code: '1',
    hour: 10,
    count: 1,
    revenue: 10,
    cost: 0,
    ...overrides,
  };
}
