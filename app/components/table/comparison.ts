import type { TFunction } from 'i18next';
import type { Schemas } from '@/api/types';
import { getComparisonCell, MEASURE_NAMES, MEASURES } from '@/format/measures';
import type { TableColumn, TableRow } from './model';

/** Revenue, cost, margin and margin %, each against last year. */
export function buildComparisonColumns(t: TFunction): TableColumn[] {
  return MEASURE_NAMES.map((measure) => ({
    id: measure,
    title: t(`measures.${measure}`),
    kind: measure === 'margin_percent' ? 'percent' : 'amount',
    emphasis: measure === 'margin' ? 'strong' : undefined,
    hasComparison: true,
    deltaKind: MEASURES[measure].deltaKind,
  }));
}

export function buildComparisonCells(comparison: Schemas['Comparison']): TableRow['cells'] {
  return Object.fromEntries(MEASURE_NAMES.map((measure) => [measure, getComparisonCell(comparison, measure)]));
}
