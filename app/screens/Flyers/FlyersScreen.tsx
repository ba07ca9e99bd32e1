import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { useStatistic } from '@/api/useStatistic';
import { DeltaBadge } from '@/components/DeltaBadge';
import { FilterPill, type FilterOption } from '@/components/FilterPill';
import { Notice } from '@/components/Notice';
import { PeriodPicker } from '@/components/period/PeriodPicker';
import { ComparisonTiles } from '@/components/stat/ComparisonTiles';
import { StatScreen } from '@/components/stat/StatScreen';
import { useEmptyPeriodAction } from '@/components/stat/useEmptyPeriodAction';
import { useTable } from '@/components/table/useTable';
import { useFormat } from '@/format/FormatContext';
import type { PeriodSelection } from '@/format/periods';
import { SCREEN_ICONS } from '@/navigation/icons';
import type { RootScreenProps } from '@/navigation/routes';
import type { FlyerMeasure } from './flyerMeasures';
import { FlyerRanking } from './FlyerRanking';
import { buildFlyerTable } from './flyerTables';

export function FlyersScreen({ navigation }: RootScreenProps<'Flyers'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [selection, setSelection] = useState<PeriodSelection>({ mode: 'month' });
  const [group, setGroup] = useState<FilterOption>();
  const [measure, setMeasure] = useState<FlyerMeasure>('margin');
  const query = useStatistic('/stats/flyers', { ...selection, group: group?.code });
  const { data } = query;

  const openFlyer = useCallback(
    ({ flyer_id, name }: Schemas['FlyerRow']) =>
      navigation.navigate('FlyerDetail', { flyerId: flyer_id, name, period: selection, group }),
    [group, navigation, selection]
  );
  const model = useMemo(
    () => data && buildFlyerTable(data, { group, t, format }, openFlyer),
    [data, format, group, openFlyer, t]
  );
  const table = useTable(model);

  const emptyState = {
    icon: SCREEN_ICONS.flyers,
    message: t('flyers.noFlyers'),
    action: useEmptyPeriodAction(selection, setSelection),
  };

  return (
    <StatScreen
      title={t('screens.flyers')}
      isPushed
      query={query}
      controls={
        <>
          <PeriodPicker selection={selection} onChange={setSelection} resolved={data} />
          <FilterPill dimension="group" options={data?.group_options} value={group} onChange={setGroup} />
        </>
      }
      skeleton={['tiles', 'rows', 'rows']}
      emptyState={data?.rows.length === 0 && emptyState}
      table={table}
      footnote={t('flyers.footnote')}
      exportSource={data && model && { tables: [model], period: data.period }}
    >
      {data && (
        <>
          <ComparisonTiles comparison={data.totals} />
          <Notice
            icon="basket-outline"
            message={t('flyers.unitsSold', {
              quantity: format.formatQuantity(data.totals.qty),
              previous: format.formatQuantity(data.totals.previous_qty),
            })}
            accessory={<DeltaBadge value={data.totals.qty_delta_percent} />}
          />
          <FlyerRanking flyers={data.rows} measure={measure} onChangeMeasure={setMeasure} onPressFlyer={openFlyer} />
        </>
      )}
    </StatScreen>
  );
}
