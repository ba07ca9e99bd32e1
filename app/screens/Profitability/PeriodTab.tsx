import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStatistic } from '@/api/useStatistic';
import { PeriodStepper } from '@/components/period/PeriodStepper';
import { ComparisonTiles } from '@/components/stat/ComparisonTiles';
import { CoverageNotice } from '@/components/stat/CoverageNotice';
import { hasNoSales } from '@/components/stat/emptyStates';
import { IntradayNotice } from '@/components/stat/IntradayNotice';
import { StatScreen } from '@/components/stat/StatScreen';
import { useTable } from '@/components/table/useTable';
import { useFormat } from '@/format/FormatContext';
import { getComparisonCell, MEASURES, type Measure } from '@/format/measures';
import { stepPeriod, type PeriodSelection } from '@/format/periods';
import { SCREEN_ICONS } from '@/navigation/icons';
import { useToday } from '@/store/hooks';
import { buildBucketTable } from './buildBucketTable';
import { BucketChart } from './BucketChart';

interface Props {
  selection: PeriodSelection;
  onChangeSelection(selection: PeriodSelection): void;
  measure: Measure;
  onChangeMeasure(measure: Measure): void;
}

export function PeriodTab({ selection, onChangeSelection, measure, onChangeMeasure }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const query = useStatistic('/stats/profitability', selection);
  const { data } = query;
  const model = useMemo(() => data && buildBucketTable(data, measure, t, format), [data, format, measure, t]);
  const table = useTable(model);

  const showPrevious = () => onChangeSelection(stepPeriod(selection, -1, today));
  const emptyState = {
    icon: SCREEN_ICONS.profitability,
    message: t('states.noSales'),
    action: { label: t('common.showPreviousPeriod'), onPress: showPrevious },
  };

  return (
    <StatScreen
      title={t('screens.profitability')}
      isPushed
      query={query}
      controls={<PeriodStepper selection={selection} onChange={onChangeSelection} resolved={data} />}
      skeleton={['tiles', 'chart', 'rows']}
      emptyState={data && hasNoSales(data.totals) && emptyState}
      table={table}
      exportSource={data && model && { tables: [model], period: data.period }}
    >
      {data && (
        <>
          <CoverageNotice data={data} />
          {data.intraday_comparison && (
            <IntradayNotice
              measure={t(`measures.${measure}`)}
              period={data.period}
              cutoffHour={data.intraday_comparison.cutoff_hour}
              delta={getComparisonCell(data.intraday_comparison, measure).delta}
              deltaKind={MEASURES[measure].deltaKind}
            />
          )}
          <ComparisonTiles comparison={data.totals} />
          <BucketChart data={data} measure={measure} onChangeMeasure={onChangeMeasure} />
        </>
      )}
    </StatScreen>
  );
}
