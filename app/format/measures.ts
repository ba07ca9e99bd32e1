import type { DecimalValue, Schemas } from '@/api/types';
import type { NumberFormat } from './numbers';

export const MEASURE_NAMES = ['revenue', 'cost', 'margin', 'margin_percent'] as const;

export type Measure = (typeof MEASURE_NAMES)[number];

export const MEASURES = {
  revenue: { icon: 'chart-line', deltaField: 'revenue_delta_percent', deltaKind: 'percent' },
  cost: { icon: 'cart-outline', deltaField: 'cost_delta_percent', deltaKind: 'neutral' },
  margin: { icon: 'cash-plus', deltaField: 'margin_delta_percent', deltaKind: 'percent' },
  margin_percent: { icon: 'percent-outline', deltaField: 'margin_percent_delta_points', deltaKind: 'points' },
} as const;

/** A figure, last year's, and the change between them. */
export type ComparedCell = Record<'value' | 'previous' | 'delta', DecimalValue>;

export function getComparisonCell(comparison: Schemas['Comparison'], measure: Measure): ComparedCell {
  return {
    value: comparison.current[measure],
    previous: comparison.previous[measure],
    delta: comparison[MEASURES[measure].deltaField],
  };
}

export function formatMeasure(format: NumberFormat, measure: Measure, value: DecimalValue, decimals = 0): string {
  return measure === 'margin_percent' ? format.formatPercent(value) : format.formatCurrency(value, { decimals });
}

export function formatMeasureDelta(format: NumberFormat, measure: Measure, delta: DecimalValue): string {
  return measure === 'margin_percent' ? format.formatPoints(delta) : format.formatDelta(delta);
}
