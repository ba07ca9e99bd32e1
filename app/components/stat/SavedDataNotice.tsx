import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StatisticQuery } from '@/api/useStatistic';
import { useFormat } from '@/format/FormatContext';
import { Notice } from '../Notice';

/** Dates the cached figures when their refresh has failed. It renders nothing otherwise. */
export function SavedDataNotice({ query }: { query: StatisticQuery<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const { data, error, fetchedAt } = query;
  if (!error || !data || fetchedAt === undefined) return null;

  const isOffline = error.code === 'NETWORK';
  return (
    <Notice
      tone="warning"
      icon={isOffline ? 'cloud-off-outline' : 'history'}
      message={t(isOffline ? 'states.offlineSaved' : 'states.outdatedSaved', { time: formatInstant(fetchedAt) })}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}
