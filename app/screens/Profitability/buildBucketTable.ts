import type { TFunction } from 'i18next';
import type { Schemas } from '@/api/types';
import { buildComparisonColumns } from '@/components/table/comparison';
import { LABEL_COLUMN_ID, type TableColumn, type TableModel } from '@/components/table/model';
import { labelBuckets } from '@/format/buckets';
import type { DateFormat } from '@/format/dates';
import { MEASURE_NAMES, MEASURES, type Measure } from '@/format/measures';
import { getBucketCell } from './getBucketCell';

/** Displays the chart's measure, one line for each bar. The file holds all four measures. */
export function buildBucketTable(
  data: Schemas['ProfitabilityResponse'],
  measure: Measure,
  t: TFunction,
  format: DateFormat
): TableModel {
  const kind = measure === 'margin_percent' ? 'percent' : 'amount';
  const displayedColumns: TableColumn[] = [
    { id: 'previous', title: t('common.lastYear'), kind, emphasis: 'muted' },
    { id: 'current', title: t(`measures.${measure}`), kind, emphasis: 'strong' },
    { id: 'delta', title: t('common.change'), kind: 'delta', deltaKind: MEASURES[measure].deltaKind },
  ];
  const labels = labelBuckets(data.buckets, data.granularity, format);

  return {
    id: 'profitability',
    title: t('profitability.tableTitle'),
    labelTitle: t(`period.units.${data.granularity}`),
    exportTitles: [t('csv.date'), t('csv.comparisonDate')],
    defaultSort: { columnId: LABEL_COLUMN_ID, isDescending: false },
    columns: [
      ...displayedColumns.map((column): TableColumn => ({ ...column, usage: 'display' })),
      ...buildComparisonColumns(t).map((column): TableColumn => ({ ...column, usage: 'export' })),
    ],
    rows: labels.map(({ bucket, long, iso }) => {
      const { value, previous, delta } = getBucketCell(data, bucket, measure);
      return {
        key: iso,
        label: long,
        sortKey: iso,
        exportTexts: [iso, bucket.previous_date ?? ''],
        cells: {
          ...Object.fromEntries(MEASURE_NAMES.map((name) => [name, getBucketCell(data, bucket, name)])),
          previous: { value: previous },
          current: { value },
          delta: { value: delta },
        },
      };
    }),
  };
}
