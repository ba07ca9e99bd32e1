import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StatisticQuery } from '@/api/useStatistic';
import { translateError } from '@/lang/translateError';
import { MessageState } from '../MessageState';

/** Says why a statistic has no figures to show, and offers a retry. */
export function FailureState({ query }: { query: StatisticQuery<unknown> }): ReactElement {
  const { t } = useTranslation();
  const action = { label: t('common.retry'), onPress: query.refetch, isBusy: query.isFetching };
  switch (query.error?.code) {
    case 'FORBIDDEN':
      return (
        <MessageState
          icon="lock-outline"
          title={t('states.refusedTitle')}
          message={t('states.refused')}
          action={action}
        />
      );
    case 'NETWORK':
      return (
        <MessageState
          icon="cloud-off-outline"
          title={t('states.offlineTitle')}
          message={t('states.offline')}
          action={action}
        />
      );
    default:
      return <MessageState icon="alert-circle-outline" title={translateError(t, query.error)} action={action} />;
  }
}
