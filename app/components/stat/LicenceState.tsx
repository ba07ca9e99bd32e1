import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetProfileQuery } from '@/api/session';
import { MessageState } from '../MessageState';

export function LicenceState(): ReactElement {
  const { t } = useTranslation();
  const { refetch, isFetching } = useGetProfileQuery(undefined, { refetchOnMountOrArgChange: false });
  return (
    <MessageState
      icon="shield-lock-outline"
      title={t('errors.LICENCE_EXPIRED')}
      message={t('states.licence')}
      action={{ label: t('common.checkAgain'), onPress: refetch, isBusy: isFetching }}
    />
  );
}
