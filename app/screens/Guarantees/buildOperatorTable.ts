import type { TFunction } from 'i18next';
import type { Schemas } from '@/api/types';
import { MIN_SEARCHABLE_ROW_COUNT, type TableColumn, type TableModel, type TableRow } from '@/components/table/model';
import { getGuaranteeCell, GUARANTEE_MEASURE_NAMES, GUARANTEE_MEASURES } from './guaranteeMeasures';

/** An operator code is unique only within its shop. */
export function getOperatorKey(row: Schemas['GuaranteeRow']): string {
  return `${row.pos_id}-${row.operator_code}`;
}

function buildCells(comparison: Schemas['GuaranteeComparison']): TableRow['cells'] {
  return {
    ...Object.fromEntries(GUARANTEE_MEASURE_NAMES.map((measure) => [measure, getGuaranteeCell(comparison, measure)])),
    cancellations: { value: comparison.current.cancellation_count },
  };
}

export function buildOperatorTable({ rows, totals }: Schemas['GuaranteesResponse'], t: TFunction): TableModel {
  return {
    id: 'guarantees',
    title: t('screens.guarantees'),
    labelTitle: t('guarantees.operator'),
    exportTitles: [t('guarantees.operator'), t('guarantees.operatorCode'), t('common.shop')],
    defaultSort: { columnId: 'value', isDescending: true },
    isSearchable: rows.length >= MIN_SEARCHABLE_ROW_COUNT,
    columns: [
      ...GUARANTEE_MEASURE_NAMES.map((measure): TableColumn => ({
        id: measure,
        title: t(`guarantees.measures.${measure}`),
        kind: GUARANTEE_MEASURES[measure].kind,
        emphasis: measure === 'value' ? 'strong' : undefined,
        hasComparison: true,
      })),
      { id: 'cancellations', title: t('guarantees.cancellations'), kind: 'count', usage: 'export' },
      { id: 'rank', title: t('guarantees.rank'), kind: 'count', usage: 'export' },
    ],
    total: { key: 'total', label: t('common.total'), cells: buildCells(totals) },
    rows: rows.map((row) => ({
      key: getOperatorKey(row),
      label: row.operator_name,
      caption: t('guarantees.rankAndShop', { rank: row.rank, shop: row.pos_name }),
      exportTexts: [row.operator_name, row.operator_code, row.pos_name],
      cells: { ...buildCells(row), rank: { value: row.rank } },
    })),
  };
}
