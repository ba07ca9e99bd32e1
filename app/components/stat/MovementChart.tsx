import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { capitalize } from '@/format/dates';
import { useFormat } from '@/format/FormatContext';
import { ChartCard } from '../charts/ChartCard';
import type { ChartSeries } from '../charts/geometry';
import { formatMonthLabel, type Movements } from '../table/movements';

interface Props extends Movements {
  /** Further amounts, drawn over the bars. */
  lines?: ChartSeries[];
  /** The tooltip's text for `lines`. */
  describeLines?(index: number): string[];
}

/** Purchases and sales month by month. */
export function MovementChart({ period, months, totals, lines = [], describeLines }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { formatCurrency, formatDate } = format;
  const dates = [period.from, period.to].map((date) => capitalize(formatDate(date, 'shortMonthYear'))).join(' – ');
  const bars: ChartSeries[] = [
    { label: t('stock.purchased'), color: 'secondSeries', values: months.map((month) => month.purchased_value) },
    { label: t('stock.sold'), color: 'primary', values: months.map((month) => month.sold_value) },
  ];

  return (
    <ChartCard
      title={dates}
      labels={months.map(({ month }) => formatDate(month, 'shortMonth').charAt(0).toUpperCase())}
      series={[...bars, ...lines]}
      summary={t('stock.chartSummary', {
        dates,
        purchased: formatCurrency(totals.purchased_value),
        sold: formatCurrency(totals.sold_value),
      })}
      getTooltip={(index) => ({
        title: formatMonthLabel(months[index]?.month ?? period.to, period, t, format),
        lines: [
          ...bars.map(({ label, values }) => `${label} ${formatCurrency(values[index] ?? null)}`),
          ...(describeLines?.(index) ?? []),
        ],
      })}
    />
  );
}
