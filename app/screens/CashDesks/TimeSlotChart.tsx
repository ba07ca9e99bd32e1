import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DecimalValue, Schemas } from '@/api/types';
import { buildYearSeries } from '@/components/charts/buildYearSeries';
import { ChartCard } from '@/components/charts/ChartCard';
import type { TooltipContent } from '@/components/charts/ChartTooltip';
import { MeasureSelect } from '@/components/charts/MeasureSelect';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { createThemedStyles } from '@/config/theme';
import { useFormat } from '@/format/FormatContext';
import { formatReceiptCount } from './deskFigures';
import { getSlotCell, SLOT_MEASURES, type SlotMeasure } from './timeSlots';

interface Props extends PropsWithChildren {
  data: Schemas['CashDesksResponse'];
  measure: SlotMeasure;
  onChangeMeasure(measure: SlotMeasure): void;
}

/** Hourly receipts or their value beside last year's, and the peak. `children` follow them inside the card. */
export function TimeSlotChart({ data, measure, onChangeMeasure, children }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const slots = data.time_slots;
  const cells = slots.map((slot) => getSlotCell(data, slot, measure));

  const formatValue = (value: DecimalValue) =>
    measure === 'receipt_count' ? formatReceiptCount(value, t, format) : format.formatCurrency(value);

  const peakHour = measure === 'receipt_count' ? data.peak_hour : data.peak_revenue_hour;
  const peak = slots.find((slot) => slot.hour === peakHour);
  const peakTitle = peak
    ? t('cashDesks.timeSlots.peak', { hours: format.formatHourRange(peak.hour) })
    : t('cashDesks.timeSlots.noPeak');

  const { current, previous } = buildYearSeries(cells, format.formatDate(data.period.to, 'year'), t);

  function getTooltip(index: number): TooltipContent {
    const { value = null, previous: previousValue = null, delta = null } = cells[index] ?? {};
    return {
      title: `${format.formatHourRange(slots[index]?.hour ?? 0)} · ${formatValue(value)}`,
      lines: [`${t('common.lastYear')} ${formatValue(previousValue)} · ${format.formatDelta(delta)}`],
    };
  }

  return (
    <ChartCard
      title={
        <MeasureSelect
          options={SLOT_MEASURES.map((value) => ({ value, label: t(`cashDesks.timeSlots.${value}`) }))}
          value={measure}
          onChange={onChangeMeasure}
        />
      }
      labels={slots.map((slot) => String(slot.hour))}
      series={[previous, current]}
      legend={[current, previous]}
      summary={t('cashDesks.timeSlots.summary', {
        measure: t(`cashDesks.timeSlots.${measure}`),
        dates: format.formatRange(data.period),
        peak: peakTitle,
      })}
      getTooltip={getTooltip}
    >
      {peak && (
        <View accessible style={styles.peak} testID="time-slot-peak">
          <Icon name="fire" size={18} color="primary" />
          <Text variant="label" style={styles.peakTitle}>
            {peakTitle}
          </Text>
          <Text variant="label" weight="bold" style={styles.peakValue}>
            {formatValue(peak[measure])}
          </Text>
        </View>
      )}
      {children}
    </ChartCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  peak: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    marginTop: 8,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  peakTitle: { flexShrink: 1 },
  peakValue: { marginLeft: 'auto' },
}));
