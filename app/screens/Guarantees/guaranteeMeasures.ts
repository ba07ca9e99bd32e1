import type { DecimalValue, Schemas } from '@/api/types';
import type { ComparedCell } from '@/format/measures';
import type { NumberFormat } from '@/format/numbers';

export const GUARANTEE_MEASURE_NAMES = ['count', 'value', 'average_value'] as const;

export type GuaranteeMeasure = (typeof GUARANTEE_MEASURE_NAMES)[number];

export const GUARANTEE_MEASURES = {
  count: { icon: 'shield-check-outline', kind: 'count' },
  value: { icon: 'cash-plus', kind: 'price' },
  average_value: { icon: 'scale-balance', kind: 'price' },
} as const;

export function getGuaranteeCell(comparison: Schemas['GuaranteeComparison'], measure: GuaranteeMeasure): ComparedCell {
  return {
    value: comparison.current[measure],
    previous: comparison.previous[measure],
    delta: comparison[`${measure}_delta_percent`],
  };
}

export function formatGuaranteeMeasure(format: NumberFormat, measure: GuaranteeMeasure, value: DecimalValue): string {
  return measure === 'count' ? format.formatNumber(value) : format.formatCurrency(value, { decimals: 2 });
}
