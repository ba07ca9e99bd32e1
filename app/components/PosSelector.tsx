import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/format/FormatContext';
import { useAppDispatch, useProfile, useSelectedShop } from '@/store/hooks';
import { shopSelected } from '@/store/session';
import type { Option } from './OptionSheet';
import { SelectPill } from './SelectPill';

export function PosSelector(): ReactElement {
  const { t } = useTranslation();
  const { formatLastSync } = useFormat();
  const dispatch = useAppDispatch();
  const { shops } = useProfile();
  const selectedShop = useSelectedShop();

  const options: Option<string | null>[] = [
    {
      value: null,
      label: t('common.companyTotal'),
      caption: t('common.shopCount', { count: shops.length }),
      icon: 'domain',
    },
    ...shops.map((shop) => ({
      value: shop.id,
      label: shop.name,
      caption: formatLastSync(shop.last_sync),
      icon: 'store' as const,
    })),
  ];

  return (
    <SelectPill
      title={t('common.pointOfSale')}
      options={options}
      value={selectedShop?.id ?? null}
      onChange={(posId) => dispatch(shopSelected(posId))}
      testID="pos-selector"
    />
  );
}
