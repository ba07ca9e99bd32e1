import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStatistic } from '@/api/useStatistic';
import { SectionHeader } from '@/components/SectionHeader';
import { CoverageNotice } from '@/components/stat/CoverageNotice';
import { StatScreen } from '@/components/stat/StatScreen';
import { DataTable } from '@/components/table/DataTable';
import { useTable } from '@/components/table/useTable';
import { capitalize } from '@/format/dates';
import { useFormat } from '@/format/FormatContext';
import { SCREEN_ICONS } from '@/navigation/icons';
import { useToday } from '@/store/hooks';
import { buildDayTable, buildShopTable } from './buildForecastTables';
import { OpenDaysCard } from './OpenDaysCard';
import { PaceTiles } from './PaceTiles';
import { ProjectionCard } from './ProjectionCard';
import { SeasonalCard } from './SeasonalCard';

export function ForecastScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const query = useStatistic('/stats/forecast', {});
  const { data } = query;
  const dayModel = useMemo(() => data && buildDayTable(data, t, format), [data, format, t]);
  const shopModel = useMemo(() => (data && data.shops.length > 1 ? buildShopTable(data, t) : undefined), [data, t]);
  const table = useTable(dayModel);

  const subtitle = capitalize(format.formatDate(data?.period.from ?? today, 'monthYear'));
  const emptyState = {
    icon: SCREEN_ICONS.forecast,
    title: t('forecast.emptyTitle'),
    message: t('forecast.emptyMessage'),
    action: { label: t('common.checkAgain'), onPress: query.refetch, isBusy: query.isFetching },
  };

  return (
    <StatScreen
      title={t('screens.forecast')}
      subtitle={subtitle}
      isPushed
      query={query}
      skeleton={['chart', 'tiles', 'card']}
      emptyState={data?.forecast === null && emptyState}
      table={table}
      footnote={t('forecast.footnote')}
      exportSource={data && dayModel && { tables: shopModel ? [dayModel, shopModel] : [dayModel], period: data.period }}
    >
      {data?.forecast && data.pace && (
        <>
          <CoverageNotice data={data} />
          <ProjectionCard forecast={data.forecast} days={data.days} />
          <PaceTiles
            forecast={data.forecast}
            pace={data.pace}
            currentDay={data.days.find((day) => day.date === data.business_date)}
          />
          <SeasonalCard data={data} />
          <OpenDaysCard data={data} forecast={data.forecast} />
          {shopModel && (
            <>
              <SectionHeader title={shopModel.title} />
              <DataTable model={shopModel} />
            </>
          )}
          <SectionHeader title={t('forecast.byDay')} />
        </>
      )}
    </StatScreen>
  );
}
