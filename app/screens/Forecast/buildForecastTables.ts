import type { TFunction } from 'i18next';
import type { Schemas } from '@/api/types';
import { LABEL_COLUMN_ID, type TableModel, type TableRow } from '@/components/table/model';
import { capitalize, type DateFormat } from '@/format/dates';

type ForecastResponse = Schemas['ForecastResponse'];

function getDayCaption(day: Schemas['ForecastDay'], t: TFunction): string | undefined {
  if (day.revenue === null) return t(day.is_open ? 'forecast.projected' : 'forecast.projectedClosed');
  return day.is_open ? undefined : t('forecast.dayStates.closed');
}

/** Displays one running total, actual and then projected. The file keeps the two apart and adds each day's revenue. */
export function buildDayTable(data: ForecastResponse, t: TFunction, { formatDate }: DateFormat): TableModel {
  const revenueTitle = t('measures.revenue');
  return {
    id: 'forecast',
    title: t('forecast.byDay'),
    labelTitle: t('period.units.day'),
    exportTitles: [t('csv.date'), t('csv.comparisonDate')],
    defaultSort: { columnId: LABEL_COLUMN_ID, isDescending: false },
    columns: [
      { id: 'revenue', title: revenueTitle, kind: 'amount', usage: 'export' },
      { id: 'previousRevenue', title: t('csv.previous', { column: revenueTitle }), kind: 'amount', usage: 'export' },
      {
        id: 'previousRunning',
        title: t('common.lastYear'),
        exportTitle: t('forecast.previousRunning'),
        kind: 'amount',
        emphasis: 'muted',
      },
      { id: 'running', title: t('forecast.running'), kind: 'amount', emphasis: 'strong', usage: 'display' },
      { id: 'actual', title: t('forecast.running'), kind: 'amount', usage: 'export' },
      { id: 'projected', title: t('forecast.projection'), kind: 'amount', usage: 'export' },
      { id: 'delta', title: t('common.change'), exportTitle: t('forecast.runningChange'), kind: 'delta' },
    ],
    rows: data.days.map((day) => ({
      key: day.date,
      label: capitalize(formatDate(day.date, 'weekdayDayMonth')),
      caption: getDayCaption(day, t),
      sortKey: day.date,
      exportTexts: [day.date, day.previous_date ?? ''],
      cells: {
        revenue: { value: day.revenue },
        previousRevenue: { value: day.previous_revenue },
        previousRunning: { value: day.previous_cumulative_revenue },
        running: { value: day.cumulative_revenue ?? day.projected_revenue },
        actual: { value: day.cumulative_revenue },
        projected: { value: day.projected_revenue },
        delta: { value: day.cumulative_delta_percent },
      },
    })),
  };
}

function buildFigureCells(figures: Schemas['ForecastShop'] | Schemas['ForecastSummary']): TableRow['cells'] {
  return {
    soFar: { value: figures.month_to_date_revenue },
    elapsedOpenDays: { value: figures.elapsed_open_days },
    openDays: { value: figures.total_open_days },
    forecast: { value: figures.revenue },
    previous: { value: figures.previous_revenue },
    delta: { value: figures.revenue_delta_percent },
  };
}

/** The terms of the formula for each shop. */
export function buildShopTable(data: ForecastResponse, t: TFunction): TableModel {
  return {
    id: 'forecast-shops',
    title: t('forecast.byShop'),
    labelTitle: t('common.shop'),
    defaultSort: { columnId: 'forecast', isDescending: true },
    columns: [
      { id: 'soFar', title: t('forecast.soFar'), kind: 'amount', emphasis: 'muted' },
      { id: 'elapsedOpenDays', title: t('forecast.elapsedOpenDays'), kind: 'count', usage: 'export' },
      { id: 'openDays', title: t('forecast.openDays'), kind: 'count', usage: 'export' },
      { id: 'forecast', title: t('screens.forecast'), kind: 'amount', emphasis: 'strong' },
      { id: 'previous', title: t('common.lastYear'), kind: 'amount', usage: 'export' },
      { id: 'delta', title: t('common.change'), exportTitle: t('forecast.forecastChange'), kind: 'delta' },
    ],
    total: data.forecast
      ? { key: 'total', label: t('common.total'), cells: buildFigureCells(data.forecast) }
      : undefined,
    rows: data.shops.map((shop) => ({
      key: shop.pos_id,
      label: shop.name,
      caption: t('forecast.shopOpenDays', { elapsed: shop.elapsed_open_days, total: shop.total_open_days }),
      cells: buildFigureCells(shop),
    })),
  };
}
