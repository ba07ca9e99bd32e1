import { Fragment, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { useStatistic } from '@/api/useStatistic';
import { PeriodPicker } from '@/components/period/PeriodPicker';
import { SectionHeader } from '@/components/SectionHeader';
import { StatScreen } from '@/components/stat/StatScreen';
import { useEmptyPeriodAction } from '@/components/stat/useEmptyPeriodAction';
import { useTable } from '@/components/table/useTable';
import { useFormat } from '@/format/FormatContext';
import type { PeriodSelection } from '@/format/periods';
import { SCREEN_ICONS } from '@/navigation/icons';
import { useSelectedShop } from '@/store/hooks';
import { buildDeskTable, buildOperatorTable } from './buildDeskTables';
import { DeskSheet } from './DeskSheet';
import { DeskSummary } from './DeskSummary';
import { HeatMapCard } from './HeatMapCard';
import { buildHeatMapModel, buildHeatMapTable } from './heatMapModel';
import { buildTimeSlotTable, type SlotMeasure } from './timeSlots';
import { TimeSlotSection } from './TimeSlotSection';

export function CashDesksScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isGroupedByShop = useSelectedShop() === undefined;
  const [selection, setSelection] = useState<PeriodSelection>({ mode: 'day' });
  const [measure, setMeasure] = useState<SlotMeasure>('receipt_count');
  const [openDesk, setOpenDesk] = useState<Schemas['DeskRow']>();
  const query = useStatistic('/stats/cash-desks', selection);
  const { data } = query;

  const models = useMemo(() => {
    if (!data) return undefined;
    const desks = buildDeskTable(data, { isGroupedByShop, onOpenDesk: setOpenDesk }, t);
    const timeSlots = buildTimeSlotTable(data, measure, t, format);
    const heatMap = buildHeatMapModel(data, format);
    const exportedTables = [desks, timeSlots, buildOperatorTable(data, t)];
    if (heatMap) exportedTables.push(buildHeatMapTable(heatMap, t, format));
    return { desks, heatMap, exportedTables };
  }, [data, format, isGroupedByShop, measure, t]);
  const table = useTable(models?.desks);

  const emptyState = {
    icon: SCREEN_ICONS.cashDesks,
    message: t('cashDesks.empty'),
    action: useEmptyPeriodAction(selection, setSelection),
  };
  // A chart keeps its selected item, which means nothing in another period.
  const chartKey = JSON.stringify(selection);

  return (
    <>
      <StatScreen
        title={t('screens.cashDesks')}
        query={query}
        controls={<PeriodPicker selection={selection} onChange={setSelection} resolved={data} />}
        skeleton={['tiles', 'chart', 'rows']}
        emptyState={data?.desks.length === 0 && emptyState}
        table={table}
        footnote={t('cashDesks.footnote')}
        exportSource={data && models && { tables: models.exportedTables, period: data.period }}
      >
        {data && models && (
          <Fragment key={chartKey}>
            <DeskSummary data={data} />
            <TimeSlotSection data={data} measure={measure} onChangeMeasure={setMeasure} />
            {models.heatMap && <HeatMapCard model={models.heatMap} />}
            <SectionHeader title={models.desks.title} />
          </Fragment>
        )}
      </StatScreen>
      {data && openDesk && (
        <DeskSheet desk={openDesk} selection={selection} resolved={data} onClose={() => setOpenDesk(undefined)} />
      )}
    </>
  );
}
