import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStatistic } from '@/api/useStatistic';
import { ListCard } from '@/components/ListCard';
import { PeriodPicker } from '@/components/period/PeriodPicker';
import { CoverageNotice } from '@/components/stat/CoverageNotice';
import { hasNoSales } from '@/components/stat/emptyStates';
import { StatScreen } from '@/components/stat/StatScreen';
import { useEmptyPeriodAction } from '@/components/stat/useEmptyPeriodAction';
import { useFormat } from '@/format/FormatContext';
import { selectPreset, type PeriodSelection } from '@/format/periods';
import { SCREEN_ICONS } from '@/navigation/icons';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppDispatch, useProfile, useToday } from '@/store/hooks';
import { shopSelected } from '@/store/session';
import { buildShopsTable } from './buildShopsTable';
import { RankedShopRow } from './RankedShopRow';
import { RANKING_MEASURES, rankShops, type Ranking } from './ranking';
import { RankingControls } from './RankingControls';
import { TotalTiles } from './TotalTiles';

/** Each has a tab in Profitability, so a tapped shop opens on the same dates. */
const PRESETS = ['today', 'yesterday', 'week', 'month', 'year'] as const;
const PROFITABILITY_TABS = {
  day: 'day',
  week: 'week',
  rolling_week: 'week',
  fixed_week: 'week',
  month: 'month',
  year: 'year',
} as const;

export function ShopsScreen({ route, navigation }: RootScreenProps<'Shops'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const today = useToday();
  const selectableIds = useProfile().shops.map((shop) => shop.id);
  const [period, setPeriod] = useState<PeriodSelection>(route.params?.period ?? { mode: 'month' });
  const [ranking, setRanking] = useState<Ranking>('revenue');
  const [prefersSameHour, setPrefersSameHour] = useState(true);
  const query = useStatistic('/stats/shops', { ...period, pos: null });
  const { data } = query;

  const cutoffHour = data?.intraday_comparison?.cutoff_hour;
  const isSameHour = prefersSameHour && cutoffHour !== undefined;
  const measure = RANKING_MEASURES[ranking];
  const rankedShops = data ? rankShops(data, ranking, isSameHour) : [];

  function openShop(posId: string, endDate: string) {
    dispatch(shopSelected(posId));
    navigation.navigate('Profitability', {
      mode: 'mode' in period ? PROFITABILITY_TABS[period.mode] : undefined,
      to: selectPreset('day', endDate, today).to,
    });
  }

  const emptyState = {
    icon: SCREEN_ICONS.shops,
    message: t('states.noSales'),
    action: useEmptyPeriodAction(period, setPeriod),
  };

  return (
    <StatScreen
      title={t('screens.shops')}
      isPushed
      hasPosSelector={false}
      query={query}
      controls={
        <>
          <PeriodPicker
            presets={PRESETS}
            hasFreeRange={false}
            selection={period}
            onChange={setPeriod}
            resolved={data}
          />
          <RankingControls
            ranking={ranking}
            onChangeRanking={setRanking}
            cutoffTime={cutoffHour === undefined ? undefined : format.formatHour(cutoffHour)}
            isSameHour={isSameHour}
            onChangeSameHour={setPrefersSameHour}
          />
        </>
      }
      skeleton={['card', 'rows']}
      emptyState={data && hasNoSales(data.totals) && emptyState}
      footnote={t('shops.footnote')}
      exportSource={
        data && { tables: [buildShopsTable(data, rankedShops, t, format)], period: data.period, isCompanyWide: true }
      }
    >
      {data && (
        <>
          <CoverageNotice data={data} />
          <TotalTiles data={data} measure={measure} isSameHour={isSameHour} />
          <ListCard>
            {rankedShops.map((entry) => {
              const posId = entry.shop.pos_id;
              return (
                <RankedShopRow
                  key={posId}
                  entry={entry}
                  measure={measure}
                  hasPreviousValue={!isSameHour}
                  onPress={selectableIds.includes(posId) ? () => openShop(posId, data.period.to) : undefined}
                />
              );
            })}
          </ListCard>
        </>
      )}
    </StatScreen>
  );
}
