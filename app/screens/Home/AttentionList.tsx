import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { ListCard } from '@/components/ListCard';
import { MenuRow } from '@/components/MenuRow';
import { SectionHeader } from '@/components/SectionHeader';
import { useFormat } from '@/format/FormatContext';
import { useAppDispatch, useProfile } from '@/store/hooks';
import { shopSelected } from '@/store/session';

const LAST_SEVEN_DAYS = { mode: 'rolling_week' } as const;

function AttentionRow({ item }: { item: Schemas['AttentionItem'] }): ReactElement {
  const { t } = useTranslation();
  const { formatCurrency, formatDate, formatQuantity, formatLastSync } = useFormat();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { role } = useProfile();

  switch (item.kind) {
    case 'missing_sync':
      return (
        <MenuRow
          icon="sync-alert"
          tone="warning"
          title={t('home.attention.noSync', { shop: item.pos_name })}
          caption={formatLastSync(item.last_sync)}
          onPress={() =>
            role === 'admin'
              ? navigation.navigate('Admin', { section: 'feed' })
              : navigation.navigate('Shops', { period: { mode: 'day' } })
          }
        />
      );
    case 'negative_group_margin': {
      const group = { departmentCode: item.department_code, code: item.group_code };
      return (
        <MenuRow
          icon="tag-arrow-down"
          tone="negative"
          title={t('home.attention.belowCost', { name: item.group_name })}
          caption={t('home.attention.weekMargin', { amount: formatCurrency(item.margin) })}
          onPress={() => navigation.navigate('Main', { screen: 'Levels', params: { period: LAST_SEVEN_DAYS, group } })}
        />
      );
    }
    case 'negative_flyer_margin':
      return (
        <MenuRow
          icon="newspaper-remove"
          tone="negative"
          title={t('home.attention.flyerBelowCost', { name: item.flyer_name })}
          caption={t('home.attention.weekMargin', { amount: formatCurrency(item.margin) })}
          onPress={() =>
            navigation.navigate('FlyerDetail', {
              flyerId: item.flyer_id,
              name: item.flyer_name,
              period: LAST_SEVEN_DAYS,
            })
          }
        />
      );
    case 'inventory_shortage':
      return (
        <MenuRow
          icon="package-variant-closed-remove"
          tone="warning"
          title={t('home.attention.shortage', { name: item.group_name, quantity: formatQuantity(item.shortage_qty) })}
          caption={t('home.attention.counted', { shop: item.pos_name, date: formatDate(item.counted_on, 'dayMonth') })}
          onPress={() => {
            dispatch(shopSelected(item.pos_id));
            navigation.navigate('Inventory', { groupCode: item.group_code });
          }}
        />
      );
  }
}

export function AttentionList({ items }: { items: Schemas['AttentionItem'][] }): ReactElement | null {
  const { t } = useTranslation();
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('home.attention.title')} />
      <ListCard>
        {items.map((item, index) => (
          <AttentionRow key={index} item={item} />
        ))}
      </ListCard>
    </>
  );
}
