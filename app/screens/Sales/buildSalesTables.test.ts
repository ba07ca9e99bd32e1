import { format, t } from '@testing/formatting';
import { loadFixture } from '@testing/mockServer';
import { buildCsv } from '@/export/buildCsv';
import { buildSalesBucketTable } from './buildSalesTables';

/** Returns the CSV record of 17:00, which follows the fixture's cutoff hour. */
function exportLateHour(revenues: object): string | undefined {
  const bucket = {
    date: '2026-11-19',
    previous_date: '2025-11-20',
    hour: 17,
    receipt_revenue: '0',
    invoice_revenue: '0',
    delivery_note_revenue: '0',
    revenue: '0',
    previous_revenue: '80',
    revenue_delta_percent: '-100',
    ...revenues,
  };
  const data = { ...loadFixture('stats-sales'), granularity: 'hour', buckets: [bucket] };
  return buildCsv(buildSalesBucketTable(data, t, format), '.', t).split('\r\n')[1];
}

test('an hour after the last sync has only last year’s value', () => {
  expect(exportLateHour({})).toBe('2026-11-19 17:00,2025-11-20,,,,,80,');
});

test('an hour whose parts cancel out keeps its values', () => {
  expect(exportLateHour({ receipt_revenue: '25', invoice_revenue: '-25' })).toBe(
    '2026-11-19 17:00,2025-11-20,25,-25,0,0,80,-100'
  );
});
