import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Notice } from '@/components/Notice';
import { OptionRow } from '@/components/OptionRow';
import { PillTabs } from '@/components/PillTabs';
import { Text } from '@/components/Text';
import type { UserValues } from './userForm';

const ROLES = ['manager', 'admin'] as const;

interface Props {
  control: Control<UserValues>;
  shops: Schemas['AdminShop'][];
}

/** A user's role and, for a manager, the allowed shops. */
export function AccessFields({ control, shops }: Props): ReactElement {
  const { t } = useTranslation();
  const { field: role } = useController({ control, name: 'role' });
  const { field: hasAllShops } = useController({ control, name: 'hasAllShops' });
  const { field: shopIds, fieldState } = useController({ control, name: 'shopIds' });
  const shopsError = hasAllShops.value ? undefined : fieldState.error?.message;

  const toggleShop = (id: string) =>
    shopIds.onChange(
      shopIds.value.includes(id) ? shopIds.value.filter((other) => other !== id) : [...shopIds.value, id]
    );

  return (
    <>
      <View>
        <Text variant="caption" weight="medium" color="secondaryText">
          {t('admin.users.role')}
        </Text>
        <PillTabs
          options={ROLES.map((value) => ({ value, label: t(`admin.users.roles.${value}`) }))}
          value={role.value}
          onChange={role.onChange}
        />
        <Text variant="caption" color="secondaryText">
          {t(`admin.users.roleHints.${role.value}`)}
        </Text>
      </View>
      {role.value === 'manager' && (
        <View style={styles.shops}>
          <Text variant="caption" weight="medium" color="secondaryText">
            {t('admin.users.allowedShops')}
          </Text>
          <OptionRow
            role="checkbox"
            icon="domain"
            label={t('admin.users.allShops')}
            caption={t('admin.users.allShopsHint')}
            isSelected={hasAllShops.value}
            onPress={() => hasAllShops.onChange(!hasAllShops.value)}
          />
          {!hasAllShops.value &&
            shops.map((shop) => (
              <OptionRow
                key={shop.id}
                role="checkbox"
                icon="store"
                label={shop.name}
                caption={shop.archived_on ? t('admin.shops.archived') : undefined}
                isSelected={shopIds.value.includes(shop.id)}
                onPress={() => toggleShop(shop.id)}
              />
            ))}
          {shopsError !== undefined && <Notice tone="negative" icon="alert-circle-outline" message={shopsError} />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shops: { gap: 8 },
});
