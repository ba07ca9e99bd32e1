import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DecimalValue, Schemas } from '@/api/types';
import { MetricTile, TileGrid } from '@/components/MetricTile';
import { CoverageNotice } from '@/components/stat/CoverageNotice';
import { IntradayNotice } from '@/components/stat/IntradayNotice';
import { useFormat } from '@/format/FormatContext';
import { getDeskCell, type DeskFigure } from './deskFigures';

/** The same-hour comparison and the four main figures, of all desks or of one. */
export function DeskSummary({ data }: { data: Schemas['CashDesksResponse'] }): ReactElement {
  const { totals, intraday_comparison: intraday } = data;
  const { t } = useTranslation();
  const { formatCurrency, formatNumber } = useFormat();
  const formatPrice = (value: DecimalValue) => formatCurrency(value, { decimals: 2 });

  function buildTileProps(
    figure: DeskFigure,
    formatValue: (value: DecimalValue) => string,
    formatPrevious = formatValue
  ) {
    const { value, previous, delta } = getDeskCell(totals, figure);
    return {
      label: t(`cashDesks.figures.${figure}`),
      value: formatValue(value),
      caption: t('common.versus', { value: formatPrevious(previous) }),
      delta,
      testID: `tile-${figure}`,
    };
  }

  return (
    <>
      <CoverageNotice data={data} />
      {intraday && (
        <IntradayNotice
          measure={t('cashDesks.figures.total_revenue')}
          period={data.period}
          cutoffHour={intraday.cutoff_hour}
          delta={intraday.total_revenue_delta_percent}
        />
      )}
      <TileGrid>
        <MetricTile icon="cash-register" {...buildTileProps('total_revenue', formatPrice, formatCurrency)} />
        <MetricTile icon="basket-outline" {...buildTileProps('average_receipt', formatPrice)} />
        <MetricTile
          icon="receipt-text-outline"
          note={t('cashDesks.withInvoice', { value: formatNumber(totals.receipt_with_invoice_count) })}
          {...buildTileProps('receipt_count', formatNumber)}
        />
        <MetricTile
          icon="file-document-outline"
          note={t('cashDesks.invoiceValue', { value: formatCurrency(totals.invoice_revenue) })}
          {...buildTileProps('invoice_count', formatNumber)}
        />
      </TileGrid>
    </>
  );
}
