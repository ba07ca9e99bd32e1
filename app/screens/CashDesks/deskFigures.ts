import type { TFunction } from 'i18next';
import type { DecimalValue, Schemas } from '@/api/types';
import type { ComparedCell } from '@/format/measures';
import type { NumberFormat } from '@/format/numbers';

export const COMPARED_FIGURES = [
  'receipt_count',
  'invoice_count',
  'total_revenue',
  'average_receipt',
  'receipt_revenue',
  'invoice_revenue',
] as const;

export type DeskFigure = (typeof COMPARED_FIGURES)[number];

export function getDeskCell(comparison: Schemas['DeskComparison'], figure: DeskFigure): ComparedCell {
  return {
    value: comparison[figure],
    previous: comparison.previous[figure],
    delta: comparison[`${figure}_delta_percent`],
  };
}

/** `code` is empty for sales that were sent without a desk or an operator. */
export function formatCodeName(kind: 'desks' | 'operators', code: string, t: TFunction): string {
  return code === '' ? t(`cashDesks.${kind}.unassigned`) : t(`cashDesks.${kind}.name`, { code });
}

export function formatReceiptCount(count: DecimalValue, t: TFunction, format: NumberFormat): string {
  if (count === null) return format.formatNumber(count);
  return t('cashDesks.receiptCount', { count: Number(count), value: format.formatNumber(count) });
}
