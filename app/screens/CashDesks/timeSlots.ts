import type { TFunction } from 'i18next';
import type { Schemas } from '@/api/types';
import { LABEL_COLUMN_ID, type TableColumn, type TableModel } from '@/components/table/model';
import { getCutoffHour, isHourPending } from '@/format/buckets';
import type { DateFormat } from '@/format/dates';
import type { ComparedCell } from '@/format/measures';

export const SLOT_MEASURES = ['receipt_count', 'receipt_revenue'] as const;

export type SlotMeasure = (typeof SLOT_MEASURES)[number];

/** An hour that today's last sync has not reached has no value. In a longer period it has that of the other days. */
export function getSlotCell(
  data: Schemas['CashDesksResponse'],
  slot: Schemas['TimeSlot'],
  measure: SlotMeasure
): ComparedCell {
  const previous = slot[`previous_${measure}`];
  const isPending =
    data.period.from === data.period.to &&
    slot.receipt_count === 0 &&
    isHourPending(slot.hour, slot.receipt_revenue, getCutoffHour(data));
  return isPending
    ? { value: null, previous, delta: null }
    : { value: slot[measure], previous, delta: slot[`${measure}_delta_percent`] };
}

/** Displays the chart's measure, one line for each bar. The file holds both measures. */
export function buildTimeSlotTable(
  data: Schemas['CashDesksResponse'],
  measure: SlotMeasure,
  t: TFunction,
  format: DateFormat
): TableModel {
  const getKind = (name: SlotMeasure) => (name === 'receipt_count' ? 'count' : 'amount');
  const title = t(measure === 'receipt_count' ? 'cashDesks.figures.receipt_count' : 'cashDesks.shortValue');
  const exportedColumns = SLOT_MEASURES.map((id): TableColumn => ({
    id,
    title: t(`cashDesks.figures.${id}`),
    kind: getKind(id),
    hasComparison: true,
    usage: 'export',
  }));

  return {
    id: 'time-slots',
    title: t('cashDesks.timeSlots.title'),
    labelTitle: t('period.units.hour'),
    defaultSort: { columnId: LABEL_COLUMN_ID, isDescending: false },
    columns: [
      { id: 'previous', title: t('common.lastYear'), kind: getKind(measure), emphasis: 'muted', usage: 'display' },
      { id: 'current', title, kind: getKind(measure), emphasis: 'strong', usage: 'display' },
      { id: 'delta', title: t('common.change'), kind: 'delta', usage: 'display' },
      ...exportedColumns,
    ],
    rows: data.time_slots.map((slot) => {
      const { value, previous, delta } = getSlotCell(data, slot, measure);
      return {
        key: `hour-${slot.hour}`,
        label: format.formatHour(slot.hour),
        cells: {
          ...Object.fromEntries(SLOT_MEASURES.map((name) => [name, getSlotCell(data, slot, name)])),
          previous: { value: previous },
          current: { value },
          delta: { value: delta },
        },
      };
    }),
  };
}
