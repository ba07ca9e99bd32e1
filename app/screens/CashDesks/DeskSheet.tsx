import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { useStatistic } from '@/api/useStatistic';
import { BottomSheet } from '@/components/BottomSheet';
import { MessageState } from '@/components/MessageState';
import { Notice } from '@/components/Notice';
import { Skeleton } from '@/components/Skeleton';
import { useFormat } from '@/format/FormatContext';
import type { PeriodSelection } from '@/format/periods';
import { translateError } from '@/lang/translateError';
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
  const { formatInstant, formatRange } = useFormat();
  const params = { ...selection, pos: desk.pos_id, desk: desk.desk_code };
  const { data, error, fetchedAt, isFetching, refetch } = useStatistic('/stats/cash-desks', params);

  const { period, previous_period: previousPeriod } = data ?? resolved;
  const dates = `${formatRange(period)} ${t('common.versus', { value: formatRange(previousPeriod) })}`;
  const isOffline = error?.code === 'NETWORK';
  const retry = { label: t('common.retry'), onPress: refetch };

  function renderBody(): ReactElement {
    if (data) {
      return (
        <DeskDetail data={data}>
          {error && fetchedAt !== undefined && (
            <Notice
              tone="warning"
              icon={isOffline ? 'cloud-off-outline' : 'history'}
              message={t(isOffline ? 'states.offlineSaved' : 'states.outdatedSaved', {
                time: formatInstant(fetchedAt),
              })}
              action={retry}
            />
          )}
        </DeskDetail>
      );
    }
    if (!error) return <Skeleton blocks={['tiles', 'chart', 'rows']} />;
    const action = { ...retry, isBusy: isFetching };
    return isOffline ? (
      <MessageState
        icon="cloud-off-outline"
        title={t('states.offlineTitle')}
        message={t('states.offline')}
        action={action}
      />
    ) : (
      <MessageState icon="alert-circle-outline" title={translateError(t, error)} action={action} />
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
