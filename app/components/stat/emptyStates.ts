import type { TFunction } from 'i18next';
import type { Schemas } from '@/api/types';
import { stepPeriod, type PeriodSelection } from '@/format/periods';
import type { Action } from '../SectionHeader';

export function hasNoSales({ current, previous }: Schemas['Comparison']): boolean {
  return [current.revenue, current.cost, previous.revenue, previous.cost].every((value) => Number(value) === 0);
}

/** The action of an empty period: a shorter one widens to the month, and a month or a year steps back. */
export function buildEmptyPeriodAction(
  t: TFunction,
  selection: PeriodSelection,
  onChange: (selection: PeriodSelection) => void,
  today: string
): Action {
  const isLongPeriod = 'mode' in selection && ['month', 'year'].includes(selection.mode);
  return isLongPeriod
    ? { label: t('common.showPreviousPeriod'), onPress: () => onChange(stepPeriod(selection, -1, today)) }
    : { label: t('common.showThisMonth'), onPress: () => onChange({ mode: 'month' }) };
}
