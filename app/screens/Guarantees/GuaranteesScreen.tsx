import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStatistic } from '@/api/useStatistic';
import { PeriodPicker } from '@/components/period/PeriodPicker';
import { StatScreen } from '@/components/stat/StatScreen';
import { useEmptyPeriodAction } from '@/components/stat/useEmptyPeriodAction';
import { useTable } from '@/components/table/useTable';
import type { PeriodSelection } from '@/format/periods';
import { SCREEN_ICONS } from '@/navigation/icons';
import { buildOperatorTable } from './buildOperatorTable';
import type { GuaranteeMeasure } from './guaranteeMeasures';
import { GuaranteeTiles } from './GuaranteeTiles';
import { OperatorRanking } from './OperatorRanking';

export function GuaranteesScreen(): ReactElement {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<PeriodSelection>({ mode: 'month' });
  const [measure, setMeasure] = useState<GuaranteeMeasure>('value');
  const query = useStatistic('/stats/guarantees', selection);
  const { data } = query;
  const model = useMemo(() => data && buildOperatorTable(data, t), [data, t]);
  const table = useTable(model);

  const emptyState = {
    icon: SCREEN_ICONS.guarantees,
    message: t('guarantees.noGuarantees'),
    action: useEmptyPeriodAction(selection, setSelection),
  };

  return (
    <StatScreen
      title={t('screens.guarantees')}
      isPushed
      query={query}
      controls={<PeriodPicker selection={selection} onChange={setSelection} resolved={data} />}
      skeleton={['tiles', 'rows', 'rows']}
      emptyState={data?.rows.length === 0 && emptyState}
      table={table}
      footnote={t('guarantees.footnote')}
      exportSource={data && model && { tables: [model], period: data.period }}
    >
      {data && table && (
        <>
          <GuaranteeTiles totals={data.totals} />
          <OperatorRanking
            data={data}
            measure={measure}
            onChangeMeasure={setMeasure}
            onPressOperator={table.revealRow}
          />
        </>
      )}
    </StatScreen>
  );
}
