import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useEffectEvent, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStatistic } from '@/api/useStatistic';
import { PeriodPicker } from '@/components/period/PeriodPicker';
import { StatScreen } from '@/components/stat/StatScreen';
import { useEmptyPeriodAction } from '@/components/stat/useEmptyPeriodAction';
import { useTable } from '@/components/table/useTable';
import type { PeriodSelection } from '@/format/periods';
import { SCREEN_ICONS } from '@/navigation/icons';
import type { MainTabParams } from '@/navigation/routes';
import { buildLevelsTable } from './buildLevelsTable';
import { IncompleteDayNotice } from './IncompleteDayNotice';
import { LevelPicker } from './LevelPicker';
import { MoversCard } from './MoversCard';
import { useLevelsView } from './useLevelsView';

const PRESETS = ['rollingWeek', 'fixedWeek', 'month', 'year'] as const;

export function LevelsScreen({ route }: BottomTabScreenProps<MainTabParams, 'Levels'>): ReactElement {
  const { t } = useTranslation();
  const [{ period, levels, requestedRowKey }, setView] = useLevelsView(route.params);
  const query = useStatistic('/stats/levels', { ...period, ...levels });
  const { data } = query;
  const model = useMemo(() => data && buildLevelsTable(data, t), [data, t]);
  const table = useTable(model);

  // The rows show the change of the sorted column, and a revealed row has to explain its margin.
  function revealMargin(rowKey: string) {
    if (table?.sort.columnId !== 'margin') table?.setSort({ columnId: 'margin', isDescending: true });
    table?.revealRow(rowKey);
  }

  // A cached result may lack the requested row, which then arrives with the refreshed one.
  const revealRequestedRow = useEffectEvent((rowKey: string) => {
    revealMargin(rowKey);
    setView({ period, levels });
  });
  useEffect(() => {
    if (requestedRowKey && model?.rows.some((row) => row.children?.some(({ key }) => key === requestedRowKey))) {
      revealRequestedRow(requestedRowKey);
    }
  }, [model, requestedRowKey]);

  const changePeriod = (newPeriod: PeriodSelection) => setView({ period: newPeriod, levels });
  const emptyState = {
    icon: SCREEN_ICONS.levels,
    message: t('states.noSales'),
    action: useEmptyPeriodAction(period, changePeriod),
  };

  return (
    <StatScreen
      title={t('screens.levels')}
      query={query}
      controls={
        <>
          <PeriodPicker
            presets={PRESETS}
            hasFreeRange={false}
            selection={period}
            onChange={changePeriod}
            resolved={data}
          />
          <LevelPicker choice={levels} onChange={(newLevels) => setView({ period, levels: newLevels })} />
        </>
      }
      skeleton={['chart', 'rows']}
      emptyState={data?.rows.length === 0 && emptyState}
      table={table}
      footnote={t('levels.footnote')}
      exportSource={data && model && { tables: [model], period: data.period }}
    >
      {data && (
        <>
          <IncompleteDayNotice data={data} />
          <MoversCard key={`${data.level1}-${data.level2}`} data={data} onPressRow={revealMargin} />
        </>
      )}
    </StatScreen>
  );
}
