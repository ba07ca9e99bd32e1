import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStatistic } from '@/api/useStatistic';
import { FilterPill } from '@/components/FilterPill';
import { Notice } from '@/components/Notice';
import { PeriodPicker } from '@/components/period/PeriodPicker';
import { PillTabs } from '@/components/PillTabs';
import { StatScreen } from '@/components/stat/StatScreen';
import { useEmptyShopAction } from '@/components/stat/useEmptyShopAction';
import { useTable } from '@/components/table/useTable';
import { useFormat } from '@/format/FormatContext';
import { SCREEN_ICONS } from '@/navigation/icons';
import type { RootScreenProps } from '@/navigation/routes';
import { useToday } from '@/store/hooks';
import { findWholeFlyerRange } from './flyerDates';
import { FlyerDayChart } from './FlyerDayChart';
import { FlyerHeading } from './FlyerHeading';
import type { FlyerMeasure } from './flyerMeasures';
import { buildFlyerDayTable, buildFlyerGroupTable } from './flyerTables';
import { FlyerTiles } from './FlyerTiles';

export function FlyerDetailScreen({ route: { params } }: RootScreenProps<'FlyerDetail'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [selection, setSelection] = useState(params.period);
  const [group, setGroup] = useState(params.group);
  const [measure, setMeasure] = useState<FlyerMeasure>('margin');
  const [breakdown, setBreakdown] = useState<'byGroup' | 'byDay'>('byGroup');
  const query = useStatistic('/stats/flyers/{id}', { ...selection, id: params.flyerId, group: group?.code });
  const { data } = query;

  const models = useMemo(
    () => data && { byGroup: buildFlyerGroupTable(data, t), byDay: buildFlyerDayTable(data, { group, t, format }) },
    [data, format, group, t]
  );
  const tables = { byGroup: useTable(models?.byGroup), byDay: useTable(models?.byDay) };

  const wholeRange = data && findWholeFlyerRange(data.flyer, data.period, today);
  const showWholeFlyer = wholeRange && { label: t('flyers.showWholeFlyer'), onPress: () => setSelection(wholeRange) };
  const clearFilter = group && { label: t('filters.clearAll'), onPress: () => setGroup(undefined) };
  const emptyShopAction = useEmptyShopAction(query);
  const emptyState = {
    icon: SCREEN_ICONS.flyers,
    message: t('flyers.noSales'),
    action: clearFilter ?? showWholeFlyer ?? emptyShopAction,
  };

  return (
    <StatScreen
      title={t('flyers.flyer')}
      isPushed
      query={query}
      controls={
        <>
          <FlyerHeading name={params.name} flyer={data?.flyer} />
          {/* One flyer has no figures from last year, so the comparison dates are left out. */}
          <PeriodPicker selection={selection} onChange={setSelection} resolved={data && { period: data.period }} />
          <FilterPill dimension="group" options={data?.group_options} value={group} onChange={setGroup} />
        </>
      }
      skeleton={['tiles', 'chart', 'rows']}
      emptyState={data?.groups.length === 0 && emptyState}
      table={tables[breakdown]}
      footnote={t('flyers.footnote')}
      exportSource={data && models && { tables: Object.values(models), period: data.period }}
    >
      {data && (
        <>
          {showWholeFlyer && (
            <Notice
              icon="calendar-expand-horizontal"
              message={t('flyers.partlyCovered')}
              action={{ ...showWholeFlyer, label: t('flyers.showAllDays') }}
            />
          )}
          <FlyerTiles data={data} />
          <FlyerDayChart data={data} measure={measure} onChangeMeasure={setMeasure} />
          <PillTabs
            options={(['byGroup', 'byDay'] as const).map((value) => ({ value, label: t(`flyers.${value}`) }))}
            value={breakdown}
            onChange={setBreakdown}
          />
        </>
      )}
    </StatScreen>
  );
}
