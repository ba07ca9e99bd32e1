import type { Schemas } from '@/api/types';
import type { ColorName } from '@/config/colors';

export const DOC_TYPES: Schemas['SalesDocType'][] = ['receipt', 'invoice', 'delivery_note'];

export const DOC_TYPE_COLORS: Record<Schemas['SalesDocType'], ColorName> = {
  receipt: 'primary',
  invoice: 'secondSeries',
  delivery_note: 'thirdSeries',
};
