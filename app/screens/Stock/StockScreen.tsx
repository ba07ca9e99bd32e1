import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStatistic } from '@/api/useStatistic';
import { FilterPill } from '@/components/FilterPill';
import { Notice } from '@/components/Notice';
import { StatScreen } from '@/components/stat/StatScreen';
import { useEmptyShopAction } from '@/components/stat/useEmptyShopAction';
import { useTable } from '@/components/table/useTable';
import { useFormat } from '@/format/FormatContext';
import { SCREEN_ICONS } from '@/navigation/icons';
import { buildStockTable, type StockFilters } from './buildStockTable';
import { StockChart } from './StockChart';
import { StockTiles } from './StockTiles';

export function StockScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [filters, setFilters] = useState<StockFilters>({});
  const query = useStatistic('/stats/stock', { group: filters.group?.code, brand: filters.brand?.code });
  const { data } = query;
  const model = useMemo(() => data && buildStockTable(data, filters, t, format), [data, filters, format, t]);
  const table = useTable(model);
  const emptyShopAction = useEmptyShopAction(query);

  const carriedForwardShopCount = data?.months.find((month) => month.is_current)?.carried_forward_shop_count ?? 0;
  const emptyState =
    filters.group || filters.brand
      ? {
          message: t('stock.noMatchingStock'),
          action: { label: t('filters.clearAll'), onPress: () => setFilters({}) },
        }
      : { message: t('stock.noStock'), action: emptyShopAction };

  return (
    <StatScreen
      title={t('screens.stock')}
      isPushed
      query={query}
      controls={
        <View style={styles.filters}>
          {(['group', 'brand'] as const).map((dimension) => (
            <FilterPill
              key={dimension}
              dimension={dimension}
              options={data?.[`${dimension}_options`]}
              value={filters[dimension]}
              onChange={(value) => setFilters({ ...filters, [dimension]: value })}
            />
          ))}
        </View>
      }
      skeleton={['tiles', 'chart', 'rows']}
      emptyState={data && !data.has_data && { icon: SCREEN_ICONS.stock, ...emptyState }}
      table={table}
      footnote={t('stock.footnote')}
      exportSource={data && model && { tables: [model], period: data.period }}
    >
      {data && (
        <>
          {carriedForwardShopCount > 0 && (
            <Notice
              tone="warning"
              icon="store-alert-outline"
              message={t('stock.carriedForwardNotice', { count: carriedForwardShopCount })}
            />
          )}
          <StockTiles totals={data.totals} />
          <StockChart data={data} />
        </>
      )}
    </StatScreen>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
