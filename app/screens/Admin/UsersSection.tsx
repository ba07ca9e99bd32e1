import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { MenuRow } from '@/components/MenuRow';
import { InviteSheet } from './InviteSheet';
import { UserSheet } from './UserSheet';
import { getUserStatus, STATUS_STYLES } from './userStatus';

interface Props {
  users: Schemas['AdminUser'][];
  shops: Schemas['AdminShop'][];
}

function describeShops(user: Schemas['AdminUser'], shops: Props['shops'], t: TFunction): string {
  if (user.allowed_pos.length === 0) return t('admin.users.allShops');
  const [firstShop, ...otherShops] = shops.filter((shop) => user.allowed_pos.includes(shop.id));
  if (!firstShop) return t('admin.users.noShops');
  return otherShops.length === 0 ? firstShop.name : t('common.shopCount', { count: otherShops.length + 1 });
}

export function UsersSection({ users, shops }: Props): ReactElement {
  const { t } = useTranslation();
  const [isInviting, setIsInviting] = useState(false);
  const [selectedUser, setSelectedUser] = useState<Schemas['AdminUser']>();

  return (
    <>
      <Button
        variant="outlined"
        icon="account-plus"
        label={t('admin.users.invite')}
        onPress={() => setIsInviting(true)}
      />
      <ListCard>
        {users.map((user) => {
          const status = getUserStatus(user);
          const details = [
            status !== 'active' && t(`admin.users.statuses.${status}`),
            t(`admin.users.roles.${user.role}`),
            describeShops(user, shops, t),
          ];
          return (
            <MenuRow
              key={user.id}
              {...STATUS_STYLES[status]}
              title={user.email}
              caption={details.filter(Boolean).join(' · ')}
              onPress={() => setSelectedUser(user)}
            />
          );
        })}
      </ListCard>
      {isInviting && <InviteSheet shops={shops} onClose={() => setIsInviting(false)} />}
      {selectedUser && <UserSheet user={selectedUser} shops={shops} onClose={() => setSelectedUser(undefined)} />}
    </>
  );
}
