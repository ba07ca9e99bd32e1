import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStatistic } from '@/api/useStatistic';
import { Notice } from '@/components/Notice';
import { PillTabs } from '@/components/PillTabs';
import { MovementChart } from '@/components/stat/MovementChart';
import { StatScreen } from '@/components/stat/StatScreen';
import { useEmptyShopAction } from '@/components/stat/useEmptyShopAction';
import { useTable } from '@/components/table/useTable';
import { useFormat } from '@/format/FormatContext';
import { SCREEN_ICONS } from '@/navigation/icons';
import type { RootScreenProps } from '@/navigation/routes';
import { CountTiles } from './CountTiles';
import { DifferenceChart } from './DifferenceChart';
import { GroupSheet } from './GroupSheet';
import { buildCountTable, buildGroupMonthTable, buildMonthTable } from './inventoryTables';

const TABS = ['counts', 'months'] as const;

export function InventoryScreen({ route }: RootScreenProps<'Inventory'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [chosenTab, setTab] = useState<(typeof TABS)[number]>('counts');
  const [groupCode, setGroupCode] = useState(route.params?.groupCode);
  const query = useStatistic('/stats/inventory', {});
  const { data } = query;

  const models = useMemo(
    () =>
      data && {
        counts: buildCountTable(data, t, format, setGroupCode),
        months: buildMonthTable(data, t, format),
        groupMonths: buildGroupMonthTable(data, t),
      },
    [data, format, t]
  );
  const tables = { counts: useTable(models?.counts), months: useTable(models?.months) };
  const emptyShopAction = useEmptyShopAction(query);

  const latestCountDate = data?.totals.counted_on;
  const hasCounts = Boolean(latestCountDate);
  const hasMovements = data?.months.some((month) => month.sold_value !== null);
  const tab = hasCounts ? chosenTab : 'months';
  const openGroup = data?.rows.find(({ code }) => code === groupCode);
  const emptyState = { icon: SCREEN_ICONS.inventory, message: t('inventory.noCounts'), action: emptyShopAction };

  return (
    <>
      <StatScreen
        title={t('inventory.title')}
        // The blank line keeps the page from jumping when the date arrives.
        subtitle={latestCountDate ? t('inventory.latestCount', { date: format.formatDate(latestCountDate) }) : ' '}
        isPushed
        query={query}
        skeleton={['tiles', 'chart', 'rows']}
        emptyState={data && !hasCounts && !hasMovements && emptyState}
        table={tables[tab]}
        footnote={t(`inventory.${tab}Footnote`)}
        exportSource={
          data && models && { tables: hasCounts ? Object.values(models) : [models.months], period: data.period }
        }
      >
        {data && hasCounts ? (
          <>
            <CountTiles figures={data.totals} />
            <PillTabs
              options={TABS.map((value) => ({ value, label: t(`inventory.${value}Tab`) }))}
              value={tab}
              onChange={setTab}
            />
          </>
        ) : (
          <Notice icon="clipboard-alert-outline" message={t('inventory.noCounts')} />
        )}
        {data && tab === 'counts' && <DifferenceChart rows={data.rows} onPressGroup={setGroupCode} />}
        {data && tab === 'months' && <MovementChart period={data.period} months={data.months} totals={data.totals} />}
      </StatScreen>
      {data && openGroup && (
        <GroupSheet group={openGroup} period={data.period} onClose={() => setGroupCode(undefined)} />
      )}
    </>
  );
}
