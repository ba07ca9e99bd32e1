import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { useStatistic } from '@/api/useStatistic';
import { PeriodPicker } from '@/components/period/PeriodPicker';
import { CoverageNotice } from '@/components/stat/CoverageNotice';
import { IntradayNotice } from '@/components/stat/IntradayNotice';
import { StatScreen } from '@/components/stat/StatScreen';
import { useEmptyPeriodAction } from '@/components/stat/useEmptyPeriodAction';
import { useTable } from '@/components/table/useTable';
import { useFormat } from '@/format/FormatContext';
import type { PeriodSelection } from '@/format/periods';
import { SCREEN_ICONS } from '@/navigation/icons';
import { buildSalesBucketTable, buildSplitTable } from './buildSalesTables';
import { SalesChart } from './SalesChart';
import { SplitCard } from './SplitCard';

function hasNoDocuments({ rows }: Schemas['SalesResponse']): boolean {
  return rows
    .flatMap((row) => [row.document_count, row.revenue, row.previous_document_count, row.previous_revenue])
    .every((value) => Number(value) === 0);
}

export function SalesScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [selection, setSelection] = useState<PeriodSelection>({ mode: 'month' });
  const query = useStatistic('/stats/sales', selection);
  const { data } = query;
  const bucketModel = useMemo(() => data && buildSalesBucketTable(data, t, format), [data, format, t]);
  const table = useTable(bucketModel);

  const emptyState = {
    icon: SCREEN_ICONS.sales,
    message: t('states.noSales'),
    action: useEmptyPeriodAction(selection, setSelection),
  };

  return (
    <StatScreen
      title={t('screens.sales')}
      query={query}
      controls={<PeriodPicker selection={selection} onChange={setSelection} resolved={data} />}
      skeleton={['card', 'rows', 'chart']}
      emptyState={data && hasNoDocuments(data) && emptyState}
      table={table}
      footnote={t('sales.footnote')}
      exportSource={data && bucketModel && { tables: [buildSplitTable(data, t), bucketModel], period: data.period }}
    >
      {data && (
        <>
          <CoverageNotice data={data} />
          {data.intraday_comparison && (
            <IntradayNotice
              measure={t('screens.sales')}
              period={data.period}
              cutoffHour={data.intraday_comparison.cutoff_hour}
              delta={data.intraday_comparison.revenue_delta_percent}
            />
          )}
          <SplitCard data={data} />
          <SalesChart key={JSON.stringify(selection)} data={data} />
        </>
      )}
    </StatScreen>
  );
}
