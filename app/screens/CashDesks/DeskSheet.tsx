import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { useStatistic } from '@/api/useStatistic';
import { BottomSheet } from '@/components/BottomSheet';
import { Skeleton } from '@/components/Skeleton';
import { FailureState } from '@/components/stat/FailureState';
import { SavedDataNotice } from '@/components/stat/SavedDataNotice';
import { useFormat } from '@/format/FormatContext';
import type { PeriodSelection } from '@/format/periods';
import { DeskDetail } from './DeskDetail';
import { formatCodeName } from './deskFigures';

interface Props {
  desk: Schemas['DeskRow'];
  selection: PeriodSelection;
  /** The dates to print until the desk's own response has loaded. */
  resolved: Pick<Schemas['CashDesksResponse'], 'period' | 'previous_period'>;
  onClose(): void;
}

/** Requests one desk's detail. A toast would be hidden behind the sheet, so errors are shown in it. */
export function DeskSheet({ desk, selection, resolved, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatRange } = useFormat();
  const params = { ...selection, pos: desk.pos_id, desk: desk.desk_code };
  const query = useStatistic('/stats/cash-desks', params);
  const { data, error } = query;

  const { period, previous_period: previousPeriod } = data ?? resolved;
  const dates = `${formatRange(period)} ${t('common.versus', { value: formatRange(previousPeriod) })}`;

  function renderBody(): ReactElement {
    if (!data) return error ? <FailureState query={query} /> : <Skeleton blocks={['tiles', 'chart', 'rows']} />;
    return (
      <DeskDetail data={data}>
        <SavedDataNotice query={query} />
      </DeskDetail>
    );
  }

  return (
    <BottomSheet
      isVisible
      title={formatCodeName('desks', desk.desk_code, t)}
      subtitle={`${desk.pos_name}\n${dates}`}
      hasOwnScroll={data !== undefined}
      onClose={onClose}
    >
      {renderBody()}
    </BottomSheet>
  );
}
