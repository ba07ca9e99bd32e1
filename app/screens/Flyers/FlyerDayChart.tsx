import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Chart } from '@/components/charts/Chart';
import { MeasureSelect } from '@/components/charts/MeasureSelect';
import { capitalize } from '@/format/dates';
import { useFormat } from '@/format/FormatContext';
import { formatFlyerMeasure, getFlyerMeasureTitle, listFlyerMeasureOptions, type FlyerMeasure } from './flyerMeasures';

interface Props {
  data: Schemas['FlyerDetailResponse'];
  measure: FlyerMeasure;
  onChangeMeasure(measure: FlyerMeasure): void;
}

export function FlyerDayChart({ data: { days, period, totals }, measure, onChangeMeasure }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const title = getFlyerMeasureTitle(t, measure);

  return (
    <Card>
      <CardHeader
        title={<MeasureSelect options={listFlyerMeasureOptions(t)} value={measure} onChange={onChangeMeasure} />}
        accessory={t('flyers.byDay')}
      />
      <Chart
        labels={days.map(({ date }) => format.formatDate(date, 'dayMonth'))}
        series={[{ label: title, color: 'primary', values: days.map((day) => day[measure]) }]}
        tickSuffix={measure === 'margin_percent' ? '%' : ''}
        summary={t('flyers.chartSummary', {
          measure: title,
          dates: format.formatRange(period),
          total: formatFlyerMeasure(format, measure, totals[measure]),
        })}
        getTooltip={(index) => ({
          title: capitalize(format.formatDate(days[index]?.date ?? period.to, 'weekdayDayMonth')),
          lines: [`${title} ${formatFlyerMeasure(format, measure, days[index]?.[measure] ?? null)}`],
        })}
      />
    </Card>
  );
}
