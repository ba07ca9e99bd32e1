import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { ListCard } from '@/components/ListCard';
import { SectionHeader } from '@/components/SectionHeader';
import { ShareRow } from '@/components/ShareRow';
import { useFormat } from '@/format/FormatContext';
import { useAppDispatch, useProfile } from '@/store/hooks';
import { shopSelected } from '@/store/session';

export function TopShops({ data }: { data: Schemas['HomeResponse'] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatCurrency, formatHour } = useFormat();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const selectableIds = useProfile().shops.map((shop) => shop.id);
  if (data.shops.length === 0) return null;

  const intraday = data.intraday_comparison;
  return (
    <>
      <SectionHeader
        title={intraday ? t('home.shopsByTime', { time: formatHour(intraday.cutoff_hour) }) : t('home.shops')}
        action={{ label: t('home.compare'), onPress: () => navigation.navigate('Shops', { period: { mode: 'day' } }) }}
      />
      <ListCard>
        {data.shops.map((shop) => (
          <ShareRow
            key={shop.pos_id}
            label={shop.name}
            caption={shop.has_reported ? undefined : t('common.noSync')}
            value={formatCurrency(shop.has_reported ? shop.revenue : null)}
            delta={shop.intraday_revenue_delta_percent}
            sharePercent={shop.share_percent}
            onPress={selectableIds.includes(shop.pos_id) ? () => dispatch(shopSelected(shop.pos_id)) : undefined}
          />
        ))}
      </ListCard>
    </>
  );
}
