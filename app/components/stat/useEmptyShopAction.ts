import { useTranslation } from 'react-i18next';
import type { StatisticQuery } from '@/api/useStatistic';
import { useAppDispatch, useProfile, useSelectedShop } from '@/store/hooks';
import { shopSelected } from '@/store/session';
import type { MessageStateProps } from '../MessageState';

/** The action of an empty screen without a period: one shop of several widens to the company total, else it reloads. */
export function useEmptyShopAction(query: StatisticQuery<unknown>): MessageStateProps['action'] {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { shops } = useProfile();
  const hasOtherShops = useSelectedShop() !== undefined && shops.length > 1;
  return hasOtherShops
    ? { label: t('common.showCompanyTotal'), onPress: () => dispatch(shopSelected(null)) }
    : { label: t('common.checkAgain'), onPress: query.refetch, isBusy: query.isFetching };
}
