import type { TFunction } from 'i18next';
import type { Schemas } from '@/api/types';
import { buildComparisonCells, buildComparisonColumns } from '@/components/table/comparison';
import { LABEL_COLUMN_ID, type TableModel, type TableRow } from '@/components/table/model';

/** The figures of Home's three cards, for export. */
export function buildHomeTable({ today, yesterday, forecast }: Schemas['HomeResponse'], t: TFunction): TableModel {
  const rows: TableRow[] = [today, yesterday].map((day) => ({
    key: day.date,
    label: t('period.units.day'),
    exportTexts: [t('period.units.day'), day.date, day.previous_date],
    cells: buildComparisonCells(day),
  }));
  if (forecast) {
    const { revenue: value, previous_revenue: previous, revenue_delta_percent: delta } = forecast;
    rows.push({
      key: 'forecast',
      label: t('home.forecastRow'),
      exportTexts: [t('home.forecastRow'), forecast.period.to, forecast.previous_period.to],
      cells: { revenue: { value, previous, delta } },
    });
  }
  return {
    id: 'home',
    title: t('home.tableTitle'),
    labelTitle: t('home.period'),
    exportTitles: [t('home.period'), t('csv.date'), t('csv.comparisonDate')],
    defaultSort: { columnId: LABEL_COLUMN_ID, isDescending: false },
    columns: buildComparisonColumns(t),
    rows,
  };
}
