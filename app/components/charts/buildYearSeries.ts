import type { TFunction } from 'i18next';
import type { DecimalValue } from '@/api/types';
import type { ChartSeries } from './geometry';

/** The bars of the period that ends in `year`, and last year's. `cells` has one item for each category. */
export function buildYearSeries(
  cells: Record<'value' | 'previous', DecimalValue>[],
  year: string,
  t: TFunction
): Record<'current' | 'previous', ChartSeries> {
  return {
    current: { label: year, color: 'primary', values: cells.map((cell) => cell.value) },
    previous: { label: t('common.lastYear'), color: 'previousSeries', values: cells.map((cell) => cell.previous) },
  };
}
