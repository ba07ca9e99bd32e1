import type { TFunction } from 'i18next';
import type { DecimalValue } from '@/api/types';
import type { Option } from '@/components/OptionSheet';
import { formatMeasure, MEASURE_NAMES } from '@/format/measures';
import type { NumberFormat } from '@/format/numbers';

export const FLYER_MEASURE_NAMES = [...MEASURE_NAMES, 'qty'] as const;

export type FlyerMeasure = (typeof FLYER_MEASURE_NAMES)[number];

export function getFlyerMeasureTitle(t: TFunction, measure: FlyerMeasure): string {
  return measure === 'qty' ? t('flyers.quantity') : t(`measures.${measure}`);
}

export function listFlyerMeasureOptions(t: TFunction): Option<FlyerMeasure>[] {
  return FLYER_MEASURE_NAMES.map((value) => ({ value, label: getFlyerMeasureTitle(t, value) }));
}

export function formatFlyerMeasure(format: NumberFormat, measure: FlyerMeasure, value: DecimalValue): string {
  return measure === 'qty' ? format.formatQuantity(value) : formatMeasure(format, measure, value);
}
