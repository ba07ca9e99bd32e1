import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { MenuRow } from '@/components/MenuRow';
import { MessageState } from '@/components/MessageState';
import { SectionHeader } from '@/components/SectionHeader';
import { useFormat } from '@/format/FormatContext';
import { ShopSheet } from './ShopSheet';

type Shop = Schemas['AdminShop'];

export function ShopsSection({ shops }: { shops: Shop[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatLastSync } = useFormat();
  const [editedShop, setEditedShop] = useState<Shop | 'new'>();
  const activeShops = shops.filter((shop) => !shop.archived_on);
  const archivedShops = shops.filter((shop) => shop.archived_on);
  const addAction = { label: t('admin.shops.add'), onPress: () => setEditedShop('new') };

  function renderShop(shop: Shop): ReactElement {
    const status = shop.archived_on
      ? t('admin.shops.archivedOn', { date: formatDate(shop.archived_on) })
      : formatLastSync(shop.last_sync);
    return (
      <MenuRow
        key={shop.id}
        icon={shop.archived_on ? 'archive' : 'store'}
        title={shop.name}
        caption={t('admin.shops.caption', { code: shop.code, status })}
        onPress={() => setEditedShop(shop)}
      />
    );
  }

  return (
    <>
      {activeShops.length > 0 ? (
        <>
          <Button variant="outlined" icon="store-plus" {...addAction} />
          <ListCard>{activeShops.map(renderShop)}</ListCard>
        </>
      ) : (
        <MessageState
          icon="store-plus"
          title={t('admin.shops.emptyTitle')}
          message={t('admin.shops.emptyMessage')}
          action={addAction}
        />
      )}
      {archivedShops.length > 0 && (
        <>
          <SectionHeader title={t('admin.shops.archivedSection')} />
          <ListCard>{archivedShops.map(renderShop)}</ListCard>
        </>
      )}
      {editedShop && (
        <ShopSheet shop={editedShop === 'new' ? undefined : editedShop} onClose={() => setEditedShop(undefined)} />
      )}
    </>
  );
}
