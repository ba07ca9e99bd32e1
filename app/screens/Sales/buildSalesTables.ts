import type { TFunction } from 'i18next';
import type { DecimalValue, Schemas } from '@/api/types';
import { LABEL_COLUMN_ID, type TableColumn, type TableModel } from '@/components/table/model';
import { getCutoffHour, isHourPending, labelBuckets } from '@/format/buckets';
import type { DateFormat } from '@/format/dates';
import { DOC_TYPES } from './docTypes';

type BucketValues = Record<Schemas['SalesDocType'] | 'total' | 'previous' | 'delta', DecimalValue>;

/** An hour that today's last sync has not reached has only last year's value. */
export function getBucketValues(data: Schemas['SalesResponse'], bucket: Schemas['SalesBucket']): BucketValues {
  const cutoffHour = getCutoffHour(data);
  const isPending = DOC_TYPES.every((docType) => isHourPending(bucket.hour, bucket[`${docType}_revenue`], cutoffHour));
  const previous = bucket.previous_revenue;
  if (isPending) return { receipt: null, invoice: null, delivery_note: null, total: null, previous, delta: null };
  return {
    receipt: bucket.receipt_revenue,
    invoice: bucket.invoice_revenue,
    delivery_note: bucket.delivery_note_revenue,
    total: bucket.revenue,
    previous,
    delta: bucket.revenue_delta_percent,
  };
}

/** For export. SplitCard displays the same rows. */
export function buildSplitTable({ rows }: Schemas['SalesResponse'], t: TFunction): TableModel {
  return {
    id: 'sales',
    title: t('sales.splitTitle'),
    labelTitle: t('sales.docType'),
    defaultSort: { columnId: 'revenue', isDescending: true },
    columns: [
      { id: 'count', title: t('sales.documentCount'), kind: 'count', hasComparison: true },
      { id: 'revenue', title: t('sales.value'), kind: 'amount', hasComparison: true },
      { id: 'share', title: t('sales.share'), kind: 'percent' },
      { id: 'previousShare', title: t('sales.previousShare'), kind: 'percent' },
    ],
    rows: rows.map((row) => ({
      key: row.doc_type,
      label: t(`sales.docTypes.${row.doc_type}`),
      cells: {
        count: {
          value: row.document_count,
          previous: row.previous_document_count,
          delta: row.document_count_delta_percent,
        },
        revenue: { value: row.revenue, previous: row.previous_revenue, delta: row.revenue_delta_percent },
        share: { value: row.share_percent },
        previousShare: { value: row.previous_share_percent },
      },
    })),
  };
}

/** One line for each bar of the chart. */
export function buildSalesBucketTable(data: Schemas['SalesResponse'], t: TFunction, format: DateFormat): TableModel {
  return {
    id: `sales-by-${data.granularity}`,
    title: t(`sales.bucketTitles.${data.granularity}`),
    labelTitle: t(`period.units.${data.granularity}`),
    exportTitles: [t('csv.date'), t('csv.comparisonDate')],
    defaultSort: { columnId: LABEL_COLUMN_ID, isDescending: false },
    columns: [
      ...DOC_TYPES.map((id): TableColumn => ({ id, title: t(`sales.docTypes.${id}`), kind: 'amount' })),
      { id: 'total', title: t('common.total'), kind: 'amount', emphasis: 'strong', hasComparison: true },
    ],
    rows: labelBuckets(data.buckets, data.granularity, format).map(({ bucket, long, iso }) => {
      const values = getBucketValues(data, bucket);
      return {
        key: iso,
        label: long,
        sortKey: iso,
        exportTexts: [iso, bucket.previous_date ?? ''],
        cells: {
          ...Object.fromEntries(DOC_TYPES.map((docType) => [docType, { value: values[docType] }])),
          total: { value: values.total, previous: values.previous, delta: values.delta },
        },
      };
    }),
  };
}
