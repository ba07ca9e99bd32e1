import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStatistic } from '@/api/useStatistic';
import { CoverageNotice } from '@/components/stat/CoverageNotice';
import { StatScreen } from '@/components/stat/StatScreen';
import { capitalize } from '@/format/dates';
import { useFormat } from '@/format/FormatContext';
import { selectPreset } from '@/format/periods';
import { useProfile, useToday } from '@/store/hooks';
import { AttentionList } from './AttentionList';
import { buildHomeTable } from './buildHomeTable';
import { ForecastCard } from './ForecastCard';
import { StatisticAreas } from './StatisticAreas';
import { TodayCard } from './TodayCard';
import { TopShops } from './TopShops';
import { YesterdayCard } from './YesterdayCard';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatShortInstant } = useFormat();
  const navigation = useNavigation();
  const { company } = useProfile();
  const today = useToday();
  const query = useStatistic('/home', {});
  const { data } = query;

  // A result that was cached on an earlier day is named by its own date.
  const isCurrent = !data || data.business_date === today;
  const businessDate = data?.business_date ?? today;
  const dateLabel = capitalize(formatDate(businessDate, 'weekdayDayMonth'));
  const openProfitability = (date: string) =>
    navigation.navigate('Profitability', { to: selectPreset('day', date, today).to });

  const waitingState = {
    icon: 'database-sync',
    title: t('home.waitingTitle'),
    message: t('home.waitingMessage'),
    action: { label: t('common.checkAgain'), onPress: query.refetch, isBusy: query.isFetching },
  } as const;

  return (
    <StatScreen
      title={isCurrent ? t('home.today') : formatDate(businessDate, 'dayMonth')}
      subtitle={
        data?.last_sync
          ? t('home.subtitle', { date: dateLabel, time: formatShortInstant(data.last_sync) })
          : company.name
      }
      query={query}
      skeleton={['chart', 'card', 'card', 'rows']}
      emptyState={data && !data.has_data && waitingState}
      exportSource={
        data && { tables: [buildHomeTable(data, t)], period: { from: data.yesterday.date, to: data.today.date } }
      }
    >
      {data && (
        <>
          <CoverageNotice data={data} />
          <TodayCard data={data} onPress={() => openProfitability(data.today.date)} />
          <YesterdayCard
            title={isCurrent ? t('home.yesterday') : capitalize(formatDate(data.yesterday.date, 'weekdayDayMonth'))}
            day={data.yesterday}
            onPress={() => openProfitability(data.yesterday.date)}
          />
          {data.forecast && <ForecastCard forecast={data.forecast} />}
          <AttentionList items={data.attention} />
          <TopShops data={data} />
          <StatisticAreas />
        </>
      )}
    </StatScreen>
  );
}
